import { randomInt } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { invite } from '../auth/sign-in-rig';
import { succeeded } from '../../../test-support/call';
import { DAY } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { makeNewcomer } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';

vi.mock('node:crypto', async (original) => {
  const crypto = await original<{ randomInt: typeof randomInt }>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const inDays = (days: number): string => new Date(server.clock.now().getTime() + days * DAY).toISOString();

it('is for one use and seven days, with a code that cannot be misread', async () => {
  expect(await invite(org)).toEqual({
    code: expect.stringMatching(/^[2-9ACDEFHJKMNPQRTVWXY]{6}$/),
    org_id: org.id,
    role: 'reporter',
    depot_id: null,
    uses_left: 1,
    email: null,
    mail: null,
    expires_at: inDays(7),
  });
});

it('takes a role, a depot, uses and an expiry', async () => {
  const terms = {
    role: 'manager',
    depot_id: org.depots[0].id,
    uses_left: 1000,
    expires_at: inDays(366),
  } as const;

  expect(await invite(org, terms)).toMatchObject(terms);
});

it('names the term that is out of bounds', async () => {
  const refused = [
    { role: 'owner' },
    { uses_left: 0 },
    { uses_left: 1001 },
    { expires_at: inDays(0) },
    { expires_at: inDays(367) },
    { expires_at: 'tomorrow' },
  ];

  for (const terms of refused) {
    const { status, body } = await org.admin.call('POST', '/invites', { role: 'reporter', ...terms });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([422, Object.keys(terms)]);
  }
});

it("draws again when the code is another organisation's", async () => {
  const other = await makeOrganisation(server);
  const drawTheFirstCode = (): void => {
    for (let place = 0; place < 6; place++) vi.mocked(randomInt).mockImplementationOnce(() => 0);
  };
  drawTheFirstCode();
  const theirs = await invite(other);
  drawTheFirstCode();

  expect(theirs.code).toBe('222222');
  expect((await invite(org)).code).not.toBe('222222');
  expect((await other.admin.call('GET', '/invites')).body.items).toEqual([theirs]);
});

it('is listed only while it can be redeemed, newest first', async () => {
  const [older, used, revoked] = [await invite(org), await invite(org), await invite(org)];
  await invite(org, { expires_at: inDays(1) });
  server.clock.advance(DAY);
  const newer = await invite(org);
  succeeded(await (await makeNewcomer(server)).call('POST', '/invites/redeem', { code: used.code }));
  succeeded(await org.admin.call('DELETE', `/invites/${revoked.code.toLowerCase()}`));

  expect((await org.admin.call('GET', '/invites')).body.items).toEqual([newer, older]);
  expect((await org.admin.call('GET', `/invites?q=${older.code.toLowerCase()}`)).body.items).toEqual([older]);
  expect((await org.admin.call('DELETE', `/invites/${revoked.code}`)).status).toBe(404);
});
