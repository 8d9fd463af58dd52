// Stand-ins for the camera, the gallery, the image manipulator, location, printing and sharing.
// Import this before the app. Files live in expo-file-system's own in-memory mock.
import { phoneFetch } from '../support/device/network';
import { encoder } from './manipulator';

jest.mock('expo-camera', () => require('./camera'));
jest.mock('expo-image-manipulator', () => require('./manipulator'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

type LocationCall =
  | 'hasServicesEnabledAsync'
  | 'requestForegroundPermissionsAsync'
  | 'getCurrentPositionAsync'
  | 'getLastKnownPositionAsync';

export const gallery =
  jest.requireMock<Record<'launchImageLibraryAsync' | 'getPendingResultAsync', jest.Mock>>(
    'expo-image-picker',
  );
export const location = jest.requireMock<Record<LocationCall, jest.Mock>>('expo-location');

export const GRANTED = { granted: true, canAskAgain: true };
export const BLOCKED = { granted: false, canAskAgain: false };

// An upload goes through the same form and multipart code as on a phone, and then to the real server.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { convertFormDataAsync } = require('expo/src/winter/fetch/convertFormData');
const PhoneFormData = installFormDataPatch(require('react-native/Libraries/Network/FormData').default);

const uploadingFetch: typeof fetch = async (url, request) => {
  if (!(request?.body instanceof PhoneFormData)) return phoneFetch(url, request);
  const { body, boundary } = await convertFormDataAsync(request?.body);
  const headers = { ...request?.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` };
  return phoneFetch(url, { ...request, headers, body });
};

beforeEach(() => {
  Object.assign(globalThis, { fetch: uploadingFetch, FormData: PhoneFormData });
  gallery.getPendingResultAsync.mockResolvedValue(null);
  Object.assign(encoder, { saved: [], unreleased: 0, lengths: [] });
});
