import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import type { Mark } from '@/lib/theme/marks';

interface Props extends Mark {
  hint: string;
  count: number;
  /** Tints the whole row, for a number that needs attention. */
  highlighted?: boolean;
  onPress: () => void;
}

/** How many cases carry a flag, with what the flag means. */
export function FlagCount({ tone, icon, label, hint, count, highlighted, onPress }: Props): ReactElement {
  const shown = useFormat().number(count);
  const tint = highlighted ? tone : undefined;
  return (
    <Card tone={tint} spokenLabel={`${label}: ${shown}`} onPress={onPress} style={styles.row}>
      <AppIcon name={icon} size={24} tone={count > 0 ? tone : 'neutral'} />
      <View style={styles.words}>
        <AppText variant="titleSmall" bold tone={tint}>
          {label}
        </AppText>
        <AppText variant="bodySmall" muted>
          {hint}
        </AppText>
      </View>
      <AppText variant="headlineSmall" bold muted={count === 0} tone={tint} style={styles.count}>
        {shown}
      </AppText>
      <AppIcon name="chevron-right" tone={tint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm, paddingRight: space.sm },
  words: { flex: 1, marginLeft: space.xs },
  count: { flexShrink: 0 },
});
