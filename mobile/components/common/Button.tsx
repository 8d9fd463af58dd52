import { use, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/lib/marks';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { ProblemsInView } from './problems-in-view';
import { Touchable } from './Touchable';

const RIPPLE_ALPHA = '33';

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

// Paper's own button cuts a label short after one line.
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, mode = 'filled', icon, danger, disabled, busy, spokenLabel, style } = props;
  const styles = useStyles();
  const colors = useColors();
  const ink = { color: mode === 'filled' ? colors.onPrimary : colors.tones[danger ? 'red' : 'blue'].ink };
  const problems = use(ProblemsInView);

  function press(): void {
    onPress();
    // A second refusal changes no field, so nothing else would bring it back into view.
    if (mode === 'filled') problems?.reveal();
  }

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      rippleColor={ink.color + RIPPLE_ALPHA}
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
