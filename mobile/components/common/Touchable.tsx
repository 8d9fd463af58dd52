import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { TOUCH_TARGET } from '@/lib/theme';

interface Props extends Omit<TouchableRippleProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paper's ripple, large enough for a thumb. */
export function Touchable(props: Props): ReactElement {
  const { style, disabled, role = 'button', onPress, children, ...rest } = props;
  const press = useSinglePress(onPress, `${disabled} ${rest['aria-label']}`);

  // The web build answers Space only on a button, yet that is the key for a radio, a checkbox or a tab.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <TouchableRipple
      borderless
      {...rest}
      {...(Platform.OS === 'web' && { onKeyDown })}
      onPress={press}
      role={role}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});
