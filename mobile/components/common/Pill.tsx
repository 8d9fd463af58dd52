import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useToneStyles } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PlainView } from './Plain';

export function Pill({ tone, icon, label }: Mark): ReactElement {
  const { tint } = useToneStyles(tone);
  return (
    <PlainView style={[styles.pill, tint]}>
      <AppIcon plain name={icon} size={14} tone={tone} />
      <AppText plain variant="labelMedium" tone={tone} bold>
        {label}
      </AppText>
    </PlainView>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <PlainView style={styles.row}>{children}</PlainView>;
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
