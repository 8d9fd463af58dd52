import { use, type ReactElement } from 'react';
import { ChooserList } from '@/components/common/ChooserList';
import { vehicleOption } from '@/components/common/options';
import { useTranslation } from '@/lib/i18n';
import { vehiclesToOffer } from '@/lib/report/vehicle-order';
import { StopsContext } from '@/lib/vehicles/state';
import { useVehicles } from '@/store/common/pickers';
import { useRecentVehicles } from '@/store/report/recent-vehicles';
import { useMembership } from '@/store/session';

interface Props {
  onChoose: (id: string) => void;
  onClose: () => void;
}

/** The fleet, for checking a vehicle. Render it outside any list, since in a browser a list within a list does not scroll. */
export function VehicleChooser({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { offRoad } = use(StopsContext);
  const { data: fleet = [] } = useVehicles();
  const recentIds = useRecentVehicles();
  const { depot_id } = useMembership();
  // A stopped vehicle can be checked also after it is retired, since it may still stand in the yard.
  const retiredAndStopped = fleet.filter(({ id, active }) => !active && offRoad?.has(id));
  return (
    <ChooserList
      title={t('vehicles.check.open')}
      searchLabel={t('report.searchVehicle')}
      options={[...vehiclesToOffer(fleet, recentIds, depot_id), ...retiredAndStopped].map(vehicleOption)}
      value={null}
      onChoose={(id) => {
        onClose();
        onChoose(id);
      }}
      onClose={onClose}
    />
  );
}
