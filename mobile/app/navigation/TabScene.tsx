import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps the other tabs behind this one, where the keyboard would still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, behind && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });
