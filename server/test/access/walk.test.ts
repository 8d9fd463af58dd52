import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import { succeeded } from '../../../test-support/call';
import { makeOrganisation } from '../../../test-support/organisation';
import { makeNewcomer } from '../../../test-support/person';
import { CALLERS, EXPECTED, type RequestName } from './expectations';
import { REQUESTS } from './requests';
import { everyRowOf, makeScene, type Scene } from './scene';

type Caller = (typeof CALLERS)[number];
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

  for (const [column, caller] of CALLERS.entries()) {
    const { url = pattern, body } = (await REQUESTS[name]?.(scene, rig)) ?? {};
    const before = await everyRowOf(rig.server, scene);
    const status = await statusOf(method, url, body, tokens[caller]);

    expect.soft(status, caller).toBe(EXPECTED[name][column]);
    if (status >= 400) expect.soft(await everyRowOf(rig.server, scene), caller).toEqual(before);
  }
});

async function tokensFor(scene: Scene): Promise<Record<Caller, string | null>> {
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
