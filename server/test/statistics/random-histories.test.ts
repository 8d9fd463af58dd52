import type { Fairness, StaffFigures, Stats } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { addDays, fairnessByHand, staffByHand, statsByHand } from './by-hand';
import { histories, play } from './histories';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const periods = fc.array(fc.noBias(fc.tuple(fc.nat(22), fc.nat(12))), { minLength: 3, maxLength: 3 });

// Each start lies shortly before a change of the zone's clocks, or before a new year.
test.each([
  ['Europe/Stockholm', '2026-03-20'],
  ['America/Santiago', '2024-08-30'],
  ['Australia/Lord_Howe', '2026-03-27'],
  ['Asia/Kathmandu', '2026-12-22'],
  ['Pacific/Kiritimati', '2028-02-20'],
])('the figures equal a plain calculation over random histories in %s', async (time_zone, start) => {
  const met = new Set<string | null>();
  await fc.assert(
    fc.asyncProperty(histories, periods, async (all, drawn) => {
      const org = await makeOrganisation(server, { time_zone });
      const cases = await play(server, org, start, all);
      for (const flag of cases.flatMap((item) => item.flags)) met.add(flag);
      for (const { to_value } of cases.flatMap((item) => item.events)) met.add(to_value);
      if (cases.some((item) => item.duplicate_of)) met.add('duplicate');
      await org.manager.signInAgain();
      const [depot, vehicle] = [org.depots[0].id, org.vehicles[1].id];
      const levels = {
        'level=organisation': cases,
        [`level=depot&id=${depot}`]: cases.filter((item) => item.depot_id === depot),
        [`level=vehicle&id=${vehicle}`]: cases.filter((item) => item.vehicle_id === vehicle),
      };
      for (const [offset, length] of [[-1, 40] as const, ...drawn]) {
        const period = { from: addDays(start, offset), to: addDays(start, offset + length) };
        for (const [level, atLevel] of Object.entries(levels)) {
          const query = `${level}&from=${period.from}&to=${period.to}`;
          const stats = await org.manager.call<Stats>('GET', `/stats?${query}`);
          const fairness = await org.manager.call<Fairness>('GET', `/stats/fairness?${query}`);
          expect(stats.body).toEqual(statsByHand(atLevel, period, time_zone, server.clock.now()));
          expect(fairness.body).toEqual(fairnessByHand(atLevel, period, time_zone, server.clock.now()));
          const { items } = (await org.manager.call<StaffFigures>('GET', `/stats/staff?${query}`)).body;
          for (const { id } of [org.handler, org.manager]) {
            // Below the organisation, a member with nothing to count has no row.
            const row =
              items.find(({ member_id }) => member_id === id) ?? staffByHand([], id, period, time_zone);
            expect(row).toMatchObject(staffByHand(atLevel, id, period, time_zone));
          }
        }
      }
    }),
    { numRuns: 6, endOnFailure: true },
  );
  expect([...met]).toEqual(
    expect.arrayContaining(['reopened', 'downgraded', 'out_of_turn', 'transferred', 'waiting', 'duplicate']),
  );
});
