import { use, type ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { vehicleOption } from '@/components/common/options';
import { PagedList } from '@/components/common/PagedList';
import { SavedAt } from '@/components/vehicles/StateCard';
import { MarkLine, StopLine } from '@/components/vehicles/StopLine';
import { NowContext } from '@/lib/common/now';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { StopsContext } from '@/lib/vehicles/state';
import { useDepotFilter } from '@/store/cases/filters';
import { useDepotName } from '@/store/common/pickers';
import { useListError } from '@/store/query/paging';
import { useOffRoadList, type StoppedVehicle } from '@/store/vehicles/off-road';
import { closedHoldFilters, useClosedHolds, useOffRoadAt } from '@/store/vehicles/queries';
import { DepotFilter } from '../cases/DepotFilter';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { closedHoldsText } from './OffRoadCount';

export function OffRoadScreen({ navigation }: ScreenProps<'OffRoad'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = use(NowContext);
  const { savedAt } = use(StopsContext);
  const { depotId } = useDepotFilter();
  const depotName = useDepotName();
  const openList = useOpenCaseList();
  const query = useOffRoadList();
  const rows = useOffRoadAt(depotId);
  const error = useListError(query.error, rows !== undefined);
  const closed = useClosedHolds(depotId);

  function renderRow(vehicle: StoppedVehicle): ReactElement {
    const { id, depot_id, active, off_road_since } = vehicle;
    const { label, detail } = vehicleOption(vehicle);
    const duration = format.duration(now.getTime() - Date.parse(off_road_since));
    const closedCase = closed?.items.find(({ vehicle_id }) => vehicle_id === id);
    return (
      <ListRow
        title={`${label} · ${duration}`}
        detail={[detail, depotName(depot_id), !active && t('admin.deactivated')].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('VehicleDetail', { id })}
      >
        <StopLine id={id} />
        {closedCase && (
          <MarkLine
            tone="amber"
            icon="alert"
            label={t('vehicles.offRoad.closedCase', { number: closedCase.number })}
          />
        )}
      </ListRow>
    );
  }

  const header = (closed || savedAt) && (
    <>
      <SavedAt time={savedAt} />
      {closed && (
        <Notice
          tone="amber"
          title={closedHoldsText(closed, t)}
          message={t('vehicles.offRoad.closedHint')}
          action={{ label: t('vehicles.offRoad.show'), onPress: () => openList(closedHoldFilters(depotId)) }}
        />
      )}
    </>
  );
  return (
    <ScreenFrame
      title={t('vehicles.offRoad.title')}
      subtitle={t('vehicles.offRoad.order')}
      scroll={false}
      pinned={<DepotFilter />}
    >
      <PagedList
        testID="off-road-rows"
        list={{ rows, error, loadingMore: false, loadMore() {}, reload: query.refetch }}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        header={header}
        empty={{
          icon: 'car-side',
          title: t('vehicles.offRoad.emptyTitle'),
          hint: t('vehicles.offRoad.emptyHint'),
        }}
      />
    </ScreenFrame>
  );
}
