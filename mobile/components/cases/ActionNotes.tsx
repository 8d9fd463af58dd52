import { reopenDeadline, type ActionType, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { casesPassedOver } from '@/lib/cases/action-form';
import { useFormat } from '@/lib/i18n/format';

/** What to know before acting: the report itself, the queue, the suggestion or the time limit. */
export function ActionNotes({ type, item }: { type: ActionType; item: FullCase }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = casesPassedOver(type, item);
  const ahead = t('handling.outOfTurn', { count, depot: item.depot_name });
  const someUncounted = (item.queue_position ?? 0) - 1 > count;
  const deadline = type === 'reopen' && reopenDeadline(item);
  const suggests = type === 'set_severity' && item.severity === null && item.suggested_severity !== null;
  return (
    <>
      <AppText muted numberOfLines={3}>
        {item.description}
      </AppText>
      {count > 0 && (
        <Notice
          tone="amber"
          icon="debug-step-over"
          message={someUncounted ? `${ahead} ${t('handling.laterUnrated')}` : ahead}
        />
      )}
      {deadline && (
        <Notice tone="blue" message={t('handling.reopenNote', { time: format.dateTime(deadline) })} />
      )}
      {suggests && <Notice tone="blue" icon="lightbulb-on-outline" message={t('rating.why')} />}
    </>
  );
}
