import type { MemberChange, MemberRow, Page } from '@vehicle-cases/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { invite } from '../auth/sign-in-rig';
import { succeeded, type Answer } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import { startServer, type TestServer } from '../../../test-support/server';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

function change({ id }: Person, values: MemberChange): Promise<Answer<MemberRow>> {
  return org.admin.call('PATCH', `/members/${id}`, values);
}

async function listedFor(by: Person, q = ''): Promise<MemberRow[]> {
  return succeeded(await by.call<Page<MemberRow>>('GET', `/members?q=${q}`)).items;
}

it('tells a deactivated member why their session has ended, until they are reactivated', async () => {
  succeeded(await change(org.handler, { active: false }));
  const ended = await org.handler.call('GET', '/me');
  expect([ended.status, ended.headers['x-session-ended']]).toEqual([401, 'deactivated']);
  expect(ended.body).toEqual({
    code: 'unauthenticated',
    message: 'An admin has deactivated your membership.',
  });

  succeeded(await change(org.handler, { active: true }));
  const later = await org.handler.call('GET', '/me');
  expect([later.status, later.headers['x-session-ended']]).toEqual([401, undefined]);
});

describe('the list of members', () => {
  it('adds, when asked, the former staff whom a case names as its assignee', async () => {
    await act(org.handler, await reportCase(org), 'take');
    succeeded(await change(org.handler, { role: 'reporter' }));
    const { items } = succeeded(await org.manager.call('GET', '/members?assignees=true'));

    expect(items.map(({ display_name }) => display_name)).toEqual([
      'Ada Admin',
      'Hanna Handler',
      'Mats Manager',
    ]);
    expect(items[1]).not.toHaveProperty('email');
    expect(await listedFor(org.manager)).toHaveLength(2);
  });

  it("gives an admin each member's email and number of open cases", async () => {
    await act(org.handler, await reportCase(org), 'take');
    await act(org.handler, await act(org.handler, await reportCase(org), 'take'), 'resolve', {
      text: 'New pads',
    });

    expect(await listedFor(org.admin)).toHaveLength(5);
    expect(await listedFor(org.admin, org.handler.email)).toMatchObject([
      { email: org.handler.email, open_cases: 1 },
    ]);
  });

  it.each(['handler', 'admin'] as const)("gives a %s each assignee's number of open cases", async (role) => {
    await act(org.handler, await reportCase(org), 'take');
    await act(org.handler, await reportCase(org), 'take');
    await act(org.manager, await act(org.manager, await reportCase(org), 'take'), 'resolve', {
      text: 'New pads',
    });
    await act(org.admin, await reportCase(org), 'take');

    expect(succeeded(await org[role].call('GET', '/members?assignees=true')).items).toMatchObject([
      { id: org.admin.id, open_cases: 1 },
      { id: org.handler.id, open_cases: 2 },
      { id: org.manager.id, open_cases: 0 },
    ]);
  });

  it.each(['handler', 'manager'] as const)(
    'gives a %s only the staff, and no way to an email',
    async (role) => {
      const staff = await listedFor(org[role]);

      expect(staff.map((member) => member.display_name)).toEqual([
        'Ada Admin',
        'Hanna Handler',
        'Mats Manager',
      ]);
      expect(Object.keys(staff[0] ?? {}).sort()).toEqual([
        'active',
        'depot_id',
        'display_name',
        'id',
        'open_cases',
        'org_id',
        'role',
      ]);
      expect(await listedFor(org[role], 'example.com')).toEqual([]);
    },
  );
});

describe('changing a member', () => {
  it('sets and clears the depot, and keeps the rest', async () => {
    const depot_id = org.depots[1].id;
    expect((await change(org.reporter, { depot_id, display_name: ' Rita R ' })).body.depot_id).toBe(depot_id);
    succeeded(await change(org.reporter, { depot_id: null }));

    expect(await listedFor(org.admin, 'rita')).toMatchObject([
      { depot_id: null, display_name: 'Rita R', role: 'reporter' },
    ]);
  });

  it('gives and takes a role from the next request on', async () => {
    succeeded(await change(org.handler, { role: 'manager' }));
    succeeded(await change(org.manager, { role: 'handler' }));

    expect((await org.handler.call('GET', '/stats')).status).toBe(200);
    expect((await org.manager.call('GET', '/stats')).status).toBe(403);
  });

  it('ends their sessions for good at deactivation', async () => {
    succeeded(await change(org.handler, { active: false }));
    expect((await org.handler.call('GET', '/me')).status).toBe(401);
    succeeded(await change(org.handler, { active: true }));
    expect((await org.handler.call('GET', '/me')).status).toBe(401);

    await org.handler.signInAgain();
    expect((await org.handler.call('GET', '/overview')).status).toBe(200);
  });

  it.each([{ role: 'manager' }, { active: false }] as const)(
    "revokes an admin's own invites on %j",
    async (values) => {
      const admin = await org.addPerson('admin');
      const [theirs, ours] = [await invite({ admin }), await invite(org)];
      succeeded(await change(admin, { display_name: 'Still an admin' }));
      expect((await org.admin.call('GET', '/invites')).body.items).toContainEqual(theirs);
      succeeded(await change(admin, values));

      expect((await org.admin.call('GET', '/invites')).body.items).toEqual([ours]);
    },
  );
});

describe('the last active admin', () => {
  it.each([{ active: false }, { role: 'manager' }] as const)('cannot step down with %j', async (values) => {
    await org.addPerson('admin', { active: false });
    const { status, body } = await change(org.admin, values);

    expect([status, body.code]).toEqual([422, 'last_admin']);
    expect((await org.admin.call('GET', '/admin-log')).body.items).toEqual([]);
  });

  it('can change their name, and step down once there is another', async () => {
    expect((await change(org.admin, { role: 'admin', active: true, display_name: 'Ada' })).status).toBe(200);
    succeeded(await change(org.manager, { role: 'admin' }));

    expect((await change(org.admin, { role: 'reporter' })).body.role).toBe('reporter');
    expect((await org.admin.call('GET', '/members')).status).toBe(403);
  });
});
