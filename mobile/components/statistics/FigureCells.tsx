import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { FigureCell } from '@/lib/statistics/use-row-text';
import { space } from '@/lib/theme';

/** Labelled figures, in the same columns as those of the neighbouring cards. */
export function FigureCells({ cells }: { cells: FigureCell[] }): ReactElement {
  return (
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
  );
}

export function spokenCells(cells: FigureCell[]): string[] {
  return cells.map(({ label, value }) => `${label} ${value}`);
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flexGrow: 1, minWidth: 56 },
});
