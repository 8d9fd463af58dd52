import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooserList } from '@/components/common/ChooserList';
import { ListRow } from '@/components/common/ListRow';
import { vehicleOption } from '@/components/common/options';
import { StateCard } from '@/components/vehicles/StateCard';
import { vehicleName } from '@/lib/report/format';
import { vehiclesToOffer } from '@/lib/report/vehicle-order';
import { StopsContext, vehicleState } from '@/lib/vehicles/state';
import { useVehicles } from '@/store/common/pickers';
import { noteVehicleUsed, useRecentVehicles } from '@/store/report/recent-vehicles';
import { useMembership } from '@/store/session';

/**
 * The state of the vehicle last checked or reported; on a new device, that of the member's latest case.
 * Render `chooser` outside any list, since in a browser a list within a list does not scroll.
 */
export function useVehicleCheck(lastReportedId?: string): { card: ReactNode; chooser: ReactNode } {
  const { t } = useTranslation();
  const stops = use(StopsContext);
  const { data: fleet = [], isStale, refetch } = useVehicles();
  const recentIds = useRecentVehicles();
  const { depot_id } = useMembership();
  const [choosing, setChoosing] = useState(false);
  const shownId = recentIds[0] ?? lastReportedId;
  const shown = fleet.find(({ id }) => id === shownId);
  if (fleet.length === 0) return { card: null, chooser: null };

  function open(): void {
    setChoosing(true);
    if (isStale) void refetch();
  }

  function choose(id: string): void {
    setChoosing(false);
    noteVehicleUsed(id);
  }

  // A stopped vehicle can be checked also after it is retired, since it may still stand in the yard.
  const retiredAndStopped = fleet.filter(({ id, active }) => !active && stops.offRoad?.has(id));
  return {
    card: shown ? (
      <StateCard
        name={vehicleName(shown)}
        state={vehicleState(stops, shown.id)}
        actions={[{ label: t('vehicles.check.other'), icon: 'magnify', onPress: open }]}
      />
    ) : (
      <ListRow
        icon="magnify"
        title={t('vehicles.check.open')}
        detail={t('vehicles.check.hint')}
        onPress={open}
      />
    ),
    chooser: choosing && (
      <ChooserList
        title={t('vehicles.check.open')}
        searchLabel={t('report.searchVehicle')}
        options={[...vehiclesToOffer(fleet, recentIds, depot_id), ...retiredAndStopped].map(vehicleOption)}
        value={null}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    ),
  };
}
