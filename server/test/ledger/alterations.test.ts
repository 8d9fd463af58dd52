import type { Checkpoint, FullCase, Photo } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { DAY, MINUTE } from '../../../test-support/clock';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { alter, rebuildLedger, rewriteCase } from '../../../test-support/owner';
import { startServer } from '../../../test-support/server';
import { upload } from '../../../test-support/upload';
import { sha256 } from '../audit/published-form';
import { get, settledCheckpoint, verify } from './helpers';

const server = await startServer();
afterAll(() => server.close());

let org: TestOrganisation;
let subject: FullCase;
let newest: FullCase;
let photo: Photo;
let checkpoint: Checkpoint;

beforeEach(async () => {
  org = await makeOrganisation(server);
  subject = await reportCase(org);
  photo = succeeded(await upload(org.reporter, subject));
  subject = await act(org.reporter, subject, 'comment', { text: 'The pedal goes to the floor' });
  subject = await act(org.handler, subject, 'comment', { text: 'Drive on for now' });
  succeeded(await org.handler.call('POST', `/cases/${subject.id}/notes`, { text: 'Parts are too dear' }));
  succeeded(await org.admin.call('PATCH', `/members/${org.handler.id}`, { display_name: 'Sample Fitter' }));
  succeeded(await org.admin.call('PUT', '/sla', { critical: 8, high: 24, medium: 72, low: 168 }));
  newest = await reportCase(org);
  checkpoint = await settledCheckpoint(server, org.admin);
});

/** All that can be checked of this organisation without a checkpoint from before. */
async function faultsWithoutCheckpoint(): Promise<string[]> {
  return (await verify(server, { org_id: org.id, size: 0, root: sha256('') })).faults;
}

const inOrg = (statement: string) => alter(server, `${statement} org_id = '${org.id}'`);
const rewrite = (edit: Parameters<typeof rewriteCase>[2]) => rewriteCase(server, subject.id, edit);

const ALTERATIONS: [string, () => Promise<unknown>, RegExp][] = [
  [
    'change a text',
    () => rewrite((events) => (events[3]!.text = 'Stop at once')),
    /Case #1 .* event 4 differs/,
  ],
  [
    'change a description',
    () =>
      rewrite(
        ([first]) => first?.type === 'created' && (first.details.report.description = 'A small scratch'),
      ),
    /Case #1 .* event 1 differs/,
  ],
  [
    'change a time',
    () => rewrite((events) => (events[3]!.created_at = '2031-01-01T00:00:00.000Z')),
    /event 4 differs/,
  ],
  ['change an actor', () => rewrite((events) => (events[3]!.actor_id = org.manager.id)), /event 4 differs/],
  [
    'swap a photo',
    async () => {
      const bytes = Buffer.from('another picture');
      await server.photoStore.put(photo.storage_path, bytes);
      await rewrite(
        ([, added]) => added?.type === 'photo_added' && (added.details.photo.sha256 = sha256(bytes)),
      );
    },
    /event 2 differs/,
  ],
  [
    'blank a text with no erased event',
    () => rewrite((events) => (events[2]!.text = null)),
    /event 3 differs/,
  ],
  [
    'drop the newest event',
    () => rewrite((events) => events.pop()),
    /is event 4 of case .*, which has been removed/,
  ],
  [
    'drop the newest case and turn the counter back',
    () =>
      alter(
        server,
        `delete from case_events where case_id = '${newest.id}'; delete from cases where id = '${newest.id}';
        delete from case_texts where org_id = '${org.id}' and number = 2;
        update case_counters set last_number = 1 where org_id = '${org.id}'`,
      ),
    /is event 1 of case .*, which has been removed/,
  ],
  ['drop a note', () => inOrg('delete from case_notes where'), /is note .*, which has been removed/],
  [
    'change a note',
    () => inOrg("update case_notes set text = 'Parts ordered' where"),
    /Case #1 .* note .* differs/,
  ],
  [
    'drop an admin-log entry',
    () => inOrg("delete from admin_log where subject = 'sla' and"),
    /is admin-log entry .*, which has been removed/,
  ],
  [
    'change an admin-log entry',
    () => inOrg(`update admin_log set before = '{"critical": 8}' where subject = 'sla' and`),
    /admin-log entry .* differs/,
  ],
  [
    'change a past name',
    () =>
      inOrg(
        `update name_history set name = 'Somebody Else' where subject_id = '${org.handler.id}' and since is null and`,
      ),
    /name .* differs/,
  ],
  [
    'change a past name in the admin log',
    () =>
      inOrg(`update admin_log set before = '{"display_name": "Somebody Else"}' where subject = 'member' and`),
    /admin-log entry .* differs/,
  ],
];

test('an untouched record holds its checkpoint, also as it grows and while entries are on their way', async () => {
  await act(org.handler, subject, 'take');
  expect(await verify(server, checkpoint)).toEqual({ faults: [], erasures: [] });
  expect((await settledCheckpoint(server, org.admin)).size).toBeGreaterThan(checkpoint.size);
  expect(await verify(server, checkpoint)).toEqual({ faults: [], erasures: [] });
});

describe("with the triggers off and the case's hashes made anew", () => {
  test.each(ALTERATIONS)('%s', async (_, alteration, fault) => {
    await alteration();
    expect(await faultsWithoutCheckpoint()).toEqual([expect.stringMatching(fault)]);
    expect((await verify(server, checkpoint)).faults.at(-1)).toMatch(/no longer has the checkpoint's/);

    // With the ledger made anew as well, and grown past its old size, only the checkpoint shows it.
    await rebuildLedger(server, org.id);
    await reportCase(org);
    await settledCheckpoint(server, org.admin);
    expect(await faultsWithoutCheckpoint()).toEqual([]);
    expect((await verify(server, checkpoint)).faults).toEqual([
      expect.stringMatching(/they give another root/),
    ]);
  });
});

test.each(['null', `'2000-01-01'`])('a past name that is added with the date %s is found', async (since) => {
  const add = (name: string, time: string) =>
    `insert into name_history (id, org_id, subject, subject_id, name, since)
    values (gen_random_uuid(), '${org.id}', 'member', '${org.handler.id}', '${name}', ${time});`;
  await server.database.asOwner((db) =>
    sql.raw(add('Somebody Else', since) + add('Sample Fitter', `'2999-01-01'`)).execute(db),
  );
  const { events } = await get<FullCase>(org.manager, `/cases/${subject.id}`);
  expect(events[3]!.actor_name_then).toBe('Somebody Else');
  const faults = [expect.stringMatching(/added after the checkpoint, but dated before it/)];
  expect((await verify(server, checkpoint)).faults).toEqual(faults);
  await settledCheckpoint(server, org.admin);
  expect((await verify(server, checkpoint)).faults).toEqual(faults);
});

test('renames and new names after a checkpoint are no fault', async () => {
  for (const [place, wait] of [0, MINUTE, DAY].entries()) {
    server.clock.advance(wait);
    succeeded(
      await org.admin.call('PATCH', `/members/${org.handler.id}`, { display_name: `Fitter ${place}` }),
    );
    succeeded(await org.admin.call('POST', '/depots', { name: `Yard ${place}` }));
    await reportCase(org);
    expect((await verify(server, checkpoint)).faults).toEqual([]);
    await settledCheckpoint(server, org.admin);
  }
});

test('a ledger that is rebuilt in another order fails its checkpoint', async () => {
  await rebuildLedger(server, org.id, 'desc');
  expect((await verify(server, checkpoint)).faults).toEqual([
    expect.stringMatching(/they give another root/),
  ]);
});

test.each([
  ['delete from ledger_entries where position = 2 and', /Entry 2 of the ledger .* is missing/],
  [
    "update ledger_entries set hashes = substring(hashes for 32) || sha256('') where position = 2 and",
    /The tree of the ledger .* has been changed/,
  ],
  [
    "delete from ledger_entries where kind = 'event' and seq = 1 and position > 3 and",
    /event 1 is not in the ledger/,
  ],
])('an altered ledger is a fault (%s)', async (statement, fault) => {
  await inOrg(statement);
  expect(await faultsWithoutCheckpoint()).toContainEqual(expect.stringMatching(fault));
});

test('a ledger that is emptied and passed off as still being filled fails its checkpoint', async () => {
  await inOrg('delete from ledger_entries where');
  await alter(server, `insert into ledger_backfills values ('${org.id}', 0, 2)`);
  expect((await verify(server, checkpoint)).faults.at(-1)).toMatch(/its ledger has only 0/);
});

test('a checkpoint of an organisation that is gone is a fault', async () => {
  const org_id = subject.id;
  expect((await verify(server, { ...checkpoint, org_id })).faults).toEqual([
    `No organisation has the id ${org_id}.`,
  ]);
});
