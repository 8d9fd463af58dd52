import { MAX_TEXT_LENGTH, messageText, SEVERITIES, textLength, type FullCase } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { PlanNotices, ReviewedLines } from '@/components/bulk/PlanSummary';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { MOST_SELECTED, planBulk, type BulkChoice, type ReviewedCase } from '@/lib/bulk/plan';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { useNow } from '@/store/api/clock';
import { useOffline } from '@/store/api/connection';
import { startRun } from '@/store/bulk/run';
import { NOTHING_SELECTED, setSelectionToReview } from '@/store/bulk/selection';
import { useMembership } from '@/store/session';
import { useResumableState } from '@/store/session/interrupted';
import { AssigneeField } from '../cases/AssigneeField';
import { ScreenFrame } from '../frame/ScreenFrame';

export interface BulkFormProps {
  type: BulkChoice['type'];
  cases: ReviewedCase[];
  more: boolean;
  onCancel: () => void;
}

interface PickerProps {
  items: FullCase[];
  value: string | null;
  onChange: (choice: BulkChoice | null) => void;
}

export function BulkForm({ type, cases, more, onCancel }: BulkFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const member = useMembership();
  const now = useNow();
  const offline = useOffline();
  const [choice, setChoice] = useState<BulkChoice | null>(null);
  const [reason, setReason] = useResumableState('bulk reason', '');
  const plan = choice && planBulk(cases, choice, member, now);
  const flagged = plan?.steps.filter(({ flags }) => flags.length > 0).length ?? 0;
  const tooLong = flagged > 0 && textLength(reason.trim()) > MAX_TEXT_LENGTH;
  const Picker = type === 'assign' ? AssignmentField : SeverityField;

  function start(): void {
    if (!plan) return;
    startRun(plan, { type, more }, reason.trim());
    setSelectionToReview(NOTHING_SELECTED);
  }

  const confirm = {
    label: t(`bulk.confirm.${type}`, { count: plan?.steps.length ?? cases.length }),
    disabled: offline || tooLong || !plan?.steps.length,
    onPress: start,
  };
  return (
    <ScreenFrame
      title={t(`bulk.action.${type}`)}
      subtitle={t('bulk.cases', { count: cases.length })}
      footer={
        <>
          <Notice tone="amber" message={flagged > 0 ? t('bulk.flagged', { count: flagged }) : null} />
          <ButtonPair secondary={{ label: t('common.cancel'), onPress: onCancel }} primary={confirm} />
        </>
      }
    >
      <Notice tone="blue" message={more ? t('bulk.limit', { count: MOST_SELECTED }) : null} />
      <Picker items={cases.map(({ item }) => item)} value={choice?.to ?? null} onChange={setChoice} />
      {plan && <PlanNotices plan={plan} />}
      {flagged > 0 && (
        <TextField
          label={t('handling.text.reason')}
          hint={t('bulk.reasonHint')}
          error={tooLong ? messageText('text_length', language) : undefined}
          value={reason}
          onChange={setReason}
        />
      )}
      <ReviewedLines cases={cases} plan={plan} />
    </ScreenFrame>
  );
}

function AssignmentField({ onChange, ...field }: PickerProps): ReactElement {
  return (
    <AssigneeField {...field} onChange={(to) => onChange(to === null ? null : { type: 'assign', to })} />
  );
}

function SeverityField({ value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  return (
    <Choices
      label={t('rating.label')}
      options={SEVERITIES.map((severity) => ({
        ...marks.severity(severity),
        value: severity,
        detail: t(`rating.means.${severity}`),
      }))}
      value={SEVERITIES.find((severity) => severity === value) ?? null}
      onChange={(to) => onChange({ type: 'set_severity', to })}
    />
  );
}
