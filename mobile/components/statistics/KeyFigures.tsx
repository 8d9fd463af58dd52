import type { Stats } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFormat } from '@/lib/i18n/format';
import { useFigureText } from '@/lib/statistics/use-figure-text';
import { space } from '@/lib/theme';
import { Definition, type FigureName } from './Definition';

interface Props {
  stats: Stats;
  reported: number;
  onOpenReported: () => void;
  onOpenResolved: () => void;
}

export function KeyFigures({ stats, reported, onOpenReported, onOpenResolved }: Props): ReactElement {
  const format = useFormat();
  const text = useFigureText();
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <Tile figure="sla" value={text.percent(stats.within_sla_percent)} onPress={onOpenResolved} />
        <Tile figure="median" value={text.seconds(stats.median_resolve_seconds)} onPress={onOpenResolved} />
      </View>
      <View style={styles.row}>
        <Tile figure="reported" value={format.number(reported)} onPress={onOpenReported} />
        <Tile figure="resolved" value={format.number(stats.resolved_count)} onPress={onOpenResolved} />
      </View>
    </View>
  );
}

function Tile({
  figure,
  value,
  onPress,
}: {
  figure: FigureName;
  value: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(`statistics.figure.${figure}`);
  return (
    <View style={styles.place}>
      <Card onPress={onPress} spokenLabel={`${label}: ${value}`} style={styles.tile}>
        <AppText variant="headlineSmall" bold style={styles.value}>
          {value}
        </AppText>
        <AppText variant="labelMedium" bold muted>
          {label}
        </AppText>
      </Card>
      <View style={styles.corner}>
        <Definition figure={figure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1 },
  tile: { flexGrow: 1, gap: 0 },
  value: { marginRight: space.xl },
  corner: { position: 'absolute', top: 0, right: 0 },
});
