import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import type { ChosenVehicle } from '@/lib/report/draft';
import { vehicleName } from '@/lib/vehicles/name';
import { Chooser } from '../common/Chooser';
import { vehicleOption } from '../common/options';

interface Props {
  vehicles: ChosenVehicle[];
  recentIds: string[];
  value: ChosenVehicle | null;
  onChange: (vehicle: ChosenVehicle | null) => void;
  error?: string;
}

export function VehicleField({ vehicles, recentIds, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Chooser
      label={t('report.vehicle')}
      searchLabel={t('report.searchVehicle')}
      placeholder={t('report.chooseVehicle')}
      hint={value && value.id === recentIds[0] ? t('report.lastUsedHint') : undefined}
      options={vehicles.map((vehicle) => ({
        ...vehicleOption(vehicle),
        icon: recentIds.includes(vehicle.id) ? 'history' : 'truck-outline',
      }))}
      value={value?.id ?? null}
      text={value ? vehicleName(value) : undefined}
      onChange={(id) => onChange(vehicles.find((each) => each.id === id) ?? null)}
      error={error}
    />
  );
}
