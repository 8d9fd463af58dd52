import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenVehicle } from '@/lib/report/draft';
import { vehicleName } from '@/lib/report/format';
import { ChooserList } from '../common/ChooserList';
import { FieldButton } from '../common/FieldButton';

interface Props {
  vehicles: ChosenVehicle[];
  recentIds: string[];
  value: ChosenVehicle | null;
  onChange: (vehicle: ChosenVehicle) => void;
  error?: string;
}

export function VehicleField({ vehicles, recentIds, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = vehicles.map(({ id, registration, make, model }) => ({
    value: id,
    label: registration,
    detail: `${make} ${model}`,
    icon: recentIds.includes(id) ? ('history' as const) : ('truck-outline' as const),
  }));

  function choose(id: string): void {
    const vehicle = vehicles.find((each) => each.id === id);
    if (vehicle) onChange(vehicle);
    setOpen(false);
  }

  return (
    <>
      <FieldButton
        label={t('report.vehicle')}
        text={value ? vehicleName(value) : undefined}
        placeholder={t('report.chooseVehicle')}
        hint={value && value.id === recentIds[0] ? t('report.lastUsedHint') : undefined}
        error={error}
        icon="magnify"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChooserList
          title={t('report.vehicle')}
          searchLabel={t('report.searchVehicle')}
          options={options}
          value={value?.id ?? null}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
