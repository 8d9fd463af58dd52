import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { QUEUES } from '../../src/platform/queues';
import { soon } from '../live/watch';
import { succeeded } from '../../../test-support/call';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import { startServer } from '../../../test-support/server';
import { upload } from '../../../test-support/upload';

const STATS = '/stats/staff?from=2026-01-01&to=2026-01-31';

const server = await startServer();
afterAll(() => server.close());

let busy: TestOrganisation;
let other: TestOrganisation;
beforeEach(async () => {
  [busy, other] = [await makeOrganisation(server), await makeOrganisation(server)];
});

/** Keeps these members' transactions from starting, so that each of their requests holds its place. */
function holdUp(...people: Person[]) {
  const { asMember } = server.database;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const begun: string[] = [];
  const spy = vi.spyOn(server.database, 'asMember').mockImplementation(async (member, work) => {
    begun.push(member.id);
    if (people.some(({ id }) => id === member.id)) await released;
    return asMember(member, work);
  });
  onTestFinished(() => (release(), spy.mockRestore()));
  return { release, begunBy: ({ id }: Person) => begun.filter((each) => each === id).length };
}

function send(count: number, by: Person, path: string) {
  return Array.from({ length: count }, () => by.call('GET', path));
}

/** Resolves once the sessions of this many further requests have been read, which is their last step before a queue. */
function arrivals(count: number) {
  const { withoutTransaction } = server.database;
  let left = count;
  return new Promise<void>((resolve) => {
    const spy = vi.spyOn(server.database, 'withoutTransaction').mockImplementation((work) =>
      withoutTransaction(work).finally(() => {
        if (--left > 0) return;
        spy.mockRestore();
        setImmediate(resolve);
      }),
    );
  });
}

const statuses = async (calls: Promise<{ status: number }>[]) => [
  ...new Set((await Promise.all(calls)).map(({ status }) => status)),
];

test.each([
  ['everyday', '/cases', STATS],
  ['searches', '/cases?q=brakes', '/cases'],
  ['overview', '/overview', '/cases'],
  ['heavy', STATS, '/cases'],
  ['exports', '/exports/cases.xlsx', '/cases'],
] as const)(
  'an organisation that fills the %s queue holds up neither another nor its own other work',
  async (name, path, otherWork) => {
    const held = holdUp(busy.manager);
    const calls = send(QUEUES[name].runningEach + 20, busy.manager, path);
    await soon(() => expect(held.begunBy(busy.manager)).toBeGreaterThanOrEqual(QUEUES[name].runningEach));
    expect((await other.manager.call('GET', path)).status).toBe(200);
    expect((await busy.admin.call('GET', otherWork)).status).toBe(200);
    expect(held.begunBy(busy.manager)).toBeLessThan(calls.length);
    held.release();
    expect(await statuses(calls)).toEqual([200]);
  },
);

test('one request more than may wait is refused at once, and can be sent again', async () => {
  const { runningEach, waitingEach } = QUEUES.exports;
  const held = holdUp(busy.manager);
  const calls = send(runningEach + waitingEach + 1, busy.manager, '/exports/cases.xlsx');
  expect(await Promise.race(calls)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '5' },
    body: { code: 'rate_limited', message: expect.stringContaining('too many requests waiting') },
  });
  held.release();
  expect((await Promise.all(calls)).filter(({ status }) => status === 200)).toHaveLength(calls.length - 1);
  expect((await busy.manager.call('GET', '/exports/cases.xlsx')).status).toBe(200);
});

test.each([
  ['heavy', STATS, { active: false }, 401],
  ['heavy', STATS, { role: 'handler' }, 403],
  ['searches', '/cases?q=brakes', { active: false }, 401],
] as const)('access that ends during a wait in the %s queue counts', async (name, path, change, status) => {
  const waiter = await busy.addPerson('manager');
  const held = holdUp(busy.manager);
  const calls = send(QUEUES[name].runningEach, busy.manager, path);
  await soon(() => expect(held.begunBy(busy.manager)).toBeGreaterThanOrEqual(calls.length));
  await other.admin.call('GET', '/me');
  const arrived = arrivals(1);
  const waiting = waiter.call('GET', path);
  await arrived;
  succeeded(await busy.admin.call('PATCH', `/members/${waiter.id}`, change));
  await pause(110);
  held.release();
  expect((await waiting).status).toBe(status);
  expect(held.begunBy(waiter)).toBe(0);
  expect(await statuses(calls)).toEqual([200]);
});

test('a request whose caller has gone by its turn is not run', async () => {
  const held = holdUp(busy.manager);
  const calls = send(QUEUES.exports.runningEach, busy.manager, '/exports/cases.xlsx');
  await soon(() => expect(held.begunBy(busy.manager)).toBe(calls.length));
  const [arrived, received] = [arrivals(1), once(server.app.server, 'request')];
  const headers = { Authorization: `Bearer ${busy.admin.token}` };
  const leaving = httpRequest(`${server.url}/exports/cases.xlsx`, { headers }).on('error', () => null);
  leaving.end();
  const [{ socket }] = await received;
  await arrived;
  leaving.destroy();
  await new Promise((resolve) => socket.once('close', resolve));

  held.release();
  expect(await statuses([...calls, ...send(2, busy.handler, '/exports/cases.xlsx')])).toEqual([200]);
  expect(held.begunBy(busy.admin)).toBe(0);
});

async function photoPath(org: TestOrganisation) {
  const photo = succeeded(await upload(org.reporter, await reportCase(org)));
  return `/cases/${photo.case_id}/photos/${photo.id}`;
}

/** The admin asks on a connection that the manager has asked on first. While the manager is held up, nothing is read. */
function askBehindManager({ admin, manager }: TestOrganisation, path: string) {
  const get = (target: string, { token }: Person) =>
    `GET ${target} HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${token}\r\n\r\n`;
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  socket.write(get('/cases', manager) + get(path, admin));
  return socket;
}

test.each([
  ['exports', async () => '/exports/vehicles.xlsx'],
  ['downloads', photoPath],
] as const)('%s that are not being read hold up only their own organisation', async (name, pathOf) => {
  const { running, runningEach } = QUEUES[name];
  const waiter = await busy.addPerson('admin');
  const slow = [busy];
  while (slow.length * runningEach < running) slow.push(await makeOrganisation(server));
  const paths = await Promise.all(slow.map(pathOf));
  const held = holdUp(...slow.map(({ manager }) => manager));
  for (const [index, org] of slow.entries()) {
    for (let place = 0; place < runningEach; place++) askBehindManager(org, paths[index]!);
    await soon(() => expect(held.begunBy(org.admin)).toBe(runningEach));
  }
  const own = waiter.call('GET', paths[0]!);

  expect((await other.admin.call('GET', await pathOf(other))).status).toBe(200);
  expect(held.begunBy(waiter)).toBe(0);
  held.release();
  expect((await own).status).toBe(200);
});

test('downloads that are cut off give back their places, also those that shared a connection', async () => {
  const path = await photoPath(busy);
  const held = holdUp(busy.manager);
  const got = vi.spyOn(server.photoStore, 'get');
  onTestFinished(() => got.mockRestore());
  const sockets = Array.from({ length: QUEUES.downloads.runningEach }, () => askBehindManager(busy, path));
  await soon(() => expect(got).toHaveResolvedTimes(sockets.length));
  for (const socket of sockets) socket.destroy();
  held.release();
  expect((await busy.handler.call('GET', path)).status).toBe(200);
});
