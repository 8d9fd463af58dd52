import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Db } from '../db/database';
import { tryAdvisoryLock } from '../db/lock';
import { runPlanned } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { TimedJob } from './loop';

const BATCH_SIZE = 200;
const POLL_MS = 1000;
const BEHIND_AFTER_SECONDS = 30;
const LONGEST_RETRY_MS = 60_000;
// The case of an event, or else the entry's own row.
const SUBJECT = sql`coalesce(case_id, entry_id)`;

export type PendingEntry = Selectable<Tables['pending_entries']>;

/**
 * What follows from an organisation's new entries. It runs as the owner, under the organisation's lock, in the
 * transaction that deletes them, so its writes happen exactly once. A case's entries come in the order of `seq`.
 */
export type WorkerStep = (db: Db, orgId: string, entries: PendingEntry[]) => Promise<void>;

/** One transaction's work: the entries of one subject that is set apart, or else all the organisation's others. */
interface Batch {
  org_id: string;
  subject?: string;
  taken?: PendingEntry[];
}

/**
 * Takes entries by deleting them. A cursor would miss some, since commits arrive out of order.
 * After a batch has failed, each of its subjects is tried alone, so that one which always fails holds up no other.
 */
export function pendingEntriesJob(database: Database, steps: WorkerStep[]): TimedJob {
  const apart = new Map<string, { org_id: string; failures: number; retryAt: number }>();

  async function handleBatch(db: Db, batch: Batch): Promise<boolean> {
    const { org_id, subject } = batch;
    const which = subject ? sql`${SUBJECT} = ${subject}` : sql`${SUBJECT} <> all(${[...apart.keys()]})`;
    const entries = (batch.taken = await takeEntries(db, org_id, which));
    if (entries.length > 0) for (const step of steps) await step(db, org_id, entries);
    if (subject) db.afterCommit(() => apart.delete(subject));
    return entries.length === BATCH_SIZE;
  }

  function setApart({ org_id, subject, taken = [] }: Batch, cause: unknown): unknown {
    if (!subject) {
      for (const { case_id, entry_id } of taken)
        apart.set((case_id ?? entry_id)!, { org_id, failures: 0, retryAt: 0 });
      return cause;
    }
    const failures = apart.get(subject)?.failures ?? 0;
    const retryAt = Date.now() + Math.min(POLL_MS * 2 ** failures, LONGEST_RETRY_MS);
    apart.set(subject, { org_id, failures: failures + 1, retryAt });
    return new Error(`The pending entries of ${subject} failed: ${String(cause)}`, { cause });
  }

  return {
    name: 'entries',
    everyMs: POLL_MS,
    async run() {
      const waiting = await database.withoutTransaction((db) =>
        db.selectFrom('pending_entries').select('org_id').distinct().execute(),
      );
      const retries = [...apart]
        .filter(([, { retryAt }]) => retryAt <= Date.now())
        .map(([subject, { org_id }]) => ({ org_id, subject }));
      return forEachOrganisation<Batch>(database, [...retries, ...waiting], handleBatch, setApart);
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
 * True if the work says that more is waiting, or if a lock was taken. One that fails does not stop the others;
 * `onFailure` hears of it, and gives the error to throw.
 */
export async function forEachOrganisation<Item extends { org_id: string }>(
  database: Database,
  organisations: Item[],
  work: (db: Db, organisation: Item) => Promise<boolean>,
  onFailure = (_organisation: Item, error: unknown): unknown => error,
): Promise<boolean> {
  const failures: unknown[] = [];
  let hasMore = false;
  for (const organisation of organisations) {
    const unfinished = await database
      .asOwner(
        async (db) => !(await tryAdvisoryLock(db, workerLock(organisation.org_id))) || work(db, organisation),
      )
      .catch((error: unknown) => void failures.push(onFailure(organisation, error)));
    if (unfinished) hasMore = true;
  }
  if (failures.length > 0 && !hasMore) throw failures[0];
  return hasMore;
}

export function workerLock(orgId: string): string {
  return `worker ${orgId}`;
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
