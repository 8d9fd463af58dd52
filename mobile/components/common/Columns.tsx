import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasTwoColumns } from '@/lib/layout/panes';
import { space } from '@/lib/theme';

/** Side by side where there is room, and else the first above the second. For a frame with `layout="columns"`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const two = useHasTwoColumns();
  const column = [styles.stack, two && styles.half];
  return (
    <View style={[styles.stack, two && styles.row]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  row: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});
