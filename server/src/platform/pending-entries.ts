import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Tables } from '../db/tables';
import { batchRunner } from './batches';
import type { TimedJob } from './loop';

const BATCH_SIZE = 200;
const POLL_MS = 1000;
const BEHIND_AFTER_SECONDS = 30;
// The case of an event, or else the entry's own row.
const SUBJECT = sql`coalesce(case_id, entry_id)`;

export type PendingEntry = Selectable<Tables['pending_entries']>;

/**
 * What follows from an organisation's new entries. It runs as the owner, under the organisation's lock, in the
 * transaction that deletes them, so its writes happen exactly once. A case's entries come in the order of `seq`.
 */
export type WorkerStep = (db: Db, orgId: string, entries: PendingEntry[]) => Promise<void>;

/** Takes entries by deleting them. A cursor would miss some, since commits arrive out of order. */
export function pendingEntriesJob(database: Database, steps: WorkerStep[]): TimedJob {
  const runBatches = batchRunner(database, 'pending entries', async (db, batch) => {
    const entries = await takeEntries(db, batch.orgId, batch.includes(SUBJECT));
    batch.subjects = entries.map(({ case_id, entry_id }) => (case_id ?? entry_id)!);
    if (entries.length > 0) for (const step of steps) await step(db, batch.orgId, entries);
    return entries.length === BATCH_SIZE;
  });

  return {
    name: 'entries',
    everyMs: POLL_MS,
    async run() {
      const waiting = await database.withoutTransaction((db) =>
        db.selectFrom('pending_entries').select('org_id').distinct().execute(),
      );
      return runBatches(waiting);
    },
    async isBehind() {
      const late = sql<boolean>`queued_at < now() - make_interval(secs => ${BEHIND_AFTER_SECONDS})`;
      const found = await database.withoutTransaction((db) =>
        db.selectFrom('pending_entries').select('id').where(late).limit(1).execute(),
      );
      return found.length > 0;
    },
  };
}

function takeEntries(db: Db, orgId: string, which: RawBuilder<unknown>): Promise<PendingEntry[]> {
  return runPlanned(
    db,
    sql<PendingEntry>`with taken as (
        delete from pending_entries where org_id = ${orgId} and id = any(array(
          select id from pending_entries where org_id = ${orgId} and ${which} order by id limit ${BATCH_SIZE}
        )) returning *
      )
      select * from taken order by id`,
  );
}
