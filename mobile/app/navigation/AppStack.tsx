import { DarkTheme, DefaultTheme, getPathFromState, NavigationContainer } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useHoldsReload } from '@/lib/common/reload-holds';
import { entryAddress } from '@/lib/device/addresses';
import { useColors, useScheme } from '@/lib/theme';
import { useResumableState } from '@/store/session/interrupted';
import type { Linking } from './linking';
import { keepListBeneath, stateAt } from './list-beneath';
import { Stack } from './navigators';
import type { StackParams } from './routes';
import { guardScreen } from './ScreenGuard';

/** These hold nothing that a reload would lose. While any other screen is open, a new release waits. */
const RELOADABLE: string[] = [
  'SignIn',
  'Tabs',
  'FilteredCases',
  'OffRoad',
  'Alerts',
  'Statistics',
] satisfies (keyof StackParams)[];

interface Props {
  linking: Linking;
  onReady?: () => void;
  /** In place of the platform's own view of the stack. */
  layout?: ComponentProps<typeof Stack.Navigator>['layout'];
  children: ReactNode;
}

/** Starts where the app was opened, or where this member's session ended, and never where another member was. */
export function AppStack({ linking, onReady, layout, children }: Props): ReactElement {
  const { background, primary, text, divider } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const [address, setAddress] = useResumableState('address', entryAddress() ?? '');
  const [initialState] = useState(() => stateAt(entryAddress() ?? address, linking));
  const [routes, setRoutes] = useState<readonly { name: string }[]>(initialState?.routes ?? []);
  useHoldsReload(routes.some(({ name }) => !RELOADABLE.includes(name)));
  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      onReady={onReady}
      onStateChange={(state) => {
        if (!state) return;
        setAddress(getPathFromState(state, linking.config));
        setRoutes(state.routes);
        keepListBeneath(state, linking);
      }}
      theme={{
        ...base,
        colors: { ...base.colors, background, card: background, border: divider, primary, text },
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} layout={layout} screenLayout={guardScreen}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
