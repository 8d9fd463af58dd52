import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppIcon } from '@/components/common/AppIcon';
import { DoubleTapShield } from '@/components/common/DoubleTapShield';
import { useLanguage } from '@/lib/i18n';
import { MATERIAL_THEMES, SchemeContext } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { applySystemAppearance } from '@/lib/theme/system-appearance';
import { usePreferences } from '@/store/common/preferences';
import { queryClient } from '@/store/query/query-client';
import { ErrorBoundary } from './frame/ErrorBoundary';
import { SessionGate } from './session/SessionGate';

// The provider draws nothing until it has measured, and a browser's page starts inside the safe area.
const KNOWN_INSETS = Platform.OS === 'web' ? { top: 0, right: 0, bottom: 0, left: 0 } : undefined;

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialSafeAreaInsets={KNOWN_INSETS}>
      <Themed>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>
            <SessionGate />
          </ErrorBoundary>
        </QueryClientProvider>
      </Themed>
      <DoubleTapShield />
    </SafeAreaProvider>
  );
}

// In a browser Paper's own icons are images without a name.
const SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <AppIcon name={name as IconName} size={size} color={color} />,
};

function Themed({ children }: { children: ReactNode }): ReactElement {
  const chosen = usePreferences((preferences) => preferences.scheme);
  const ofDevice = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen ?? ofDevice;
  const language = useLanguage();

  useLayoutEffect(
    () => applySystemAppearance({ scheme, followsDevice: chosen === null, language }),
    [scheme, chosen, language],
  );

  return (
    <PaperProvider theme={MATERIAL_THEMES[scheme]} settings={SETTINGS}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </PaperProvider>
  );
}
