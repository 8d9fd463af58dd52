import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { soon, watch } from '../live/watch';
import { alertsOf, allAlerts } from './helpers';

const server = await startServer();
afterAll(() => server.close());
const work = () => server.app.worker.runUntilIdle();
const text = 'Any news?';

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});

const unreadRows = async (person) =>
  (await person.call('GET', '/cases')).body.items.map(({ unread }) => unread);

test("a case is unread until its alerts are read, and one member's reading is theirs alone", async () => {
  const first = await reportCase(org, { drivable: false });
  await reportCase(org, { drivable: false });
  await work();
  expect(await readCase(org.handler, first)).toMatchObject({ unread: true });
  expect(await unreadRows(org.handler)).toEqual([true, true]);
  expect(await unreadRows(org.reporter)).toEqual([false, false]);

  expect((await org.handler.call('POST', '/alerts/read', { case_id: 'first' })).status).toBe(422);
  expect((await org.handler.call('POST', '/alerts/read', { case_id: first.id })).status).toBe(204);
  expect(await unreadRows(org.handler)).toEqual([false, true]);
  expect(await alertsOf(org.handler)).toMatchObject({ unread: 1, items: [{ read: false }, { read: true }] });
  expect((await org.handler.call('POST', '/alerts/read')).status).toBe(204);
  expect(await unreadRows(org.handler)).toEqual([false, false]);
  expect(await unreadRows(org.manager)).toEqual([true, true]);
});

test('pages are newest first and miss nothing, also within one millisecond', async () => {
  for (let made = 0; made < 35; made++) await reportCase(org, { drivable: false });
  await work();
  const page = async (cursor = '') => (await org.handler.call('GET', `/alerts?cursor=${cursor}`)).body;
  const numbers = (await allAlerts(page)).map(({ case_number }) => case_number);
  expect(numbers).toEqual(Array.from({ length: 35 }, (_, place) => 35 - place));
  expect(await page('nonsense')).toMatchObject({ code: 'invalid_input' });
});

test('comments join the unread alert, and begin a new one once it is read', async () => {
  const item = await act(org.handler, await reportCase(org), 'take');
  for (const count of [2, 1]) {
    for (let made = 0; made < count; made++) await act(org.reporter, item, 'comment', { text });
    await work();
  }
  await org.handler.call('POST', '/alerts/read', {});
  await act(org.reporter, item, 'comment', { text });
  await work();
  expect((await alertsOf(org.handler)).items).toMatchObject([
    { count: 1, read: false },
    { count: 3, read: true },
  ]);
});

test("the stream tells a member of their own alerts and reading, and of nobody else's", async () => {
  const [handler, reporter] = [await watch(server, org.handler), await watch(server, org.reporter)];
  const item = await act(org.handler, await reportCase(org), 'take');
  await org.manager.call('POST', `/cases/${item.id}/notes`, { text });
  await work();
  const [{ id }] = (await alertsOf(org.handler)).items;
  await org.handler.call('POST', '/alerts/read', {});
  await soon(() => expect(handler.text).toContain('event: alerts_read\n'));
  expect(JSON.parse(/event: alert\ndata: (.*)/.exec(handler.text)[1])).toEqual({
    id,
    kind: 'note',
    case_id: item.id,
  });
  const { updated_at } = await act(org.reporter, item, 'comment', { text });
  await soon(() => expect(reporter.text).toContain(updated_at));
  expect(reporter.text).not.toContain('alert');
});

test('a handler who is made a reporter keeps only what a reporter would have been told', async () => {
  const { handler, manager, admin } = org;
  const own = await act(handler, await reportCase(org, {}, handler), 'take');
  await manager.call('POST', `/cases/${own.id}/notes`, { text });
  await act(manager, own, 'comment', { text });
  await act(org.reporter, await reportCase(org, { drivable: false }), 'comment', { text });
  await work();
  expect((await alertsOf(handler)).unread).toBe(4);

  await admin.call('PATCH', `/members/${handler.id}`, { role: 'reporter' });
  expect(await alertsOf(handler)).toMatchObject({ unread: 1, items: [{ kind: 'comment', case_id: own.id }] });
  const asReporter = (statement) =>
    server.database.asMember({ ...handler, role: 'reporter' }, (db) => statement.execute(db));
  expect((await asReporter(sql`select kind from alerts`)).rows).toEqual([{ kind: 'comment' }]);
  expect((await asReporter(sql`update alerts set read_at = created_at`)).numAffectedRows).toBe(1n);
  await expect(asReporter(sql`update alerts set member_id = ${admin.id}`)).rejects.toThrow(
    'permission denied',
  );
});
