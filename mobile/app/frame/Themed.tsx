import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { matchHost } from '@/lib/host-look';
import { useLanguage } from '@/lib/i18n';
import { MATERIAL_THEMES } from '@/lib/theme';
import { usePreferences } from '@/store/preferences';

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
    <PaperProvider theme={MATERIAL_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
