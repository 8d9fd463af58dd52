import type { Language } from '@vehicle-cases/domain';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { COLORS, type Scheme } from './index';

export interface SystemAppearance {
  scheme: Scheme;
  followsDevice: boolean;
  language: Language;
}

/** Makes what the platform draws (pickers, the keyboard, the window behind the app) match the app. */
export function applySystemAppearance({ scheme, followsDevice }: SystemAppearance): void {
  Appearance.setColorScheme(followsDevice ? 'unspecified' : scheme);
  void setBackgroundColorAsync(COLORS[scheme].background);
}
