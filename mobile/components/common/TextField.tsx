import { textLength } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { useFormat } from '@/lib/i18n/format';
import { LARGEST_TEXT, radius, space, TOUCH_TARGET, useColors } from '@/lib/theme';
import { Field, type FieldProps } from './Field';
import type { IconButtonProps } from './IconButton';

interface Props extends FieldProps, Omit<TextInputProps, 'label' | 'error' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Shows a live count against this limit. Longer text is not cut off. */
  limit?: number;
  trailing?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'> & { busy?: boolean };
}

export function TextField(props: Props): ReactElement {
  const { label, error, hint, value, onChange, limit, trailing, style, ...input } = props;
  const { foreground } = useColors().tones.blue;
  const format = useFormat();
  const count =
    limit === undefined ? undefined : `${format.number(textLength(value))} / ${format.number(limit)}`;
  const pressTrailing = useSinglePress(() => trailing?.onPress());
  const button = trailing && (
    <TextInput.Icon
      hitSlop={0}
      style={styles.button}
      contentStyle={styles.ripple}
      icon={trailing.busy ? () => <ActivityIndicator aria-hidden color={foreground} /> : trailing.icon}
      color={foreground}
      accessibilityLabel={trailing.label}
      disabled={trailing.busy}
      forceTextInputFocus={false}
      onPress={pressTrailing}
    />
  );
  return (
    <Field label={label} error={error} hint={hint} count={count}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        maxFontSizeMultiplier={LARGEST_TEXT}
        {...input}
        value={value}
        onChangeText={onChange}
        right={button}
        outlineStyle={styles.outline}
        contentStyle={[styles.input, input.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Paper's is 40 points across, with a slop that a browser ignores and a neighbour overlaps.
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.round },
  // The button clips whatever lies outside it, a browser's focus ring included.
  ripple: { borderRadius: radius.round, outlineOffset: -2 },
  outline: { borderRadius: radius.field },
  input: { minHeight: 50, paddingHorizontal: space.md },
  multiline: { minHeight: 112, maxHeight: 240, paddingTop: space.md, paddingBottom: space.md },
});
