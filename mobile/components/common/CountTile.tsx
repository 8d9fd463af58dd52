import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/lib/format';
import type { Mark } from '@/lib/marks';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Glyph } from './Glyph';

/** Four fit across the smallest phone. */
const NARROWEST = 76;

interface Props extends Mark {
  /** Null shows as a dash. */
  count: number | null;
  onPress?: () => void;
  /** Tints the whole tile, for a number that needs attention. */
  alarming?: boolean;
}

export function CountTile({ tone, icon, label, count, onPress, alarming }: Props): ReactElement {
  const format = useFormat();
  const width = { width: NARROWEST * useWindowDimensions().fontScale };
  const shown = count === null ? '–' : format.number(count);
  return (
    <Card
      tone={alarming ? tone : undefined}
      onPress={onPress}
      spokenLabel={`${label}: ${shown}`}
      style={[styles.tile, width]}
    >
      <View style={styles.top}>
        <AppText variant="headlineSmall" bold tone={alarming ? tone : undefined}>
          {shown}
        </AppText>
        <Glyph name={icon} tone={tone} />
      </View>
      <AppText variant="labelMedium" bold tone={alarming ? tone : 'neutral'} style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

/** One row of equal tiles, which wraps when their words no longer fit. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.sm, paddingVertical: space.sm },
  label: { marginRight: -space.sm },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
