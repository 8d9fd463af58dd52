import { use, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useJustRelabelled } from '@/lib/common/double-tap';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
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
  const foreground = {
    color: mode === 'filled' ? colors.onPrimary : colors.tones[danger ? 'red' : 'blue'].foreground,
  };
  const relabelled = useJustRelabelled(label);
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
      rippleColor={foreground.color + RIPPLE_ALPHA}
      style={[
        styles.button,
        styles[mode],
        danger && mode === 'filled' && styles.danger,
        relabelled && styles.untouchable,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden {...foreground} />
      ) : (
        icon && <AppIcon name={icon} {...foreground} />
      )}
      <AppText variant="labelLarge" bold centred style={[styles.label, foreground]}>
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
  untouchable: { pointerEvents: 'none' },
  label: { fontSize: 15 },
  filled: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.tones.red.foreground },
  tonal: { backgroundColor: colors.tones.blue.tint },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { minHeight: 44, paddingHorizontal: space.md },
}));
