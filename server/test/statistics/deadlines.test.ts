import type { Fairness, FullCase, StaffFigures, Stats } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { auditRecord } from '../../../test-support/audit';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, HOUR } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

const NOTE = { text: 'As agreed' };

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2026-11-16T08:00:00Z');
  org = await makeOrganisation(server);
});
afterEach(() => void vi.restoreAllMocks());

async function get<Body>(path: string): Promise<Body> {
  return succeeded(await org.manager.call<Body>('GET', path));
}

/** Each step is an action or a severity, after so many hours. */
async function handle(...steps: [hours: number, step: string][]): Promise<FullCase> {
  let item = await reportCase(org);
  for (const [hours, step] of steps) {
    server.clock.advance(hours * HOUR);
    item = ['critical', 'high', 'medium', 'low'].includes(step)
      ? await act(org.handler, item, 'set_severity', { to: step })
      : await act(org.handler, item, step, NOTE);
  }
  return item;
}

async function missedHours(): Promise<number[]> {
  const [{ missed_seconds: seconds }] = (await get<Fairness>('/stats/fairness')).groups;
  return [seconds.queue, seconds.not_started, seconds.work, seconds.waiting].map((one) => one / 3600);
}

test('the share met counts the late cases that the share within SLA leaves out', async () => {
  await handle([0, 'high'], [0, 'take'], [24, 'resolve']);
  await handle([0, 'high'], [25, 'reject']);
  await handle([0, 'high'], [24, 'reject']);
  await handle([0, 'take'], [1, 'resolve']);
  await handle([0, 'low']);
  await handle([0, 'critical']);
  server.clock.advance(4 * HOUR);
  expect(await get<Stats>('/stats')).toMatchObject({ met_count: 1, missed_count: 1 });
  server.clock.advance(1);
  expect(await get<Stats>('/stats')).toMatchObject({
    within_sla_percent: 100,
    missed_count: 2,
    deadlines_met_percent: 100 / 3,
  });
});

// prettier-ignore
describe('the stages of a missed case', () => {
  test('add up alternating work and waiting, and stop at the deadline', async () => {
    await handle([1, 'high'], [1, 'take'], [3, 'start'], [1, 'wait'], [5, 'start'], [2, 'wait'], [40, 'start'], [9, 'resolve']);
    expect(await missedHours()).toEqual([2, 3, 3, 16]);
  });

  test('are measured again when the deadline moves, earlier or later', async () => {
    const waiting = await handle([0, 'low'], [3, 'take'], [7, 'start'], [20, 'wait'], [70, 'critical']);
    expect(await missedHours()).toEqual([3, 1, 0, 0]);
    await act(org.handler, waiting, 'set_severity', { to: 'medium' });
    expect(await missedHours()).toEqual([3, 7, 20, 42]);
  });

  test('leave out the time for which it was closed', async () => {
    await handle([0, 'high'], [1, 'take'], [0, 'start'], [2, 'resolve'], [17, 'reopen'], [30, 'resolve']);
    expect(await missedHours()).toEqual([1, 4, 2, 0]);
  });
});

test('verify-audit notices a changed stage time, and credit that has been moved', async () => {
  const { id } = await handle([0, 'high'], [1, 'take'], [30, 'resolve']);
  await server.database.asOwner((db) =>
    sql`update cases set work_ms = 1, closed_by = ${org.manager.id} where id = ${id}`.execute(db),
  );
  const { faults } = await auditRecord(server);
  expect(faults).toEqual([expect.stringContaining('a different work_ms, closed_by')]);
});

test.each([1, 2])(
  'a case that changes depot after %i of the connections have read is counted once',
  async (read) => {
    const connectionOf = ({ id }: { id: string }): number => parseInt(id.slice(0, 2), 16) % 3;
    let late = org.depots[0];
    for (let made = 0; connectionOf(late) !== 2; made++)
      late = succeeded(await org.admin.call('POST', '/depots', { name: `Late ${made}` }));
    let early = org.depots[0];
    for (let made = 0; connectionOf(early) !== 0; made++)
      early = succeeded(await org.admin.call('POST', '/depots', { name: `Early ${made}` }));
    let item = await reportCase(org);
    if (item.depot_id !== early.id)
      item = await act(org.handler, item, 'correct', { ...NOTE, depot_id: early.id });

    const asMember = server.database.asMember.bind(server.database);
    let [turn, calls] = [Promise.resolve<unknown>(null), 0];
    vi.spyOn(server.database, 'asMember').mockImplementation((caller, work) => {
      if (caller.id !== org.manager.id) return asMember(caller, work);
      if (calls++ === read)
        turn = turn.then(() => act(org.handler, item, 'correct', { ...NOTE, depot_id: late.id }));
      return (turn = turn.then(() => asMember(caller, work)));
    });
    expect((await get<Fairness>('/stats/fairness')).groups).toMatchObject([{ depot_id: late.id, count: 1 }]);
  },
);

describe('the staff table', () => {
  test('is in order of name, with idle staff and no reporter', async () => {
    for (const display_name of ['Örjan', 'adam', 'Zara']) await org.addPerson('handler', { display_name });
    const { items } = await get<StaffFigures>('/stats/staff');
    const names = items.map(({ name }) => name).filter((name) => ['Örjan', 'adam', 'Zara'].includes(name));
    expect(names).toEqual(['adam', 'Örjan', 'Zara']);
    expect(items.map(({ member_id }) => member_id)).not.toContain(org.reporter.id);
  });

  test('gives each action to the one who did it, in the period when they did, also after they have left', async () => {
    const taken = await handle([0, 'high'], [0, 'take']);
    server.clock.advance(DAY);
    const lowered = await act(org.manager, taken, 'set_severity', { to: 'low' });
    await act(org.manager, lowered, 'resolve', NOTE);
    await act(org.manager, await reportCase(org), 'assign', { to: org.handler.id });
    await org.admin.call('PATCH', `/members/${org.handler.id}`, { active: false });
    const rows = async (day: string): Promise<unknown[]> => {
      const { items } = await get<StaffFigures>(`/stats/staff?from=${day}&to=${day}`);
      return [org.handler, org.manager].map(({ id }) => items.find(({ member_id }) => member_id === id));
    };
    expect(await rows('2026-11-16')).toMatchObject([
      { open: 1, taken: 1, resolved: 0 },
      { open: 0, taken: 0, resolved: 0, flags: { downgraded: 0 } },
    ]);
    expect(await rows('2026-11-17')).toMatchObject([
      { open: 1, taken: 0, resolved: 0, flags: { downgraded: 0 } },
      { open: 0, taken: 0, resolved: 1, flags: { downgraded: 1 } },
    ]);
  });
});
