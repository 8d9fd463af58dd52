import type { CaseFilters } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { Outlier } from '@/lib/statistics/depot-comparison';
import { sum } from '@/lib/statistics/sum';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  outlier: Outlier;
  onOpen: (filters: CaseFilters) => void;
}

/** Says in words what sets a depot apart, and where its late cases lose their time. */
export function Finding({ outlier, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const { matter, depot, groups, wrong, expected } = outlier;
  const only = groups.length === 1 ? groups[0] : undefined;
  const scope = only ? marks.severity(only.severity).label : t('statistics.finding.everySeverity');
  const overdue = sum(groups, (group) => group.overdue_count);
  const slowStarts = sum(groups, (group) => group.slow_start_count);
  const open = (): void => onOpen({ depot: depot.depot_id, severity: only && [only.severity ?? 'none'] });
  return (
    <Card tone="amber" onPress={open} style={styles.finding}>
      <View style={styles.heading}>
        <AppIcon name="alert" tone="amber" />
        <AppText variant="titleMedium" bold tone="amber" style={styles.title}>
          {t(`statistics.finding.title.${matter}`, { depot: depot.depot_name })}
        </AppText>
        <AppIcon name="chevron-right" tone="amber" />
      </View>
      <AppText
        bold
      >{`${scope} · ${t('statistics.cases', { count: sum(groups, ({ count }) => count) })}`}</AppText>
      <AppText>{t(`statistics.finding.gap.${matter}`, { wrong, expected: Math.round(expected) })}</AppText>
      {matter === 'late' && (
        <AppText>
          {slowStarts > wrong / 2
            ? t('statistics.finding.inQueue', { cases: slowStarts })
            : t('statistics.finding.inWork', { cases: wrong - slowStarts })}
        </AppText>
      )}
      {matter === 'late' && overdue > 0 && (
        <AppText>{t('statistics.finding.open', { count: overdue })}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
