import type { ReactElement } from 'react';
import { DateField } from '@/components/common/DateField';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { isoDate } from '@/lib/i18n/format';
import { useNow } from '@/store/api/clock';
import type { ActionFields, PickerProps, WarningProps } from './action-spec';

export function ExpectedDate({ value, error, onChange }: PickerProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <DateField
      label={t('handling.wait.until')}
      hint={t('handling.wait.untilHint')}
      value={value ?? null}
      error={error}
      onChange={(date) => onChange(date ?? undefined)}
    />
  );
}

export function WaitWarning({
  item,
  values: { until },
}: WarningProps<ActionFields<'wait'>>): ReactElement | null {
  const { t } = useTranslation();
  const today = isoDate(useNow());
  if (!until) return null;
  if (until < today) return <Notice tone="amber" message={t('handling.wait.past')} />;
  const isLate = item.due_at !== null && until > isoDate(new Date(item.due_at));
  return <Notice tone="amber" message={isLate ? t('handling.wait.afterDeadline') : null} />;
}
