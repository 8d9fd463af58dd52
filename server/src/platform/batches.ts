import { sql, type RawBuilder } from 'kysely';
import type { Database, Db } from '../db/database';
import { tryAdvisoryLock } from '../db/lock';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** One transaction's work: one subject that is set apart, or else the organisation's others. A subject is mostly a case. */
export interface Batch {
  orgId: string;
  /** The condition that a subject, given as SQL, belongs in this batch. */
  includes(subject: RawBuilder<unknown>): RawBuilder<unknown>;
  /** For the work to fill in as soon as it knows them. */
  subjects: string[];
}

/**
 * Gives a function that does one batch for each of these organisations, so that none waits for another's backlog.
 * A batch is a transaction as the owner, under the lock that lets one server work on an organisation at a time. The
 * function gives true if the work says that more is waiting, or if a lock was taken.
 *
 * After a batch has failed, each of its subjects is tried alone, so that one which always fails holds up no other.
 */
export function batchRunner(
  database: Database,
  what: string,
  work: (db: Db, batch: Batch) => Promise<boolean>,
): (organisations: { org_id: string }[]) => Promise<boolean> {
  const apart = new Map<string, { org_id: string; failures: number; retryAt: number }>();

  async function runBatch(org_id: string, alone?: string): Promise<boolean> {
    const batch: Batch = {
      orgId: org_id,
      includes: (subject) =>
        alone ? sql`${subject} = ${alone}` : sql`${subject} <> all(${[...apart.keys()]})`,
      subjects: [],
    };
    try {
      return await database.asOwner(async (db) => {
        if (!(await tryAdvisoryLock(db, workerLock(org_id)))) return true;
        if (alone) db.afterCommit(() => apart.delete(alone));
        return work(db, batch);
      });
    } catch (cause) {
      if (!alone) {
        for (const subject of batch.subjects) apart.set(subject, { org_id, failures: 0, retryAt: 0 });
        throw cause;
      }
      const failures = apart.get(alone)?.failures ?? 0;
      const retryAt = Date.now() + Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
      apart.set(alone, { org_id, failures: failures + 1, retryAt });
      throw new Error(`The ${what} of ${alone} failed: ${String(cause)}`, { cause });
    }
  }

  return async (organisations) => {
    const retries = [...apart]
      .filter(([, { retryAt }]) => retryAt <= Date.now())
      .map(([alone, { org_id }]) => ({ org_id, alone }));
    const batches: { org_id: string; alone?: string }[] = [...retries, ...organisations];
    const failures: unknown[] = [];
    let hasMore = false;
    for (const { org_id, alone } of batches) {
      if (await runBatch(org_id, alone).catch((error: unknown) => void failures.push(error))) hasMore = true;
    }
    if (failures.length > 0 && !hasMore) throw failures[0];
    return hasMore;
  };
}

export function workerLock(orgId: string): string {
  return `worker ${orgId}`;
}
