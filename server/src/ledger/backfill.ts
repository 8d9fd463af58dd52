import type { CaseEvent } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { BaseLogger } from 'pino';
import type { Database, Db } from '../db/database';
import type { EntryReference, LedgerTables } from '../db/ledger-tables';
import { advisoryLock } from '../db/lock';
import { runPlanned } from '../db/prepared';
import { workerLock } from '../platform/batches';
import type { TimedJob } from '../platform/loop';
import { appendEntries, appendLeaves, leafOfEvent } from './append';

// Requests wait while a batch is hashed, so it is kept to some tens of milliseconds.
const BATCH_ENTRIES = 2000;
const PROGRESS_STEPS = 20;

type Backfill = LedgerTables['ledger_backfills'];
type Logger = Pick<BaseLogger, 'info'>;

/**
 * Puts the record from before the ledger into it: cases by number, and then all that waited meanwhile.
 * Until its last batches it holds a lock of its own, and not the worker's, so alerts do not wait for it.
 */
export function ledgerBackfillJob(database: Pick<Database, 'asOwner'>, logger: Logger): TimedJob {
  return {
    name: 'ledger_backfill',
    everyMs: 5000,
    run: () =>
      database.asOwner(async (db) => {
        const backfill = await db
          .selectFrom('ledger_backfills')
          .selectAll()
          .orderBy(sql`last_number - done_number`)
          .limit(1)
          .forUpdate()
          .skipLocked()
          .executeTakeFirst();
        if (!backfill) return false;
        const append = backfill.done_number < backfill.last_number ? appendCases : appendQueued;
        await append(db, backfill, logger);
        return true;
      }),
  };
}

async function appendCases(db: Db, backfill: Backfill, logger: Logger): Promise<void> {
  const { org_id, done_number, last_number } = backfill;
  const cases = await runPlanned(
    db,
    sql<{ id: string; number: number }>`
      select id, number from (
        select id, number, sum(last_seq) over (order by number) - last_seq as events_before from cases
        where org_id = ${org_id} and number > ${done_number} and number <= ${last_number}
        order by number limit ${BATCH_ENTRIES / 4}
      ) next where events_before < ${BATCH_ENTRIES} order by number`,
  );
  // One statement, so that it sees each newer event in just one of the two tables that it passes through.
  const events = await runPlanned(
    db,
    sql<CaseEvent>`
      select event.* from unnest(${cases.map(({ id }) => id)}::uuid[]) with ordinality wanted (id, place),
      lateral (
        select * from case_events where case_id = wanted.id
          and seq not in (select seq from ledger_queue where case_id = wanted.id and kind = 'event')
        order by seq
      ) event
      where (case_id, seq) not in (select case_id, seq from pending_entries where org_id = ${org_id} and kind = 'event')
      order by place, seq`,
  );
  await appendLeaves(db, org_id, events.map(leafOfEvent));
  const done = cases.at(-1)?.number ?? last_number;
  db.enqueue(sql`update ledger_backfills set done_number = ${done} where org_id = ${org_id}`);
  const step = (number: number): number => Math.ceil((number * PROGRESS_STEPS) / last_number);
  if (step(done) > step(done_number)) {
    const progress = { org_id, cases: done, of: last_number };
    db.afterCommit(() => logger.info(progress, 'the existing record is going into the ledger'));
  }
}

/** Under the worker's lock, so that nothing joins the queue once it has been found empty. */
async function appendQueued(db: Db, { org_id }: Backfill, logger: Logger): Promise<void> {
  advisoryLock(db, workerLock(org_id));
  const entries = await runPlanned(
    db,
    sql<EntryReference>`with taken as (
        delete from ledger_queue where org_id = ${org_id} and id = any(array(
          select id from ledger_queue where org_id = ${org_id} order by id limit ${BATCH_ENTRIES}
        )) returning *
      )
      select * from taken order by id`,
  );
  await appendEntries(db, org_id, entries);
  if (entries.length === BATCH_ENTRIES) return;
  db.enqueue(sql`delete from ledger_backfills where org_id = ${org_id}`);
  db.afterCommit(() => logger.info({ org_id }, 'the existing record is in the ledger'));
}
