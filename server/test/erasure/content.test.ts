import { randomUUID } from 'node:crypto';
import { ERASED_ID, FULL_AT_EVENTS } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase, sampleReport, tryAction } from '../../../test-support/cases';
import { HOUR, MINUTE } from '../../../test-support/clock';
import { makeOrganisation } from '../../../test-support/organisation';
import { alter } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';
import { download, JPEG, photoForm, upload } from '../../../test-support/upload';
import { verifyFingerprint } from '../../src/audit/verify';
import { sha256 } from '../../src/platform/hash';
import { get, settledCheckpoint, verify } from '../ledger/helpers';
import { erase, tablesWith, tryErasing } from './helpers';

let server, org;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  vi.restoreAllMocks();
  org = await makeOrganisation(server);
});
afterAll(() => server.close());

const asOwner = async (query) => (await server.database.asOwner((db) => query.execute(db))).rows;
const faultsNow = async () => (await verify(server, await settledCheckpoint(server, org.admin))).faults;
const addNote = async (item, note) =>
  succeeded(await org.handler.call('POST', `/cases/${item.id}/notes`, note));

test('every kind of content leaves no trace, and the old fingerprint and checkpoint hold', async () => {
  const report = sampleReport(org, {
    description: 'Zebedee fell in the aisle',
    location_text: 'Quince Road 4',
    lat: 59.123456,
    lng: 18.654321,
  });
  let item = succeeded(await org.reporter.call('POST', '/cases', report));
  const photo = succeeded(await upload(org.reporter, item));
  const once = (text) => ({ text, client_id: randomUUID() });
  item = await act(org.reporter, item, 'comment', once('Zebedee is 19121212-1212'));
  item = await act(org.handler, item, 'take');
  item = await act(org.handler, item, 'hand_back', once('Zebedee is my cousin'));
  await addNote(item, once('Ring Zebedee'));
  item = await act(org.handler, item, 'resolve', once('Zebedee is well'));
  const checkpoint = await settledCheckpoint(server, org.admin);

  const erased = [1, 2, 3, item.last_seq].map((seq) => item.events[seq - 1]);
  const confirmers =
    await asOwner(sql`select key_hash as value from action_receipts where case_id = ${item.id}
    union all select salt::text from case_notes where case_id = ${item.id}`);
  const traces = ['zebedee', 'quince', '59.123456', '18.654321', erased[1].details.photo.sha256];
  traces.push(...erased.map(({ id }) => id), ...confirmers.map(({ value }) => value));
  expect(await tablesWith(server, ...traces)).toEqual([
    'action_receipts',
    'case_events',
    'case_notes',
    'case_texts',
    'cases',
  ]);

  for (const { seq } of erased) await erase(org.admin, item, { seq });
  for (const { id } of item.notes) await erase(org.admin, item, { note_id: id });

  expect(await tablesWith(server, ...traces)).toEqual([]);
  expect(await server.photoStore.get(photo.storage_path)).toBeNull();
  expect((await download(org.reporter, photo)).status).toBe(404);
  expect((await get(org.handler, '/cases?q=zebedee')).items).toEqual([]);
  const after = await readCase(org.reporter, item);
  expect(after).toMatchObject({
    description: '[erased]',
    resolution_note: '[erased]',
    lat: null,
    photo_count: 0,
    photos: [],
  });
  expect(after.events[2]).toEqual({ ...erased[2], id: ERASED_ID, text: '[erased]' });
  expect(after.events.slice(-4).map(({ type, text, details }) => [type, text, details.part])).toEqual(
    ['report', 'photo', 'text', 'closing_note'].map((part) => ['erased', 'Personal data', part]),
  );

  const { faults, erasures } = await verify(server, checkpoint);
  expect([faults, erasures.length]).toEqual([[], 6]);
  expect(await verify(server, await settledCheckpoint(server, org.admin))).toEqual({
    faults: [],
    erasures: [],
  });
  const printed = await server.database.asOwner((db) =>
    verifyFingerprint(db, server.photoStore, item.fingerprint),
  );
  expect(printed).toMatchObject({ seq: item.last_seq, faults: [] });
});

test('a request that is sent again does not bring back what was erased', async () => {
  const report = sampleReport(org, { description: 'Ximena saw the brakes fail' });
  const item = succeeded(await org.reporter.call('POST', '/cases', report));
  const comment = { text: 'Ximena again', client_id: randomUUID() };
  const note = { text: 'Ask Ximena', client_id: randomUUID() };
  const photoId = randomUUID();
  const sendAll = async () => [
    await org.reporter.call('POST', '/cases', report),
    await tryAction(org.reporter, item, 'comment', comment),
    await upload(org.reporter, item, photoForm(JPEG, photoId)),
    await org.handler.call('POST', `/cases/${item.id}/notes`, note),
  ];
  const noteId = (await sendAll())[3].body.id;
  for (const target of [{ seq: 1 }, { seq: 2 }, { seq: 3 }, { note_id: noteId }]) {
    await Promise.all([erase(org.admin, item, target), erase(org.admin, item, target)]);
  }

  expect((await sendAll()).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await readCase(org.admin, item)).toMatchObject({ last_seq: 6, photos: [], notes: { length: 2 } });
  expect(await tablesWith(server, 'ximena')).toEqual([]);
  expect((await tryAction(org.reporter, await reportCase(org), 'comment', comment)).body.code).toBe(
    'client_id_reused',
  );
});

test('only the note that closed the case last is taken from its row, and a reason can be erased too', async () => {
  let item = await act(org.handler, await reportCase(org), 'reject', { text: 'First reason' });
  item = await act(org.handler, item, 'reopen', { text: 'By mistake' });
  item = await act(org.handler, item, 'reject', { text: 'Second reason' });
  const closing = item.last_seq;
  expect(await erase(org.admin, item, { seq: 2, text: 'It named Yorick' })).toMatchObject({
    reject_reason: 'Second reason',
  });
  await erase(org.admin, item, { seq: closing + 1 });
  expect(await erase(org.admin, item, { seq: closing })).toMatchObject({ reject_reason: '[erased]' });
  expect(await tablesWith(server, 'yorick')).toEqual([]);
  expect(await faultsNow()).toEqual([]);
});

test('a full case can be erased from', async () => {
  const item = await reportCase(org);
  await asOwner(sql`update cases set last_seq = ${FULL_AT_EVENTS} where id = ${item.id}`);
  expect(await erase(org.admin, item, { seq: 1 })).toMatchObject({ last_seq: FULL_AT_EVENTS + 1 });
});

test.each([
  [{}, 422, 'invalid_input'],
  [{ seq: 1, note_id: randomUUID() }, 422, 'invalid_input'],
  [{ seq: 1, text: ' a\u200b\u200b\u200b\u200b' }, 422, 'text_required'],
  [{ seq: 2 }, 422, 'nothing_to_erase'],
  [{ seq: 9 }, 404, 'not_found'],
  [{ note_id: randomUUID() }, 404, 'not_found'],
])('%j is refused, and changes nothing', async (target, status, code) => {
  const item = await act(org.handler, await reportCase(org), 'take');
  expect(await tryErasing(org.admin, item, target)).toMatchObject({ status, body: { code } });
  expect((await readCase(org.admin, item)).fingerprint).toBe(item.fingerprint);
});

test("a device is told of the erasures that it may have seen, and a reporter finds no trace of a note's", async () => {
  const item = await act(org.handler, await reportCase(org), 'take');
  const note = await addNote(item, { text: 'For staff' });
  const counts = () =>
    Promise.all(
      [org.handler, org.reporter, org.otherReporter].map(
        async (person) => (await get(person, '/me')).erasures,
      ),
    );
  const before = await readCase(org.reporter, item);

  await erase(org.admin, item, { note_id: note.id });
  await server.app.worker.runUntilIdle('entries');
  expect(await counts()).toEqual([1, 0, 0]);
  expect(await readCase(org.reporter, item)).toEqual(before);
  expect((await get(org.handler, '/alerts')).items).toEqual([]);
  await erase(org.admin, item, { seq: 1 });
  expect(await counts()).toEqual([2, 1, 0]);
});

test('a photo that could not be removed goes later, and /health says so meanwhile', async () => {
  const item = await reportCase(org);
  const [photo, kept] = [
    succeeded(await upload(org.reporter, item)),
    succeeded(await upload(org.reporter, item)),
  ];
  const remove = vi.spyOn(server.photoStore, 'remove').mockRejectedValue(new Error('The store is away'));
  expect((await erase(org.admin, item, { seq: 2 })).photos).toEqual([kept]);
  expect((await download(org.admin, photo)).status).toBe(404);
  expect(await faultsNow()).toEqual([]);
  server.clock.advance(11 * MINUTE);
  await expect(server.app.worker.runUntilIdle('photo_removal')).rejects.toThrow('away');
  expect((await server.call('GET', '/health')).body.behind).toContain('photo_removal');

  remove.mockRestore();
  server.clock.advance(2 * HOUR);
  await server.app.worker.runUntilIdle('photo_removal');
  expect(await server.photoStore.get(photo.storage_path)).toBeNull();
  expect((await download(org.admin, kept)).status).toBe(200);
  expect(await asOwner(sql`select from photo_removals`)).toEqual([]);
});

test('the file of an upload that never reached its case is removed', async () => {
  const put = server.photoStore.put;
  const dying = vi.spyOn(server.photoStore, 'put').mockImplementation(async (key, bytes) => {
    await put(key, bytes);
    throw new Error('The server died');
  });
  expect((await upload(org.reporter, await reportCase(org))).status).toBe(500);
  const [key] = dying.mock.calls[0];
  await server.app.worker.runUntilIdle('photo_removal');
  expect(await server.photoStore.get(key)).not.toBeNull();
  server.clock.advance(HOUR);
  await server.app.worker.runUntilIdle('photo_removal');
  expect(await server.photoStore.get(key)).toBeNull();
});

test.each([
  [
    'blanks a text',
    `update case_events set id = '${ERASED_ID}', text = '[erased]' where seq = 3`,
    /event 3 has been changed/,
  ],
  [
    'writes in an erased event',
    `update case_events set text = 'All is well' where seq = 2`,
    /event 2 has been changed/,
  ],
  ['removes the erased event', `delete from case_events where type = 'erased'`, /event 2 has been changed/],
  [
    'writes in an erased note',
    `update case_notes set text = 'All is well' where salt is null`,
    /note \S+ is not as the recorded/,
  ],
  [
    'blanks a note',
    `update case_notes set text = '[erased]', salt = null, hash = '${sha256('')}' where text = 'Second'`,
    /note \S+ is not as the recorded/,
  ],
])('an owner who %s is found', async (_, change, fault) => {
  const item = await reportCase(org);
  for (const text of ['First', 'Second']) await act(org.reporter, item, 'comment', { text });
  const [note] = [await addNote(item, { text: 'First' }), await addNote(item, { text: 'Second' })];
  await erase(org.admin, item, { seq: 2 });
  await erase(org.admin, item, { note_id: note.id });
  expect(await faultsNow()).toEqual([]);
  await alter(server, `${change} and case_id = '${item.id}'`);
  expect(await faultsNow()).toContainEqual(expect.stringMatching(fault));
});

test('an erased photo that comes back to the store is found', async () => {
  const item = await reportCase(org);
  const photo = succeeded(await upload(org.reporter, item));
  await erase(org.admin, item, { seq: 2 });
  await server.photoStore.put(photo.storage_path, JPEG);
  expect(await faultsNow()).toEqual([expect.stringContaining('was erased, but is in the photo store')]);
});
