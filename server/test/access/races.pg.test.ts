import { randomUUID } from 'node:crypto';
import type { Me, MemberRow, Page } from '@vehicle-cases/domain';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { invite, join, startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import { callWith, succeeded, type Call } from '../../../test-support/call';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { makeNewcomer } from '../../../test-support/person';
import type { TestServer } from '../../../test-support/server';

let rig: SignInRig;
let second: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  rig = await startSignInRig();
  second = await rig.addServer();
});
beforeEach(async () => {
  org = await makeOrganisation(rig.server);
});
afterAll(() => rig.close());

/** Spreads calls over both servers. */
function via(turn: number, { token }: { token: string }): Call {
  return callWith((turn % 2 ? second : rig.server).app, () => token);
}

function countByStatus(answers: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function members(): Promise<MemberRow[]> {
  return rig.server.database.asOwner((db) =>
    db.selectFrom('members').selectAll().where('org_id', '=', org.id).execute(),
  );
}

/** Stops the first request at its log entry, just before its commit, until the others are under way and waiting too. */
async function overlapping<Answer>(...requests: (() => Promise<Answer>)[]): Promise<Answer[]> {
  const holder = new pg.Client(rig.server.databaseUrl ?? '');
  await holder.connect();
  const answers: Promise<Answer>[] = [];
  try {
    await holder.query('begin; lock table admin_log in share mode');
    for (const request of requests) {
      answers.push(request());
      await vi.waitFor(async () => expect(await waitingForLocks()).toBe(answers.length), { timeout: 30_000 });
    }
  } finally {
    await holder.end();
  }
  return Promise.all(answers);
}

async function waitingForLocks(): Promise<number | null> {
  const watcher = new pg.Client(rig.server.databaseUrl ?? '');
  await watcher.connect();
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return (await watcher.query(query).finally(() => watcher.end())).rowCount;
}

it.each([
  ['demote', { role: 'handler' }, 403],
  ['deactivate', { active: false }, 401],
])('leaves one admin when two %s each other at once', async (_, change, refused) => {
  const rival = await org.addPerson('admin');
  const answers = await overlapping(
    () => via(0, org.admin)('PATCH', `/members/${rival.id}`, change),
    () => via(1, rival)('PATCH', `/members/${org.admin.id}`, change),
  );

  expect(answers.map(({ status }) => status)).toEqual([200, refused]);
  expect((await members()).filter(({ role, active }) => role === 'admin' && active)).toMatchObject([
    { id: org.admin.id },
  ]);
});

it('leaves one admin when two step down at once', async () => {
  const rival = await org.addPerson('admin');
  const answers = await overlapping(
    () => via(0, org.admin)('PATCH', `/members/${org.admin.id}`, { role: 'manager' }),
    () => via(1, rival)('PATCH', `/members/${rival.id}`, { active: false }),
  );

  expect(answers.map(({ status, body }) => body.code ?? status)).toEqual([200, 'last_admin']);
});

it('leaves no invite behind from an admin who is being demoted', async () => {
  const leaving = await org.addPerson('admin');
  const answers = await overlapping(
    () => via(1, org.admin)('PATCH', `/members/${leaving.id}`, { role: 'reporter' }),
    () => via(0, leaving)('POST', '/invites', { role: 'admin' }),
  );

  expect(answers.map(({ status }) => status)).toEqual([200, 403]);
  expect((await org.admin.call<Page<object>>('GET', '/invites')).body.items).toEqual([]);
});

it('gives no membership to a sign-in that meets its deactivation', async () => {
  const sub = randomUUID();
  const { id } = await join(await rig.signIn({ sub }), org);
  const id_token = await rig.issuer.idToken({ sub });
  const [, signedIn] = await overlapping(
    () => org.admin.call('PATCH', `/members/${id}`, { active: false }),
    () => second.call('POST', '/auth/google', { id_token }),
  );
  succeeded(await org.admin.call('PATCH', `/members/${id}`, { active: true }));
  const me = await via(0, { token: String(signedIn?.body.token) })<Me>('GET', '/me');

  expect([me.status, me.body.membership]).toEqual([200, null]);
});

it.each([1, 5])('makes exactly %i of 20 users members with a code of that many uses', async (uses_left) => {
  const { code } = await invite(org, { uses_left });
  const before = (await members()).length;
  const users = await Promise.all(Array.from({ length: 20 }, () => makeNewcomer(rig.server)));
  const answers = await Promise.all(
    users.map((user, turn) => via(turn, user)('POST', '/invites/redeem', { code })),
  );

  expect(countByStatus(answers)).toEqual({ 200: uses_left, 422: 20 - uses_left });
  expect(await members()).toHaveLength(before + uses_left);
});

it('spends one use on a user who sends the same code ten times at once', async () => {
  const { code } = await invite(org, { uses_left: 10 });
  const user = await makeNewcomer(rig.server);
  const tries = Array.from({ length: 10 }, (_, turn) => via(turn, user)('POST', '/invites/redeem', { code }));

  expect(countByStatus(await Promise.all(tries))).toEqual({ 200: 1, 422: 9 });
  expect((await org.admin.call('GET', '/invites')).body.items).toMatchObject([{ uses_left: 9 }]);
});

it('judges only ten of 40 guesses sent at once to two servers', async () => {
  const user = await makeNewcomer(rig.server);
  const guesses = Array.from({ length: 40 }, (_, turn) =>
    via(turn, user)('POST', '/invites/redeem', { code: 'wrong' }),
  );

  expect(countByStatus(await Promise.all(guesses))).toEqual({ 422: 10, 429: 30 });
});

it('signs in once with an ID token that is sent 20 times at once', async () => {
  const id_token = await rig.issuer.idToken();
  const tries = Array.from({ length: 20 }, (_, turn) =>
    via(turn, { token: 'none' })('POST', '/auth/google', { id_token }),
  );

  expect(countByStatus(await Promise.all(tries))).toEqual({ 200: 1, 401: 19 });
});

it('adds a registration once when two admins send it together', async () => {
  const admins = [org.admin, await org.addPerson('admin')];
  const vehicle = { depot_id: org.depots[0].id, registration: 'new-1', make: 'Scania', model: 'R450' };
  const answers = await Promise.all(
    admins.map((admin, turn) => via(turn, admin)('POST', '/vehicles', vehicle)),
  );

  expect(countByStatus(answers)).toEqual({ 201: 1, 422: 1 });
});
