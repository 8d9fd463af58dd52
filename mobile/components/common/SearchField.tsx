import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { useBoxStyles } from './Field';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const box = useBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[box.box, styles.search, focused && box.focused]}>
      <Glyph name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[box.input, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearField', { label })} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  search: {
    minHeight: 46,
    paddingLeft: space.md,
    borderRadius: radius.sheet,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  input: { minHeight: 44, paddingHorizontal: space.sm },
}));
