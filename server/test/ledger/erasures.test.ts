import { checkRecord, createHttpCaseApi } from '@vehicle-cases/client';
import type { Checkpoint, FullCase } from '@vehicle-cases/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { alter, rebuildLedger } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';
import { upload } from '../../../test-support/upload';
import { verifyFingerprint } from '../../src/audit/verify';
import { logEntry } from '../../src/admin/log';
import { beginErasing } from '../../src/erasure/journal';
import { blankEntries, entriesAbout } from '../../src/erasure/log-entries';
import { anonymise, erase } from '../erasure/helpers';
import { settledCheckpoint, verify } from './helpers';

const server = await startServer();
afterAll(() => server.close());

let org: TestOrganisation;
let subject: FullCase;
let checkpoint: Checkpoint;

beforeEach(async () => {
  org = await makeOrganisation(server);
  subject = await reportCase(org);
  succeeded(await upload(org.reporter, subject));
  subject = await act(org.handler, subject, 'comment', { text: 'Drive on for now' });
  succeeded(await org.handler.call('POST', `/cases/${subject.id}/notes`, { text: 'Parts are too dear' }));
  checkpoint = await settledCheckpoint(server, org.admin);
});

function check(printed?: string | Checkpoint) {
  const api = createHttpCaseApi({ baseUrl: server.url, token: () => org.manager.token });
  return checkRecord(api, subject.id, { withLedger: true, kept: checkpoint, printed });
}

test('with its description, photo, note and reporter erased, a case is sound by its old fingerprint and checkpoint', async () => {
  await erase(org.admin, subject, { seq: 1 });
  const { notes } = await erase(org.admin, subject, { seq: 2 });
  await erase(org.admin, subject, { note_id: notes[0]!.id });
  await anonymise(org.admin, org.reporter);
  const listed = [/report of event 1/, /photo of event 2/, /note \S+ was erased/, /of member \S+ was erased/];
  const expected = { faults: [], erasures: listed.map((erasure) => expect.stringMatching(erasure)) };
  expect(await verify(server, checkpoint)).toEqual(expected);

  const later = await settledCheckpoint(server, org.admin);
  expect(await verify(server, checkpoint)).toEqual(expected);
  expect(await verify(server, later)).toEqual({ faults: [], erasures: [] });
  for (const printed of [subject.fingerprint, checkpoint]) {
    expect(await check(printed)).toEqual({ fault: null, events: 5, waiting: 0, covered: 3, erasedSeq: 2 });
  }
  expect(
    await server.database.asOwner((db) => verifyFingerprint(db, server.photoStore, subject.fingerprint)),
  ).toMatchObject({ seq: 3, erasedSeq: 2, faults: [] });
});

test('changing the actor of an erased event is found by the ledger, and then by the checkpoint', async () => {
  await erase(org.admin, subject, { seq: 3 });
  await settledCheckpoint(server, org.admin);
  await alter(
    server,
    `update case_events set actor_id = '${org.manager.id}' where case_id = '${subject.id}' and seq = 3`,
  );
  expect((await verify(server, checkpoint)).faults).toContainEqual(expect.stringMatching(/event 3 differs/));
  expect(await check()).toEqual({ fault: 'event', seq: 3 });

  await rebuildLedger(server, org.id);
  expect((await verify(server, checkpoint)).faults).toEqual([
    expect.stringMatching(/they give another root/),
  ]);
  expect(await check()).toEqual({ fault: 'kept' });
});

test.each([
  ['names no erasure', 'handler', {}],
  ['records a deleted account', 'handler', { erased: 'account' }],
  ["records another member's erasure", 'reporter', { erased: 'name' }],
] as const)('a name that is blanked under an entry that %s is found', async (_, role, after) => {
  succeeded(await org.admin.call('PATCH', `/members/${org.handler.id}`, { display_name: 'Sample Fitter' }));
  checkpoint = await settledCheckpoint(server, org.admin);
  await server.database.asOwner(async (db) => {
    beginErasing(db);
    const blanked = await blankEntries(db, await entriesAbout(db, org.handler));
    await logEntry(
      db,
      { orgId: org.id, actorId: org.admin.id, now: server.clock.now() },
      {
        subject: 'member',
        subject_id: org[role].id,
        subject_name: 'Former member',
        action: 'anonymised',
        after: { ...after, blanked_ids: blanked.join() },
      },
    );
  });
  expect((await verify(server, checkpoint)).faults).toContainEqual(
    expect.stringMatching(/admin-log entry .* is not as the recorded erasures/),
  );
});
