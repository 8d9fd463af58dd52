import { DEFAULT_SLA_HOURS, replay } from '@vehicle-cases/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startServer } from '../../test-support/server';
import { moves } from './moves';
import { call } from './play';
import { allPages, PEOPLE, matchingWorlds } from './worlds';

// Each version makes its own ids, and hashes follow from ids.
const OWN_TO_EACH = new Set(['id', 'case_id', 'hash', 'fingerprint']);
let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

it('the server and the in-memory version agree on any history', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(moves, async (history) => {
      const worlds = await matchingWorlds(server);
      for (const move of history) outcomes.add(await play(worlds, move));
      await expectRowsToFollowFromEvents(worlds);
    }),
    { numRuns: 20 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      ...['new', 'assigned', 'in_progress', 'waiting', 'resolved', 'rejected'],
      ...['stale', 'forbidden', 'not_found', 'invalid_transition', 'severity_required', 'text_required'],
      ...['invalid_assignee', 'client_id_reused'],
    ]),
  );
});

/** Plays a move on both versions. Gives the refusal's code or the case's status. */
async function play(worlds, move) {
  if (move.move === 'wait') return wait(worlds, move.ms);
  if (move.move === 'changeRole') return worlds.changeRole('handler', move.role);
  if (move.move === 'changeSla')
    return worlds.changeSla({ ...DEFAULT_SLA_HOURS, critical: move.hours, opening_hours_for: move.counted });
  if (move.move === 'changeHours') return worlds.changeDepot(move.depot, { opening_hours: move.week });
  const client_id = move.client_id ?? crypto.randomUUID();
  const [actual, expected] = await Promise.all(
    [worlds.http, worlds.memory].map((world) => attempt(world, worlds.org, { ...move, client_id })),
  );
  expect(comparable(actual, await everyCase(worlds.http))).toEqual(
    comparable(expected, await everyCase(worlds.memory)),
  );
  return actual?.code ?? actual?.status;
}

async function attempt(world, org, move) {
  const before = await everyCase(world);
  try {
    return await call(world[move.by], org, move, before);
  } catch (error) {
    if (error.name !== 'ApiRefusal') throw error;
    expect(await everyCase(world)).toEqual(before);
    return { code: error.code, status: error.status, message: error.message };
  }
}

// The waits of one history can add up to more than the life of a session.
async function wait({ org }, ms) {
  server.clock.advance(ms);
  for (const name of PEOPLE) await org[name].signInAgain();
}

async function expectRowsToFollowFromEvents({ http, org }) {
  const stored = await server.database.asOwner((db) =>
    db.selectFrom('cases').selectAll().where('org_id', '=', org.id).execute(),
  );
  for (const row of stored) expect(row).toMatchObject(replay((await http.admin.get(row.id)).events));
}

async function everyCase(world) {
  return (await allPages(world.admin, { sort: 'newest' })).flat();
}

/** Where an answer names another case, its number stands for its id. */
function comparable(answer, cases) {
  const numbered = (value) => cases.find(({ id }) => id === value)?.number ?? value;
  return JSON.parse(
    JSON.stringify(answer, (key, value) => (OWN_TO_EACH.has(key) ? undefined : numbered(value))),
  );
}
