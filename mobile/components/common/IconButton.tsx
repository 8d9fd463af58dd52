import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/marks';
import { radius, type Tone } from '@/lib/theme';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, color, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Glyph name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
