import { isClosed, type FullCase } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { vehicleLabel } from '@/lib/vehicles/name';
import type { ActionFields, ActionSpec, FieldSpec, PickerProps } from '../cases/action-spec';

/** For each form, the words of the answer that leaves the vehicle stopped and of the one that does not. */
const ANSWERS = {
  resolve: { stop: ['keep', 'keepHint'], go: ['lift', 'liftRepaired'] },
  reject: { stop: ['keep', 'keepHint'], go: ['lift', 'liftUnrepaired'] },
  reopen: { stop: ['restore', 'restoreHint'], go: ['leave', 'leaveHint'] },
} as const;

/** Asked outright where the action would change a hold, with no answer preselected. */
export function holdQuestion(action: keyof typeof ANSWERS): FieldSpec<boolean> {
  function HoldQuestion({ item, value, onChange }: PickerProps<boolean>): ReactElement {
    const { t } = useTranslation();
    const options = (['go', 'stop'] as const).map((answer) => {
      const [label, detail] = ANSWERS[action][answer];
      return {
        value: answer,
        label: t(`vehicles.question.${label}`),
        detail: t(`vehicles.question.${detail}`),
      };
    });
    return (
      <>
        <Choices
          label={t('vehicles.question.label', { name: vehicleLabel(item) })}
          options={options}
          value={value === undefined ? null : value ? 'stop' : 'go'}
          onChange={(answer) => onChange(answer === 'stop')}
        />
        <HeldByOther item={item} />
      </>
    );
  }
  return {
    Picker: HoldQuestion,
    appliesTo: (item) => (action === 'reopen' ? item.hold_restorable : item.off_road),
    missing: (t) => t('vehicles.question.missing'),
  };
}

export const SET_OFF_ROAD: ActionSpec<ActionFields<'set_off_road'>> = {
  icon: 'car-off',
  label: stopOrLift,
  confirm: stopOrLift,
  isAlreadySo: (item, { off_road }) => off_road === item.off_road,
  // As when the form opened: if a colleague stops the vehicle meanwhile, the same button must not release it.
  fields: { off_road: { Picker: Consequences, initial: (_, opened) => !opened.off_road } },
  text: { label: (t, { off_road }) => t(off_road ? 'vehicles.form.liftReason' : 'vehicles.form.stopReason') },
};

function stopOrLift(t: TFunction, { off_road }: FullCase): string {
  return t(off_road ? 'handling.action.release' : 'handling.action.stop');
}

function Consequences({ item, value }: PickerProps<boolean>): ReactElement | null {
  const { t } = useTranslation();
  if (value === item.off_road) return null;
  if (value) {
    const names = { name: vehicleLabel(item), depot: item.depot_name };
    return <Notice tone="amber" icon="car-off" message={t('vehicles.form.stopNote', names)} />;
  }
  const advice = isClosed(item.status) ? '' : ` ${t('vehicles.form.resolveInstead')}`;
  return (
    <>
      <Notice tone="amber" message={t('vehicles.form.liftNote') + advice} />
      <HeldByOther item={item} />
    </>
  );
}

function HeldByOther({ item }: { item: FullCase }): ReactElement | null {
  const { t } = useTranslation();
  if (!item.held_by_other_case) return null;
  return (
    <Notice
      tone="blue"
      icon="car-off"
      message={t('vehicles.question.heldByOther', { name: vehicleLabel(item) })}
    />
  );
}
