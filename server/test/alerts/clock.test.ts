import { DEFAULT_SLA_HOURS } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { act, readCase, reportCase } from '../../../test-support/cases';
import { DAY, HOUR, MINUTE } from '../../../test-support/clock';
import { startUpgradedServer } from '../../../test-support/release-0.1.0/server';
import { startServer } from '../../../test-support/server';
import { alertsOf, staffedOrganisation } from './helpers';

const server = await startServer();
afterAll(() => server.close());

let org: Awaited<ReturnType<typeof staffedOrganisation>>;
beforeEach(async () => {
  org = await staffedOrganisation(server);
});

const NORTH_STAFF = 'handler manager admin northHandler northManager';
const OVERDUE = { overdue: 'handler manager admin northManager' };

function toldAfter(ms: number) {
  server.clock.advance(ms);
  return org.told();
}

async function taken(severity: string) {
  return act(org.handler, await act(org.handler, await reportCase(org), 'take'), 'set_severity', {
    to: severity,
  });
}

test('due soon at three quarters and overdue just after the deadline, once, with no trace in the case', async () => {
  const item = await taken('high');
  expect(await toldAfter(18 * HOUR - 1)).toEqual({});
  expect(await toldAfter(1)).toEqual({ due_soon: 'handler' });
  expect(await toldAfter(6 * HOUR)).toEqual({});
  expect(await toldAfter(1)).toEqual(OVERDUE);
  expect(await toldAfter(DAY)).toEqual({});
  expect(await readCase(org.handler, item)).toMatchObject({
    updated_at: item.updated_at,
    events: item.events,
  });
});

test("with no assignee the depot's staff are told, each once", async () => {
  await act(org.handler, await reportCase(org), 'set_severity', { to: 'high' });
  expect(await toldAfter(18 * HOUR)).toEqual({ due_soon: NORTH_STAFF });
  expect(await toldAfter(7 * HOUR)).toEqual({ overdue: NORTH_STAFF });
});

test('a case whose alert cannot be raised holds up no other, and gets it once it can', async () => {
  const [bad, good] = [await taken('high'), await taken('high')];
  await org.told();
  const alterAlerts = (change: string) =>
    server.database.asOwner((db) => sql.raw(`alter table alerts ${change}`).execute(db));
  const alerted = async () =>
    (await alertsOf(org.handler)).items
      .filter(({ kind }) => kind === 'due_soon')
      .map(({ case_id }) => case_id);
  await alterAlerts(`add constraint no_luck check (case_id <> '${bad.id}') not valid`);
  onTestFinished(() => alterAlerts('drop constraint if exists no_luck'));

  server.clock.advance(18 * HOUR);
  await expect(server.app.worker.runUntilIdle()).rejects.toThrow('no_luck');
  await expect(server.app.worker.runUntilIdle()).rejects.toThrow(new RegExp(`${bad.id}.*no_luck`));
  expect(await alerted()).toEqual([good.id]);

  await alterAlerts('drop constraint no_luck');
  await vi.waitFor(async () => {
    await server.app.worker.runUntilIdle();
    expect((await alerted()).sort()).toEqual([bad.id, good.id].sort());
  }, 30_000);
});

test('each deadline is announced once, also when it comes back after its alert was dropped', async () => {
  let item = await taken('critical');
  expect(await toldAfter(5 * HOUR)).toEqual(OVERDUE);
  item = await act(org.handler, item, 'set_severity', { to: 'high', text: 'Can wait a day' });
  expect(await toldAfter(20 * HOUR)).toEqual(OVERDUE);

  server.clock.advance(90 * DAY - 1);
  await org.handler.signInAgain();
  await server.app.worker.runUntilIdle();
  expect((await alertsOf(org.handler)).items).toHaveLength(1);
  server.clock.advance(1);
  item = await act(org.handler, item, 'set_severity', { to: 'critical' });
  item = await act(org.handler, item, 'resolve', { text: 'Pads replaced' });
  await server.app.worker.runUntilIdle();
  await act(org.handler, item, 'reopen', { text: 'Still squeals' });
  await server.app.worker.runUntilIdle();
  expect((await alertsOf(org.handler)).items).toEqual([]);
});

test('an unread alert is never dropped', async () => {
  await reportCase(org, { drivable: false });
  await server.app.worker.runUntilIdle();
  server.clock.advance(400 * DAY);
  await org.handler.signInAgain();
  await server.app.worker.runUntilIdle();
  expect((await alertsOf(org.handler)).items).toMatchObject([{ kind: 'needs_triage' }, { kind: 'off_road' }]);
});

test('a case that is closed in time raises nothing, until it is reopened late', async () => {
  let item = await taken('critical');
  await org.told();
  item = await act(org.handler, item, 'resolve', { text: 'Pads replaced' });
  server.clock.advance(5 * HOUR);
  // The sweep comes before the entry that would have removed the timers.
  await server.app.worker.runUntilIdle('deadlines');
  expect(await org.told()).toEqual({ closed: 'reporter' });
  await act(org.handler, item, 'reopen', { text: 'Still squeals' });
  expect(await org.told()).toEqual(OVERDUE);
});

test('triage is asked for whenever the case gets the flag', async () => {
  const triage = { needs_triage: NORTH_STAFF };
  const item = await reportCase(org, { drivable: false });
  await org.told();
  expect(await toldAfter(30 * MINUTE)).toEqual({});
  expect(await toldAfter(1)).toEqual(triage);
  await act(org.handler, item, 'set_off_road', { off_road: false, text: 'Only a sensor' });
  await org.told();
  expect(await toldAfter(HOUR)).toEqual({});
  await org.admin.call('PUT', '/sla', { ...DEFAULT_SLA_HOURS, critical: 1 });
  expect(await org.told()).toEqual(triage);
  expect(await toldAfter(DAY)).toEqual({});
});

test('/health names a sweep that is a minute late', async () => {
  await taken('critical');
  await org.told();
  server.clock.advance(3 * HOUR + MINUTE);
  expect((await server.call('GET', '/health')).body.behind).toEqual(['deadlines']);
  await org.told();
  expect((await server.call('GET', '/health')).body).not.toHaveProperty('behind');
});

test('the upgrade raises nothing for the past, and old cases still reach their moments', async () => {
  const upgraded = await startUpgradedServer();
  onTestFinished(() => upgraded.close());
  const { admin } = upgraded.people;
  const flagged = async () => {
    const { items } = (await admin.call('GET', '/cases?status=open')).body;
    return items.flatMap(({ id, flags }) =>
      flags.filter((flag) => ['overdue', 'needs_triage'].includes(flag)).map((flag) => `${id} ${flag}`),
    );
  };
  const alerts = () => upgraded.database.asOwner((db) => db.selectFrom('alerts').selectAll().execute());

  upgraded.clock.advance(HOUR);
  const before = await flagged();
  await upgraded.app.worker.runUntilIdle();
  expect(before).not.toEqual([]);
  expect(await alerts()).toEqual([]);

  upgraded.clock.advance(20 * DAY);
  await upgraded.app.worker.runUntilIdle();
  const since = (await flagged()).filter((flag) => !before.includes(flag));
  const raised = (await alerts()).filter(({ org_id }) => org_id === admin.org_id);
  expect(since).not.toEqual([]);
  expect(new Set(raised.map(({ case_id, kind }) => `${case_id} ${kind}`))).toEqual(new Set(since));
});
