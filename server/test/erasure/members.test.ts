import { saltedHash } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { alter } from '../../../test-support/owner';
import { makeNewcomer } from '../../../test-support/person';
import { startUpgradedServer } from '../../../test-support/release-0.1.0/server';
import { startServer } from '../../../test-support/server';
import { sha256 } from '../../src/platform/hash';
import { get, settledCheckpoint, verify } from '../ledger/helpers';
import { anonymise, tablesWith } from './helpers';

let server, org;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

async function change(url, values) {
  server.clock.advance(MINUTE);
  succeeded(await org.admin.call('PATCH', url, values));
  server.clock.advance(MINUTE);
}

const named = (role, name, values?) =>
  org.addPerson(role, { display_name: `${name} Sample`, email: `${name}@example.com`, ...values });
const faultsNow = async () => (await verify(server, await settledCheckpoint(server, org.admin))).faults;

test('a case and the admin log give each name as it was then, and as it is now', async () => {
  const [north, south] = org.depots;
  let item = await act(org.manager, await reportCase(org), 'assign', { to: org.handler.id });
  item = await act(org.handler, item, 'correct', { depot_id: south.id, text: 'Wrong depot' });
  succeeded(await org.handler.call('POST', `/cases/${item.id}/notes`, { text: 'For staff' }));
  await change(`/members/${org.handler.id}`, { display_name: 'Hanna Married', depot_id: north.id });
  await change(`/members/${org.admin.id}`, { display_name: 'Ada Later' });
  await change(`/members/${org.handler.id}`, { display_name: 'Hanna Today' });
  await change(`/vehicles/${item.vehicle_id}`, { registration: 'NEW-999' });
  await change(`/categories/${item.category_id}`, { name: 'Stopping' });
  for (const { id, name } of org.depots) await change(`/depots/${id}`, { name: `New ${name}` });
  await act(org.handler, item, 'comment', { text: 'Still here' });

  const now = await readCase(org.admin, item);
  expect(now).toMatchObject({
    registration: 'NEW-999',
    registration_then: 'ABC-123',
    depot_name_then: 'South',
    category_name_then: 'Brakes',
    notes: [{ author_name: 'Hanna Today', author_name_then: 'Hanna Handler' }],
  });
  expect(now.events[1]).toMatchObject({ to_name: 'Hanna Today', to_name_then: 'Hanna Handler' });
  expect(now.events.slice(-2)).toMatchObject([
    {
      actor_name_then: 'Hanna Handler',
      names: { [north.id]: 'New North' },
      names_then: { [north.id]: 'North' },
    },
    { actor_name_then: 'Hanna Today' },
  ]);
  expect((await readCase(org.reporter, item)).events).toEqual(now.events);
  expect((await get(org.admin, '/admin-log')).items.at(-1)).toMatchObject({
    actor_name: 'Ada Later',
    actor_name_then: 'Ada Admin',
    subject_name: 'Hanna Married',
    subject_name_now: 'Hanna Today',
    depot_names_then: { [north.id]: 'North' },
  });
  expect(await faultsNow()).toEqual([]);
});

test('an anonymised member is gone from every table, the admin log too, and the old checkpoint holds', async () => {
  const member = await named('reporter', 'Quillon');
  const item = await reportCase(org, {}, member);
  await act(org.handler, item, 'comment', { text: 'We will look' });
  await change(`/members/${member.id}`, { display_name: 'Vashti Sample' });
  await change(`/members/${org.handler.id}`, { display_name: 'Hanna Stays' });
  const checkpoint = await settledCheckpoint(server, org.admin);
  const anonymising = () => org.admin.call('POST', `/members/${member.id}/anonymise`);
  expect((await anonymising()).body.code).toBe('still_active');

  expect(await anonymise(org.admin, member)).toMatchObject({
    display_name: 'Former member',
    email: '',
    user_id: null,
    erased: 'name',
  });
  expect((await anonymising()).status).toBe(200);
  expect(await tablesWith(server, 'quillon', 'vashti', member.user_id)).toEqual([]);
  expect(await tablesWith(server, member.id)).not.toContain('alerts');
  const after = await readCase(org.admin, item);
  expect([after.reporter_name, after.events[0].actor_name_then]).toEqual(['Former member', 'Former member']);
  const [entry, deactivation, other, rename] = (await get(org.admin, '/admin-log')).items;
  expect(entry).toMatchObject({
    action: 'anonymised',
    after: { blanked_ids: `${deactivation.id},${rename.id}` },
  });
  expect(other.subject_name).toBe('Hanna Stays');
  expect(await verify(server, checkpoint)).toEqual({
    faults: [],
    erasures: [expect.stringContaining(`name of member ${member.id}`)],
  });
  expect((await get(org.otherReporter, '/me')).erasures).toBe(1);
  for (const values of [{ active: true }, { display_name: 'Someone Else' }]) {
    expect((await org.admin.call('PATCH', `/members/${member.id}`, values)).body.code).toBe('member_erased');
  }
});

test('entries from 0.1.0 are found by every name that the member has had', async () => {
  const old = await startUpgradedServer();
  onTestFinished(() => old.close());
  const { admin, otherReporter: renamed } = old.people;
  const renames = (await get(admin, '/admin-log')).items.filter(({ before }) => before?.display_name);
  const names = renames.flatMap(({ before, after }) => [before.display_name, after.display_name]);
  expect(new Set(names).size).toBe(3);
  const checkpoint = await settledCheckpoint(old, admin);

  await anonymise(admin, renamed);
  expect(await tablesWith(old, ...names, renamed.email)).toEqual([]);
  expect(await tablesWith(old, old.people.reporter.display_name)).toContain('admin_log');
  expect((await verify(old, checkpoint)).faults).toEqual([]);
});

test("anonymising leaves the user's other organisation alone", async () => {
  const member = await named('reporter', 'Ulfrida');
  const there = await (
    await makeOrganisation(server)
  ).addPerson('handler', { user_id: member.user_id, display_name: 'Ulfrida There' });
  await anonymise(org.admin, member);
  expect(await get(there, '/me')).toMatchObject({
    memberships: [{ display_name: 'Ulfrida There' }],
    deactivated_in: [],
  });
});

test('deleting an account takes the name everywhere but where its owner has acted as staff', async () => {
  const other = await makeOrganisation(server);
  const driver = await other.addPerson('reporter', {
    display_name: 'Wystan Driver',
    email: 'wystan@example.com',
  });
  const staff = await named('handler', 'Tancred', { user_id: driver.user_id });
  const reported = await reportCase(other, {}, driver);
  const handled = await act(staff, await reportCase(org), 'comment', { text: 'Looking' });
  await change(`/members/${staff.id}`, { role: 'reporter' });

  expect((await driver.call('DELETE', '/me')).status).toBe(204);
  expect(
    (await Promise.all([driver, staff].map(({ call }) => call('GET', '/me')))).map(({ status }) => status),
  ).toEqual([401, 401]);
  expect(await tablesWith(server, 'wystan', 'tancred@', driver.user_id)).toEqual([]);
  expect((await readCase(other.admin, reported)).reporter_name).toBe('Former member');
  expect((await readCase(org.admin, handled)).events[1].actor_name).toBe('Tancred Sample');
  expect((await org.admin.call('PATCH', `/members/${staff.id}`, { active: true })).body.code).toBe(
    'member_erased',
  );
  expect(await faultsNow()).toEqual([]);

  await anonymise(org.admin, staff);
  expect(await tablesWith(server, 'tancred')).toEqual([]);
  expect(await faultsNow()).toEqual([]);
});

test('staff who never acted, and a user with no membership, go wholly', async () => {
  const people = [await named('manager', 'Isaura'), await makeNewcomer(server)];
  for (const { call } of people) expect((await call('DELETE', '/me')).status).toBe(204);
  expect(await tablesWith(server, 'isaura', ...people.map(({ user_id }) => user_id))).toEqual([]);
});

test('of two admins who delete their accounts at once, the last one stays', async () => {
  const admins = [org.admin, await org.addPerson('admin')];
  const invites = await Promise.all(admins.map(({ call }) => call('POST', '/invites', { role: 'admin' })));
  const answers = await Promise.all(admins.map(({ call }) => call('DELETE', '/me')));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 422]);
  const stays = answers.findIndex(({ body }) => body?.code === 'last_admin');
  expect((await get(admins[stays], '/invites')).items).toMatchObject([{ code: invites[stays].body.code }]);
});

const blanking = (kind, table, values) => async (db, id) => {
  const row = await db.selectFrom(table).selectAll().where('subject_id', '=', id).executeTakeFirst();
  const blank = { ...values, salt: null, hash: saltedHash(kind, row, sha256) };
  await db.updateTable(table).set(blank).where('id', '=', row.id).execute();
};

test.each([
  ['blanks a past name', blanking('name', 'name_history', { name: 'Former member' })],
  ['blanks an admin-log entry', blanking('admin_log', 'admin_log', { subject_name: 'Former member' })],
  [
    "changes today's name",
    (db, id) =>
      sql
        .raw(
          `alter table members disable trigger user; update members set display_name = 'Eve' where id = '${id}'; alter table members enable trigger user`,
        )
        .execute(db),
  ],
  [
    'names an anonymised member',
    (db) =>
      db.updateTable('name_history').set({ name: 'Eve' }).where('subject_id', '=', org.reporter.id).execute(),
  ],
  [
    'writes in a blanked entry',
    (db) =>
      db
        .updateTable('admin_log')
        .set({ subject_name: 'Eve' })
        .where('org_id', '=', org.id)
        .where('salt', 'is', null)
        .execute(),
  ],
])('an owner who %s is found', async (_, forge) => {
  await change(`/members/${org.handler.id}`, { display_name: 'Hanna Married' });
  await anonymise(org.admin, org.reporter);
  expect(await faultsNow()).toEqual([]);
  await alter(server, (db) => forge(db, org.handler.id));
  expect(await faultsNow()).toContainEqual(
    expect.stringMatching(/not as the recorded erasures|not on record/),
  );
});
