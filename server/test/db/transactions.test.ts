import { randomUUID } from 'node:crypto';
import { NO_DEADLINE, priorityRank, PRIORITY_ORDER } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import type { Db } from '../../src/db/database';
import { runPlanned, runPrepared } from '../../src/db/prepared';
import { LastRead } from '../../src/db/transaction';
import { act, reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
const { database } = server;
const org = await makeOrganisation(server);
afterAll(() => server.close());

function addDepot(db: Db, name: string): Promise<unknown> {
  return db.insertInto('depots').values({ id: randomUUID(), org_id: org.id, name, active: true }).execute();
}

function depotsNamed(name: string): Promise<unknown[]> {
  return database.asOwner((db) => db.selectFrom('depots').select('id').where('name', '=', name).execute());
}

test('work that throws is rolled back, and leaves others’ work alone', async () => {
  const failing = database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Undone');
    throw new Error('Changed my mind');
  });
  const succeeding = database.asMember(org.admin, (db) => addDepot(db, 'Done'));

  await expect(failing).rejects.toThrow('Changed my mind');
  await succeeding;
  expect([(await depotsNamed('Undone')).length, (await depotsNamed('Done')).length]).toEqual([0, 1]);
});

test('work that hides a failed statement is not taken for committed', async () => {
  const work = database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Lost');
    await runPlanned(db, sql`select 1 / 0`).catch(() => null);
  });
  await expect(work).rejects.toThrow('rolled back');
});

test.each(['transaction', 'startTransaction'])('work cannot commit through Kysely’s %s()', async (open) => {
  const work = database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Committed early');
    await db[open]().execute(async () => null);
  });
  await expect(work).rejects.toThrow('cannot be nested');
  expect(await depotsNamed('Committed early')).toEqual([]);
});

test('a query builder cannot be used after its transaction', async () => {
  const leaked = await database.asMember(org.admin, async (db) => ({ db }));
  await expect(addDepot(leaked.db, 'Late')).rejects.toThrow('has ended');
});

test('an enqueued write that fails is the error of its transaction, and nothing is announced', async () => {
  const announced: string[] = [];
  const work = database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Before the failure');
    db.afterCommit(() => announced.push('committed'));
    db.enqueue(sql`select 1 / 0`);
  });
  await expect(work).rejects.toThrow('division by zero');
  expect([await depotsNamed('Before the failure'), announced]).toEqual([[], []]);
});

test('a last read sees the work’s writes, as the member', async () => {
  const seen = await database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Read last');
    return new LastRead(sql`select name, current_user from depots where name = 'Read last'`, (rows) => rows);
  });
  expect(seen).toEqual([{ name: 'Read last', current_user: 'vehicle_cases_admin' }]);
  expect(await depotsNamed('Read last')).toHaveLength(1);
});

test('a last read that fails undoes the work, and nothing is announced', async () => {
  const announced: string[] = [];
  const work = database.asMember(org.admin, async (db) => {
    await addDepot(db, 'Before the read');
    db.afterCommit(() => announced.push('committed'));
    return new LastRead(sql`select 1 / 0`, (rows) => rows);
  });
  await expect(work).rejects.toThrow('division by zero');
  expect([await depotsNamed('Before the read'), announced]).toEqual([[], []]);
});

test('work that unlocks before the flush is committed whole or not at all', async () => {
  const add = (name, last) =>
    database.asMember(org.admin, async (db) => {
      db.unlockBeforeFlush();
      await addDepot(db, name);
      await runPlanned(db, last).catch(() => null);
    });
  await add('Flushed', sql`select 1`);
  await expect(add('Never flushed', sql`select 1 / 0`)).rejects.toThrow('aborted');
  expect([(await depotsNamed('Flushed')).length, await depotsNamed('Never flushed')]).toEqual([1, []]);
});

test('a member’s role and organisation do not outlast the transaction', async () => {
  await database.asMember(org.reporter, (db) => runPlanned(db, sql`select 1`));
  const after = await database.withoutTransaction((db) =>
    runPlanned(db, sql`select current_user = session_user as is_owner, caller_org()`),
  );
  expect(after).toEqual([{ is_owner: true, caller_org: null }]);
});

test('queries started together run in the order in which they were started', async () => {
  const append = (letter: string): ReturnType<typeof sql> =>
    sql`select set_config('test.order', concat(current_setting('test.order', true), ${letter}::text), true) as seen`;
  const results = await database.asMember(org.handler, (db) => {
    const before = [runPrepared(db, append('a')), runPlanned(db, append('b'))];
    db.enqueue(append('c'));
    return Promise.all([...before, runPrepared(db, append('d'))]);
  });
  expect(results.flat()).toEqual([{ seen: 'a' }, { seen: 'ab' }, { seen: 'abcd' }]);
});

test('times are ISO strings with milliseconds, dates are dates, and counts are numbers', async () => {
  const [row] = await database.asOwner((db) =>
    runPlanned(
      db,
      sql`select '2026-03-01 01:00+01'::timestamptz as whole, '2026-03-01 00:00:00.12Z'::timestamptz as part,
        '2026-03-01'::date as day, count(*), 1.5::numeric as mean`,
    ),
  );
  expect(row).toEqual({
    whole: '2026-03-01T00:00:00.000Z',
    part: '2026-03-01T00:00:00.120Z',
    day: '2026-03-01',
    count: 1,
    mean: 1.5,
  });
});

test.each(PRIORITY_ORDER.flatMap((severity) => [true, false].map((drivable) => [severity, drivable])))(
  'the database ranks the severity %s, with drivable %s, as the domain does',
  async (severity, drivable) => {
    const reported = await reportCase(org, { drivable });
    const shown = severity ? await act(org.handler, reported, 'set_severity', { to: severity }) : reported;
    const row = await database.asOwner((db) =>
      db.selectFrom('cases').select(['priority', 'due_order']).where('id', '=', shown.id).executeTakeFirst(),
    );
    expect(row).toEqual({ priority: priorityRank(shown), due_order: shown.due_at ?? NO_DEADLINE });
  },
);
