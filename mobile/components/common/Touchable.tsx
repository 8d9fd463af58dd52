import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, role = 'button', onPress, ...rest }: Props): ReactElement {
  // The web build answers Space only on a button, yet that is the key for a radio, a checkbox or a tab.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && { onKeyDown })}
      onPress={() => onPress()}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
