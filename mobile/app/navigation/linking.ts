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
      return getStateFromPath(path, config) ?? { routes: [{ name: 'Tabs' }, { name: 'Unavailable' }] };
    },
  };
}

/** Before there is a membership, every address leads to the one screen that there is. */
export function singleScreenLinking(name: 'SignIn' | 'Join'): Linking {
  return {
    ...SHARED,
    config: { path: BASE_PATH, screens: { SignIn: 'sign-in', Join: 'join' } },
    getStateFromPath: () => ({ routes: [{ name }] }),
  };
}
