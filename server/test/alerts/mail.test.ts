import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, HOUR, MINUTE } from '../../../test-support/clock';
import { MailServer } from '../../../test-support/mail-server';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { makePerson } from '../../../test-support/person';
import { startServer } from '../../../test-support/server';
import { alertsOf } from './helpers';

const smtp = await MailServer.start();
const server = await startServer({ env: smtp.env });
afterAll(() => server.close().then(() => smtp.down()));

let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
// Nothing of one test's is left to be mailed in the next.
afterEach(async () => {
  smtp.answer = () => 250;
  await server.database.asOwner(async (db) => {
    for (const table of ['alerts', 'alert_timers', 'mailboxes'] as const)
      await db.deleteFrom(table).execute();
  });
});

const text = 'SECRET words';
const subjects = (person) => smtp.to(person).map(({ subject }) => subject);
const behind = async () => (await server.call('GET', '/health')).body.behind;

function workAfter(ms = 0) {
  server.clock.advance(ms);
  return server.app.worker.runUntilIdle();
}

async function assigned() {
  const rated = await act(org.manager, await reportCase(org), 'set_severity', { to: 'low' });
  return act(org.manager, rated, 'assign', { to: org.handler.id });
}

test("a mail is in its member's language, with the number, registration and link, and nothing that was typed", async () => {
  expect((await org.manager.call('PATCH', '/me', { language: 'sv' })).body).toEqual(
    (await org.manager.call('GET', '/me')).body,
  );
  const name = 'Haulage <b>&\u00a0Co, "x"@evil.example';
  await org.admin.call('PATCH', '/organisation', { name });
  const report = { drivable: false, description: text, location_text: text, vehicle_id: org.vehicles[2].id };
  const { id } = await reportCase(org, report);
  await workAfter();
  expect(subjects(org.handler)).toEqual(['#1 · ÅÄÖ-789: Taken off the road']);
  expect(subjects(org.manager)).toEqual(['#1 · ÅÄÖ-789: Togs ur trafik']);
  const [mail] = smtp.to(org.handler);
  expect(mail.to).toEqual([org.handler.email]);
  expect(mail.text).toContain(`\n${server.url}/app/cases/${id}\n`);
  expect(mail.text).toContain('Haulage <b>&');
  expect(mail.text).not.toContain('SECRET');
  expect(mail.raw).toMatch(/^Content-Type: text\/plain/m);
});

test('the link names the organisation for someone who has several', async () => {
  const other = await makeOrganisation(server);
  await makePerson(server, { org_id: other.id, role: 'handler', user_id: org.handler.user_id });
  const { id } = await assigned();
  await workAfter();
  expect(smtp.to(org.handler)[0].text).toContain(`/app/cases/${id}?org=${org.id}\n`);
});

test('notes, due soon, needs an owner and triage of a drivable vehicle are not mailed', async () => {
  const item = await act(org.handler, await act(org.handler, await reportCase(org), 'take'), 'set_severity', {
    to: 'high',
  });
  await org.manager.call('POST', `/cases/${item.id}/notes`, { text });
  await act(org.handler, item, 'hand_back', { text });
  await reportCase(org);
  await workAfter(19 * HOUR);
  expect((await alertsOf(org.handler)).unread).toBe(3);
  expect([org.reporter, org.handler, org.manager].flatMap(subjects)).toEqual([]);

  await reportCase(org, { drivable: false });
  await workAfter();
  await workAfter(31 * MINUTE);
  expect(subjects(org.handler)).toEqual(['#3 · ABC-123: Taken off the road', '#3 · ABC-123: Needs triage']);
});

test('50 comments in a minute make one unread line and two mails', async () => {
  const item = await act(org.manager, await reportCase(org), 'set_severity', { to: 'low' });
  for (let made = 0; made < 50; made++) {
    await act(org.reporter, item, 'comment', { text });
    await workAfter(1190);
  }
  expect(subjects(org.handler)).toEqual(['#1 · ABC-123: New comment']);
  await workAfter(2000);
  await workAfter(HOUR);
  for (const person of [org.handler, org.manager, org.admin]) {
    expect(await alertsOf(person)).toMatchObject({ unread: 1, items: [{ count: 50 }] });
    expect(subjects(person)).toEqual(['#1 · ABC-123: New comment', '#1 · ABC-123: 49 new comments']);
  }
});

test('a mail with several alerts leads with the urgent one', async () => {
  const item = await assigned();
  await act(org.reporter, item, 'comment', { text });
  await reportCase(org, { drivable: false, vehicle_id: org.vehicles[1].id });
  await workAfter();
  expect(subjects(org.handler)).toEqual(['#2 · DEF-456: Taken off the road (and 2 more)']);
  expect(smtp.to(org.handler)[0].text).toMatch(/off the road.*Assigned to you.*New comment/s);
});

test.each([
  ['has read the alert', () => org.handler.call('POST', '/alerts/read', {})],
  ['has turned mail off', () => org.handler.call('PATCH', '/me', { email_alerts: false })],
  ['is deactivated', () => org.admin.call('PATCH', `/members/${org.handler.id}`, { active: false })],
  ['is made a reporter', () => org.admin.call('PATCH', `/members/${org.handler.id}`, { role: 'reporter' })],
])('a waiting mail is skipped if its member %s', async (_, change) => {
  await reportCase(org, { drivable: false });
  await server.app.worker.runUntilIdle('entries');
  await change();
  await workAfter();
  expect(subjects(org.handler)).toEqual([]);
  expect(subjects(org.manager)).toHaveLength(1);
});

test('a server that is down for an hour delays no alert, and then gets each mail once', async () => {
  await smtp.down();
  const item = await assigned();
  for (let minute = 0; minute < 60; minute++) await workAfter(MINUTE);
  await act(org.reporter, item, 'comment', { text });
  await workAfter();
  expect((await alertsOf(org.handler)).unread).toBe(2);
  expect(await behind()).toEqual(['mail']);

  await smtp.up();
  await workAfter(MINUTE);
  await workAfter(HOUR);
  expect(subjects(org.handler)).toEqual(['#1 · ABC-123: Assigned to you', '#1 · ABC-123: New comment']);
  expect(await behind()).toBeUndefined();
});

test.each([451, 550])(
  'a refusal with %i is tried under one Message-ID for 24 hours, and stops no other mail',
  async (code) => {
    const tries = () => smtp.attempts.filter(({ to }) => to.includes(org.handler.email));
    smtp.answer = ({ to }) => (to.includes(org.handler.email) ? code : 250);
    await act(org.manager, await assigned(), 'comment', { text });
    await workAfter();
    expect(subjects(org.reporter)).toHaveLength(1);
    await workAfter(1000);
    expect(tries()).toHaveLength(1);
    await workAfter(DAY - HOUR);
    expect(tries()).toHaveLength(2);
    await workAfter(HOUR);
    expect(tries()).toHaveLength(2);
    expect(tries()[1].messageId).toBe(tries()[0].messageId);
    expect(await behind()).toBeUndefined();
  },
);

test('a server that hangs delays neither alerts, other mail nor a shutdown, and another server repeats the mail', async () => {
  const running = await startServer({ beside: server, env: smtp.env, manualWorker: false });
  const tries = () => smtp.attempts.filter(({ to }) => to.includes(org.handler.email));
  const eventually = (expectation) => vi.waitFor(expectation, { timeout: 20_000 });
  smtp.answer = ({ to }) => (to.includes(org.handler.email) ? 'hang' : 250);
  try {
    const item = await assigned();
    await eventually(() => expect(tries()).toHaveLength(1));
    await act(org.manager, item, 'comment', { text });
    await eventually(() => expect(subjects(org.reporter)).toHaveLength(1));
    expect((await alertsOf(org.handler)).unread).toBe(2);
  } finally {
    await running.close();
  }
  smtp.answer = () => 250;
  await workAfter(MINUTE);
  const [first, repeat, next] = tries();
  expect(repeat).toMatchObject({ messageId: first.messageId, subject: first.subject });
  expect(next.messageId).not.toBe(first.messageId);
});

test('/me says whether the server sends mail, and refuses a language that it lacks', async () => {
  expect((await org.reporter.call('GET', '/me')).body).toMatchObject({
    sends_mail: true,
    email_alerts: true,
    language: null,
  });
  expect((await org.reporter.call('PATCH', '/me', {})).status).toBe(200);
  expect((await org.reporter.call('PATCH', '/me', { language: 'fi' })).status).toBe(422);
});
