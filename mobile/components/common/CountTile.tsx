import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';

/** Four fit across the smallest phone. */
const NARROWEST = 75;

interface Props extends Mark {
  /** Null shows as a dash. */
  count: number | null;
  onPress?: () => void;
  /** Tints the whole tile, for a number that needs attention. */
  highlighted?: boolean;
}

export function CountTile({ tone, icon, label, count, onPress, highlighted }: Props): ReactElement {
  const format = useFormat();
  const shown = count === null ? '–' : format.number(count);
  return (
    <Card
      tone={highlighted ? tone : undefined}
      onPress={onPress}
      spokenLabel={`${label}: ${shown}`}
      style={styles.tile}
    >
      <View style={styles.top}>
        <AppText variant="headlineSmall" bold tone={highlighted ? tone : undefined}>
          {shown}
        </AppText>
        <AppIcon name={icon} tone={tone} />
      </View>
      <AppText variant="labelMedium" bold tone={highlighted ? tone : 'neutral'}>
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
  tile: { flexGrow: 1, maxWidth: '100%', gap: 0, padding: space.sm, paddingRight: space.xs },
  top: {
    minWidth: NARROWEST - space.sm - space.xs,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
