import { randomUUID } from 'node:crypto';
import { OPEN_STATUSES } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { listStaff, readMember } from '../../src/admin/members';
import { listVehicles } from '../../src/admin/vehicles';
import { claimMail } from '../../src/alerts/mail/queue';
import { writeAlerts } from '../../src/alerts/raise';
import { readCase } from '../../src/cases/detail';
import { listCases } from '../../src/cases/list';
import { readOverview } from '../../src/cases/overview';
import { sha256 } from '../../src/platform/hash';
import { sessionFinder } from '../../src/platform/sessions';
import { scopeOf } from '../../src/statistics/scope';
import { readStaff } from '../../src/statistics/staff';
import { caseIn } from '../cases/helpers';

// Each kind of row is this many, so a pass over one of them is far beyond what the work itself needs.
const MANY = 3000;
const MOST_ROWS = MANY / 3;
const PREPARED_RUNS = 8;

const server = await startServer();
afterAll(() => server.close());
const now = server.clock.now();
const [large, small] = [await makeOrganisation(server), await makeOrganisation(server)];
const shown = new Map();
for (const org of [large, small]) {
  for (const status of OPEN_STATUSES) shown.set(org, await caseIn(org, status));
}
await server.app.worker.runUntilIdle();

const { org_id, depot_id } = shown.get(large);
const CROWD = `
  with orgs as (
    insert into organisations select gen_random_uuid(), 'Tiny', 'UTC', now() from generate_series(1, ${MANY}) returning id
  ), places as (
    insert into depots select gen_random_uuid(), id, 'Yard', true from orgs returning org_id, id
  ), owners as (
    select * from places union all select '${org_id}', '${depot_id}' from generate_series(1, ${MANY})
  ), fleet as (
    insert into vehicles select id, org_id, depot_id, id, id, '', '', null, true
    from (select gen_random_uuid() as id, org_id, id as depot_id from owners) named
  ), people as (
    insert into members (id, org_id, display_name, email, role, active)
    select gen_random_uuid(), org_id, 'Driver', '', 'reporter', true from owners returning id
  )
  insert into mailboxes (member_id, next_at) select id, '2000-01-01' from people;
  analyze`;
await server.database.asOwner((db) => sql.raw(CROWD).execute(db), { patient: true });

const ROWS_SO_FAR = sql`
  select sum(pg_stat_get_xact_tuples_returned(oid))::integer as count
  from pg_class where relnamespace = 'public'::regnamespace`;

/** The most rows and index entries that one run reads. It runs until its prepared statements have settled on a plan. */
async function rowsRead(work) {
  let count = 0;
  const counted = (inner) => async (db) => {
    const before = (await ROWS_SO_FAR.execute(db)).rows[0].count;
    const result = await inner(db);
    const after = (await ROWS_SO_FAR.execute(db)).rows[0].count;
    count += after - before;
    return result;
  };
  const database = {
    asMember: (member, inner) => server.database.asMember(member, counted(inner)),
    asOwner: (inner) => server.database.asOwner(counted(inner)),
  };
  const counts = [];
  for (let run = 0; run < PREPARED_RUNS; run++) {
    count = 0;
    await work(database);
    counts.push(count);
  }
  return Math.max(...counts);
}

describe.each([
  ['a large organisation beside many small ones', large],
  ['a small organisation beside a large one', small],
])('%s', async (_, org) => {
  const { member: admin } = await sessionFinder(server.database, server.clock.now)(sha256(org.admin.token));
  const item = shown.get(org);
  const asAdmin = (work) => (database) => database.asMember(admin, work);
  const alert = { kind: 'overdue', state: item, actorId: null, at: now.toISOString() };

  test.each([
    ['the queue', asAdmin((db) => listCases(db, admin, { status: [...OPEN_STATUSES] }, now))],
    ['the cases that need an owner', asAdmin((db) => listCases(db, admin, { flag: 'needs_owner' }, now))],
    ['a case', asAdmin((db) => readCase(db, admin, item.id, now))],
    ['Overview', (database) => readOverview(database, admin, undefined, now)],
    ['the staff table', (database) => readStaff(database, scopeOf({}, admin, now), 'en')],
    [
      'the list of assignees',
      asAdmin((db) => listStaff(db, admin.org_id, { assignees: true, language: 'en' })),
    ],
    ['a member', asAdmin((db) => readMember(db, admin.org_id, admin.id, now))],
    ['a page of vehicles', asAdmin((db) => listVehicles(db, admin.org_id, {}))],
    ['the vehicles off the road', asAdmin((db) => listVehicles(db, admin.org_id, { off_road: true }))],
    ['an alert', (database) => database.asOwner((db) => writeAlerts(db, admin.org_id, [alert]))],
    ['a look for mail to send', (database) => database.asOwner((db) => claimMail(db, now))],
  ])('%s reads neither every member nor every vehicle', async (_, work) => {
    expect(await rowsRead(work)).toBeLessThan(MOST_ROWS);
  });
});

test('the count sees a pass over the members', async () => {
  const pass = (db) => sql`select count(*) from members where display_name = ${randomUUID()}`.execute(db);
  expect(await rowsRead((database) => database.asOwner(pass))).toBeGreaterThan(MANY);
});
