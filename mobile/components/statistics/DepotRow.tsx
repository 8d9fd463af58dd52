import { deadlinesMetPercent, type FairnessGroup } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { outcomesOf, type Outcome } from '@/lib/statistics/depot-rows';
import { useFigureText } from '@/lib/statistics/use-figure-text';
import type { Tone } from '@/lib/theme';
import { DepotCard } from './DepotCard';

const TONES: Record<Outcome, Tone> = {
  inTime: 'green',
  late: 'amber',
  rejectedLate: 'neutral',
  overdue: 'red',
};

interface Props {
  group: FairnessGroup;
  highlighted: boolean;
  onPress: () => void;
}

/** One depot's figures for one severity. */
export function DepotRow({ group, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const { percent, seconds } = useFigureText();
  return (
    <DepotCard
      {...card}
      name={group.depot_name}
      cases={t('statistics.cases', { count: group.count })}
      parts={outcomesOf(group).map(({ name, count }) => ({
        count,
        tone: TONES[name],
        words: t(`statistics.outcome.${name}`, { count }),
      }))}
      cells={[
        { label: t('statistics.measure.sla'), value: percent(group.within_sla_percent) },
        { label: t('statistics.measure.met'), value: percent(deadlinesMetPercent([group])) },
        { label: t('statistics.measure.rating'), value: seconds(group.median_first_rating_seconds) },
        { label: t('statistics.measure.assignee'), value: seconds(group.median_first_assignment_seconds) },
        { label: t('statistics.measure.rejected'), value: percent(group.rejected_percent) },
      ]}
    />
  );
}
