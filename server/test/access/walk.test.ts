import { fileURLToPath } from 'node:url';
import type { NewApiKey } from '@vehicle-cases/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import { makeApiKey } from '../../../test-support/api-key';
import { succeeded } from '../../../test-support/call';
import { makeOrganisation } from '../../../test-support/organisation';
import { makeNewcomer } from '../../../test-support/person';
import { CALLERS, EXPECTED, EXPECTED_OF_KEYS, KEY_CALLERS, type RequestName } from './expectations';
import { REQUESTS } from './requests';
import { everyRowOf, makeScene, type Scene } from './scene';

type Caller = (typeof CALLERS)[number] | keyof typeof KEY_CALLERS;
const NAMES = Object.keys(EXPECTED) as RequestName[];

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig({ webFolder: fileURLToPath(new URL('web', import.meta.url)) });
});
afterAll(() => rig.close());

it('has expectations for exactly the routes in the router', () => {
  const inRouter = rig.server.app.guardedRoutes.map(({ method, url }) => `${method} ${url}`);
  const expected = new Set(NAMES.map((name) => name.replace(/ \(.*/, '')));

  expect(inRouter.sort()).toEqual([...expected].sort());
});

it.each(NAMES)('%s answers each caller as expected, and a refusal changes nothing', async (name) => {
  const scene = await makeScene(rig.server);
  const tokens = await tokensFor(scene);
  const [method = '', pattern = ''] = name.split(' ');

  for (const [caller, expected] of expectationsFor(name)) {
    const { url = pattern, body } = (await REQUESTS[name]?.(scene, rig)) ?? {};
    const before = await everyRowOf(rig.server, scene);
    const status = await statusOf(method, url, body, tokens[caller]);

    expect.soft(status, caller).toBe(expected);
    if (status >= 400) expect.soft(await everyRowOf(rig.server, scene), caller).toEqual(before);
  }
});

function expectationsFor(name: RequestName): [Caller, number | undefined][] {
  const ofKeys = Object.entries(KEY_CALLERS).map(([key, person], column): [Caller, number | undefined] => [
    key as Caller,
    EXPECTED_OF_KEYS[name]?.[column] ?? EXPECTED[name][CALLERS.indexOf(person)],
  ]);
  return [
    ...ofKeys,
    ...CALLERS.map((caller, column): [Caller, number | undefined] => [caller, EXPECTED[name][column]]),
  ];
}

async function tokensFor(scene: Scene): Promise<Record<Caller, string | null>> {
  // Used once already, since even a refused first call notes that the key was used.
  const usedKey = async (role: NewApiKey['role']): Promise<string> => {
    const { call, token } = await makeApiKey(rig.server, scene, role);
    succeeded(await call('GET', '/me'));
    return token;
  };
  const revoked = await makeApiKey(rig.server, scene, 'manager');
  succeeded(await scene.admin.call('DELETE', `/api-keys/${revoked.id}`));
  const deactivated = await scene.addPerson('admin');
  succeeded(await scene.admin.call('PATCH', `/members/${deactivated.id}`, { active: false }));
  return {
    'no token': null,
    'no membership': (await makeNewcomer(rig.server)).token,
    reporter: scene.reporter.token,
    handler: scene.handler.token,
    manager: scene.manager.token,
    admin: scene.admin.token,
    'another reporter': scene.otherReporter.token,
    "another organisation's admin": (await makeOrganisation(rig.server)).admin.token,
    'deactivated admin': deactivated.token,
    'reporter key': await usedKey('reporter'),
    'handler key': await usedKey('handler'),
    'manager key': await usedKey('manager'),
    'revoked key': revoked.token,
  };
}

// Over a socket, because the stream's answer never ends.
async function statusOf(method: string, url: string, body: unknown, token: string | null): Promise<number> {
  const headers = new Headers(token ? { Authorization: `Bearer ${token}` } : {});
  const isForm = body instanceof FormData;
  if (body && !isForm) headers.set('Content-Type', 'application/json');
  const response = await fetch(rig.server.url + url, {
    method,
    headers,
    body: isForm ? body : JSON.stringify(body),
    redirect: 'manual',
  });
  await response.body?.cancel();
  return response.status;
}
