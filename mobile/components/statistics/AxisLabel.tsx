import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text, type TextProps } from 'react-native-svg';
import { useColors } from '@/lib/theme';

/** Text in a drawing does not follow the user's text size by itself. */
export function useAxisFontSize(): number {
  return 12 * Math.min(useWindowDimensions().fontScale, 2);
}

export function AxisLabel(props: TextProps): ReactElement {
  const { fontFamily } = useTheme().fonts.bodySmall;
  return <Text fontFamily={fontFamily} fontSize={useAxisFontSize()} fill={useColors().muted} {...props} />;
}
