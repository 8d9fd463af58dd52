import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Role } from '@vehicle-cases/domain';
import { APP_URL, BASE_PATH, SIGN_IN_RETURN_URL } from '@/lib/device/addresses';
import type { StackParams } from './routes';
import { screensFor, tabsFor } from './topics';

export type Linking = LinkingOptions<StackParams> &
  Required<Pick<LinkingOptions<StackParams>, 'getStateFromPath'>>;

const SHARED = { prefixes: [APP_URL], filter: (url: string) => !url.startsWith(SIGN_IN_RETURN_URL) };
const START = /^\/?(app\/?)?(sign-in)?(\?|$)/;

/** Only the role's own addresses lead anywhere. The tabs lie beneath every screen, so Back works after a reload. */
export function memberLinking(role: Role): Linking {
  const tabs = Object.fromEntries(tabsFor(role).map(({ name, path }) => [name, path]));
  const screens = screensFor(role).map(({ name, path, parse, stringify }) => [
    name,
    { path, parse, stringify },
  ]);
  return {
    ...SHARED,
    config: {
      path: BASE_PATH,
      initialRouteName: 'Tabs',
      screens: { ...Object.fromEntries(screens), Tabs: { screens: tabs }, Unavailable: 'unavailable' },
    },
    getStateFromPath(path, config) {
      if (START.test(path)) return { routes: [{ name: 'Tabs' }] };
      const state = getStateFromPath(path, config) ?? { routes: [{ name: 'Tabs' }, { name: 'Unavailable' }] };
      const routes = state.routes.flatMap((route) => [...screensLeadingTo(route.name, role), route]);
      return { routes, index: routes.length - 1 };
    },
  };
}

/** Those whose address begins this screen's: `admin` and `admin/depots` lie beneath `admin/depots/:id`. */
function screensLeadingTo(name: string, role: Role): { name: string }[] {
  const screens = screensFor(role);
  const opened = screens.find((screen) => screen.name === name);
  return screens
    .filter(({ path }) => !path.includes(':') && opened?.path.startsWith(`${path}/`))
    .map((screen) => ({ name: screen.name }));
}

/** Before there is a membership, every address leads to the one screen that there is. */
export function singleScreenLinking(name: 'SignIn' | 'Join'): Linking {
  return {
    ...SHARED,
    config: { path: BASE_PATH, screens: { SignIn: 'sign-in', Join: 'join' } },
    getStateFromPath: () => ({ routes: [{ name }] }),
  };
}
