import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Glyph } from '@/components/common/Glyph';
import { Touchable } from '@/components/common/Touchable';
import { makeStyles, radius, space } from '@/lib/theme';

/** A filter in force. One tap removes it. */
export function FilterChip({ name, onRemove }: { name: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('cases.filter.remove', { name })}
      onPress={() => onRemove()}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText variant="labelLarge" tone="blue" bold numberOfLines={1}>
          {name}
        </AppText>
        <Glyph name="close" size={18} tone="blue" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.tones.blue.tint,
  },
}));
