import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { AppState, Dimensions } from 'react-native';
import { links } from './device/linking';
import { stores } from './device/mmkv';
import { network, phoneFetch } from './device/network';
import { keychain } from './device/secure-store';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateWheel',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => require('./device/crypto'));
jest.mock('expo-linking', () => require('./device/linking'));
jest.mock('expo-network', () => require('./device/network'));
jest.mock('expo-secure-store', () => require('./device/secure-store'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-mmkv', () => require('./device/mmkv'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });
AppState.currentState = 'active';
const PRESET_WINDOW = Dimensions.get('window');

beforeEach(() => {
  // The preset's screen is the size of a tablet.
  Dimensions.set({ window: PRESET_WINDOW, screen: { ...PRESET_WINDOW, width: 390, height: 844 } });
  // Answers from a real server arrive when they will, not inside `act`.
  Object.assign(globalThis, { fetch: phoneFetch, IS_REACT_ACT_ENVIRONMENT: false });
  network.goOnline();
});

afterEach(async () => {
  await cleanupAsync();
  network.goOffline();
  for (const { values } of stores.values()) values.clear();
  keychain.secrets.delete('session-token');
  keychain.locked = false;
  links.openedAt = null;
});
