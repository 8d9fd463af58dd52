import { vehicleSearchKey } from '@vehicle-cases/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { LOOK_DEPTHS } from '../../src/cases/search';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { countAsLarge, numbers, oneTo, storeCases } from './helpers';

const server = await startServer();
afterAll(() => server.close());

const DESCRIPTIONS = [
  'Battery shows 100% but is flat',
  'Battery shows 1000 volts',
  'Fault code a_b on the screen',
  'Fault code axb on the screen',
  'HÖGER DÖRR går inte att låsa',
  'Vänster do\u0308rr, typed with a combining mark',
  'Path C:\\logs is full on disk # 9876',
  'Left wing mirror is cracked',
  'Won’t start, and the brake  pedal is soft',
];

// Under a filter, even one that keeps every case, the first look is the shortest.
const FILTERED = 'duplicate=false';

// The same searches are answered by reading the top of the list, and by the indexes when the list is long.
describe.each([
  ['a short list', 0, ''],
  ['behind a long list of other cases', LOOK_DEPTHS[0], FILTERED],
])('search in %s', async (_, others, filter) => {
  const org = await makeOrganisation(server);
  const createdAt = server.clock.now();
  const descriptions = [...oneTo(others).map(() => 'Nothing special'), ...DESCRIPTIONS];
  await storeCases(
    server,
    org,
    descriptions.map((description) => ({ createdAt, description })),
  );
  await server.database.asOwner((db) =>
    db.insertInto('case_counters').values({ org_id: org.id, last_number: descriptions.length }).execute(),
  );
  await server.database.asOwner((db) =>
    db
      .updateTable('vehicles')
      .set({ search_key: vehicleSearchKey({ ...org.vehicles[2], fleet_number: '007123' }) })
      .where('id', '=', org.vehicles[2].id)
      .execute(),
  );
  await reportCase(
    org,
    { vehicle_id: org.vehicles[2].id, description: 'Dörren skramlar' },
    org.otherReporter,
  );
  await reportCase(await makeOrganisation(server), { description: DESCRIPTIONS.join() });
  if (others > 0) await countAsLarge(server, org);

  async function found(q: string, by = org.handler): Promise<number[]> {
    return (await numbers(by, `${filter}&sort=age&q=${encodeURIComponent(q)}`)).map(
      (number) => number - others,
    );
  }

  test.each([
    ['100%', [1]],
    ['a_b', [3]],
    [':\\l', [7]],
    ['%%%', []],
    ['BATTERY SHOWS', [1, 2]],
    ['dörr', [5, 6, 10]],
    ['LÅSA', [5]],
    ['dorr', [5, 6, 10]],
    ['ba', [1, 2]],
    ['äö 7', [10]],
    ['åäö-789', [10]],
    ['aao789', [10]],
    ['ÅÄÖ - 789', [10]],
    ['- ·', []],
    ['# 9876', [7]],
    [`# ${others + 4}`, [4]],
    ['mirror left', [8]],
    ["won't start", [9]],
    ['brake pedal', [9]],
    ['mirror battery', []],
    ['cracked ABC-123', [8]],
    ['cracked ÅÄÖ-789', []],
    ['0071 skramlar', [10]],
    ["'); --", []],
    [`Case #${others + 2}`, [2]],
    [`#${others + 2} · ABC-123`, [2]],
    [`#${others + 2} · DEF-456`, []],
    [`#${others + 4}`, [4]],
    [`${others + 5}`, [5]],
  ])('%s finds %j', async (q, expected) => {
    expect(await found(q)).toEqual(expected);
  });

  test('a reporter finds only their own cases', async () => {
    expect(await found('dörr', org.reporter)).toEqual([5, 6]);
    expect(await found(`#${others + 10}`, org.reporter)).toEqual([]);
    expect(await found('789', org.reporter)).not.toContain(10);
  });

  test('no match is cut off, however many pages they fill', async () => {
    expect(await numbers(org.handler, `${filter}&sort=age&q=abc123`)).toEqual(oneTo(descriptions.length));
    expect(await numbers(org.handler, `${filter}&sort=newest&q=special`)).toEqual(oneTo(others).reverse());
  });
});

test('matches spread thinly through a long list are all found, also where one look ends and the next begins', async () => {
  const org = await makeOrganisation(server);
  const createdAt = server.clock.now();
  const all = oneTo(LOOK_DEPTHS[0] + 200);
  const spacings = { rattle: 20, squeak: 100, whistle: 350 };
  const description = (number: number): string =>
    `Noises heard: ${Object.keys(spacings).filter((word) => number % spacings[word] === 0)}`;
  await storeCases(
    server,
    org,
    all.map((number) => ({ createdAt, description: description(number) })),
  );
  await countAsLarge(server, org);
  for (const [word, spacing] of Object.entries(spacings)) {
    const expected = all.filter((number) => number % spacing === 0);
    for (const filter of ['', FILTERED])
      expect(await numbers(org.handler, `${filter}&q=${word}`)).toEqual(expected);
  }
});
