import { act, screen } from '@testing-library/react-native';
import { ApiRefusal } from '@vehicle-cases/client';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { beginAttempt, nonceOf } from '@/lib/session/sign-in-attempt';
import { api } from '@/store/api';
import { beginSession } from '@/store/session';
import { apiOf, makeOrganisation, network, press, restartApp, signInAgain, type } from '../support';
import { links } from '../support/device/linking';
import { keychain } from '../support/device/secure-store';
import { passThroughGoogle } from '../support/server';

const browser = jest.mocked(openAuthSessionAsync);
const DISMISSED = { type: 'dismiss' } as WebBrowserAuthSessionResult;
const REFUSED = 'Sign-in did not succeed. Try again.';

function browserReturns(trip: (startUrl: string) => Promise<string> = passThroughGoogle): void {
  browser.mockImplementationOnce(async (startUrl) => ({ type: 'success', url: await trip(startUrl) }));
}

async function continueWithGoogle(): Promise<void> {
  await restartApp();
  await press('Continue with Google');
}

function findJoinScreen(): Promise<unknown> {
  return screen.findByRole('heading', { name: 'Join organisation' });
}

beforeEach(() => browser.mockReset());

test('a new user signs in, joins with a loosely typed code and gets the code’s role', async () => {
  const org = await makeOrganisation();
  const { code } = await apiOf(org.admin).invites.create({ role: 'handler' });
  browserReturns();
  await continueWithGoogle();
  await type('Invite code', ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await press('Join');
  await press('Profile', 'tab');

  expect(await screen.findByText('Handler')).toBeOnTheScreen();
  expect(browser).toHaveBeenCalledWith(expect.any(String), 'vehiclecases://sign-in', {
    preferEphemeralSession: true,
    preferUniversalLinks: true,
  });
  const { membership } = await apiOf({ token: keychain.secrets.get('session-token') ?? '' }).auth.me();
  expect(membership).toMatchObject({ org_id: org.id, display_name: 'Kim Sample' });
});

test('a member whose session was ended comes back to the form that they were filling in', async () => {
  const org = await makeOrganisation();
  const { code } = await apiOf(org.admin).invites.create({ role: 'admin' });
  browserReturns();
  await continueWithGoogle();
  await type('Invite code', code);
  await press('Join');
  await press(/^Admin/);
  await press(/^Depots/);
  await press(/^North/);
  await type('Name', 'North gate');
  const token = keychain.secrets.get('session-token') ?? '';
  const { membership } = await apiOf({ token }).auth.me();
  const next = await signInAgain({ ...org.admin, ...membership });
  await apiOf({ token }).auth.signOut();
  await press('Save');
  await screen.findByRole('button', { name: 'Continue with Google' });
  await act(async () => beginSession(next.token));

  expect(await screen.findByDisplayValue('North gate')).toBeOnTheScreen();
});

test('a closed browser gives a message, and Retry makes a new attempt', async () => {
  browser.mockResolvedValueOnce(DISMISSED);
  await continueWithGoogle();
  await screen.findByText('Sign-in was not completed. Try again.');
  browserReturns();
  await press('Retry');

  expect(await findJoinScreen()).toBeOnTheScreen();
  const [first, second] = browser.mock.calls.map(([url]) => new URL(url).searchParams);
  for (const name of ['state', 'nonce', 'code_challenge'])
    expect(second?.get(name)).not.toBe(first?.get(name));
});

test('a server that cannot be reached is said so before any browser opens', async () => {
  network.goOffline();
  await continueWithGoogle();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(browser).not.toHaveBeenCalled();
});

test('a server that has lost only its photo store still signs people in', async () => {
  const refusal = new ApiRefusal(503, { code: 'photo_store_unavailable', message: 'No photos just now.' });
  const health = jest.spyOn(api, 'health').mockRejectedValueOnce(refusal);
  browserReturns();
  await continueWithGoogle();

  expect(await findJoinScreen()).toBeOnTheScreen();
  expect(health).toHaveBeenCalledTimes(1);
  health.mockRestore();
});

test('a link that arrives after the browser was reported closed still signs in', async () => {
  browser.mockResolvedValueOnce(DISMISSED);
  await continueWithGoogle();
  await screen.findByText('Sign-in was not completed. Try again.');
  links.arrive(await passThroughGoogle(browser.mock.calls[0]?.[0] ?? ''));

  expect(await findJoinScreen()).toBeOnTheScreen();
});

test('a return that arrives both as a link and as the result is redeemed once', async () => {
  const exchange = jest.spyOn(api.auth, 'exchange');
  browserReturns(async (startUrl) => {
    const url = await passThroughGoogle(startUrl);
    links.arrive(url);
    return url;
  });
  await continueWithGoogle();
  await findJoinScreen();

  expect(exchange).toHaveBeenCalledTimes(1);
});

test('sign-in finishes in a new process if the app was ended meanwhile', async () => {
  const returnUrl = await passThroughGoogle(await beginAttempt(api.auth.startUrl()));
  await restartApp(returnUrl.replace('vehiclecases://', ''));

  expect(await findJoinScreen()).toBeOnTheScreen();
});

test.each<[string, (startUrl: string) => Promise<string>]>([
  [
    'another attempt’s state',
    async (url) => (await passThroughGoogle(url)).replace(/state=[^&]+/, 'state=other'),
  ],
  ['another attempt’s nonce', (url) => passThroughGoogle(url, { nonce: 'other' })],
  ['an error in place of a code', async (url) => (await passThroughGoogle(url)).replace('code=', 'error=')],
])('a return with %s signs nobody in', async (_, trip) => {
  browserReturns(trip);
  await continueWithGoogle();

  expect(await screen.findByText(REFUSED)).toBeOnTheScreen();
  expect(keychain.secrets.get('session-token')).toBeFalsy();
});

test.each(['n', 'no', 'non'])('the nonce %s is read by an engine that demands padded base64', (nonce) => {
  const decode = atob;
  const strict = jest.spyOn(globalThis, 'atob').mockImplementation((text) => {
    if (text.length % 4 !== 0) throw new Error('Not a valid base64 encoded string length');
    return decode(text);
  });
  const payload = Buffer.from(JSON.stringify({ name: 'Åsa ???', nonce })).toString('base64url');

  expect(nonceOf(`header.${payload}.signature`)).toBe(nonce);
  strict.mockRestore();
});
