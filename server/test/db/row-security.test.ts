import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import type { Person } from '../../../test-support/person';
import { startServer } from '../../../test-support/server';

const server = await startServer();
afterAll(() => server.close());

/** An organisation with a row in every table, and a case from each of its two reporters. */
async function busyOrganisation(): Promise<TestOrganisation & { caseIds: string[] }> {
  const org = await makeOrganisation(server);
  const stored = { org_id: org.id, created_at: org.created_at };
  const caseIds: string[] = [];
  for (const reporter of [org.reporter, org.otherReporter]) {
    const reported = await reportCase(org, {}, reporter);
    await act(reporter, reported, 'comment', { text: 'Still there', client_id: randomUUID() });
    await org.handler.call('POST', `/cases/${reported.id}/notes`, { text: 'For staff' });
    const photo = { id: randomUUID(), client_id: randomUUID(), storage_path: 'a.jpg', width: 1, height: 1 };
    await server.database.asOwner((db) =>
      db
        .insertInto('photos')
        .values({ ...stored, ...photo, case_id: reported.id })
        .execute(),
    );
    caseIds.push(reported.id);
  }
  await server.database.asOwner(async (db) => {
    const invite = { code: randomUUID(), role: 'admin', expires_at: org.created_at, uses_left: 1 } as const;
    const entry = { id: randomUUID(), subject: 'sla', subject_name: 'SLA', action: 'changed' } as const;
    await db
      .insertInto('invites')
      .values({ ...stored, ...invite })
      .execute();
    await db
      .insertInto('admin_log')
      .values({ ...stored, ...entry })
      .execute();
    const receipt = {
      org_id: org.id,
      client_id: randomUUID(),
      subject: 'invite',
      row_key: invite.code,
    } as const;
    await db
      .insertInto('admin_receipts')
      .values([org.admin, org.manager].map(({ id }) => ({ ...receipt, member_id: id })))
      .execute();
  });
  await server.database.asOwner((db) =>
    db
      .insertInto('api_keys')
      .values({ ...stored, member_id: org.manager.id, token_hash: randomUUID(), created_by: org.admin.id })
      .execute(),
  );
  return { ...org, caseIds };
}

const org = await busyOrganisation();
const other = await busyOrganisation();
await server.app.worker.runUntilIdle('entries');
const [ownCase, colleaguesCase] = org.caseIds;

async function raw(person: Person, statement: string): Promise<unknown[]> {
  return (await server.database.asMember(person, (db) => sql.raw(statement).execute(db))).rows;
}

const { size: ledgerSize } = (await org.handler.call<{ size: number }>('GET', '/audit/checkpoint')).body;
const DENIED = 'denied';

// How many rows a query with no filter gives to a reporter, a handler and an admin.
const VISIBLE: Record<string, (number | typeof DENIED)[]> = {
  organisations: [1, 1, 1],
  sla_settings: [1, 1, 1],
  depots: [2, 2, 2],
  vehicles: [3, 3, 3],
  categories: [3, 3, 3],
  members: [5, 5, 5],
  case_counters: [1, 1, 1],
  cases: [1, 2, 2],
  case_texts: [1, 2, 2],
  case_events: [2, 4, 4],
  case_notes: [DENIED, 2, 2],
  photos: [1, 2, 2],
  action_receipts: [1, 0, 0],
  pending_entries: [DENIED, DENIED, DENIED],
  invites: [DENIED, DENIED, 1],
  api_keys: [DENIED, DENIED, 1],
  admin_log: [DENIED, DENIED, 1],
  admin_receipts: [DENIED, DENIED, 1],
  deactivated_sessions: [DENIED, DENIED, DENIED],
  alerts: [0, 2, 2],
  ledger_entries: [DENIED, ledgerSize, ledgerSize],
  ledger_backfills: [DENIED, DENIED, DENIED],
  ledger_queue: [DENIED, DENIED, DENIED],
  checkpoint_mails: [DENIED, DENIED, DENIED],
  name_history: [13, 13, 13],
  erasures: [DENIED, DENIED, DENIED],
  photo_removals: [DENIED, DENIED, DENIED],
  alert_timers: [DENIED, DENIED, DENIED],
  mail_items: [DENIED, DENIED, DENIED],
  mailboxes: [DENIED, DENIED, DENIED],
  users: [DENIED, DENIED, DENIED],
  sessions: [DENIED, DENIED, DENIED],
  sign_in_attempts: [DENIED, DENIED, DENIED],
  used_id_tokens: [DENIED, DENIED, DENIED],
  invite_failures: [DENIED, DENIED, DENIED],
  photo_store: [DENIED, DENIED, DENIED],
  migrations: [DENIED, DENIED, DENIED],
};

test('a query with no filter gives each role only its own rows, in every table', async () => {
  const tables = (await raw(org.admin, `select tablename from pg_tables where schemaname = 'public'`)) as {
    tablename: string;
  }[];
  const seen: Record<string, unknown[]> = {};
  for (const { tablename } of tables) {
    seen[tablename] = await Promise.all(
      [org.reporter, org.handler, org.admin].map((person) =>
        raw(person, `select 1 from ${tablename}`).then(
          (rows) => rows.length,
          (error: Error) => (error.message.includes('permission denied') ? DENIED : error.message),
        ),
      ),
    );
  }
  expect(seen).toEqual(VISIBLE);
  expect(await raw(org.reporter, 'select id from cases')).toEqual([{ id: ownCase }]);
});

test('only admins read emails', async () => {
  await expect(raw(org.manager, 'select email from members')).rejects.toThrow('permission denied');
  expect(await raw(org.admin, 'select email from members')).toHaveLength(5);
});

test('the functions that run as the owner keep the same limits', async () => {
  const search = `select * from cases_with_text('brakes') number order by 1`;
  const place = async (person: Person, id?: string): Promise<unknown> =>
    (await raw(person, `select queue_position from queue_place('${id}', false)`))[0];

  expect(await raw(org.otherReporter, search)).toEqual([{ number: 2 }]);
  expect(await raw(org.handler, search)).toEqual([{ number: 1 }, { number: 2 }]);
  expect(await place(org.otherReporter, colleaguesCase)).toEqual({ queue_position: 2 });
  expect(await place(org.reporter, colleaguesCase)).toEqual({ queue_position: null });
  expect(await place(other.admin, ownCase)).toEqual({ queue_position: null });
});

describe('writing', () => {
  const comment = (orgId: string, caseId: string | undefined, actor: Person): string =>
    `insert into case_events (id, org_id, case_id, actor_id, created_at, seq, type, actor_role, details, hash)
    values (gen_random_uuid(), '${orgId}', '${caseId}', '${actor.id}', '${org.created_at}', 3, 'comment', 'admin', '{}', '')`;

  test.each([
    ['a reporter changing a status', org.reporter, `update cases set status = 'new'`],
    ['an admin rewriting a report', org.admin, `update cases set description = 'Nothing happened'`],
    ['a manager promoting themself', org.manager, `update members set role = 'admin'`],
    ['a handler changing the SLA', org.handler, 'update sla_settings set high = 99'],
  ])('%s is denied', async (_, person, statement) => {
    await expect(raw(person, statement)).rejects.toThrow('permission denied');
  });

  test.each([
    ['on another reporter’s case', org.reporter, comment(org.id, colleaguesCase, org.reporter)],
    ['in a colleague’s name', org.admin, comment(org.id, ownCase, org.handler)],
    ['in another organisation', other.admin, comment(org.id, ownCase, other.admin)],
  ])('an event %s is refused', async (_, person, statement) => {
    await expect(raw(person, statement)).rejects.toThrow('row-level security');
  });

  test('an update with no filter reaches only what the member sees', async () => {
    expect(await raw(org.reporter, 'update cases set last_seq = last_seq returning id')).toEqual([
      { id: ownCase },
    ]);
    expect(await raw(org.admin, 'update depots set active = true returning id')).toHaveLength(2);
  });
});
