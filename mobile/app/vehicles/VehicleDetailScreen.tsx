import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { vehicleOption } from '@/components/common/options';
import { StateCard } from '@/components/vehicles/StateCard';
import { useTranslation } from '@/lib/i18n';
import { useVehicleState } from '@/lib/vehicles/state';
import { isRefusal } from '@/store/api/lost-answer';
import { useDepotName } from '@/store/common/pickers';
import { useCan } from '@/store/session';
import { useVehicle } from '@/store/vehicles/queries';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { HistoryExport } from './HistoryExport';
import { VehicleCases } from './VehicleCases';
import { VehicleFigures } from './VehicleFigures';

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useVehicle(route.params.id);
  const depotName = useDepotName();
  const vehicle = query.data;
  if (!vehicle) {
    return (
      <ScreenFrame title={t('vehicles.screen.untitled')}>
        {isRefusal(query.error, 'not_found') ? (
          <EmptyCard
            icon="truck-outline"
            title={t('vehicles.screen.missing')}
            hint={t('handling.missingHint')}
          />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </ScreenFrame>
    );
  }
  const { label, detail } = vehicleOption(vehicle);
  return (
    <ScreenFrame
      title={label}
      subtitle={[detail, vehicle.year, depotName(vehicle.depot_id)].filter(Boolean).join(' · ')}
    >
      <VehicleDetail id={vehicle.id} />
      <HistoryExport vehicle={vehicle} />
    </ScreenFrame>
  );
}

function VehicleDetail({ id }: { id: string }): ReactElement {
  const state = useVehicleState(id);
  const seesStatistics = useCan('see_statistics');
  return (
    <>
      <StateCard state={state} />
      <VehicleCases id={id} />
      {seesStatistics && <VehicleFigures id={id} />}
    </>
  );
}
