import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Glyph } from '@/components/common/Glyph';
import { useMarks } from '@/lib/marks';
import { space } from '@/lib/theme';
import { isLate, isLateAfterAssignment, type Standout } from './depot-comparison';
import { useFigureText } from './use-figure-text';

export function Finding({ depot, onPress }: { depot: Standout; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const text = useFigureText();
  const alsoAt = depot.alsoAt.map((severity) => marks.severity(severity).label).join(', ');
  return (
    <Card tone="amber" onPress={onPress} style={styles.finding}>
      <View style={styles.heading}>
        <Glyph name="alert" tone="amber" />
        <AppText variant="titleMedium" bold tone="amber" style={styles.title}>
          {t(isLate(depot) ? 'statistics.finding.late' : 'statistics.finding.other', {
            depot: depot.depot_name,
          })}
        </AppText>
        <Glyph name="chevron-right" tone="amber" />
      </View>
      <AppText
        bold
      >{`${marks.severity(depot.severity).label} · ${t('statistics.cases', { count: depot.count })}`}</AppText>
      {depot.gaps.map(({ measure, value, others }) => (
        <AppText key={measure}>
          {t(`statistics.gap.${measure}`, {
            value: text.measure(measure, value),
            others: text.measure(measure, others),
          })}
        </AppText>
      ))}
      {isLateAfterAssignment(depot) && <AppText>{t('statistics.gap.afterAssignment')}</AppText>}
      {alsoAt !== '' && <AppText muted>{t('statistics.finding.also', { severities: alsoAt })}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
