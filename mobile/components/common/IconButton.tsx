import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, type IconButtonProps as PaperProps } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { radius, TOUCH_TARGET, useColors, type Tone } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  color?: string;
  disabled?: boolean;
  /** For one that stays as it is and is meant to be tapped in quick succession, such as Next photo. */
  repeatable?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, tone = 'neutral', color, disabled, repeatable } = props;
  const press = useSinglePress(onPress, disabled);
  const { tones } = useColors();
  return (
    <PaperIconButton
      {...THUMB_SIZED}
      icon={icon}
      iconColor={color ?? tones[tone].foreground}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={repeatable ? () => onPress() : press}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.round },
  // The button clips whatever lies outside it, a browser's focus ring included.
  ripple: { borderRadius: radius.round, outlineOffset: -2 },
});

/** Paper's icon buttons are 40 points across, with a slop that a browser ignores and a neighbour overlaps. */
export const THUMB_SIZED = {
  hitSlop: 0,
  style: styles.button,
  contentStyle: styles.ripple,
} satisfies Partial<PaperProps>;
