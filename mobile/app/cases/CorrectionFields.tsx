import { checkInput, messageText, typedOdometerField } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Chooser } from '@/components/common/Chooser';
import { Notice } from '@/components/common/Notice';
import { namedOption, vehicleOption } from '@/components/common/options';
import { TextField } from '@/components/common/TextField';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useCategories, useDepots, useVehicles } from '@/store/common/pickers';
import { Loaded } from '../frame/Loaded';
import type { ActionFields, PickerProps, WarningProps } from './action-spec';

type Correction = ActionFields<'correct'>;

// A field that is as the case has it stays out of the request, so that it cannot undo a colleague's correction.
function ifChanged(id: string | null, present: string): string | undefined {
  return id === null || id === present ? undefined : id;
}

export function VehicleCorrection({ item, value, error, onChange }: PickerProps<string>): ReactElement {
  const { t } = useTranslation();
  const isFixed = item.duplicates.length > 0;
  return (
    <Loaded query={useVehicles()} skeletonRows={1}>
      {(vehicles) => (
        <Chooser
          label={t('report.vehicle')}
          searchLabel={t('report.searchVehicle')}
          hint={isFixed ? t('handling.correct.vehicleFixed') : undefined}
          options={vehicles
            .filter(({ id, active }) => id === item.vehicle_id || (active && !isFixed))
            .map(vehicleOption)}
          value={value ?? item.vehicle_id}
          error={error}
          onChange={(id) => onChange(ifChanged(id, item.vehicle_id))}
        />
      )}
    </Loaded>
  );
}

export function CategoryCorrection({ item, value, error, onChange }: PickerProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded query={useCategories()} skeletonRows={1}>
      {(categories) => (
        <Chooser
          label={t('report.category')}
          options={categories
            .filter(({ id, active }) => active || id === item.category_id)
            .map((category) => ({ ...namedOption(category), detail: t(`common.kind.${category.kind}`) }))}
          value={value ?? item.category_id}
          error={error}
          onChange={(id) => onChange(ifChanged(id, item.category_id))}
        />
      )}
    </Loaded>
  );
}

export function DepotCorrection({ item, value, values, error, onChange }: PickerProps<string>): ReactElement {
  const { t } = useTranslation();
  const unnamed = useVehicleDepot(values) ?? item.depot_id;
  return (
    <Loaded query={useDepots()} skeletonRows={1}>
      {(depots) => (
        <Chooser
          label={t('handling.field.depot')}
          options={depots
            .filter(({ id, active }) => active || id === item.depot_id || id === unnamed)
            .map(namedOption)}
          value={value ?? unnamed}
          error={error}
          onChange={(id) => onChange(ifChanged(id, unnamed))}
        />
      )}
    </Loaded>
  );
}

/** A reading that cannot be read is passed on as NaN, which the request's check refuses. */
export function OdometerCorrection({ item, error, onChange }: PickerProps<number | null>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState<string | null>(null);
  const checked = checkInput(typedOdometerField, typed ?? '');
  const problem = checked.ok ? undefined : checked.fields.body;

  function change(text: string): void {
    setTyped(text);
    const { success, data } = typedOdometerField.safeParse(text);
    onChange(!success ? NaN : data === item.odometer_km ? undefined : data);
  }

  return (
    <TextField
      label={t('report.odometerField')}
      inputMode="numeric"
      value={typed ?? String(item.odometer_km ?? '')}
      error={error && problem && messageText(problem, language)}
      onChange={change}
    />
  );
}

export function CorrectionWarning({ item, values }: WarningProps<Correction>): ReactElement {
  const { t } = useTranslation();
  const vehicleDepot = useVehicleDepot(values);
  const warnings = [
    values.vehicle_id &&
      item.off_road &&
      t('handling.correct.movesHold', { registration: item.registration }),
    (values.depot_id ?? vehicleDepot ?? item.depot_id) !== item.depot_id && t('handling.correct.transfers'),
  ];
  return <Notice tone="amber" message={warnings.filter(Boolean).join(' ')} />;
}

/** The depot that a newly chosen vehicle brings with it. */
function useVehicleDepot({ vehicle_id }: { vehicle_id?: unknown }): string | undefined {
  return useVehicles().data?.find(({ id }) => id === vehicle_id)?.depot_id;
}
