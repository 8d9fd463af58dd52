import { holdsAfterReopening, type FullCase, type Severity } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { OutOfTurnNote, SelfPromotionNote } from '@/components/cases/ActionNotes';
import { SeverityPicker } from '@/components/cases/SeverityPicker';
import { Notice } from '@/components/common/Notice';
import { casesPassedOver, ratingDeparture } from '@/lib/cases/action-form';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/store/api/clock';
import { useSlaHours } from '@/store/common/pickers';
import { useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';
import type { PickerProps, WarningProps } from './action-spec';
import { AssigneeField } from './AssigneeField';

export function SeverityChoice({ item, value, onChange }: PickerProps<Severity>): ReactElement {
  const now = useNow();
  return (
    <Loaded query={useSlaHours()}>
      {(sla) => <SeverityPicker item={item} sla={sla} now={now} value={value ?? null} onChange={onChange} />}
    </Loaded>
  );
}

export function RatingWarning({ item, values }: WarningProps<{ to: Severity }>): ReactElement {
  const { t } = useTranslation();
  const departure = ratingDeparture(item, values.to);
  return <Notice tone="amber" message={departure && t(`rating.${departure}`)} />;
}

export function AssigneeWarning({ item, values }: WarningProps<{ to: string }>): ReactElement {
  return <SelfPromotionNote when={values.to === useMembership().id && item.would_self_promote} />;
}

/** An unrated case stands further back in the queue once its hold is declined. */
export function passedOverByReopening(item: FullCase, offRoad: unknown): number {
  return (offRoad === false ? item.would_pass_over_without_hold : null) ?? casesPassedOver(item);
}

export function ReopenWarning({ item, values }: WarningProps<{ off_road?: boolean | null }>): ReactElement {
  return (
    <>
      <OutOfTurnNote item={item} count={passedOverByReopening(item, values.off_road)} />
      <SelfPromotionNote
        when={item.would_self_promote && !holdsAfterReopening(item, values.off_road ?? undefined)}
      />
    </>
  );
}

export function AssigneeChoice({ item, value, onChange }: PickerProps<string>): ReactElement {
  return <AssigneeField items={[item]} value={value ?? null} onChange={(id) => onChange(id ?? undefined)} />;
}
