import { earliestHold, replay } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { auditRecord } from '../../../test-support/audit';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { runPlanned } from '../../src/db/prepared';
import { caseIn, listed, oneTo } from './helpers';

const server = await startServer();
afterAll(() => server.close());

const text = 'As agreed';
const statuses = (answers) => answers.map(({ status }) => status).sort();

test("two cases marked as each other's duplicate at once have one winner, which holds the vehicle", async () => {
  const org = await makeOrganisation(server);
  for (let round = 0; round < 10; round++) {
    const [a, b] = [await reportCase(org, { drivable: false }), await reportCase(org)];
    const answers = await Promise.all([
      tryAction(org.handler, a, 'duplicate', { to: b.id }),
      tryAction(org.manager, b, 'duplicate', { to: a.id }),
    ]);
    expect(statuses(answers)).toEqual([200, 409]);
  }
  expect((await listed(org.admin, 'status=open')).map(({ off_road }) => off_road)).toEqual(
    Array(10).fill(true),
  );
});

test('a duplicate and the resolving of its main case have one winner, and lose no hold', async () => {
  const org = await makeOrganisation(server);
  for (let round = 0; round < 10; round++) {
    const [main, duplicate] = [await caseIn(org, 'assigned'), await reportCase(org, { drivable: false })];
    const answers = await Promise.all([
      tryAction(org.handler, duplicate, 'duplicate', { to: main.id }),
      tryAction(org.manager, main, 'resolve', { text }),
    ]);
    expect([
      [200, 409],
      [200, 422],
    ]).toContainEqual(statuses(answers));
  }
  expect(await listed(org.admin, 'status=open&off_road=true')).toHaveLength(10);
});

test('Take next takes the case that is first once it holds the lock', async () => {
  const org = await makeOrganisation(server);
  const [first, second] = [await reportCase(org), await reportCase(org)];
  const holder = new pg.Client(server.databaseUrl);
  await holder.connect();
  const waiting = (count) =>
    vi.waitFor(async () => {
      await holder.query('select pg_stat_clear_snapshot()');
      const { rowCount } = await holder.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(count);
    }, 10_000);
  await holder.query(`begin; select from cases where id = '${first.id}' for update`);
  const rating = act(org.manager, first, 'set_severity', { to: 'low' });
  await waiting(1);
  const taking = org.handler.call('POST', '/cases/take-next');
  await waiting(2);
  await holder.end();
  await rating;
  expect((await taking).body).toMatchObject({ id: second.id, flags: [] });
});

const move = fc.record({
  type: fc.constantFrom(
    'take',
    'resolve',
    'reject',
    'reopen',
    'set_off_road',
    'correct',
    'duplicate',
    'duplicate',
    'hand_back',
  ),
  target: fc.nat(5),
  main: fc.nat(5),
  vehicle: fc.nat(1),
  off_road: fc.constantFrom(true, false, undefined),
});

test('racing actions leave each vehicle as its cases give, and a sound record', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(move, { minLength: 6, maxLength: 6 }), { minLength: 8, maxLength: 8 }),
      async (rounds) => {
        const org = await makeOrganisation(server);
        for (const place of oneTo(6)) await reportCase(org, { drivable: place > 3 });
        for (const round of rounds) {
          server.clock.advance(1000);
          const cases = await listed(org.admin, 'sort=age');
          const send = ({ type, target, main, vehicle, off_road }) =>
            tryAction(org.handler, cases[target], type, {
              text,
              off_road,
              to: cases[main].id,
              vehicle_id: org.vehicles[vehicle].id,
            });
          for (const { status } of await Promise.all(round.map(send))) outcomes.add(status);
        }

        const full = await Promise.all((await listed(org.admin)).map((row) => readCase(org.admin, row)));
        const states = full.map(({ events }) => replay(events));
        const shown = await server.database.asMember(org.reporter, (db) =>
          runPlanned(db, sql`select * from off_road_vehicles()`),
        );
        for (const { id } of org.vehicles) {
          const since = shown.find(({ vehicle_id }) => vehicle_id === id)?.off_road_since ?? null;
          expect(since).toBe(earliestHold(states.filter(({ vehicle_id }) => vehicle_id === id)));
        }
        for (const duplicate of states.filter(({ duplicate_of }) => duplicate_of)) {
          const main = states.find(({ id }) => id === duplicate.duplicate_of);
          expect(main).toMatchObject({ vehicle_id: duplicate.vehicle_id, duplicate_of: null });
          expect([duplicate.main_case_outcome, duplicate.off_road_since]).toEqual([
            main.closed_at && main.status,
            null,
          ]);
        }
      },
    ),
    { numRuns: 8 },
  );
  expect((await auditRecord(server)).faults).toEqual([]);
  expect([...outcomes].filter((status) => status !== 403).sort()).toEqual([200, 409, 422]);
});
