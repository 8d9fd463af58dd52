import type { CaseFilters, Stats } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { KEY_FIGURES, type KeyFigure } from '@/lib/statistics/key-figures';
import { useFigureText } from '@/lib/statistics/use-figure-text';
import { space } from '@/lib/theme';
import { Definition } from './Definition';

interface Props {
  stats: Stats;
  /** The figures of the period before. Null keeps their room, with dashes, until they are there. */
  previous?: Stats | null;
  onOpen: (filters: CaseFilters) => void;
}

export function KeyFigures(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = props.stats.previous;
  return (
    <View style={styles.grid}>
      {KEY_FIGURES.map((pair) => (
        <View key={pair[0].name} style={styles.row}>
          {pair.map((figure) => (
            <Tile key={figure.name} figure={figure} {...props} />
          ))}
        </View>
      ))}
      {props.previous !== undefined && (
        <AppText variant="bodySmall" muted>
          {t('statistics.beforeIs', { from: format.date(from), to: format.date(to) })}
        </AppText>
      )}
    </View>
  );
}

function Tile({ figure, stats, previous, onOpen }: Props & { figure: KeyFigure }): ReactElement {
  const { t } = useTranslation();
  const write = useFigureText()[figure.unit];
  const label = t(`statistics.figure.${figure.name}`);
  const value = write(figure.of(stats));
  const before =
    previous !== undefined && t('statistics.before', { value: write(previous && figure.of(previous)) });
  return (
    <View style={styles.place}>
      <Card
        onPress={() => onOpen(figure.filters)}
        spokenLabel={[`${label}: ${value}`, before].filter(Boolean).join(', ')}
        style={styles.tile}
      >
        <AppText variant="headlineSmall" bold style={styles.value}>
          {value}
        </AppText>
        <AppText variant="labelMedium" bold muted>
          {label}
        </AppText>
        {before && (
          <AppText variant="bodySmall" muted>
            {before}
          </AppText>
        )}
      </Card>
      <View style={styles.corner}>
        <Definition figure={figure.name} />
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
