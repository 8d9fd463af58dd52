import { create } from 'zustand';
import type { ScreenProps } from '../navigation/routes';

/** The key of Home's list. A new one starts the list at its top, where the drafts are. */
export const useDraftListKey = create(() => 0);

export function goToDrafts(navigation: ScreenProps<'Report'>['navigation']): void {
  useDraftListKey.setState((key) => key + 1);
  navigation.popTo('Tabs', { screen: 'Home' });
}
