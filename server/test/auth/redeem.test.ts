import { randomUUID } from 'node:crypto';
import type { Member } from '@vehicle-cases/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { succeeded, type Answer, type Call } from '../../../test-support/call';
import { DAY, MINUTE } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { invite, join, startSignInRig, type SignInRig } from './sign-in-rig';

// O is not in the alphabet of codes.
const WRONG = 'OOOOOO';

let rig: SignInRig;
let org: TestOrganisation;
beforeAll(async () => {
  rig = await startSignInRig();
});
beforeEach(async () => {
  org = await makeOrganisation(rig.server);
});
afterAll(() => rig.close());

function redeem({ call }: { call: Call }, code: string): Promise<Answer<Member>> {
  return call('POST', '/invites/redeem', { code });
}

describe('redeeming an invite', () => {
  it("makes a member with the invite's role and depot, in the same session", async () => {
    const terms = { role: 'handler', depot_id: org.depots[1].id } as const;
    const user = await rig.signIn();
    const { status, body } = await redeem(user, (await invite(org, terms)).code);

    expect(status).toBe(200);
    expect(body).toMatchObject({ ...terms, org_id: org.id, display_name: 'Kim Sample', active: true });
    expect((await user.call('GET', '/me')).body.membership).toMatchObject(body);
    expect((await user.call('GET', '/overview')).status).toBe(200);
  });

  it('gives no depot once the depot is deactivated', async () => {
    const { code } = await invite(org, { depot_id: org.depots[1].id });
    succeeded(await org.admin.call('PATCH', `/depots/${org.depots[1].id}`, { active: false }));

    expect((await redeem(await rig.signIn(), code)).body).toMatchObject({ active: true, depot_id: null });
  });

  it('tells whoever used up a code, and nobody else, that they have joined', async () => {
    const { code } = await invite(org);
    const user = await rig.signIn();
    succeeded(await redeem(user, code));

    expect((await redeem(user, code)).body.code).toBe('already_member');
    expect((await redeem(await rig.signIn(), code)).body.code).toBe('invalid_invite');
  });

  it('takes the code however it is typed or pasted', async () => {
    const typings = [' k7m-2qx ', 'K7M 2QX', 'k7m–2qx', '"K7M2QX".', '\u200bK7M2QX\n', 'Ｋ７Ｍ２ＱＸ'];
    const { code } = await invite(org, { uses_left: typings.length });
    await rig.server.database.asOwner((db) =>
      db.updateTable('invites').set({ code: 'K7M2QX' }).where('code', '=', code).execute(),
    );

    for (const typed of typings) expect((await redeem(await rig.signIn(), typed)).status, typed).toBe(200);
  });

  it('answers alike for a code that is wrong, empty, used up, revoked or expired', async () => {
    const expiring = await invite(org);
    rig.server.clock.advance(7 * DAY);
    const [used, revoked] = [await invite(org), await invite(org)];
    succeeded(await redeem(await rig.signIn(), used.code));
    succeeded(await org.admin.call('DELETE', `/invites/${revoked.code}`));
    const user = await rig.signIn();
    const wrong = await redeem(user, WRONG);

    expect([wrong.status, wrong.body.code]).toEqual([422, 'invalid_invite']);
    for (const code of ['', used.code, revoked.code, expiring.code]) {
      expect((await redeem(user, code)).body).toEqual(wrong.body);
    }
  });

  it('gives a member no new role and no way back after deactivation, and uses nothing up', async () => {
    const sub = randomUUID();
    const member = await join(await rig.signIn({ sub }), org);
    const { code } = await invite(org, { role: 'admin' });

    expect((await redeem(await rig.signIn({ sub }), code)).body.code).toBe('already_member');
    const { body } = await org.admin.call('PATCH', `/members/${member.id}`, { active: false });
    expect(body.role).toBe('reporter');
    expect((await redeem(await rig.signIn({ sub }), code)).body.code).toBe('already_member');
    expect((await redeem(await rig.signIn(), code)).status).toBe(200);
  });
});

describe('guessing codes', () => {
  it('stops one user after ten failures, in any session and with a right code too', async () => {
    const sub = randomUUID();
    const { code } = await invite(org, { uses_left: 2 });
    const user = await rig.signIn({ sub });
    for (let guess = 0; guess < 10; guess++) {
      expect((await redeem(user, WRONG)).status).toBe(422);
      rig.server.clock.advance(MINUTE);
    }
    const stopped = await redeem(await rig.signIn({ sub }), code);

    expect([stopped.status, stopped.headers['retry-after']]).toEqual([429, '300']);
    expect(stopped.body.message).toContain('try again in 15 minutes');
    expect((await redeem(await rig.signIn(), code)).status).toBe(200);
    rig.server.clock.advance(5 * MINUTE);
    expect((await redeem(user, code)).status).toBe(200);
  });

  it('is not reset by a success', async () => {
    const user = await rig.signIn();
    for (let guess = 0; guess < 9; guess++) await redeem(user, WRONG);
    await join(user, org);

    expect([(await redeem(user, WRONG)).status, (await redeem(user, WRONG)).status]).toEqual([422, 429]);
  });
});
