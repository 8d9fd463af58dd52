import { checkRecord, createHttpCaseApi, type RecordQuestion } from '@vehicle-cases/client';
import { checkpointText, readCheckpoint, type Checkpoint, type FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { alter, rebuildLedger, rewriteCase } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';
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
  ["update case_notes set text = 'Parts ordered' where", { fault: 'note' }],
  ["update case_notes set text = '[erased]', salt = null, hash = '' where", { fault: 'note' }],
  ['delete from case_notes where', { fault: 'removed' }],
])('it finds %s', async (statement, verdict) => {
  await alter(server, `${statement} org_id = '${org.id}'`);
  expect(await check()).toEqual(verdict);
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
