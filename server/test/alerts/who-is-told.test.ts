import { afterAll, beforeEach, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { startServer } from '../../../test-support/server';
import { alertsOf, staffedOrganisation } from './helpers';

const server = await startServer();
afterAll(() => server.close());

let org: Awaited<ReturnType<typeof staffedOrganisation>>;
beforeEach(async () => {
  org = await staffedOrganisation(server);
});

const text = 'As we agreed';
const NORTH_STAFF = 'handler manager admin northHandler northManager';
const NORTH_MANAGERS = 'manager admin northManager';

async function reported(values = {}, by = org.reporter) {
  const item = await reportCase(org, values, by);
  await org.told();
  return item;
}

test("a report tells nobody, unless it stops the vehicle: then the depot's staff, but not its sender", async () => {
  await reportCase(org);
  expect(await org.told()).toEqual({});
  await reportCase(org, { drivable: false });
  expect(await org.told()).toEqual({ off_road: NORTH_STAFF });
  await reportCase(org, { drivable: false, vehicle_id: org.vehicles[2].id }, org.southHandler);
  expect(await org.told()).toEqual({ off_road: 'handler manager admin southManager' });
});

test('a depot with nobody of its own is served by all active staff', async () => {
  const [north] = org.depots;
  for (const { id } of [org.handler, org.manager, org.admin, org.southManager]) {
    await org.admin.call('PATCH', `/members/${id}`, { depot_id: north.id });
  }
  await org.admin.call('PATCH', `/members/${org.southHandler.id}`, { active: false });
  await reportCase(org, { drivable: false, vehicle_id: org.vehicles[2].id });
  expect(await org.told()).toEqual({ off_road: `${NORTH_STAFF} southManager` });
});

test('every way to put a hold on a vehicle or to lift one, and only Resolve lifts it quietly', async () => {
  let item = await act(org.handler, await reported(), 'set_off_road', { off_road: true, text });
  expect(await org.told()).toEqual({ off_road: 'manager admin northHandler northManager' });
  item = await act(org.handler, item, 'set_off_road', { off_road: false, text });
  expect(await org.told()).toEqual({ released: `reporter ${NORTH_MANAGERS}` });

  item = await act(org.handler, await reported({ drivable: false }), 'take');
  item = await act(org.handler, item, 'resolve', { text });
  expect(await org.told()).toEqual({ closed: 'reporter' });
  item = await act(org.admin, item, 'reopen', { text });
  expect(await org.told()).toEqual({ off_road: 'handler manager northHandler northManager' });
  await act(org.handler, item, 'reject', { text, off_road: false });
  expect(await org.told()).toEqual({ closed: 'reporter', released: `reporter ${NORTH_MANAGERS}` });

  await act(org.handler, await reported({ drivable: false }), 'reject', { text });
  expect(await org.told()).toEqual({ closed: 'reporter' });
});

test("a hold that moves to another vehicle is released at the old one's depot and placed at the new one's", async () => {
  await act(org.admin, await reported({ drivable: false }), 'correct', {
    vehicle_id: org.vehicles[2].id,
    text,
  });
  expect(await org.told()).toEqual({
    released: 'reporter manager northManager',
    off_road: 'handler manager southHandler southManager',
  });
  expect((await alertsOf(org.manager)).items.slice(0, 2)).toMatchObject([
    { kind: 'off_road', registration: 'ÅÄÖ-789' },
    { kind: 'released', registration: 'ABC-123' },
  ]);
});

test('critical is announced only while the case is New', async () => {
  await act(org.handler, await reported(), 'set_severity', { to: 'critical' });
  expect(await org.told()).toEqual({ critical: 'manager admin northHandler northManager' });
  await act(org.handler, await act(org.handler, await reported(), 'take'), 'set_severity', {
    to: 'critical',
  });
  expect(await org.told()).toEqual({});
});

test('comments, notes and assignments', async () => {
  let item = await act(org.reporter, await reported(), 'comment', { text });
  expect(await org.told()).toEqual({ comment: NORTH_STAFF });
  item = await act(org.manager, item, 'comment', { text });
  await org.manager.call('POST', `/cases/${item.id}/notes`, { text });
  expect(await org.told()).toEqual({ comment: 'reporter' });
  item = await act(org.manager, item, 'assign', { to: org.southHandler.id });
  expect(await org.told()).toEqual({ assigned: 'southHandler' });
  item = await act(org.reporter, item, 'comment', { text });
  expect(await org.told()).toEqual({ comment: 'southHandler' });
  await act(org.manager, item, 'comment', { text });
  await org.manager.call('POST', `/cases/${item.id}/notes`, { text });
  expect(await org.told()).toEqual({ comment: 'reporter southHandler', note: 'southHandler' });
});

test('a worker that runs late tells those whom it would have told at once', async () => {
  let item = await act(org.reporter, await reportCase(org), 'comment', { text });
  item = await act(org.manager, item, 'set_severity', { to: 'critical' });
  await act(org.handler, await act(org.handler, item, 'take'), 'resolve', { text });
  expect(await org.told()).toEqual({
    comment: NORTH_STAFF,
    critical: 'handler admin northHandler northManager',
    closed: 'reporter',
  });
});

test("a duplicate's reporter hears of the main case once, and only by their own case", async () => {
  const { otherReporter, handler } = org;
  const main = await act(handler, await reported(), 'take');
  const duplicates = [
    await reported({ drivable: false }, otherReporter),
    await reported({}, otherReporter),
    await reported(),
  ];
  for (const duplicate of duplicates) await act(handler, duplicate, 'duplicate', { to: main.id });
  expect(await org.told()).toEqual({ closed: 'reporter otherReporter otherReporter' });
  await act(handler, (await handler.call('GET', `/cases/${main.id}`)).body, 'resolve', { text });
  expect(await org.told()).toEqual({ closed: 'reporter otherReporter' });
  expect((await alertsOf(otherReporter)).items).toMatchObject([
    { outcome: 'resolved', case_id: duplicates[0].id, case_number: 2 },
    { outcome: 'duplicate', case_number: 3 },
    { outcome: 'duplicate', case_number: 2 },
  ]);
});

test('a case needs an owner once, whether it is handed back or its assignee leaves', async () => {
  const { admin, northHandler, southHandler } = org;
  await act(northHandler, await act(northHandler, await reported(), 'take'), 'hand_back', { text });
  expect(await org.told()).toEqual({ needs_owner: NORTH_MANAGERS });
  await admin.call('PATCH', `/members/${northHandler.id}`, { active: false });
  expect(await org.told()).toEqual({});

  const item = await act(southHandler, await reported(), 'take');
  await admin.call('PATCH', `/members/${southHandler.id}`, { role: 'reporter' });
  expect(await org.told()).toEqual({ needs_owner: 'manager northManager' });
  await admin.call('PATCH', `/members/${southHandler.id}`, { active: false });
  await act(org.reporter, item, 'comment', { text });
  expect(await org.told()).toEqual({ comment: 'handler manager admin northManager' });
});

test('an event that is erased before the worker comes to it does not repeat those erased earlier', async () => {
  const erase = (item) => org.admin.call('POST', `/cases/${item.id}/erase`, { seq: item.last_seq, text });
  let item = await act(org.handler, await reported(), 'set_off_road', { off_road: true, text });
  item = (await erase(item)).body;
  await org.told();
  expect((await erase(await act(org.manager, item, 'comment', { text }))).status).toBe(200);
  expect(await org.told()).toEqual({ comment: 'reporter' });
});
