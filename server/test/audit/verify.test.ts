import { randomUUID } from 'node:crypto';
import type { FullCase, Photo } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { verifyFingerprint, type FingerprintFinding } from '../../src/audit/verify';
import { auditRecord } from '../../../test-support/audit';
import { upload } from '../../../test-support/upload';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { removalOf, withoutGuards } from './tampering';

let server: TestServer;
let org: TestOrganisation;
let cases: [FullCase, FullCase, FullCase];
let subject: FullCase;
let photo: Photo;
let earlierFaults: string[] = [];

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

beforeEach(async () => {
  earlierFaults = await faults();
  org = await makeOrganisation(server, { name: `Fleet ${randomUUID()}` });
  cases = [await reportCase(org), await reportCase(org, { lat: 59.3293, lng: 1e-7 }), await reportCase(org)];
  subject = await act(org.handler, cases[1], 'set_severity', { to: 'high' });
  subject = await act(org.handler, subject, 'take');
  photo = succeeded(await upload(org.reporter, subject));
  subject = await act(org.reporter, subject, 'comment', { text: 'Parked by the gate' });
});

async function faults(): Promise<string[]> {
  return (await auditRecord(server)).faults;
}

async function newFaults(): Promise<string[]> {
  return (await faults()).filter((fault) => !earlierFaults.includes(fault));
}

function tamper(statements: string): Promise<unknown> {
  return server.database.asOwner((db) => sql.raw(withoutGuards(statements)).execute(db));
}

function about(fault: string): string[] {
  return [`Case #2 of ${org.name} (${subject.id}): ${fault}.`];
}

test('an untouched record is sound', async () => {
  expect(await newFaults()).toEqual([]);
});

describe('with the guards switched off by the owner', () => {
  test.each([
    ["text = 'Nothing to see'", 6],
    ["created_at = created_at + interval '1 millisecond'", 3],
    ["actor_role = 'manager'", 2],
    [`details = jsonb_set(details, '{report,drivable}', 'false')`, 1],
  ])('editing an event (%s) names the case', async (edit, seq) => {
    await tamper(`update case_events set ${edit} where case_id = '${subject.id}' and seq = ${seq}`);
    expect(await newFaults()).toEqual(about(`event ${seq} has been changed or removed`));
  });

  test.each([
    ['seq = 2', 'event 2 has been changed or removed'],
    ['seq = 6', 'its events from 6 onwards are missing'],
    ['true', 'its events from 1 onwards are missing'],
  ])('removing events (%s) names the case', async (which, fault) => {
    await tamper(`delete from case_events where case_id = '${subject.id}' and ${which}`);
    expect(await newFaults()).toEqual(about(fault));
  });

  test.each([
    ["status = 'in_progress'", 'status'],
    ["due_at = due_at + interval '1 day'", 'due_at'],
    ["description = 'Only a small scratch'", 'description'],
    ["lasting_flags = '{reopened}'", 'lasting_flags'],
  ])("changing the case's row (%s) names the case", async (edit, field) => {
    await tamper(`update cases set ${edit} where id = '${subject.id}'`);
    expect(await newFaults()).toEqual(about(`its events give a different ${field}`));
  });

  test.each([0, 1, 2] as const)(
    'removing a whole case (place %i of three) names its number',
    async (place) => {
      await tamper(removalOf(cases[place]));
      expect(await newFaults()).toEqual([`Case #${place + 1} of ${org.name} is missing.`]);
    },
  );

  test('removing every case names them all', async () => {
    await tamper(cases.map(removalOf).join(';'));
    expect(await newFaults()).toEqual([`Cases #1 to #3 of ${org.name} are missing.`]);
  });

  test('removing the counter along with the last case is noticed', async () => {
    await tamper(`${removalOf(cases[2])}; delete from case_counters where org_id = '${org.id}'`);
    expect(await newFaults()).toEqual([`Case #1 of ${org.name} has a number that was never given out.`]);
  });

  test("removing a case's row and its number, but not its events, names it", async () => {
    await tamper(`
      alter table case_events drop constraint case_events_case_id_org_id_fkey;
      delete from cases where id = '${cases[2].id}';
      update case_counters set last_number = 2 where org_id = '${org.id}'`);
    expect(await newFaults()).toEqual([`Case #3 (${cases[2].id}): only its events remain.`]);
  });

  test("removing a photo's row names the case", async () => {
    await tamper(`delete from photos where id = '${photo.id}'`);
    expect(await newFaults()).toEqual(about(`photo ${photo.id} is missing from the database`));
  });

  test.each(['width = 1', "created_at = created_at - interval '1 day'"])(
    "changing a photo's row (%s) names the case",
    async (edit) => {
      await tamper(`update photos set ${edit} where id = '${photo.id}'`);
      expect(await newFaults()).toEqual(about(`photo ${photo.storage_path} has been changed`));
    },
  );

  test.each([
    "update case_texts set folded = 'nothing'",
    'update case_texts set reporter_id = gen_random_uuid()',
    'delete from case_texts',
    'update cases set trigram_bits = 0::bit(128)',
  ])('hiding a case from search (%s) names it', async (statement) => {
    await tamper(`${statement} where org_id = '${org.id}' and number = 2`);
    expect(await newFaults()).toEqual(about('its text for search has been changed or removed'));
  });

  test('slipping in a photo names the case', async () => {
    const id = randomUUID();
    const row = { ...photo, id, org_id: org.id, client_id: randomUUID() };
    await server.database.asOwner((db) => db.insertInto('photos').values(row).execute());
    expect(await newFaults()).toEqual(about(`photo ${id} has no event`));
  });
});

test("changing a photo's bytes names the case", async () => {
  const bytes = (await server.photoStore.get(photo.storage_path)) ?? Buffer.alloc(0);
  await server.photoStore.put(photo.storage_path, Buffer.concat([bytes, Buffer.from([0])]));
  expect(await newFaults()).toEqual(about(`photo ${photo.storage_path} has been changed`));
});

test("removing a photo's file names the case", async () => {
  await server.photoStore.remove(photo.storage_path);
  expect(await newFaults()).toEqual(about(`photo ${photo.storage_path} is missing from the photo store`));
});

describe('a printed fingerprint', () => {
  function lookUp(hash: string): Promise<FingerprintFinding | null> {
    return server.database.asOwner((db) => verifyFingerprint(db, server.photoStore, hash));
  }

  test('is still found after the case has moved on', async () => {
    expect(await lookUp(cases[1].fingerprint)).toMatchObject({ seq: 1, lastSeq: 6, faults: [] });
  });

  test('comes with the faults of its case', async () => {
    await tamper(`update case_events set text = 'Fine' where case_id = '${subject.id}' and seq = 2`);
    expect(await lookUp(subject.fingerprint)).toMatchObject({
      faults: about('event 2 has been changed or removed'),
    });
  });

  test('exposes a removal that leaves no other trace', async () => {
    await tamper(
      `${removalOf(cases[2])}; update case_counters set last_number = 2 where org_id = '${org.id}'`,
    );
    expect(await newFaults()).toEqual([]);
    expect(await lookUp(cases[2].fingerprint)).toBeNull();
  });
});
