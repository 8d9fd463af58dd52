import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
const org = await makeOrganisation(server);
const other = await makeOrganisation(server);
const { id } = await reportCase(org);
afterAll(() => server.close());

function asOwner(statement: string): Promise<unknown> {
  return server.database.asOwner((db) => sql.raw(statement).execute(db));
}

const TAKEN = `assignee_id = '${org.handler.id}'`;

test.each([
  ['closed_has_time', `status = 'rejected', reject_reason = 'No fault'`],
  ['closed_has_time', `closed_at = created_at`],
  ['work_has_severity', `status = 'in_progress', ${TAKEN}`],
  ['work_has_severity', `status = 'waiting', ${TAKEN}`],
  ['taken_has_assignee', `status = 'assigned'`],
  ['taken_has_assignee', TAKEN],
  ['rated_has_deadline', `severity = 'high'`],
  ['resolved_has_note', `status = 'resolved', closed_at = created_at, ${TAKEN}`],
  ['rejected_has_reason', `status = 'rejected', closed_at = created_at`],
  ['position_is_whole', 'lat = 59'],
  ['cases_status_check', `status = 'lost', ${TAKEN}`],
  ['photos_within_limits', 'photo_count = 7'],
  ['photos_within_limits', 'photo_count = 25, work_photo_count = 25'],
  ['duplicate_is_rejected', 'duplicate_of = id'],
])('%s refuses an impossible case, even from the owner (%#)', async (constraint, change) => {
  await expect(asOwner(`update cases set ${change} where id = '${id}'`)).rejects.toMatchObject({
    constraint,
  });
});

test.each([
  ['vehicle', `vehicle_id = '${other.vehicles[0].id}'`],
  ['depot', `depot_id = '${other.depots[0].id}'`],
  ['category', `category_id = '${other.categories.fault.id}'`],
  ['assignee', `status = 'assigned', assignee_id = '${other.handler.id}'`],
])('a case cannot name another organisation’s %s', async (_, change) => {
  await expect(asOwner(`update cases set ${change} where id = '${id}'`)).rejects.toThrow('foreign key');
});

test.each([
  `update case_events set text = 'Altered'`,
  'delete from case_events',
  'truncate case_events',
  `update admin_log set subject_name = 'Altered'`,
  'delete from admin_log',
  'truncate admin_log',
  'update photos set width = 1',
  'delete from photos',
  'delete from cases',
  'truncate cases cascade',
  'truncate organisations cascade',
])('the owner is refused: %s', async (statement) => {
  await expect(asOwner(statement)).rejects.toThrow('append-only');
});

test('two events cannot take one place in a chain', async () => {
  const copy = `insert into case_events
    select '${randomUUID()}', org_id, case_id, actor_id, created_at, seq, type, actor_role, null, null, null, '{}', hash
    from case_events`;
  await expect(asOwner(copy)).rejects.toMatchObject({ constraint: 'case_events_pkey' });
});
