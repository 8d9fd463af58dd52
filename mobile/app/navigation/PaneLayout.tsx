import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
  type StackNavigationState,
} from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { Dimensions, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  listWidthIn,
  PaneContext,
  placeOfListBeside,
  RAIL_WIDTH,
  WIDE_FROM,
  type Pane,
} from '@/lib/layout/panes';
import { makeStyles } from '@/lib/theme';
import { useMembership } from '@/store/session';
import { screenNames } from './list-beneath';
import type { StackParams } from './routes';
import { TabRail } from './TabBar';
import { tabsFor } from './topics';

/** Android's own line between a phone and a tablet. */
const NARROWEST_TABLET = 600;

/** Decided by the device, not the window: a change of layout would mount each screen afresh as a tablet is turned. */
export function canBeWide(): boolean {
  const { width, height } = Dimensions.get('screen');
  const isLargeTablet = Math.min(width, height) >= NARROWEST_TABLET && Math.max(width, height) >= WIDE_FROM;
  return Platform.OS === 'web' || isLargeTablet;
}

interface Props {
  state: StackNavigationState<StackParams>;
  descriptors: Record<string, { render(): ReactElement }>;
  navigation: { dispatch(action: NavigationAction): void; getState(): NavigationState };
}

/**
 * Draws the stack in place of the platform's, which shows one screen at a time. The stack itself is the
 * same at every width, and so are the addresses and Back. Only what is in view differs.
 */
export function PaneLayout({ state, descriptors, navigation }: Props): ReactElement {
  const styles = useStyles();
  const tabs = tabsFor(useMembership().role);
  const windowWidth = useWindowDimensions().width;
  const width = windowWidth - RAIL_WIDTH - useSafeAreaInsets().left;
  const wide = windowWidth >= WIDE_FROM;
  const listWidth = listWidthIn(width);
  const { routes, index: top } = state;
  const names = screenNames(routes);
  const list = wide ? placeOfListBeside(names) : null;
  const topKey = routes[top]?.key;

  useLayoutEffect(() => () => Keyboard.dismiss(), [topKey]);

  function paneAt(place: number): Pane {
    if (list === null || place < list) return { width, listWidth };
    if (place > list) return { width: width - listWidth, listWidth, isBesideList: true };
    const beside = {
      caseId: (routes[top]?.params as StackParams['CaseDetail']).id,
      replace: (id: string) => navigation.dispatch(withCaseAfter(navigation.getState(), list, id)),
      leaveList: () => navigation.dispatch(StackActions.pop(routes.length - list)),
    };
    return { width, listWidth, beside };
  }

  return (
    <View style={styles.window}>
      {wide && (
        <TabRail
          tabs={tabs}
          current={names[0]}
          onChoose={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      <View style={styles.screens}>
        {routes.map(({ key }, place) => {
          const covered = place !== top && place !== list;
          const left = list !== null && place > list ? listWidth : 0;
          return (
            <View
              key={key}
              aria-hidden={covered}
              collapsable={false}
              style={[StyleSheet.absoluteFill, { left }, covered && styles.covered]}
            >
              <PaneContext value={wide ? paneAt(place) : null}>{descriptors[key]?.render()}</PaneContext>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function withCaseAfter(state: NavigationState, list: number, id: string): NavigationAction {
  const opened = state.routes[list + 1];
  const key = opened?.name === 'CaseDetail' ? opened.key : `CaseDetail-${list}-${id}`;
  const routes = [...state.routes.slice(0, list + 1), { key, name: 'CaseDetail', params: { id } }];
  return CommonActions.reset({ ...state, routes, index: list + 1 });
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  screens: { flex: 1 },
  // A tablet would drop the views of a screen that is not displayed, and with them its place in a list.
  covered: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
}));
