import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startServer } from '../../test-support/server';
import { allPages, sampleReport, matchingWorlds } from './worlds';

const HOUR = 3_600_000;
let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

describe.each(['http', 'memory'])('CaseApi (%s)', (version) => {
  let org, reporter, otherReporter, handler, manager;

  beforeEach(async () => {
    const worlds = await matchingWorlds(server);
    org = worlds.org;
    ({ reporter, otherReporter, handler, manager } = worlds[version]);
  });

  const report = (values) => reporter.report(sampleReport(org, values));
  const act = (calls, { id, updated_at }, action) =>
    calls.act(id, { expected_updated_at: updated_at, ...action });
  const numbers = async (calls, filters) => (await calls.list(filters)).items.map(({ number }) => number);

  it('files a report as New, with its number, depot and suggestion', async () => {
    const filed = await report({ category_id: org.categories.damage.id, drivable: false });
    expect(filed).toMatchObject({
      number: 1,
      status: 'new',
      severity: null,
      suggested_severity: 'high',
      depot_name: 'North',
      queue_position: 1,
      events: [{ type: 'created', seq: 1, actor_role: 'reporter', hash: filed.fingerprint }],
    });
    expect(await reporter.get(filed.id)).toEqual(filed);
  });

  it("dedupes on the reporter's own client_id, without using a number", async () => {
    const sent = sampleReport(org);
    const first = await reporter.report(sent);
    expect(await reporter.report(sent)).toEqual(first);
    expect((await otherReporter.report(sent)).number).toBe(2);
  });

  it.each([
    [{ description: 'too short' }, 'description'],
    [{ odometer_km: 2_000_001 }, 'odometer_km'],
    [{ vehicle_id: randomUUID() }, 'vehicle_id'],
    [{ category_id: randomUUID() }, 'category_id'],
  ])('names the faulty field of report %# and stores nothing', async (values, field) => {
    await expect(report(values)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
    expect(await numbers(handler)).toEqual([]);
  });

  it('takes a case from New to Resolved by the status table', async () => {
    let current = await report();
    await expect(act(handler, current, { type: 'start' })).rejects.toMatchObject({
      code: 'severity_required',
    });
    current = await act(handler, current, { type: 'set_severity', to: 'high' });
    expect(Date.parse(current.due_at) - Date.parse(current.created_at)).toBe(24 * HOUR);
    await expect(act(handler, current, { type: 'start' })).rejects.toMatchObject({
      code: 'invalid_transition',
    });
    for (const type of ['take', 'start']) current = await act(handler, current, { type });
    await expect(act(handler, current, { type: 'resolve' })).rejects.toMatchObject({ code: 'text_required' });
    current = await act(handler, current, { type: 'resolve', text: 'New pads' });
    expect(current).toMatchObject({
      status: 'resolved',
      resolution_note: 'New pads',
      closed_at: expect.any(String),
    });
    server.clock.advance(15 * 24 * HOUR);
    await expect(act(handler, current, { type: 'reopen' })).rejects.toMatchObject({ code: 'reopen_expired' });
  });

  it('refuses a stale action, but never a comment', async () => {
    const read = await report();
    await act(handler, read, { type: 'take' });
    await expect(act(manager, read, { type: 'take' })).rejects.toMatchObject({ status: 409, code: 'stale' });
    expect((await act(reporter, read, { type: 'comment', text: 'Thanks' })).events.at(-1).text).toBe(
      'Thanks',
    );
  });

  it('answers a retried action with the case, and refuses its client_id for anything else', async () => {
    const read = await report();
    const client_id = randomUUID();
    const taken = await act(handler, read, { type: 'take', client_id });
    expect(await act(handler, read, { type: 'take', client_id })).toEqual(taken);
    await expect(act(handler, taken, { type: 'comment', text: 'Hello', client_id })).rejects.toMatchObject({
      status: 422,
    });
  });

  it('shows reporters their own cases only, and lets them only comment', async () => {
    const own = await report();
    await otherReporter.report(sampleReport(org));
    expect(await numbers(reporter)).toEqual([1]);
    await expect(otherReporter.get(own.id)).rejects.toMatchObject({ status: 404 });
    await expect(act(reporter, own, { type: 'take' })).rejects.toMatchObject({ status: 403 });
    await expect(reporter.takeNext()).rejects.toMatchObject({ status: 403 });
    await expect(reporter.list({ flag: 'overdue' })).rejects.toMatchObject({ status: 403 });
  });

  it('hands out the queue in priority order, then nothing', async () => {
    for (const to of ['low', null, 'critical', 'high']) {
      const filed = await report();
      if (to) await act(handler, filed, { type: 'set_severity', to });
    }
    const taken = [];
    for (let turn = 0; turn < 5; turn++) taken.push((await handler.takeNext())?.number);
    expect(taken).toEqual([3, 2, 4, 1, undefined]);
    expect((await manager.overview()).counts).toMatchObject({ new: 0, assigned: 4 });
  });

  it('searches literally, by number, registration and description', async () => {
    await report({ description: 'Battery shows 100% but is flat' });
    await report({ description: 'Växellådan ran 1000 km', vehicle_id: org.vehicles[2].id });
    expect(await numbers(handler, { q: '100%' })).toEqual([1]);
    expect(await numbers(handler, { q: 'VÄXEL' })).toEqual([2]);
    expect(await numbers(handler, { q: 'äö 78' })).toEqual([2]);
    expect(await numbers(handler, { q: '#2' })).toEqual([2]);
  });

  it('pages by 30', async () => {
    for (let count = 0; count < 60; count++) await report();
    const pages = await allPages(handler, { sort: 'newest' });
    expect(pages.map((rows) => [rows[0].number, rows.at(-1).number])).toEqual([
      [60, 31],
      [30, 1],
    ]);
    await expect(handler.list({}, 'nonsense')).rejects.toMatchObject({ status: 422 });
  });
});

describe("the in-memory version's link", () => {
  it.each([
    ['request', { name: 'ApiUnreachable' }, 0],
    ['server', { status: 500 }, 0],
    ['reply', { name: 'ApiUnreachable' }, 1],
  ])('can fail at the %s, once', async (failure, error, stored) => {
    const { org, memory, link } = await matchingWorlds(server);
    link.failNext(failure);
    await expect(memory.reporter.report(sampleReport(org))).rejects.toMatchObject(error);
    expect((await memory.reporter.list()).items).toHaveLength(stored);
  });

  it('can go offline, and delay', async () => {
    const { memory, link } = await matchingWorlds(server);
    link.offline = true;
    await expect(memory.reporter.list()).rejects.toMatchObject({ reason: 'network' });
    link.offline = false;
    link.delayMs = 20;
    const slow = memory.reporter.list().then(() => 'slow');
    link.delayMs = 0;
    expect(await Promise.race([slow, memory.reporter.list().then(() => 'quick')])).toBe('quick');
  });
});
