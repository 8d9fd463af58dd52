import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PaneContext, usePane } from '@/lib/layout/panes';
import { useMembership } from '@/store/session';
import type { TabParams } from './routes';
import { guardScreen } from './ScreenGuard';
import { TabBar } from './TabBar';
import { tabsFor } from './topics';

const Tab = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactElement {
  const tabs = tabsFor(useMembership().role);
  const hasRail = usePane() !== null;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <TabScene name={screen.route.name}>{guardScreen(screen)}</TabScene>}
      tabBar={({ state, navigation }) =>
        !hasRail && (
          <TabBar
            tabs={tabs}
            current={state.routeNames[state.index]}
            onChoose={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** A browser keeps the other tabs behind this one, where the keyboard would still reach them. */
function TabScene({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const pane = usePane();
  const isCurrent = useNavigationState((state) => state.routeNames[state.index] === name);
  return (
    <View style={[styles.scene, !isCurrent && Platform.OS === 'web' && styles.behind]}>
      <PaneContext value={isCurrent || !pane ? pane : { ...pane, beside: undefined }}>{children}</PaneContext>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });
