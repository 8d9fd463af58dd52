import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { cacheStorage, deviceStorage } from '@/lib/storage/stores';
import { api, apiFor } from '@/store/api';
import { serverNow } from '@/store/api/clock';
import { beginSession, currentMembership, currentToken } from '@/store/session';
import { beginReport, submit } from '../report/driver';
import {
  apiOf,
  makeOrganisation,
  makePerson,
  network,
  openAs,
  press,
  restartApp,
  type TestOrganisation,
} from '../support';
import { stores } from '../support/device/mmkv';
import { keychain } from '../support/device/secure-store';

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation();
});
afterEach(() => jest.restoreAllMocks());

function findSignIn(): Promise<unknown> {
  return screen.findByRole('button', { name: 'Continue with Google' });
}

test('the token is only in the keychain, and member data only in an encrypted store', async () => {
  await openAs(org.reporter, 'profile');
  const holding = (text: string): string[] =>
    [...stores].filter(([, { values }]) => [...values.values()].join().includes(text)).map(([id]) => id);

  expect(keychain.secrets.get('session-token')).toBe(org.reporter.token);
  expect(holding(org.reporter.token)).toEqual([]);
  expect(holding('Rita Reporter')).toEqual(['cache']);
  expect(stores.get('cache')?.configuration).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w-]{32}$/),
  });
});

test('a fresh install is signed out, though the keychain still has a token', async () => {
  await openAs(org.reporter, 'profile');
  deviceStorage.removeItem('installed');
  await restartApp();

  expect(await findSignIn()).toBeOnTheScreen();
});

test('a keychain that cannot be read gives an error screen, and Retry finds the session intact', async () => {
  await openAs(org.reporter, 'profile');
  screen.unmount();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  keychain.locked = true;
  jest.requireActual('@/index');
  render(<App />);
  await screen.findByText('Something went wrong');
  keychain.locked = false;
  await press('Retry');
  await press('Profile', 'tab');

  expect(await screen.findByText('Rita Reporter')).toBeOnTheScreen();
});

test('the app starts offline as the same member, and the banner goes when the link is back', async () => {
  await openAs(org.handler, 'profile');
  network.goOffline();
  await restartApp('profile');
  await screen.findByText('Offline');
  expect(screen.getByText('Hanna Handler')).toBeOnTheScreen();

  network.goOnline();
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('sign-out ends the session on the server', async () => {
  await openAs(org.reporter, 'profile');
  await press('Sign out');
  await findSignIn();

  await waitFor(() => expect(apiOf(org.reporter).auth.me()).rejects.toMatchObject({ status: 401 }));
});

test('sign-out works offline, and reaches the server when the app next does', async () => {
  await openAs(org.reporter, 'profile');
  network.goOffline();
  await screen.findByText('Offline');
  await press('Sign out');
  await findSignIn();

  expect(keychain.secrets.get('session-token')).toBe('');
  expect(cacheStorage.keys()).toEqual([]);

  screen.unmount();
  network.goOnline();
  expect((await apiOf(org.reporter).auth.me()).membership?.id).toBe(org.reporter.id);
  await restartApp();
  await findSignIn();
  await waitFor(() => expect(keychain.secrets.get('retired-tokens')).toBe(''));
  await expect(apiOf(org.reporter).auth.me()).rejects.toMatchObject({ status: 401 });
});

test('an answer that arrives for the last member is dropped, and their 401 does not sign out the next', async () => {
  beginSession(org.manager.token);
  const late = api.members.list().catch(() => 'dropped');
  beginSession(org.reporter.token);
  expect(await late).toBe('dropped');

  await apiOf(org.manager).auth.signOut();
  await expect(apiFor(org.manager.token).auth.me()).rejects.toMatchObject({ status: 401 });
  expect(currentToken()).toBe(org.reporter.token);
});

test('switching organisation changes the role and ends the old session', async () => {
  const other = await makeOrganisation({ name: 'Sample Buses' });
  await makePerson({ org_id: other.id, role: 'manager', user_id: org.reporter.user_id });
  await openAs(org.reporter, 'profile');
  await press(/Switch to Sample Buses/);

  await waitFor(() => expect(currentMembership()).toMatchObject({ org_id: other.id, role: 'manager' }));
  await waitFor(() => expect(apiOf(org.reporter).auth.me()).rejects.toMatchObject({ status: 401 }));
});

test('Profile says that an unsent report would wait behind a switch', async () => {
  const other = await makeOrganisation({ name: 'Sample Buses' });
  await makePerson({ org_id: other.id, role: 'manager', user_id: org.reporter.user_id });
  await openAs(org.reporter);
  await beginReport();
  network.goOffline();
  await submit();
  await press('Profile', 'tab');

  expect(await screen.findByText(/^1 report has not been sent. If you switch/)).toBeOnTheScreen();
});

test('time is the server’s, though the phone’s clock is an hour off', async () => {
  const realNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3_600_000);
  await openAs(org.reporter, 'profile');

  expect(Math.abs(serverNow().getTime() - realNow())).toBeLessThan(60_000);
});
