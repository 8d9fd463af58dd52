import { sum } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { BarPart, FigureCell } from '@/lib/statistics/use-row-text';
import { makeStyles, space } from '@/lib/theme';
import { FigureCells, spokenCells } from './FigureCells';
import { LevelBar } from './LevelBar';

interface Props {
  name: string;
  /** How many cases it opens, in words. */
  cases: string;
  /** One stacked bar, with the words for each part beneath it. */
  parts: BarPart[];
  cells?: FigureCell[];
  highlighted: boolean;
  onPress: () => void;
}

export function DepotCard({ name, cases, parts, cells = [], highlighted, onPress }: Props): ReactElement {
  const styles = useStyles();
  const spoken = [`${name}: ${cases}`, ...parts.map(({ words }) => words), ...spokenCells(cells)];
  return (
    <Card
      spokenLabel={spoken.join(', ')}
      onPress={onPress}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <View style={styles.heading}>
        <AppText variant="titleSmall" bold>
          {name}
        </AppText>
        <AppText muted>{cases}</AppText>
      </View>
      {parts.length > 0 && (
        <>
          <LevelBar parts={parts.filter(({ count }) => count > 0)} whole={sum(parts, ({ count }) => count)} />
          <View style={styles.parts}>
            {parts.map(({ tone, words }) => (
              <AppText key={tone} variant="labelMedium" tone={tone} bold>
                {words}
              </AppText>
            ))}
          </View>
        </>
      )}
      {cells.length > 0 && <FigureCells cells={cells} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  highlighted: { borderWidth: 2, borderColor: colors.primary, padding: space.md - 2 },
  card: { gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
