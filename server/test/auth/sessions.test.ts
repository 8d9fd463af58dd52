import { randomUUID } from 'node:crypto';
import type { Me } from '@vehicle-cases/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { callWith, succeeded, type Call } from '../../../test-support/call';
import { DAY } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { join, startSignInRig, type SignInRig } from './sign-in-rig';

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig();
});
afterAll(() => rig.close());

const statusOf = async ({ call }: { call: Call }): Promise<number> => (await call('GET', '/me')).status;

async function organisationOf({ call }: { call: Call }): Promise<string | undefined> {
  return succeeded(await call<Me>('GET', '/me')).membership?.org_name;
}

async function switchTo({ call }: { call: Call }, org_id: string): Promise<{ call: Call }> {
  const { token } = succeeded(await call<{ token: string }>('POST', '/auth/switch', { org_id }));
  return { call: callWith(rig.server.app, () => token) };
}

describe('a session', () => {
  it('starts without a membership for a new user', async () => {
    const { call, memberships } = await rig.signIn();

    expect(memberships).toEqual([]);
    expect((await call('GET', '/me')).body).toEqual({
      language: null,
      email_alerts: true,
      erasures: 0,
      sends_mail: false,
      membership: null,
      memberships: [],
      email: 'kim@example.com',
      deactivated_in: [],
    });
    expect((await call('GET', '/cases')).body.code).toBe('no_membership');
  });

  it("ends at sign-out, on every server, and leaves the user's other phone signed in", async () => {
    const sub = randomUUID();
    const [phone, tablet] = [await rig.signIn({ sub }), await rig.signIn({ sub })];
    const elsewhere = { call: callWith((await rig.addServer()).app, () => phone.token) };
    expect(await statusOf(elsewhere)).toBe(200);
    succeeded(await phone.call('POST', '/auth/sign-out'));

    expect(await Promise.all([phone, elsewhere, tablet].map(statusOf))).toEqual([401, 401, 200]);
  });

  it('ends after 30 days unused, and lasts while it is used', async () => {
    const [used, unused] = [await rig.signIn(), await rig.signIn()];
    rig.server.clock.advance(30 * DAY - 1);
    expect(await statusOf(used)).toBe(200);
    rig.server.clock.advance(1);

    expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 401]);
  });
});

describe('a user in two organisations', () => {
  async function inTwo(): Promise<{
    sub: string;
    call: Call;
    buses: TestOrganisation;
    vans: TestOrganisation;
    idInVans: string;
  }> {
    const sub = randomUUID();
    const user = await rig.signIn({ sub });
    const buses = await makeOrganisation(rig.server, { name: 'Sample Buses' });
    const vans = await makeOrganisation(rig.server, { name: 'Sample Vans' });
    await join(user, buses, { role: 'admin' });
    return { sub, call: user.call, buses, vans, idInVans: (await join(user, vans, { role: 'reporter' })).id };
  }

  it('stays in the first after joining the second, and sees both', async () => {
    const { body } = await (await inTwo()).call<Me>('GET', '/me');

    expect(body.membership?.org_name).toBe('Sample Buses');
    expect(body.memberships).toMatchObject([
      { org_name: 'Sample Buses', role: 'admin', time_zone: 'Europe/Stockholm' },
      { org_name: 'Sample Vans', role: 'reporter' },
    ]);
  });

  it("has in each session only that organisation's role", async () => {
    const inBuses = await inTwo();
    const inVans = await switchTo(inBuses, inBuses.vans.id);

    expect((await inVans.call('GET', '/organisation')).body.id).toBe(inBuses.vans.id);
    expect((await inVans.call('GET', '/invites')).status).toBe(403);
    expect((await inBuses.call('GET', '/invites')).status).toBe(200);
  });

  it('signs in to the one used last', async () => {
    const user = await inTwo();
    expect(await organisationOf(await rig.signIn({ sub: user.sub }))).toBe('Sample Buses');
    await switchTo(user, user.vans.id);
    expect(await organisationOf(await rig.signIn({ sub: user.sub }))).toBe('Sample Vans');
    await switchTo(user, user.buses.id);
    expect(await organisationOf(await rig.signIn({ sub: user.sub }))).toBe('Sample Buses');
  });

  it('loses only the one where they are deactivated', async () => {
    const user = await inTwo();
    const inVans = await switchTo(user, user.vans.id);
    succeeded(await user.vans.admin.call('PATCH', `/members/${user.idInVans}`, { active: false }));
    const again = await rig.signIn({ sub: user.sub });

    expect([await statusOf(inVans), await statusOf(user)]).toEqual([401, 200]);
    expect(again.memberships.map(({ org_name }) => org_name)).toEqual(['Sample Buses']);
    expect(await organisationOf(again)).toBe('Sample Buses');
    expect((await user.call('POST', '/auth/switch', { org_id: user.vans.id })).status).toBe(422);
  });
});
