import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { PaneContext, usePane } from '@/lib/layout/panes';
import { useMembership } from '@/store/session';
import { Tab } from './navigators';
import { guardScreen } from './ScreenGuard';
import { TabBar } from './TabBar';
import { tabsFor } from './topics';

export function RoleTabs(): ReactElement {
  const tabs = tabsFor(useMembership().role);
  const hasRail = usePane() !== null;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <TabScene name={screen.route.name}>{guardScreen(screen)}</TabScene>}
      tabBar={({ state, navigation }) =>
        !hasRail && (
          <TabBar tabs={tabs} current={state.routeNames[state.index]} onChoose={navigation.navigate} />
        )
      }
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** Only the current tab's list has the case that stands beside it. */
function TabScene({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const pane = usePane();
  const isCurrent = useNavigationState((state) => state.routeNames[state.index] === name);
  return (
    <PaneContext value={isCurrent || !pane ? pane : { ...pane, beside: undefined }}>{children}</PaneContext>
  );
}
