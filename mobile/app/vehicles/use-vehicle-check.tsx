import { use, useState, type ReactNode } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { StateCard } from '@/components/vehicles/StateCard';
import { useTranslation } from '@/lib/i18n';
import { vehicleName } from '@/lib/vehicles/name';
import { StopsContext, vehicleState } from '@/lib/vehicles/state';
import { useVehicles } from '@/store/common/pickers';
import { noteVehicleChecked, useRecentVehicles } from '@/store/report/recent-vehicles';
import { VehicleChooser } from './VehicleChooser';

/**
 * The state of the vehicle last checked or reported; on a new device, that of the member's latest case.
 * Render `chooser` outside any list.
 */
export function useVehicleCheck(lastReportedId?: string): { card: ReactNode; chooser: ReactNode } {
  const { t } = useTranslation();
  const stops = use(StopsContext);
  const { data: fleet = [] } = useVehicles();
  const recentIds = useRecentVehicles();
  const [choosing, setChoosing] = useState(false);
  const shownId = recentIds[0] ?? lastReportedId;
  const shown = fleet.find(({ id }) => id === shownId);
  if (fleet.length === 0) return { card: null, chooser: null };

  const open = (): void => setChoosing(true);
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
    chooser: choosing && <VehicleChooser onChoose={noteVehicleChecked} onClose={() => setChoosing(false)} />,
  };
}
