import { checkRecord, createHttpCaseApi, type RecordQuestion } from '@vehicle-cases/client';
import { checkpointText, readCheckpoint, type Checkpoint, type FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { alter, rebuildLedger, rewriteCase } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';
import { upload } from '../../../test-support/upload';
import { appendEntries } from '../../src/ledger/append';
import { chain } from '../audit/published-form';
import { erase } from '../erasure/helpers';
import { get, settledCheckpoint } from './helpers';

const server = await startServer();
afterAll(() => server.close());

let org: TestOrganisation;
let subject: FullCase;
let kept: Checkpoint;

beforeEach(async () => {
  org = await makeOrganisation(server);
  subject = await reportCase(org, { lat: 59 + 1 / 3, lng: 18, description: 'Vänster spegel 🚚 är trasig' });
  subject = await act(org.handler, subject, 'set_severity', { to: 'low', text: 'Only cosmetic' });
  subject = await act(org.reporter, subject, 'comment', { text: 'It fell off' });
  succeeded(await org.handler.call('POST', `/cases/${subject.id}/notes`, { text: 'Parts are too dear' }));
  kept = await settledCheckpoint(server, org.manager);
});

function check(question: Partial<RecordQuestion> = {}, { token } = org.manager) {
  const api = createHttpCaseApi({ baseUrl: server.url, token: () => token });
  return checkRecord(api, subject.id, { withLedger: true, ...question });
}

test('a sound case is sound by what was kept and printed, also while it moves on', async () => {
  await act(org.handler, subject, 'take');
  expect(await check({ kept })).toEqual({
    fault: null,
    events: 5,
    waiting: 2,
    covered: null,
    erasedSeq: null,
  });
  await settledCheckpoint(server, org.manager);
  const typed = checkpointText(kept).toUpperCase().replace(/.{9}/g, '$&\n ');
  for (const printed of [subject.fingerprint, readCheckpoint(typed)!]) {
    expect(await check({ kept, printed })).toMatchObject({ fault: null, waiting: 0, covered: 3 });
  }
});

test('a duplicate and a case that is held and waiting are sound', async () => {
  let main = await reportCase(org, { drivable: false });
  await act(org.handler, subject, 'duplicate', { to: main.id });
  expect(await check()).toMatchObject({ fault: null });
  main = await act(org.handler, await get(org.handler, `/cases/${main.id}`), 'take');
  main = await act(org.handler, main, 'set_severity', { to: 'critical' });
  main = await act(org.handler, main, 'start');
  subject = await act(org.handler, main, 'wait', { until: '2099-03-04' });
  await settledCheckpoint(server, org.manager);
  expect(subject).toMatchObject({ off_road: true, waiting_until: '2099-03-04' });
  expect(await check({ kept })).toMatchObject({ fault: null, waiting: 0 });
});

test("a reporter's check and export use the chain alone", async () => {
  expect(await check({ withLedger: false }, org.reporter)).toMatchObject({
    fault: null,
    events: 3,
    waiting: 0,
  });
  expect(await get(org.reporter, `/cases/${subject.id}/export`)).toMatchObject({ checkpoint: null });
  expect(await get(org.handler, `/cases/${subject.id}/export`)).toMatchObject({ checkpoint: kept });
});

test.each([
  ["update case_events set text = 'Fine' where seq = 2 and", { fault: 'event', seq: 2 }],
  ["update cases set description = 'Only a small scratch' where", { fault: 'row' }],
  ['update cases set lat = 60 where', { fault: 'row' }],
  ['update cases set off_road_since = created_at where', { fault: 'row' }],
  ["update case_notes set text = 'Parts ordered' where", { fault: 'note' }],
  ["update case_notes set text = '[erased]', salt = null, hash = '' where", { fault: 'note' }],
  ['delete from case_notes where', { fault: 'removed' }],
])('it finds %s', async (statement, verdict) => {
  await alter(server, `${statement} org_id = '${org.id}'`);
  expect(await check()).toEqual(verdict);
});

test('it finds a photo that was taken off the case', async () => {
  succeeded(await upload(org.reporter, subject));
  expect(await check()).toMatchObject({ fault: null });
  await alter(server, `delete from photos where case_id = '${subject.id}'`);
  expect(await check()).toEqual({ fault: 'row' });
});

test('it finds an event before an erased one that was rewritten and entered in the ledger anew', async () => {
  const { events } = await erase(org.admin, subject, { seq: 3 });
  await settledCheckpoint(server, org.manager);
  const [, hash] = chain([events[0]!, { ...events[1]!, text: 'Dangerous' }]);
  const second = `where case_id = '${subject.id}' and seq = 2`;
  await alter(
    server,
    `update case_events set text = 'Dangerous', hash = '${hash}' ${second};
    update ledger_entries set case_id = null ${second}`,
  );
  await server.database.asOwner((db) =>
    appendEntries(db, org.id, [{ kind: 'event', case_id: subject.id, seq: 2, entry_id: null }]),
  );
  expect(await check({ kept, printed: kept })).toEqual({ fault: 'event', seq: 2 });
});

test('it finds a dropped event, though the chain is sound', async () => {
  await rewriteCase(server, subject.id, (events) => events.pop());
  expect(await check()).toEqual({ fault: 'removed' });
});

test('the ledger exposes hashes made anew, and what was kept or printed exposes a ledger made anew', async () => {
  await rewriteCase(server, subject.id, (events) => (events[1]!.text = 'Dangerous'));
  expect(await check()).toEqual({ fault: 'event', seq: 2 });

  await rebuildLedger(server, org.id);
  await reportCase(org);
  await settledCheckpoint(server, org.manager);
  expect(await check()).toMatchObject({ fault: null });
  expect(await check({ kept })).toEqual({ fault: 'kept' });
  expect(await check({ printed: kept })).toEqual({ fault: 'checkpoint' });
  expect(await check({ printed: subject.fingerprint })).toEqual({ fault: 'fingerprint' });
  expect(await check({ printed: { ...kept, org_id: subject.id } })).toEqual({ fault: 'organisation' });
});
