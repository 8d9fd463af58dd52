import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { DAY, MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { photoForm, upload } from '../../../test-support/upload';
import { soon, watch } from '../live/watch';
import { caseIn, listed, numbers, oneTo } from './helpers';

const server = await startServer();
let org;
beforeEach(async () => {
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const text = 'As agreed';
const addNote = (by, { id }, body) => by.call('POST', `/cases/${id}/notes`, body);

describe('correct', () => {
  test('an odometer reading shows before and after, and the report stays as it was sent', async () => {
    const reported = await reportCase(org, { odometer_km: 301464 });
    const corrected = await act(org.handler, reported, 'correct', { text, odometer_km: 154754 });
    expect(corrected).toMatchObject({ odometer_km: 154754, flags: [], created_at: reported.created_at });
    expect(corrected.events.map(({ details }) => details)).toMatchObject([
      { report: { odometer_km: 301464 } },
      { before: { odometer_km: 301464 }, after: { odometer_km: 154754 } },
    ]);
  });

  test('a new vehicle brings its depot unless one is named, and takes over the hold', async () => {
    const [[north, south], [first, , third]] = [org.depots, org.vehicles];
    const moved = await act(org.handler, await reportCase(org, { drivable: false }), 'correct', {
      text,
      vehicle_id: third.id,
    });
    expect(moved).toMatchObject({
      depot_id: south.id,
      off_road: true,
      flags: ['released_unrepaired', 'transferred'],
    });
    expect(Object.values(moved.events[1].names).sort()).toEqual(['ABC-123', 'North', 'South', 'ÅÄÖ-789']);
    expect([
      await numbers(org.handler, `vehicle=${first.id}`),
      await numbers(org.handler, `depot=${south.id}`),
    ]).toEqual([[], [1]]);

    const stayed = await act(org.handler, await reportCase(org), 'correct', {
      text,
      vehicle_id: third.id,
      depot_id: north.id,
    });
    expect(stayed).toMatchObject({ vehicle_id: third.id, depot_id: north.id, flags: [] });
  });

  test('needs a field, and a retry with another value is no retry', async () => {
    const reported = await reportCase(org);
    const client_id = randomUUID();
    const send = async (fields) =>
      (await tryAction(org.handler, reported, 'correct', { text, client_id, ...fields })).body;
    expect((await send({})).code).toBe('invalid_input');
    expect([(await send({ odometer_km: 1 })).last_seq, (await send({ odometer_km: 1 })).last_seq]).toEqual([
      2, 2,
    ]);
    expect((await send({ odometer_km: 2 })).code).toBe('client_id_reused');
  });
});

describe('duplicates', () => {
  const mark = async (duplicate, main) =>
    act(org.handler, await readCase(org.handler, duplicate), 'duplicate', { to: main.id });
  const close = async (main, type) =>
    act(org.handler, await readCase(org.handler, main), type, { text: 'Secret remedy' });

  test('its reporter hears what became of the main case, and sees nothing else of it', async () => {
    const main = await act(
      org.handler,
      await reportCase(org, { description: 'Words of the first driver' }),
      'take',
    );
    const duplicate = await mark(
      await reportCase(org, { description: 'Words of the second' }, org.otherReporter),
      main,
    );
    expect(duplicate).toMatchObject({
      status: 'rejected',
      reject_reason: 'Already reported',
      main_case: { number: 1 },
    });
    expect((await readCase(org.handler, main)).duplicates).toMatchObject([
      { number: 2, description: 'Words of the second' },
    ]);
    expect(JSON.stringify(await readCase(org.reporter, main))).not.toMatch(
      new RegExp(`${duplicate.id}|second|Olof`),
    );

    const outcomes = [];
    for (const type of ['resolve', 'reopen', 'reject']) {
      await close(main, type);
      outcomes.push((await listed(org.otherReporter))[0].main_case_outcome);
    }
    const seen = await readCase(org.otherReporter, duplicate);
    expect(outcomes).toEqual(['resolved', null, 'rejected']);
    expect(seen.main_case).toBeNull();
    expect(JSON.stringify(seen)).not.toMatch(/Secret|first driver|Rita/);
  });

  test('the hold and its own duplicates pass to the main case, and reopening undoes the link', async () => {
    const oldest = await reportCase(org, { drivable: false });
    server.clock.advance(MINUTE);
    const [middle, main] = [await reportCase(org), await reportCase(org, { drivable: false })];
    await mark(oldest, middle);
    expect(await mark(middle, main)).toMatchObject({ off_road: false, flags: [] });
    const merged = await readCase(org.handler, main);
    expect(merged).toMatchObject({
      off_road_since: oldest.created_at,
      flags: [],
      duplicates: [{ number: 1 }, { number: 2 }],
    });

    const refused = await tryAction(org.handler, merged, 'correct', { text, vehicle_id: org.vehicles[1].id });
    expect([refused.status, Object.keys(refused.body.fields)]).toEqual([422, ['vehicle_id']]);
    expect(await close(oldest, 'reopen')).toMatchObject({ duplicate_of: null, off_road: true });
    const { body } = await org.manager.call('GET', '/overview');
    expect([body.duplicates, body.counts.rejected]).toEqual([1, 0]);
  });

  test('the main case is another open case on the same vehicle', async () => {
    const subject = await reportCase(org);
    const elsewhere = await reportCase(org, { vehicle_id: org.vehicles[1].id });
    const foreign = await reportCase(await makeOrganisation(server));
    for (const { id } of [subject, elsewhere, foreign, await caseIn(org, 'resolved')]) {
      expect((await tryAction(org.handler, subject, 'duplicate', { to: id })).body.fields).toHaveProperty(
        'to',
      );
    }
  });
});

test('only the assignee hands back; the reason is a note, and the flag lasts until a reassignment', async () => {
  const assigned = await caseIn(org, 'assigned');
  expect((await tryAction(org.manager, assigned, 'hand_back', { text })).status).toBe(403);
  const back = await act(org.handler, assigned, 'hand_back', { text: 'On sick leave' });
  expect(back).toMatchObject({
    assignee_id: org.handler.id,
    flags: ['needs_owner'],
    notes: [{ text: 'On sick leave' }],
  });
  expect(JSON.stringify(await readCase(org.reporter, back))).not.toContain('sick');
  expect((await act(org.manager, back, 'assign', { to: org.admin.id })).flags).toEqual([]);
});

test('a case that waits beyond its date has stalled, until work resumes', async () => {
  server.clock.set('2027-03-01T10:00:00Z');
  org = await makeOrganisation(server);
  const waiting = await act(org.handler, await caseIn(org, 'in_progress', 'low'), 'wait', {
    until: '2027-03-02',
  });
  server.clock.advance(DAY);
  expect(await readCase(org.handler, waiting)).toMatchObject({ waiting_until: '2027-03-02', flags: [] });
  server.clock.set('2027-03-02T23:00:00Z');
  expect(await numbers(org.handler, 'flag=stalled')).toEqual([1]);
  expect(await act(org.handler, waiting, 'start')).toMatchObject({ waiting_until: null, flags: [] });
});

describe('notes', () => {
  test('leave no trace for the reporter', async () => {
    const reported = await reportCase(org);
    const seen = () =>
      Promise.all([
        readCase(org.reporter, reported),
        listed(org.reporter),
        listed(org.reporter, 'q=insurer'),
      ]);
    const before = await seen();
    const [own, staff] = [await watch(server, org.reporter), await watch(server, org.manager)];
    await reportCase(org, { vehicle_id: org.vehicles[2].id }, org.otherReporter);
    await soon(() => expect(staff.cases().at(-1)?.id ?? reported.id).not.toBe(reported.id));
    const [ownBefore, staffBefore] = [own.cases().length, staff.cases().length];

    expect((await addNote(org.handler, reported, { text: 'Ask the insurer' })).status).toBe(201);
    await soon(() => expect(staff.cases()).toHaveLength(staffBefore + 1));
    expect([await seen(), own.cases().length]).toEqual([before, ownBefore]);
    expect((await readCase(org.manager, reported)).notes).toMatchObject([
      { text: 'Ask the insurer', author_name: 'Hanna Handler' },
    ]);
  });

  test('are written once for a client_id, and need text', async () => {
    const [reported, client_id] = [await reportCase(org), randomUUID()];
    const answers = await Promise.all(
      oneTo(3).map(() => addNote(org.handler, reported, { text, client_id })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await addNote(org.handler, reported, { text: 'Other', client_id })).body.code).toBe(
      'client_id_reused',
    );
    expect((await addNote(org.handler, reported, { text: '\u200b' })).body.code).toBe('text_required');
    expect((await readCase(org.handler, reported)).notes).toHaveLength(1);
  });
});

test("staff add 24 work photos apart from the report's, and the reporter sees them", async () => {
  const closed = await caseIn(org, 'resolved');
  const addWorkPhoto = () => {
    const form = photoForm();
    form.append('kind', 'work');
    return upload(org.handler, closed, form);
  };
  for (let round = 0; round < 24; round++) expect((await addWorkPhoto()).body.kind).toBe('work');
  expect((await addWorkPhoto()).body.code).toBe('too_many_photos');
  expect((await upload(org.reporter, closed)).body.kind).toBe('report');
  expect((await readCase(org.reporter, closed)).photos).toHaveLength(25);
});
