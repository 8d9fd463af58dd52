import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { LARGEST_TEXT, makeStyles, radius, space, TOUCH_TARGET, useColors } from '@/lib/theme';
import { AppIcon } from './AppIcon';
import { THUMB_SIZED } from './IconButton';

interface Props {
  label: string;
  /** What it searches. Without this, the label is the placeholder. */
  hint?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, hint, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { card } = useColors();
  const clear = value !== '' && (
    <TextInput.Icon
      {...THUMB_SIZED}
      icon="close"
      accessibilityLabel={t('common.clearField', { label })}
      onPress={() => onChange('')}
    />
  );
  return (
    <View style={styles.search}>
      <TextInput
        mode="outlined"
        dense
        role="searchbox"
        aria-label={label}
        placeholder={hint ?? label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={LARGEST_TEXT}
        right={clear}
        outlineColor={card}
        outlineStyle={styles.outline}
        contentStyle={styles.input}
      />
      <View style={styles.glass}>
        <AppIcon name="magnify" size={22} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { justifyContent: 'center' },
  outline: { borderRadius: radius.sheet, backgroundColor: colors.card },
  input: { paddingHorizontal: TOUCH_TARGET },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
}));
