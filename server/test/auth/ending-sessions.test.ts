import { randomUUID } from 'node:crypto';
import type { AdminLogEntry, MemberRow, Page, SessionRow } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { callWith, succeeded, type Call } from '../../../test-support/call';
import { DAY, HOUR, MINUTE } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startUpgradedServer } from '../../../test-support/release-0.1.0/server';
import type { TestServer } from '../../../test-support/server';
import { deviceOf } from '../../src/auth/device';
import { soon, watch } from '../live/watch';
import { join, startSignInRig } from './sign-in-rig';

type Holder = { call: Call };

const rig = await startSignInRig();
const { server } = rig;
const second = await rig.addServer();
afterAll(() => rig.close());

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});

const statusOf = async ({ call }: Holder): Promise<number> => (await call('GET', '/me')).status;
const sessionsOf = async ({ call }: Holder): Promise<SessionRow[]> =>
  succeeded(await call<Page<SessionRow>>('GET', '/sessions')).items;

async function switchTo({ call }: Holder, org_id: string): Promise<Holder> {
  const { token } = succeeded(await call<{ token: string }>('POST', '/auth/switch', { org_id }));
  return { call: callWith(server.app, () => token) };
}

/** Often enough that none ends for lack of use. */
async function useFor(days: number, holders: Holder[], { clock }: TestServer = server): Promise<void> {
  for (let left = days; left > 0; left -= 20) {
    clock.advance(Math.min(left, 20) * DAY);
    await Promise.all(holders.map(statusOf));
  }
}

describe('the age of a session', () => {
  it.each([
    ['reporter', 90],
    ['handler', 30],
    ['manager', 30],
    ['admin', 30],
  ] as const)("ends a %s's after %i days of use", async (role, days) => {
    const user = await rig.signIn();
    await join(user, org, { role });
    await useFor(days - 1, [user]);
    server.clock.advance(DAY - 1);
    expect(await statusOf(user)).toBe(200);
    server.clock.advance(1);
    expect(await statusOf(user)).toBe(401);
  });

  it('is not renewed by switching', async () => {
    await useFor(29, [org.handler]);
    const switched = await switchTo(org.handler, org.id);
    server.clock.advance(DAY);
    expect(await statusOf(switched)).toBe(401);
  });

  it("keeps a reporter's old sign-in out of an organisation where they are staff", async () => {
    const other = await makeOrganisation(server);
    await other.addPerson('admin', { user_id: org.reporter.user_id });
    await useFor(31, [org.reporter]);
    const { status, body } = await org.reporter.call('POST', '/auth/switch', { org_id: other.id });

    expect([status, body.message]).toEqual([422, expect.stringContaining('needs a new sign-in')]);
    expect(await statusOf(org.reporter)).toBe(200);
  });

  it('is cut short by a promotion, and not brought back by a demotion', async () => {
    const { reporter, handler, admin } = org;
    await useFor(31, [reporter, handler]);
    await admin.signInAgain();
    succeeded(await admin.call('PATCH', `/members/${reporter.id}`, { role: 'handler' }));
    succeeded(await admin.call('PATCH', `/members/${handler.id}`, { role: 'reporter' }));

    expect([await statusOf(reporter), await statusOf(handler)]).toEqual([401, 401]);
  });

  it('counts from the upgrade for a session of 0.1.0', async () => {
    const old = await startUpgradedServer();
    onTestFinished(() => old.close());
    const { handler, reporter } = old.people;
    await old.database.asOwner((db) =>
      db
        .updateTable('sessions')
        .set({ created_at: '2020-01-01T00:00:00.000Z', last_used_at: new Date().toISOString() })
        .execute(),
    );
    old.clock.set(new Date(Date.now() - HOUR));
    const statusesAfter = async (days: number): Promise<number[]> => {
      await useFor(days, [handler, reporter], old);
      return [await statusOf(handler), await statusOf(reporter)];
    };

    expect((await sessionsOf(handler))[0]).toMatchObject({
      device: 'unknown',
      signed_in_at: '2020-01-01T00:00:00.000Z',
    });
    expect(await statusesAfter(30)).toEqual([200, 200]);
    expect(await statusesAfter(1)).toEqual([401, 200]);
    expect(await statusesAfter(59)).toEqual([401, 200]);
    expect(await statusesAfter(1)).toEqual([401, 401]);
  });
});

describe("one's own sessions", () => {
  it('lists the kind of device and the times, and ends one on every server', async () => {
    const sub = randomUUID();
    const id_token = await rig.issuer.idToken({ sub });
    const signedIn = await server.call<{ token: string }>(
      'POST',
      '/auth/google',
      { id_token },
      { 'user-agent': 'okhttp/4.12.0' },
    );
    const { token } = succeeded(signedIn);
    const phone = { token, call: callWith(second.app, () => token) };
    const start = server.clock.now().getTime();
    await join(phone, org);
    const stream = await watch(second, phone);
    server.clock.advance(HOUR);
    const desk = await rig.signIn({ sub });
    const [own, lost] = await sessionsOf(desk);

    expect(own!.current).toBe(true);
    expect(lost).toEqual({
      id: expect.any(String),
      current: false,
      device: 'android_app',
      org_name: org.name,
      signed_in_at: new Date(start).toISOString(),
      last_used_at: new Date(start).toISOString(),
      expires_at: new Date(start + 90 * DAY).toISOString(),
    });
    expect((await org.admin.call('DELETE', `/sessions/${lost!.id}`)).status).toBe(404);
    expect((await desk.call('DELETE', `/sessions/${lost!.id}`)).status).toBe(204);
    expect([await statusOf(phone), await statusOf(desk)]).toEqual([401, 200]);
    await soon(() => expect(stream.ended).toBe(true));
  });

  it('ends all that a lost phone has got by switching, also while it switches', async () => {
    const other = await makeOrganisation(server);
    for (let round = 0; round < 5; round++) {
      const sub = randomUUID();
      const phone = await rig.signIn({ sub });
      await join(phone, org);
      await join(phone, other);
      const [lost] = await sessionsOf(phone);
      const switched = await switchTo(phone, other.id);
      const [desk, tablet] = [await rig.signIn({ sub }), await rig.signIn({ sub })];
      const switching = (): Promise<unknown> => switched.call('POST', '/auth/switch', { org_id: org.id });
      await Promise.all([switching(), desk.call('DELETE', `/sessions/${lost!.id}`), switching()]);

      expect(await Promise.all([phone, switched, tablet].map(statusOf))).toEqual([401, 401, 200]);
      expect(await sessionsOf(desk)).toHaveLength(2);
    }
  });

  it("ends only the one named among those of the caller's own sign-in", async () => {
    const [left] = await sessionsOf(org.handler);
    const switched = await switchTo(org.handler, org.id);
    succeeded(await switched.call('DELETE', `/sessions/${left!.id}`));

    expect([await statusOf(org.handler), await statusOf(switched)]).toEqual([401, 200]);
  });

  it('leaves out those that have expired', async () => {
    await useFor(30, [org.handler]);
    await org.handler.signInAgain();
    expect(await sessionsOf(org.handler)).toHaveLength(1);
  });

  it.each([
    ['VehicleCases/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'ios_app'],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1', 'ios_browser'],
    ['Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0', 'android_browser'],
    ['Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0.0.0', 'windows_browser'],
    ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Safari/605.1.15', 'mac_browser'],
    ['Mozilla/5.0 (X11; Linux x86_64) Firefox/140.0', 'other_browser'],
    ['curl/8.14.1', 'unknown'],
  ])('takes %s for %s', (userAgent, device) => expect(deviceOf(userAgent)).toBe(device));
});

describe('signing a member out everywhere', () => {
  it('ends their sessions here on every server, and lets only a new sign-in back', async () => {
    const sub = randomUUID();
    const other = await makeOrganisation(server);
    const unbound = await rig.signIn({ sub });
    const phone = await rig.signIn({ sub });
    const member = await join(phone, org);
    await join(phone, other);
    const elsewhere = await switchTo(phone, other.id);
    const stream = await watch(second, phone);

    expect((await org.admin.call('POST', `/members/${member.id}/sign-out`)).status).toBe(204);
    const onSecond = { call: callWith(second.app, () => phone.token) };
    expect(await Promise.all([onSecond, unbound, elsewhere].map(statusOf))).toEqual([401, 401, 200]);
    await soon(() => expect(stream.ended).toBe(true));
    for (const { call } of [elsewhere, await switchTo(elsewhere, other.id)]) {
      expect((await call('POST', '/auth/switch', { org_id: org.id })).status).toBe(422);
    }
    expect(await statusOf(await switchTo(await rig.signIn({ sub }), org.id))).toBe(200);
    const { items } = succeeded(await org.admin.call<Page<AdminLogEntry>>('GET', '/admin-log'));
    expect(items[0]).toMatchObject({ action: 'signed_out', subject_name: member.display_name });
  });

  it('also stops a sign-in that was made while they were deactivated', async () => {
    const sub = randomUUID();
    const { id } = await join(await rig.signIn({ sub }), org);
    succeeded(await org.admin.call('PATCH', `/members/${id}`, { active: false }));
    const waiting = await rig.signIn({ sub });
    succeeded(await org.admin.call('PATCH', `/members/${id}`, { active: true }));
    const back = await switchTo(waiting, org.id);
    succeeded(await org.admin.call('POST', `/members/${id}/sign-out`));

    expect([await statusOf(waiting), await statusOf(back)]).toEqual([401, 401]);
  });

  it('leaves no session behind when switches race it', async () => {
    for (let round = 0; round < 10; round++) {
      const { id, call } = await org.addPerson('handler');
      const switching = (): Promise<unknown> => call('POST', '/auth/switch', { org_id: org.id });
      await Promise.all([
        switching(),
        org.admin.call('POST', `/members/${id}/sign-out`),
        switching(),
        switching(),
      ]);
      const left = await server.database.asOwner((db) =>
        db.selectFrom('sessions').select('id').where('member_id', '=', id).execute(),
      );
      expect(left).toEqual([]);
    }
  });

  it('shows the admin when they were last active', async () => {
    server.clock.advance(MINUTE);
    const usedAt = server.clock.now().toISOString();
    await statusOf(org.handler);
    server.clock.advance(HOUR);
    expect((await org.admin.call<MemberRow>('GET', `/members/${org.handler.id}`)).body.last_active_at).toBe(
      usedAt,
    );
  });
});
