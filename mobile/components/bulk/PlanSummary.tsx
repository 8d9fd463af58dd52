import { messageText } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { BULK_FLAGS, type BulkPlan, type ReviewedCase } from '@/lib/bulk/plan';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { CaseLines, type CaseLine } from './CaseLines';

/** What the run would record, and what it would not do. */
export function PlanNotices({ plan: { steps, leftOut, unchanged } }: { plan: BulkPlan }): ReactElement {
  const { t } = useTranslation();
  const recorded = BULK_FLAGS.flatMap((flag) => {
    const numbers = steps.filter(({ flags }) => flags.includes(flag)).map(({ item }) => `#${item.number}`);
    return numbers.length > 0 ? t(`bulk.recorded.${flag}`, { numbers: numbers.join(', ') }) : [];
  });
  const notSent = [
    leftOut.length > 0 && t('bulk.leftOut', { count: leftOut.length }),
    unchanged.length > 0 && t('bulk.unchanged', { count: unchanged.length }),
  ];
  return (
    <>
      {recorded.length > 0 && (
        <Notice tone="amber" title={t('bulk.recordedTitle')} message={recorded.join('\n')} />
      )}
      <Notice tone="blue" message={notSent.filter(Boolean).join(' ')} />
    </>
  );
}

/** The selected cases as they now stand. Those with something to note come first. */
export function ReviewedLines({
  cases,
  plan,
}: {
  cases: ReviewedCase[];
  plan: BulkPlan | null;
}): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const language = useLanguage();
  const notes = new Map<string, CaseLine['note']>();
  for (const { item, reason } of plan?.leftOut ?? [])
    notes.set(item.id, { tone: 'red', text: messageText(reason, language) });
  for (const { item, passedOver: count } of plan?.steps ?? [])
    if (count > 0) notes.set(item.id, { tone: 'amber', text: t('bulk.passesOver', { count }) });
  const lines = cases.map(({ item }) => ({
    ...item,
    detail: [
      marks.status(item.status).label,
      marks.severity(item.severity).label,
      item.assignee_name,
      item.description,
    ]
      .filter(Boolean)
      .join(' · '),
    note: notes.get(item.id),
  }));
  lines.sort((a, b) => Number(Boolean(b.note)) - Number(Boolean(a.note)));
  return <CaseLines title={t('bulk.selectedCases')} lines={lines} />;
}
