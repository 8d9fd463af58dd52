import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useColors } from '@/lib/theme';
import type { AppIconProps } from './app-icon-props';

/** An icon. Screen readers skip it, so its meaning must also be in a word or a label. */
export function AppIcon({ name, size = 20, tone = 'neutral', color }: AppIconProps): ReactElement {
  const { tones } = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].foreground} />
  );
}
