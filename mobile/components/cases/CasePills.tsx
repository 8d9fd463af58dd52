import { isClosed, isOverdue, resolvedLateBy, type CaseRow, type Flag } from '@vehicle-cases/domain';
import { use, type ReactElement } from 'react';
import { Pill, PillRow } from '@/components/common/Pill';
import { duplicateStatus } from '@/lib/cases/duplicates';
import { NowContext } from '@/lib/common/now';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  row: CaseRow;
  /** Which of the case's flags to show. Overdue follows the clock instead, between refreshes too. */
  flags: readonly Flag[];
  queuePlace?: number;
}

export function CasePills({ row, flags, queuePlace }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const format = useFormat();
  const open = !isClosed(row.status);
  const asDuplicate = duplicateStatus(row);
  const lateBy = resolvedLateBy(row);
  return (
    <PillRow>
      <Pill {...(asDuplicate ? marks.duplicate(asDuplicate) : marks.status(row.status))} />
      {row.waiting_until !== null && (
        <Pill
          tone="neutral"
          icon="package-variant"
          label={t('handling.wait.expected', { date: format.dayAndMonth(row.waiting_until) })}
        />
      )}
      {(open || row.severity !== null) && <Pill {...marks.severity(row.severity)} />}
      {open && row.due_at !== null && <DeadlinePill row={row} dueAt={row.due_at} />}
      {lateBy > 0 && (
        <Pill
          tone="amber"
          icon="clock-alert-outline"
          label={t('cases.row.late', { time: format.duration(lateBy) })}
        />
      )}
      {queuePlace !== undefined && (
        <Pill
          tone="neutral"
          icon="format-list-numbered"
          label={queuePlace === 1 ? t('cases.row.next') : t('cases.row.place', { position: queuePlace })}
        />
      )}
      {row.flags
        .filter((flag) => flag !== 'overdue' && flags.includes(flag))
        .map((flag) => (
          <Pill key={flag} {...marks.flag(flag)} />
        ))}
    </PillRow>
  );
}

function DeadlinePill({ row, dueAt }: { row: CaseRow; dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const now = use(NowContext);
  const time = useFormat().duration(Date.parse(dueAt) - now.getTime());
  return isOverdue(row, now) ? (
    <Pill {...marks.flag('overdue')} label={t('cases.row.overdue', { time })} />
  ) : (
    <Pill tone="neutral" icon="clock-outline" label={t('cases.row.left', { time })} />
  );
}
