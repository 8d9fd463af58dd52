import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_TEXT, makeStyles, radius, space, TOUCH_TARGET, TYPE_SCALE, useColors } from '@/lib/theme';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  /** What it searches. Without this, the label is the placeholder. */
  hint?: string;
  value: string;
  onChange: (text: string) => void;
}

// Paper's field measures and animates a label, which this one lacks, and is drawn several times as it mounts.
export function SearchField({ label, hint, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { muted, primary } = useColors();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View style={styles.search}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={hint ?? label}
        placeholderTextColor={muted}
        cursorColor={primary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[styles.input, value !== '' && styles.beforeClear, focused && styles.focused]}
      />
      <View style={styles.glass}>
        <AppIcon name="magnify" size={22} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton repeatable icon="close" label={t('common.clearField', { label })} onPress={clear} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  search: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: TOUCH_TARGET,
    paddingRight: space.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: TYPE_SCALE.bodyLarge.fontFamily,
    fontSize: TYPE_SCALE.bodyLarge.fontSize,
    // The border shows the focus, in place of a browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beforeClear: { paddingRight: TOUCH_TARGET },
  focused: { borderColor: colors.primary },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
