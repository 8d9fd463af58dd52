import {
  deadlinesMetPercent,
  LASTING_FLAGS,
  stageShares,
  STATUS_OF_STAGE,
  type FairnessGroup,
  type StaffRow,
  type Stats,
} from '@vehicle-cases/domain';
import { useTranslation } from '../i18n';
import { useFormat } from '../i18n/format';
import type { Tone } from '../theme';
import { useMarks } from '../theme/marks';
import { outcomesOf, type Outcome } from './depot-rows';
import { useFigureText } from './use-figure-text';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  inTime: 'green',
  late: 'amber',
  rejectedLate: 'neutral',
  overdue: 'red',
};
const STAFF_COLUMNS = ['open', 'taken', 'resolved', 'rejected'] as const;

/** One part of a stacked bar. */
export interface BarPart {
  count: number;
  tone: Tone;
  words: string;
}

export interface FigureCell {
  label: string;
  value: string;
}

export interface RowText {
  outcomes(group: FairnessGroup): BarPart[];
  measures(group: FairnessGroup): FigureCell[];
  /** In the colours of their statuses. */
  stages(groups: FairnessGroup[]): BarPart[];
  staffCounts(row: StaffRow): FigureCell[];
  staffFlags(row: StaffRow): string[];
  busiestWeek(weeks: Stats['per_week']): string;
}

/** What the screen and the PDF both say of a depot, a member and the weeks. */
export function useRowText(): RowText {
  const { t } = useTranslation();
  const format = useFormat();
  const marks = useMarks();
  const { percent, seconds } = useFigureText();
  return {
    outcomes: (group) =>
      outcomesOf(group).map(({ name, count }) => ({
        count,
        tone: OUTCOME_TONES[name],
        words: t(`statistics.outcome.${name}`, { count }),
      })),
    measures: (group) => [
      { label: t('statistics.measure.sla'), value: percent(group.within_sla_percent) },
      { label: t('statistics.measure.met'), value: percent(deadlinesMetPercent([group])) },
      { label: t('statistics.measure.rating'), value: seconds(group.median_first_rating_seconds) },
      { label: t('statistics.measure.assignee'), value: seconds(group.median_first_assignment_seconds) },
      { label: t('statistics.measure.rejected'), value: percent(group.rejected_percent) },
    ],
    stages: (groups) =>
      stageShares(groups).map(({ stage, percent: share }) => ({
        count: share,
        tone: marks.status(STATUS_OF_STAGE[stage]).tone,
        words: `${t(`statistics.stage.${stage}`)} ${percent(share)}`,
      })),
    staffCounts: (row) =>
      STAFF_COLUMNS.map((column) => ({
        label: t(`statistics.staff.${column}`),
        value: format.number(row[column]),
      })),
    staffFlags: ({ flags }) =>
      LASTING_FLAGS.filter((flag) => flags[flag] > 0).map(
        (flag) => `${marks.flag(flag).label}\u00a0${format.number(flags[flag])}`,
      ),
    busiestWeek(weeks) {
      const busiest = weeks.reduce((most, week) => (week.count >= most.count ? week : most));
      return t('statistics.weeks.summary', {
        week: format.date(busiest.week_start),
        cases: t('statistics.cases', { count: busiest.count }),
      });
    },
  };
}
