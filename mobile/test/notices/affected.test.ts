import { isDeepStrictEqual } from 'node:util';
import { FLAGS, SEVERITIES, STATUSES } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { moves } from '../../../client/test/moves';
import { call } from '../../../client/test/play';
import { allPages, matchingWorlds } from '../../../client/test/worlds';
import { watch } from '../../../server/test/live/watch';
import { reportCase } from '../../../test-support/cases';
import { startServer } from '../../../test-support/server';
import { isAffected } from '../../store/cases/affected';
import { caseKeys } from '../../store/cases/keys';

const WRITES = ['report', 'act', 'addNote', 'takeNext'];
const choices = {
  status: fc.subarray([...STATUSES, 'open', 'closed'], { minLength: 1, maxLength: 2 }),
  severity: fc.subarray([...SEVERITIES, 'none'], { minLength: 1, maxLength: 3 }),
  depot: fc.nat(1),
  vehicle: fc.nat(2),
  category: fc.constantFrom('fault', 'damage'),
  assignee: fc.constantFrom('me', 'manager'),
  off_road: fc.boolean(),
  duplicate: fc.boolean(),
  flag: fc.constantFrom(...FLAGS),
  date: fc.constant('closed'),
  q: fc.constantFrom('brakes', '#1'),
};
// One or two filters each, since a list with many is nearly always empty.
const listFilters = fc
  .subarray(Object.keys(choices), { minLength: 1, maxLength: 2 })
  .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, choices[name]]))));
const writes = moves.map((history) => history.filter(({ move }) => WRITES.includes(move)));

// What chance seldom gets through: a move between depots, between assignees, and a hold on a closed case.
const RARE_MOVES = [
  { type: 'correct', target: 0, depot: 1 },
  { type: 'correct', target: 2, depot: 1 },
  { type: 'assign', target: 2, assignee: 'handler' },
  { type: 'assign', target: 2, assignee: 'manager' },
  { type: 'reject', target: 1 },
  { type: 'set_off_road', target: 1, off_road: false },
].map((move) => ({ move: 'act', by: 'manager', assignee: 'manager', text: 'A good reason', ...move }));

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

it('refetches every query whose answer a change has changed, and spares most of the others', async () => {
  const seen = { changed: new Set(), unchanged: 0, spared: 0 };
  await fc.assert(
    fc.asyncProperty(
      writes,
      fc.array(listFilters, { minLength: 8, maxLength: 8 }),
      async (history, lists) => {
        const { org, http } = await matchingWorlds(server);
        const stream = await watch(server, org.handler);
        const everyCase = async () => (await allPages(http.admin, { sort: 'newest' })).flat();
        for (const [place, drivable] of [
          [0, true],
          [0, false],
          [1, true],
        ])
          await reportCase(org, { vehicle_id: org.vehicles[place].id, drivable });
        const queries = queriesOf(org, http.handler, lists, await everyCase());
        const read = () => Promise.all(queries.map(({ fetch }) => fetch()));
        let [cases, before] = [await everyCase(), await read()];
        await vi.waitUntil(() => stream.cases().length === 3, { timeout: 12_000 });

        for (const move of history) {
          const heard = stream.cases().length;
          const outcome = await call(http[move.by], org, move, cases).catch((error) => error);
          if (outcome?.name === 'ApiRefusal') continue;
          const after = await read();
          const changed = queries.map((_, place) => !isDeepStrictEqual(before[place], after[place]));
          const refetched = () =>
            queries.map(({ queryKey }, place) =>
              stream
                .cases()
                .slice(heard)
                .some((notice) => isAffected({ queryKey, data: before[place] }, notice, org.handler.id)),
            );
          const missed = () =>
            refetched().flatMap((is, place) => (changed[place] && !is ? [queries[place].queryKey] : []));
          // Every notice must be in, or it would be counted for the next move.
          cases = await everyCase();
          const isHeard = ({ id, updated_at }) =>
            stream.cases().some((one) => one.id === id && one.updated_at === updated_at);
          await vi.waitUntil(() => cases.every(isHeard), { timeout: 12_000, interval: 10 });
          await vi.waitFor(() => expect(missed()).toEqual([]), { timeout: 3000, interval: 10 });
          for (const [place, is] of refetched().entries()) {
            if (changed[place]) seen.changed.add(queries[place].queryKey[1]);
            else Object.assign(seen, { unchanged: seen.unchanged + 1, spared: seen.spared + Number(!is) });
          }
          before = after;
        }
        stream.hangUp();
      },
    ),
    {
      numRuns: 8,
      endOnFailure: true,
      examples: [[RARE_MOVES, [{ assignee: 'me' }, { status: ['assigned'] }]]],
    },
  );
  expect([...seen.changed].sort()).toEqual([
    'closed-holds',
    'detail',
    'list',
    'overview',
    'search',
    'vehicle',
  ]);
  expect(seen.spared / seen.unchanged).toBeGreaterThan(0.6);
});

/** What a handler's screens might have open, under the app's own keys. */
function queriesOf(org, calls, lists, cases) {
  const list = (queryKey, filters) => ({ queryKey, fetch: () => calls.list(filters) });
  const withIds = ({ depot, vehicle, category, assignee, ...rest }) => ({
    ...rest,
    depot: org.depots[depot]?.id,
    vehicle: org.vehicles[vehicle]?.id,
    category: org.categories[category]?.id,
    assignee: org[assignee]?.id ?? assignee,
  });
  const [searched, ...listed] = [{ q: 'brakes', depot: 0 }, { status: ['new'], depot: 0 }, ...lists].map(
    withIds,
  );
  const [depot, vehicle] = [org.depots[0].id, org.vehicles[0].id];
  return [
    list(caseKeys.search(searched), searched),
    ...listed.map((filters) => list(caseKeys.list('Cases', filters), filters)),
    list(caseKeys.openOnVehicle(vehicle), { vehicle, status: ['open'] }),
    list(caseKeys.closedHolds(depot), { depot, off_road: true, status: ['closed'] }),
    ...org.depots.map(({ id }) => ({
      queryKey: caseKeys.overview(id),
      // No screen shows this count.
      fetch: async () => ({ ...(await calls.overview(id)), off_road: null }),
    })),
    ...cases.map(({ id }) => ({ queryKey: caseKeys.detail(id), fetch: () => calls.get(id) })),
  ];
}
