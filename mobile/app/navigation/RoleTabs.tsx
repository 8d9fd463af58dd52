import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMembership } from '@/store/session';
import type { TabParams } from './routes';
import { guardScreen } from './ScreenGuard';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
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
