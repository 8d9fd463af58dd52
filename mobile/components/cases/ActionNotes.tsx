import { reopenDeadline, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { casesPassedOver } from '@/lib/cases/action-form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';

interface Props {
  item: FullCase;
}

export function OutOfTurnNote({
  item,
  count = casesPassedOver(item),
}: Props & { count?: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  const ahead = t('handling.outOfTurn', { count, depot: item.depot_name });
  const someUncounted = (item.queue_position ?? 0) - 1 > count;
  return (
    <Notice
      tone="amber"
      icon="debug-step-over"
      message={someUncounted ? `${ahead} ${t('handling.laterUnrated')}` : ahead}
    />
  );
}

export function SelfPromotionNote({ when }: { when: boolean | null }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="amber" icon="account-arrow-up" message={when ? t('rating.selfPromotion') : null} />;
}

export function TakeNotes({ item }: Props): ReactElement {
  return (
    <>
      <OutOfTurnNote item={item} />
      <SelfPromotionNote when={item.would_self_promote} />
    </>
  );
}

export function ReopenNote({ item }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const deadline = reopenDeadline(item);
  if (!deadline) return null;
  const owner = item.assignee_is_active_staff
    ? t('handling.reopen.back', { name: item.assignee_name ?? '' })
    : t('handling.reopen.yours');
  return (
    <Notice
      tone="blue"
      title={owner}
      message={t('handling.reopenNote', { time: format.dateTime(deadline) })}
    />
  );
}

export function HandBackNote(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="blue" message={t('handling.handBack.effect')} />;
}

export function SuggestionNote({ item }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (item.severity !== null || item.suggested_severity === null) return null;
  const why =
    !item.drivable && item.suggested_severity === 'high'
      ? t('rating.whyNotDrivable')
      : t('rating.whyCategory', {
          severity: t(`common.severity.${item.suggested_severity}`),
          category: item.category_name,
        });
  return <Notice tone="blue" icon="lightbulb-on-outline" message={why} />;
}
