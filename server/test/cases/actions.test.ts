import { randomUUID } from 'node:crypto';
import { firstBrokenLink, replay } from '@vehicle-cases/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { sha256 } from '../../src/platform/hash';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { DAY, HOUR } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { caseIn, deactivate, numbers } from './helpers';

const server = await startServer();
let org: TestOrganisation;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

describe('conflicts', () => {
  test('acting at once succeeds, and a second action on the same version is stale', async () => {
    const read = await readCase(org.handler, await reportCase(org));
    const first = await tryAction(org.handler, read, 'take');
    const second = await tryAction(org.handler, read, 'set_severity', { to: 'low' });

    expect(first.status).toBe(200);
    expect([second.status, second.body]).toEqual([
      409,
      { code: 'stale', message: 'Case changed by someone else' },
    ]);
  });

  test('a comment is never stale, but makes an earlier version so', async () => {
    const old = await reportCase(org);
    const taken = await act(org.handler, old, 'take');
    await act(org.reporter, old, 'comment', { text: 'It also leaks oil' });

    expect((await tryAction(org.handler, taken, 'resolve', { text: 'Fixed it' })).status).toBe(409);
  });

  test('checks run in order: session, shape, visibility, reporter, stale, reassigning, rules', async () => {
    const old = await reportCase(org);
    const current = await act(org.manager, old, 'take');
    const assign = { to: org.reporter.id };
    const answers = [
      await server.call('POST', `/cases/${old.id}/actions`, { type: 'fly' }),
      await tryAction(org.otherReporter, old, 'assign', { to: 'nobody' }),
      await tryAction(org.otherReporter, old, 'assign', assign),
      await tryAction(org.reporter, old, 'assign', assign),
      await tryAction(org.handler, old, 'assign', assign),
      await tryAction(org.handler, current, 'assign', assign),
      await tryAction(org.manager, current, 'assign', assign),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
      '401 unauthenticated',
      '422 invalid_input',
      '404 not_found',
      '403 forbidden',
      '409 stale',
      '403 forbidden',
      '422 invalid_assignee',
    ]);
  });
});

describe('a client_id', () => {
  test('sent again gives the case as it now is, with no new event', async () => {
    const reported = await reportCase(org);
    const client_id = randomUUID();
    const taken = await act(org.handler, reported, 'take', { client_id });
    const rated = await act(org.manager, taken, 'set_severity', { to: 'low' });

    expect(await act(org.handler, reported, 'take', { client_id })).toEqual(rated);
  });

  test('is refused for another case, action or text, and is free for another member', async () => {
    const [first, second] = [await reportCase(org), await reportCase(org)];
    const sent = { client_id: randomUUID(), text: 'On my way' };
    const commented = await act(org.handler, first, 'comment', sent);
    const answers = [
      await tryAction(org.handler, second, 'comment', sent),
      await tryAction(org.handler, commented, 'take', sent),
      await tryAction(org.handler, commented, 'comment', { ...sent, text: 'Delayed' }),
    ];

    expect(answers.map(({ body }) => body.code)).toEqual(Array(3).fill('client_id_reused'));
    expect((await act(org.reporter, commented, 'comment', sent)).last_seq).toBe(3);
  });

  test('is not used up by a refusal', async () => {
    const taken = await caseIn(org, 'assigned');
    const client_id = randomUUID();
    await tryAction(org.handler, taken, 'resolve', { client_id });

    expect((await act(org.handler, taken, 'resolve', { client_id, text: 'Fixed it' })).status).toBe(
      'resolved',
    );
  });
});

describe('rules', () => {
  test.each(['new', 'assigned'] as const)(
    'work on an unrated %s case asks for a severity',
    async (status) => {
      const { body } = await tryAction(org.handler, await caseIn(org, status, null), 'start');
      expect(body.code).toBe('severity_required');
    },
  );

  test.each([undefined, '', '  four  ', '🔧🔧🔧🔧', '\u200b'.repeat(5), 'four\u200e'])(
    'closing with the text %j is refused',
    async (text) => {
      const taken = await caseIn(org, 'assigned');
      for (const type of ['resolve', 'reject'] as const) {
        const { status, body } = await tryAction(org.handler, taken, type, { text });
        expect([status, body.code]).toEqual([422, 'text_required']);
      }
    },
  );

  test('the same severity or assignee again writes nothing', async () => {
    const taken = await caseIn(org, 'assigned');
    expect(await act(org.manager, taken, 'set_severity', { to: 'high' })).toEqual(taken);
    expect(await act(org.manager, taken, 'assign', { to: org.handler.id })).toEqual(taken);
  });

  test('a case can be reopened for exactly 14 days', async () => {
    const [first, second] = [await caseIn(org, 'resolved'), await caseIn(org, 'rejected')];
    server.clock.advance(14 * DAY);
    expect((await tryAction(org.handler, first, 'reopen')).status).toBe(200);
    server.clock.advance(1);
    expect((await tryAction(org.handler, second, 'reopen')).body.code).toBe('reopen_expired');
  });

  test('reopening on day 10 clears the closing, keeps the deadline and the assignee, and is overdue', async () => {
    const taken = await caseIn(org, 'assigned');
    server.clock.advance(2 * HOUR);
    const resolved = await act(org.handler, taken, 'resolve', { text: 'New pads' });
    server.clock.advance(10 * DAY);

    expect(resolved).toMatchObject({ resolution_note: 'New pads', closed_at: expect.any(String) });
    expect(await act(org.manager, resolved, 'reopen')).toMatchObject({
      closed_at: null,
      resolution_note: null,
      due_at: taken.due_at,
      assignee_id: org.handler.id,
      overdue: true,
      flags: ['overdue', 'stalled', 'reopened'],
    });
  });

  test('a deactivated member’s open cases need an owner, and nothing goes to them', async () => {
    const [open, resolved, fresh] = [
      await caseIn(org, 'waiting'),
      await caseIn(org, 'resolved'),
      await reportCase(org),
    ];
    await deactivate(server, org.handler);

    expect(await numbers(org.manager, 'flag=needs_owner')).toEqual([open.number]);
    expect((await tryAction(org.manager, fresh, 'assign', { to: org.handler.id })).body.code).toBe(
      'invalid_assignee',
    );
    expect((await act(org.manager, resolved, 'reopen')).assignee_id).toBe(org.manager.id);
  });
});

describe('deadlines', () => {
  test('a case of 08:00 rated low, then critical at 13:00, was due at 12:00 and shows both deadlines', async () => {
    server.clock.set('2026-03-02T08:00:00Z');
    org = await makeOrganisation(server);
    const low = await caseIn(org, 'new', 'low');
    server.clock.advance(5 * HOUR);
    const critical = await act(org.handler, low, 'set_severity', { to: 'critical' });

    expect(critical).toMatchObject({ due_at: '2026-03-02T12:00:00.000Z', overdue: true });
    expect(critical.events.slice(1).map(({ to_value, details }) => [to_value, details])).toEqual([
      ['low', { from_due_at: null, to_due_at: '2026-03-09T08:00:00.000Z' }],
      ['critical', { from_due_at: '2026-03-09T08:00:00.000Z', to_due_at: '2026-03-02T12:00:00.000Z' }],
    ]);
  });

  test('longer SLA hours erase no breach, and apply to the next rating', async () => {
    const earlier = await caseIn(org, 'assigned');
    server.clock.advance(30 * HOUR);
    await server.database.asMember(org.admin, (db) =>
      db.updateTable('sla_settings').set({ high: 48 }).execute(),
    );
    const later = await caseIn(org, 'new');

    expect(await readCase(org.handler, earlier)).toMatchObject({ due_at: earlier.due_at, overdue: true });
    expect(Date.parse(later.due_at!) - Date.parse(later.created_at)).toBe(48 * HOUR);
  });

  test('undrivable damage is suggested as high, and a first rating that differs records it', async () => {
    const reported = await reportCase(org, { category_id: org.categories.damage.id, drivable: false });
    const rated = await act(org.handler, reported, 'set_severity', { to: 'low' });

    expect(reported).toMatchObject({ severity: null, suggested_severity: 'high' });
    expect(rated.events[1]?.details.suggested).toBe('high');
  });
});

test('the events of a long history name people, form one chain, and lead to the stored row', async () => {
  let shown = await reportCase(org, { lat: 0.1 + 0.2, lng: 18 });
  shown = await act(org.handler, shown, 'take', { text: 'Nearby' });
  shown = await act(org.manager, shown, 'assign', { to: org.admin.id });
  shown = await act(org.admin, shown, 'reject', { text: 'No fault found' });
  server.clock.advance(HOUR);
  shown = await act(org.reporter, shown, 'comment', { text: 'It is back' });
  const { id, events } = await act(org.handler, shown, 'reopen');
  const row = await server.database.asOwner((db) =>
    db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );

  expect(
    events.map((event) => [event.type, event.actor_name, event.from_name, event.to_name, event.text]),
  ).toEqual([
    ['created', 'Rita Reporter', null, null, null],
    ['assigned', 'Hanna Handler', null, 'Hanna Handler', 'Nearby'],
    ['status_changed', 'Hanna Handler', null, null, null],
    ['assigned', 'Mats Manager', 'Hanna Handler', 'Ada Admin', null],
    ['status_changed', 'Ada Admin', null, null, 'No fault found'],
    ['comment', 'Rita Reporter', null, null, 'It is back'],
    ['reopened', 'Hanna Handler', null, null, null],
  ]);
  expect(firstBrokenLink(events, sha256)).toBeNull();
  expect(row).toEqual({
    ...replay(events),
    priority: 2,
    due_order: expect.any(String),
    trigram_bits: expect.any(String),
  });
});
