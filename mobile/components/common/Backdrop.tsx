import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSinglePress } from '@/lib/common/double-tap';

/** The area around a dialog or a sheet, where a tap closes it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const press = useSinglePress(onPress);
  return <Pressable aria-hidden tabIndex={-1} onPress={press} style={StyleSheet.absoluteFill} />;
}
