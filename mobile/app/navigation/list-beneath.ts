import {
  getFocusedRouteNameFromRoute,
  getPathFromState,
  type NavigationState,
} from '@react-navigation/native';
import { placeOfListBeside } from '@/lib/layout/panes';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import type { Linking } from './linking';

const KEY = 'list-beneath';

/** The addresses of the case on screen and of the list that it was opened from. */
interface ListBeneath {
  address: string;
  list: string;
}

/** A tab goes by its own name. */
export function screenNames(routes: NavigationState['routes']): string[] {
  return routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name,
  );
}

/** A case's address does not say which list it was opened from, so that is kept for a reload. */
export function keepListBeneath(state: NavigationState, { config }: Linking): void {
  const index = placeOfListBeside(screenNames(state.routes));
  if (index === null) return cacheStorage.removeItem(KEY);
  const list = getPathFromState({ ...state, index }, config);
  writeJson(cacheStorage, KEY, { address: getPathFromState(state, config), list } satisfies ListBeneath);
}

/** The screens that an address opens, with a reloaded case on top of its own list. */
export function stateAt(address: string, linking: Linking): ReturnType<Linking['getStateFromPath']> {
  const state = linking.getStateFromPath(address, linking.config);
  const kept = readJson<ListBeneath>(cacheStorage, KEY);
  const list = kept?.address === address && linking.getStateFromPath(kept.list, linking.config);
  return state && list ? { routes: [...list.routes, ...state.routes.slice(1)] } : state;
}
