import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { Glyph } from '@/components/common/Glyph';
import { matchHost } from '@/lib/host-look';
import { useLanguage } from '@/lib/i18n';
import type { IconName } from '@/lib/marks';
import { MATERIAL_THEMES } from '@/lib/theme';
import { usePreferences } from '@/store/preferences';

// In a browser Paper's own icons are images without a name.
const SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Glyph name={name as IconName} size={size} color={color} />,
};

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const chosen = usePreferences((preferences) => preferences.scheme);
  const ofDevice = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen ?? ofDevice;
  const language = useLanguage();

  useEffect(
    () => matchHost({ scheme, followsDevice: chosen === null, language }),
    [scheme, chosen, language],
  );

  return (
    <PaperProvider theme={MATERIAL_THEMES[scheme]} settings={SETTINGS}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
