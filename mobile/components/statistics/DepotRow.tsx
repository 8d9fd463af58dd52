import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Glyph } from '@/components/common/Glyph';
import { makeStyles, space } from '@/lib/theme';
import { MEASURES, type ComparedDepot } from './depot-comparison';
import { LevelBar } from './LevelBar';
import { useFigureText } from './use-figure-text';

interface Props {
  depot: ComparedDepot;
  highlighted: boolean;
  onPress: () => void;
}

/** One depot's figures for one severity, in the same columns as its neighbours'. */
export function DepotRow({ depot, highlighted, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useFigureText();
  const cases = t('statistics.cases', { count: depot.count });
  const cells = MEASURES.map((measure) => ({
    label: t(`statistics.measure.${measure}`),
    value: text.measure(measure, depot[measure]),
    standsOut: depot.gaps.some((gap) => gap.measure === measure),
  }));
  const spoken = cells.map(
    ({ label, value, standsOut }) => `${label} ${value}${standsOut ? ` (${t('statistics.standsOut')})` : ''}`,
  );
  return (
    <Card
      spokenLabel={[`${depot.depot_name}: ${cases}`, ...spoken].join(', ')}
      onPress={onPress}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <View style={styles.heading}>
        <AppText variant="titleSmall" bold>
          {depot.depot_name}
        </AppText>
        <AppText muted style={styles.cases}>
          {cases}
        </AppText>
      </View>
      <LevelBar percent={depot.within_sla_percent ?? 0} tone={cells[0]?.standsOut ? 'amber' : 'green'} />
      <View style={styles.cells}>
        {cells.map(({ label, value, standsOut }) => (
          <View key={label} style={styles.cell}>
            <View style={styles.label}>
              {standsOut && <Glyph name="alert" size={12} tone="amber" />}
              <AppText variant="labelSmall" tone={standsOut ? 'amber' : 'neutral'}>
                {label}
              </AppText>
            </View>
            <AppText bold={standsOut} tone={standsOut ? 'amber' : undefined}>
              {value}
            </AppText>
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
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, flexBasis: 0, minWidth: 68 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
