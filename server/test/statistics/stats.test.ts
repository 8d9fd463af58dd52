import { randomUUID } from 'node:crypto';
import type { Fairness, FullCase, Stats } from '@vehicle-cases/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { HOUR } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

const NOTE = { text: 'Pads replaced' };

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2026-11-16T08:00:00Z');
  org = await makeOrganisation(server);
});

async function stats(query = ''): Promise<Stats> {
  return succeeded(await org.manager.call<Stats>('GET', `/stats?${query}`));
}

async function resolvedAfter(ms: number, severity: string | null = 'high'): Promise<FullCase> {
  let item = await act(org.handler, await reportCase(org), 'take');
  if (severity) item = await act(org.handler, item, 'set_severity', { to: severity });
  server.clock.advance(ms);
  return act(org.handler, item, 'resolve', NOTE);
}

describe('resolving', () => {
  test('acceptance check 10: three cases in time and one late give 75 % within SLA', async () => {
    for (const hours of [1, 2, 4, 25]) await resolvedAfter(hours * HOUR);
    expect(await stats()).toMatchObject({
      resolved_count: 4,
      within_sla_percent: 75,
      median_resolve_seconds: 3 * 3600,
    });
  });

  test('a case closed at its deadline is in time, and one a millisecond later is not', async () => {
    await resolvedAfter(24 * HOUR);
    await resolvedAfter(24 * HOUR + 1);
    expect((await stats()).within_sla_percent).toBe(50);
  });

  test('a reopened case counts once, without the time that it spent closed', async () => {
    const resolved = await resolvedAfter(2 * HOUR);
    server.clock.advance(48 * HOUR);
    const reopened = await act(org.handler, resolved, 'reopen');
    expect((await stats()).resolved_count).toBe(0);
    server.clock.advance(3 * HOUR);
    await act(org.handler, reopened, 'resolve', NOTE);
    expect(await stats()).toMatchObject({
      resolved_count: 1,
      median_resolve_seconds: 5 * 3600,
      within_sla_percent: 0,
    });
  });

  test('an unrated case is in the median but not the SLA share, and a rejected one in neither', async () => {
    await resolvedAfter(HOUR, null);
    const rated = await act(org.handler, await reportCase(org), 'set_severity', { to: 'low' });
    await act(org.handler, rated, 'reject', NOTE);
    expect(await stats()).toMatchObject({
      resolved_count: 1,
      median_resolve_seconds: 3600,
      within_sla_percent: null,
    });
  });
});

describe('the period', () => {
  test('is the last 30 days by default, with every week and no figure made up', async () => {
    const mondays = ['2026-10-12', '2026-10-19', '2026-10-26', '2026-11-02', '2026-11-09', '2026-11-16'];
    expect(await stats()).toEqual({
      from: '2026-10-18',
      to: '2026-11-16',
      previous: { from: '2026-09-18', to: '2026-10-17' },
      per_week: mondays.map((week_start) => ({ week_start, count: 0 })),
      by_category: [],
      top_vehicles: [],
      resolved_count: 0,
      median_resolve_seconds: null,
      within_sla_percent: null,
      met_count: 0,
      missed_count: 0,
      deadlines_met_percent: null,
      duplicate_count: 0,
    });
    expect(await stats('period=12m')).toMatchObject({ from: '2025-11-17', to: '2026-11-16' });
  });

  test.each([
    ['period=this_month', '2026-11-01 2026-11-16', '2026-10-01 2026-10-16'],
    ['period=this_month&to=2028-03-31', '2028-03-01 2028-03-31', '2028-02-01 2028-02-29'],
    ['period=last_month', '2026-10-01 2026-10-31', '2026-09-01 2026-09-30'],
    ['period=last_month&to=2027-01-01', '2026-12-01 2026-12-31', '2026-11-01 2026-11-30'],
    ['period=last_month&from=2026-11-10', '2026-11-10 2026-11-16', '2026-11-03 2026-11-09'],
    ['from=2026-03-01&to=2026-03-01', '2026-03-01 2026-03-01', '2026-02-28 2026-02-28'],
  ])('%s is %s, beside %s', async (query, period, before) => {
    const { from, to, previous } = await stats(query);
    expect([`${from} ${to}`, `${previous.from} ${previous.to}`]).toEqual([period, before]);
  });

  test('turns to a new month at midnight in the organisation', async () => {
    server.clock.set('2026-11-30T23:00:00Z');
    expect(await stats('period=this_month')).toMatchObject({ from: '2026-12-01', to: '2026-12-01' });
  });

  test('and its weeks begin and end at midnight in the organisation', async () => {
    for (const time of ['29T23:59:59.999', '30T00:00:00', '30T23:59:59.999', '30T24:00:00']) {
      server.clock.set(`2026-11-${time}+01:00`);
      await reportCase(org);
    }
    expect((await stats('from=2026-11-30&to=2026-11-30')).per_week).toEqual([
      { week_start: '2026-11-30', count: 2 },
    ]);
    expect((await stats('from=2026-11-29&to=2026-12-01')).per_week.map((week) => week.count)).toEqual([1, 3]);
  });

  test.each([
    ['from=2026-11-02&to=2026-11-01', 'to'],
    ['from=2016-01-01&to=2026-01-02', 'to'],
    ['from=2026-02-30', 'from'],
    ['level=depot', 'id'],
    ['level=team', 'level'],
  ])('%s is refused', async (query, field) => {
    for (const path of ['/stats', '/stats/fairness', '/stats/staff']) {
      const { status, body } = await org.manager.call('GET', `${path}?${query}`);
      expect([status, Object.keys(body.fields ?? {})]).toEqual([422, [field]]);
    }
  });
});

test('the top vehicles are ten, with ties by registration', async () => {
  const vehicles = [...'LKJIHGFEDCBA'].map((letter) => ({
    ...org.vehicles[0],
    id: randomUUID(),
    registration: `T-${letter}`,
    search_key: `T${letter}`,
  }));
  await server.database.asOwner((db) => db.insertInto('vehicles').values(vehicles).execute());
  for (const { id } of [vehicles[0]!, ...vehicles]) await reportCase(org, { vehicle_id: id });
  const ranking = (await stats()).top_vehicles.map(({ registration }) => registration.at(-1));
  expect(ranking.join('')).toBe('LABCDEFGHI');
});

test('a group counts its late cases, open or resolved, and those that waited half their time for an owner', async () => {
  const rated = async (): Promise<FullCase> =>
    act(org.handler, await reportCase(org), 'set_severity', { to: 'high' });
  const [inTime, halfway, slow, dropped] = [await rated(), await rated(), await rated(), await rated()];
  await rated();
  server.clock.advance(12 * HOUR);
  await act(org.handler, halfway, 'take');
  server.clock.advance(1);
  await act(org.handler, await act(org.handler, inTime, 'take'), 'resolve', NOTE);
  const taken = await act(org.handler, slow, 'take');
  const group = async (): Promise<unknown> =>
    succeeded(await org.manager.call<Fairness>('GET', '/stats/fairness')).groups[0];

  server.clock.advance(12 * HOUR - 1);
  expect(await group()).toMatchObject({ within_sla_percent: 100, overdue_count: 0, slow_start_count: 0 });
  server.clock.advance(1);
  await act(org.handler, taken, 'resolve', NOTE);
  await act(org.handler, dropped, 'reject', NOTE);
  expect(await group()).toMatchObject({
    count: 5,
    resolved_count: 2,
    within_sla_count: 1,
    rejected_count: 1,
    overdue_count: 2,
    slow_start_count: 2,
  });
});

test('a duplicate is in no figure until it is reopened', async () => {
  const main = await reportCase(org);
  const second = await act(org.handler, await reportCase(org), 'set_severity', { to: 'critical' });
  server.clock.advance(5 * HOUR);
  const duplicate = await act(org.handler, second, 'duplicate', { to: main.id });
  const fairness = async (): Promise<Fairness> =>
    succeeded(await org.manager.call<Fairness>('GET', '/stats/fairness'));
  expect(await stats()).toMatchObject({
    by_category: [{ count: 1 }],
    top_vehicles: [{ count: 1 }],
    duplicate_count: 1,
    missed_count: 0,
  });
  expect(await fairness()).toMatchObject({
    groups: [{ severity: null, count: 1, rejected_count: 0 }],
    flags: { rejected_overdue: 0 },
  });

  await act(org.handler, duplicate, 'reopen');
  expect(await stats()).toMatchObject({ by_category: [{ count: 2 }] });
  expect(await fairness()).toMatchObject({ flags: { rejected_overdue: 1 } });
});

test('a case stays with its depot when its vehicle moves', async () => {
  await reportCase(org);
  const [north, south] = org.depots;
  await server.database.asOwner((db) =>
    db.updateTable('vehicles').set({ depot_id: south.id }).where('org_id', '=', org.id).execute(),
  );
  await reportCase(org);
  const { body } = await org.manager.call<Fairness>(
    'GET',
    `/stats/fairness?level=vehicle&id=${org.vehicles[0].id}`,
  );
  expect(body.groups.map((group) => [group.depot_id, group.count])).toEqual([
    [north.id, 1],
    [south.id, 1],
  ]);
});

test("another organisation's depot looks like one that does not exist", async () => {
  await resolvedAfter(HOUR);
  const { manager } = await makeOrganisation(server);
  for (const path of ['/stats', '/stats/fairness', '/stats/staff']) {
    const theirs = await manager.call('GET', `${path}?level=depot&id=${org.depots[0].id}`);
    const unknown = await manager.call('GET', `${path}?level=depot&id=${randomUUID()}`);
    expect([theirs.status, theirs.body]).toEqual([200, unknown.body]);
  }
});
