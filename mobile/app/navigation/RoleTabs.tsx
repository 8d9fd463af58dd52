import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useMembership } from '@/store/session';
import type { TabParams } from './routes';
import { guardScreen } from './ScreenGuard';
import { TabBar } from './TabBar';
import { tabsFor } from './topics';

const Tab = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactElement {
  const tabs = tabsFor(useMembership().role);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <TabScene>{guardScreen(screen)}</TabScene>}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** A browser keeps the other tabs behind this one, where the keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, behind && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } });
