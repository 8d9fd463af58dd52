import { textLength } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useFormat } from '@/lib/format';
import { space, useColors } from '@/lib/theme';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { IconButton, type IconButtonProps } from './IconButton';

interface Props extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  /** Shows a live count against this limit. Longer text is not cut off. */
  limit?: number;
  trailing?: IconButtonProps & { busy?: boolean };
}

export function TextField(props: Props): ReactElement {
  const { label, error, hint, value, onChange, limit, trailing, style, ...input } = props;
  const box = useBoxStyles();
  const colors = useColors();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  const count =
    limit === undefined ? undefined : `${format.number(textLength(value))} / ${format.number(limit)}`;
  return (
    <Field label={label} error={error} hint={hint} count={count}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          {...input}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[box.input, input.multiline && styles.multiline, style]}
        />
        {trailing?.busy ? (
          <ActivityIndicator aria-label={trailing.label} color={colors.primary} style={styles.spinner} />
        ) : (
          trailing && <IconButton tone="blue" {...trailing} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, maxHeight: 240, paddingVertical: space.md, textAlignVertical: 'top' },
  spinner: { marginHorizontal: space.md },
});
