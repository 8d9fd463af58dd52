import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { runPlanned } from '../../src/db/prepared';
import { soon, watch } from '../live/watch';
import { caseIn, numbers } from './helpers';

const server = await startServer();
let org;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const text = 'As agreed';
const stopped = (values = {}) => reportCase(org, { drivable: false, ...values });
const taken = async () =>
  act(org.handler, await act(org.handler, await stopped(), 'set_severity', { to: 'high' }), 'take');
/** As a reporter who sees none of the cases. */
const offRoad = () =>
  server.database.asMember(org.otherReporter, (db) => runPlanned(db, sql`select * from off_road_vehicles()`));

test('a vehicle stays off the road, since its earliest hold, until every case has let go', async () => {
  const first = await taken();
  server.clock.advance(MINUTE);
  const second = await taken();
  const vehicle_id = org.vehicles[0].id;
  expect(await offRoad()).toEqual([{ vehicle_id, off_road_since: first.created_at }]);

  const resolved = await act(org.handler, first, 'resolve', { text });
  expect(resolved).toMatchObject({ off_road: false, held_by_other_case: true, flags: [] });
  expect(await offRoad()).toEqual([{ vehicle_id, off_road_since: second.created_at }]);
  expect((await org.manager.call('GET', '/overview')).body.off_road).toBe(1);

  await act(org.handler, second, 'resolve', { text });
  expect(await offRoad()).toEqual([]);
});

test.each([
  ['resolve', undefined, false, 'lifted', []],
  ['resolve', true, true, 'kept', []],
  ['reject', undefined, true, 'kept', []],
  ['reject', false, false, 'lifted', ['released_unrepaired']],
  ['set_off_road', false, false, 'lifted', ['released_unrepaired']],
])('%s with off_road %s leaves the hold %s', async (type, off_road, holds, hold, flags) => {
  const after = await act(org.handler, await taken(), type, { text, off_road });
  expect([after.off_road, after.events.at(-1).details.hold, after.flags]).toEqual([holds, hold, flags]);
  expect(await numbers(org.handler, 'off_road=true')).toEqual(holds ? [1] : []);
});

test('reopening restores a hold that closing lifted, unless told not to, and no other', async () => {
  const reopened = async (shown, off_road?) =>
    act(org.handler, await act(org.handler, shown, 'resolve', { text }), 'reopen', { off_road });
  const restored = await reopened(await taken());
  const declined = await reopened(restored, false);
  const liftedEarlier = await act(org.handler, await taken(), 'set_off_road', { text, off_road: false });
  expect(
    [restored, declined, await reopened(declined), await reopened(liftedEarlier)].map((one) => one.off_road),
  ).toEqual([true, false, false, false]);
});

test('a hold is put only on an open case, with a reason, and lifted from any', async () => {
  const open = await reportCase(org);
  expect((await tryAction(org.handler, open, 'set_off_road', { off_road: true })).body.code).toBe(
    'text_required',
  );
  const held = await act(org.handler, open, 'set_off_road', { text, off_road: true });
  const closed = await act(org.handler, held, 'reject', { text });
  const lifted = await act(org.handler, closed, 'set_off_road', { text, off_road: false });
  expect([held.off_road, closed.off_road, lifted.off_road]).toEqual([true, true, false]);
  const refused = await tryAction(org.handler, lifted, 'set_off_road', { text, off_road: true });
  expect(refused.body.code).toBe('invalid_transition');
});

test('every member hears of the vehicle, and a reporter of nothing else', async () => {
  const other = await watch(server, org.otherReporter);
  const outsider = await watch(server, (await makeOrganisation(server)).admin);
  await stopped();
  await soon(() => expect(other.text).toContain(`event: vehicle\ndata: {"id":"${org.vehicles[0].id}"}`));
  expect([other.cases(), outsider.text.includes('event: vehicle')]).toEqual([[], false]);
});

test('an unrated hold stands second in the queue, and needs triage after 30 minutes', async () => {
  await reportCase(org);
  await caseIn(org, 'new', 'critical', org.manager);
  const held = await stopped();
  expect(await numbers(org.handler)).toEqual([2, 3, 1]);
  expect(held.suggested_severity).toBe('high');

  server.clock.advance(30 * MINUTE);
  expect(await numbers(org.handler, 'flag=needs_triage')).toEqual([]);
  server.clock.advance(1);
  expect(await numbers(org.handler, 'flag=needs_triage')).toEqual([3]);

  // Rated high, it stands behind the older unrated case, but only the critical one counts as passed over.
  const rated = await act(org.handler, held, 'set_severity', { to: 'high' });
  expect([rated.queue_position, rated.would_pass_over]).toEqual([3, 1]);
});

test('the graver of the two suggestions wins, and a first rating below it is flagged', async () => {
  await server.database.asOwner((db) =>
    sql`update categories set suggested_severity = case kind when 'fault' then 'critical' else 'low' end
      where org_id = ${org.id}`.execute(db),
  );
  const category_id = org.categories.other.id;
  const reports = [await stopped(), await stopped({ category_id }), await reportCase(org, { category_id })];
  expect(reports.map((one) => one.suggested_severity)).toEqual(['critical', 'high', 'low']);
  const rated = await Promise.all(
    reports.map((one) => act(org.handler, one, 'set_severity', { to: 'high' })),
  );
  expect(rated.map(({ flags }) => flags)).toEqual([['under_rated'], [], []]);
  expect((await readCase(org.reporter, rated[0])).flags).toEqual([]);
});
