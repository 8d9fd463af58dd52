import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { radius, TOUCH_TARGET, useColors, type Tone } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';

const RIPPLE_ALPHA = '1F';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** As #RRGGBB, in place of the tone's. */
  color?: string;
  disabled?: boolean;
  /** For one that stays as it is and is meant to be tapped in quick succession, such as Next photo. */
  repeatable?: boolean;
}

// Paper's own is 40 points across, and stands on an animated surface that every screen's header would wait for.
export function IconButton(props: IconButtonProps): ReactElement {
  const { tones } = useColors();
  const { icon, label, onPress, tone = 'neutral', disabled, repeatable } = props;
  const color = props.color ?? tones[tone].foreground;
  const press = useSinglePress(onPress, disabled);
  return (
    <TouchableRipple
      borderless
      centered
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={repeatable ? () => onPress() : press}
      rippleColor={color + RIPPLE_ALPHA}
      style={[styles.button, disabled && styles.disabled]}
    >
      <AppIcon name={icon} size={24} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.38 },
});
