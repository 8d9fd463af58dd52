import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useToneStyles } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function Pill({ tone, icon, label }: Mark): ReactElement {
  const { tint } = useToneStyles(tone);
  return (
    <View style={[styles.pill, tint]}>
      <AppIcon name={icon} size={14} tone={tone} />
      <AppText variant="labelMedium" tone={tone} bold>
        {label}
      </AppText>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%', gap: space.xs },
});
