import type { FairnessGroup } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { resolvedLateCount } from '@/lib/statistics/depot-comparison';
import { sum } from '@/lib/statistics/sum';
import { useFigureText } from '@/lib/statistics/use-figure-text';
import { makeStyles, space } from '@/lib/theme';
import { LevelBar } from './LevelBar';

interface Props {
  group: FairnessGroup;
  highlighted: boolean;
  onPress: () => void;
}

/** One depot's figures for one severity, in the same columns as its neighbours'. */
export function DepotRow({ group, highlighted, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent, seconds } = useFigureText();
  const cases = t('statistics.cases', { count: group.count });
  const outcomes = (
    [
      { name: 'inTime', tone: 'green', count: group.within_sla_count },
      { name: 'late', tone: 'amber', count: resolvedLateCount(group) },
      { name: 'overdue', tone: 'red', count: group.overdue_count },
    ] as const
  )
    .filter(({ count }) => count > 0)
    .map(({ name, tone, count }) => ({ tone, count, words: t(`statistics.outcome.${name}`, { count }) }));
  const cells = [
    { label: t('statistics.measure.sla'), value: percent(group.within_sla_percent) },
    { label: t('statistics.measure.rating'), value: seconds(group.median_first_rating_seconds) },
    { label: t('statistics.measure.assignee'), value: seconds(group.median_first_assignment_seconds) },
    { label: t('statistics.measure.rejected'), value: percent(group.rejected_percent) },
  ];
  const spoken = [
    ...outcomes.map(({ words }) => words),
    ...cells.map(({ label, value }) => `${label} ${value}`),
  ];
  return (
    <Card
      spokenLabel={[`${group.depot_name}: ${cases}`, ...spoken].join(', ')}
      onPress={onPress}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <View style={styles.heading}>
        <AppText variant="titleSmall" bold>
          {group.depot_name}
        </AppText>
        <AppText muted style={styles.cases}>
          {cases}
        </AppText>
      </View>
      {outcomes.length > 0 && (
        <>
          <LevelBar parts={outcomes} whole={sum(outcomes, ({ count }) => count)} />
          <View style={styles.outcomes}>
            {outcomes.map(({ tone, words }) => (
              <AppText key={tone} variant="labelMedium" tone={tone} bold>
                {words}
              </AppText>
            ))}
          </View>
        </>
      )}
      <View style={styles.cells}>
        {cells.map(({ label, value }) => (
          <View key={label} style={styles.cell}>
            <AppText variant="labelSmall" muted>
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  highlighted: { borderWidth: 2, borderColor: colors.primary, padding: space.md - 2 },
  card: { gap: space.xs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  cases: { flexShrink: 0 },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, minWidth: 68 },
}));
