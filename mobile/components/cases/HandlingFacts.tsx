import { isClosed, reopenDeadline, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { rejectReason } from '@/lib/cases/duplicates';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';

export function HandlingFacts({ item, canReopen }: { item: FullCase; canReopen: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { queue_position: position, depot_name: depot } = item;
  const open = !isClosed(item.status);
  const deadline = reopenDeadline(item);
  return (
    <Card>
      {item.resolution_note !== null && (
        <Fact label={t('handling.field.resolution')}>{item.resolution_note}</Fact>
      )}
      {item.reject_reason !== null && (
        <Fact label={t('handling.field.rejection')}>{rejectReason(item, t)}</Fact>
      )}
      {position !== null && (
        <Fact label={t('handling.field.queue')}>
          {position === 1
            ? t('handling.field.queueNext', { depot })
            : t('handling.field.queuePlace', { position, depot })}
        </Fact>
      )}
      {(open || item.assignee_name !== null) && (
        <Fact label={t('handling.field.assignee')}>{item.assignee_name ?? t('handling.field.nobody')}</Fact>
      )}
      {item.due_at !== null && <Fact label={t('handling.field.due')}>{format.dateTime(item.due_at)}</Fact>}
      {item.due_at === null && open && (
        <Fact label={t('handling.field.due')}>{t('handling.field.noDue')}</Fact>
      )}
      {item.closed_at !== null && (
        <Fact label={t('handling.field.closed')}>{format.dateTime(item.closed_at)}</Fact>
      )}
      {canReopen && deadline && (
        <Fact label={t('handling.field.reopenUntil')}>{format.dateTime(deadline)}</Fact>
      )}
    </Card>
  );
}
