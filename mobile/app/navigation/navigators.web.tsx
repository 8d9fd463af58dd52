import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// The phones' routers without the phones' views, whose headers, animations and measuring a browser would not use.

export const Stack = createNavigatorFactory(StackNavigator)();

export const Tab = createNavigatorFactory(TabNavigator)();

/** Draws the top screen, unless it is given a `layout`. */
function StackNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(descriptors[state.routes[state.index]!.key]!.render());
}

interface TabProps {
  tabBar(props: { state: NavigationState; navigation: object }): ReactNode;
  children: ReactNode;
}

/** A tab is mounted when it is first chosen, and then stays behind the others. */
function TabNavigator({ tabBar, ...props }: TabProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index]!.key;
  const [mounted, setMounted] = useState([current]);
  if (!mounted.includes(current)) setMounted([...mounted, current]);
  return render(
    <>
      <View style={styles.scenes}>
        {mounted.map((key) => (
          <View
            key={key}
            aria-hidden={key !== current}
            style={[StyleSheet.absoluteFill, key !== current && styles.behind]}
          >
            {descriptors[key]?.render()}
          </View>
        ))}
      </View>
      {tabBar({ state, navigation })}
    </>,
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  behind: { visibility: 'hidden' },
});
