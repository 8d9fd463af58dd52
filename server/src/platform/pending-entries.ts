import { sql, type Selectable } from 'kysely';
import type { Database, Db } from '../db/database';
import { tryAdvisoryLock } from '../db/lock';
import { runPlanned } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { TimedJob } from './loop';

const BATCH_SIZE = 200;
const POLL_MS = 1000;
const BEHIND_AFTER_SECONDS = 30;

export type PendingEntry = Selectable<Tables['pending_entries']>;

/**
 * What follows from an organisation's new entries. It runs as the owner, under the organisation's lock, in the
 * transaction that deletes them, so its writes happen exactly once. A case's entries come in the order of `seq`.
 */
export type WorkerStep = (db: Db, orgId: string, entries: PendingEntry[]) => Promise<void>;

/** Takes entries by deleting them. A cursor would miss some, since commits arrive out of order. */
export function pendingEntriesJob(database: Database, steps: WorkerStep[]): TimedJob {
  async function handleBatch(db: Db, orgId: string): Promise<boolean> {
    const entries = await takeEntries(db, orgId);
    if (entries.length > 0) for (const step of steps) await step(db, orgId, entries);
    return entries.length === BATCH_SIZE;
  }

  return {
    name: 'entries',
    everyMs: POLL_MS,
    async run() {
      const waiting = await database.withoutTransaction((db) =>
        db.selectFrom('pending_entries').select('org_id').distinct().execute(),
      );
      return forEachOrganisation(database, waiting, handleBatch);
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

/**
 * Gives each organisation one transaction as the owner, under the lock that lets one server work on it at a time.
 * True if the work says that more is waiting, or if a lock was taken. One that fails does not stop the others.
 */
export async function forEachOrganisation(
  database: Database,
  organisations: { org_id: string }[],
  work: (db: Db, orgId: string) => Promise<boolean>,
): Promise<boolean> {
  const failures: unknown[] = [];
  let hasMore = false;
  for (const { org_id } of organisations) {
    const unfinished = await database
      .asOwner(async (db) => !(await tryAdvisoryLock(db, workerLock(org_id))) || work(db, org_id))
      .catch((error: unknown) => void failures.push(error));
    if (unfinished) hasMore = true;
  }
  if (failures.length > 0 && !hasMore) throw failures[0];
  return hasMore;
}

export function workerLock(orgId: string): string {
  return `worker ${orgId}`;
}

function takeEntries(db: Db, orgId: string): Promise<PendingEntry[]> {
  return runPlanned(
    db,
    sql<PendingEntry>`with taken as (
        delete from pending_entries where org_id = ${orgId} and id = any(array(
          select id from pending_entries where org_id = ${orgId} order by id limit ${BATCH_SIZE}
        )) returning *
      )
      select * from taken order by id`,
  );
}
