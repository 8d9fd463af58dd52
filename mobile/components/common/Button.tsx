import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/lib/marks';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  mode?: 'filled' | 'tonal' | 'outlined' | 'text';
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For screen readers, where the label alone is not clear. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's own button is 40 points high and cuts a long label short.
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, mode = 'filled', icon, danger, disabled, busy, spokenLabel, style } = props;
  const styles = useStyles();
  const colors = useColors();
  const ink = { color: mode === 'filled' ? colors.onPrimary : colors.tones[danger ? 'red' : 'blue'].ink };
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[mode], danger && mode === 'filled' && styles.danger, style]}
    >
      {busy ? <ActivityIndicator aria-hidden {...ink} /> : icon && <Glyph name={icon} {...ink} />}
      <AppText variant="labelLarge" bold centred style={[styles.label, ink]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  label: { fontSize: 15 },
  filled: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.tones.red.ink },
  tonal: { backgroundColor: colors.tones.blue.tint },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: 44, paddingHorizontal: space.md },
}));
