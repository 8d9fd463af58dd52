import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { DEFAULT_SLA_HOURS } from '@vehicle-cases/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { Stream } from '../../src/live/stream';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { DAY } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { soon, watch } from './watch';

let server: TestServer;
let org: TestOrganisation;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  org = await makeOrganisation(server);
});

describe('a stream', () => {
  test('opens with 2 KB of comment, and headers that keep proxies from holding it', async () => {
    const stream = await watch(server, org.reporter);
    expect(stream.response.headers).toMatchObject({
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
      'x-server-time': server.clock.now().toISOString(),
    });
    await soon(() => expect(stream.text).toMatch(/^: {2048}\n\n/));
  });

  test('tells staff how a case was listed before and after, and its reporter only the id and version', async () => {
    const [staff, reporter] = [await watch(server, org.handler), await watch(server, org.reporter)];
    const reported = await reportCase(org);
    const taken = await act(org.manager, reported, 'take');
    succeeded(await org.manager.call('POST', `/cases/${taken.id}/notes`, { text: 'Ask the insurer' }));
    const { depot_id, vehicle_id, category_id } = reported;
    const queued = {
      depot_id,
      vehicle_id,
      category_id,
      assignee_id: null,
      status: 'new',
      severity: null,
      off_road: false,
    };
    const [first, second] = [reported, taken].map(({ id, updated_at }) => ({ id, updated_at }));
    await soon(() =>
      expect(staff.cases()).toEqual([
        { ...first, listings: [queued] },
        { ...second, listings: [queued, { ...queued, status: 'assigned', assignee_id: org.manager.id }] },
        { ...second, listings: [] },
      ]),
    );
    await soon(() => expect(reporter.cases()).toEqual([first, second]));
  });

  test("gives staff a vehicle's state, also when two holds are lifted at once, and a reporter only its id", async () => {
    const [staff, reporter] = [await watch(server, org.handler), await watch(server, org.otherReporter)];
    const { id } = org.vehicles[0];
    const told = ({ text }) =>
      [...text.matchAll(/event: vehicle\ndata: (.*)/g)].map(([, data]) => JSON.parse(data));
    const holding = [await reportCase(org, { drivable: false }), await reportCase(org, { drivable: false })];
    const { body: vehicle } = await org.handler.call('GET', `/vehicles/${id}`);
    expect(vehicle.off_road_since).toBe(holding[0].off_road_since);
    await soon(() => expect(told(staff).at(-1)).toEqual({ id, vehicle }));

    const lift = { off_road: false, text: 'Checked and sound' };
    await Promise.all(holding.map((item) => act(org.handler, item, 'set_off_road', lift)));
    await soon(() =>
      expect(told(staff).at(-1)).toEqual({ id, vehicle: { ...vehicle, off_road_since: null } }),
    );
    await soon(() => expect(told(reporter)).toEqual(Array(4).fill({ id })));
  });

  test('tells all staff, and no reporter, of a flag that the clock raises', async () => {
    const { id, updated_at } = await reportCase(org);
    await server.app.worker.runUntilIdle();
    const [staff, reporter] = [await watch(server, org.admin), await watch(server, org.reporter)];
    server.clock.advance(DAY);
    await server.app.worker.runUntilIdle();
    const next = await reportCase(org);
    await soon(() => expect(reporter.cases().at(-1)?.id).toBe(next.id));
    await soon(() => expect(staff.cases().at(-1)?.id).toBe(next.id));
    expect(staff.cases().at(-2)).toMatchObject({ id, updated_at, listings: [{ status: 'new' }] });
    expect(reporter.cases().length).toBe(staff.cases().length - 1);
  });

  test("tells an organisation's staff, and nobody else, to refetch after an admin's change", async () => {
    const elsewhere = await makeOrganisation(server);
    const [staff, reporter, outsider] = await Promise.all(
      [org.handler, org.reporter, elsewhere.admin].map((person) => watch(server, person)),
    );
    succeeded(await org.admin.call('POST', '/depots', { name: 'Harbour' }));
    await Promise.all([reportCase(org), reportCase(elsewhere)]);
    await soon(() =>
      expect([staff, reporter, outsider].map((stream) => stream.cases().length)).toEqual([1, 1, 1]),
    );

    expect([staff, reporter, outsider].map(({ text }) => text.includes('event: gap'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("tells nothing of another reporter's case, or another organisation's", async () => {
    const elsewhere = await makeOrganisation(server);
    const [reporter, outsider] = [await watch(server, org.reporter), await watch(server, elsewhere.admin)];
    await act(org.handler, await reportCase(org, {}, org.otherReporter), 'take');
    // Notices keep their order, so a leak would arrive before these.
    const own = await reportCase(org);
    const theirs = await reportCase(elsewhere);
    await soon(() => expect(reporter.cases()).toEqual([{ id: own.id, updated_at: own.updated_at }]));
    await soon(() =>
      expect(outsider.cases()).toMatchObject([{ id: theirs.id, updated_at: theirs.updated_at }]),
    );
  });

  test('is refused as the eleventh of a session, until another closes', async () => {
    const [first] = await Promise.all(Array.from({ length: 10 }, () => watch(server, org.handler)));
    const { response } = await watch(server, org.handler);
    expect([response.status, response.headers['retry-after']]).toEqual([429, '15']);
    expect((await watch(server, org.manager)).response.status).toBe(200);
    first!.hangUp();
    await soon(async () => expect((await watch(server, org.handler)).response.status).toBe(200));
  });
});

describe('a stream ends', () => {
  test("at sign-out, while the same member's other session goes on", async () => {
    const other = await watch(server, org.handler);
    await org.handler.signInAgain();
    const stream = await watch(server, org.handler);
    succeeded(await org.handler.call('POST', '/auth/sign-out'));
    await soon(() => expect(stream.ended).toBe(true));
    await reportCase(org);
    await soon(() => expect(other.cases()).toHaveLength(1));
  });

  test.each([{ role: 'reporter' }, { active: false }])('when its member is changed to %o', async (change) => {
    const stream = await watch(server, org.handler);
    succeeded(await org.admin.call('PATCH', `/members/${org.handler.id}`, change));
    await reportCase(org);
    await soon(() => expect(stream.ended).toBe(true));
    expect(stream.cases()).toEqual([]);
  });

  test('at a heartbeat, if its access changed or ran out without a notice', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const beating = await startServer({ beside: server });
    onTestFinished(() => beating.close().finally(() => vi.useRealTimers()));
    const [demoted, idle] = [await watch(beating, org.handler), await watch(beating, org.manager)];
    await server.database.asOwner((db) =>
      db.updateTable('members').set({ role: 'reporter' }).where('id', '=', org.handler.id).execute(),
    );

    vi.advanceTimersByTime(15_000);
    await soon(() =>
      expect([demoted.ended, idle.ended, idle.text.endsWith('\n\n:\n\n')]).toEqual([true, false, true]),
    );
    server.clock.advance(30 * DAY);
    vi.advanceTimersByTime(15_000);
    await soon(() => expect(idle.ended).toBe(true));
  });

  test('when its server shuts down, without holding it up', async () => {
    const closing = await startServer({ beside: server });
    const stream = await watch(closing, org.handler);
    await closing.close();
    await soon(() => expect(stream.ended).toBe(true));
  });

  test('when its reader stops reading, before much is buffered', async () => {
    const bare = createServer().listen(0, '127.0.0.1');
    await once(bare, 'listening');
    const reader = connect((bare.address() as AddressInfo).port, '127.0.0.1').pause();
    onTestFinished(() => void bare.close(() => reader.destroy()));
    reader.write('GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');
    const [, response] = (await once(bare, 'request')) as [unknown, ServerResponse];
    const stream = new Stream({ ...org.handler, time_zone: 'UTC', sla: DEFAULT_SLA_HOURS }, 'hash', response);

    for (let sent = 0; sent < 10_000 && !response.destroyed; sent++) {
      expect(response.writableLength).toBeLessThan(100_000);
      stream.send(Buffer.alloc(10_000));
      await setImmediate();
    }
    expect(response.destroyed).toBe(true);
  });
});
