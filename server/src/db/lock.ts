import { sql, type RawBuilder } from 'kysely';
import { runPrepared } from './prepared';
import type { Db } from './transaction';

/** Holds the advisory lock of this name until the transaction ends. Every later statement runs once it is held. */
export function advisoryLock(db: Db, name: string | RawBuilder<unknown>): void {
  db.enqueue(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Takes that lock only if it is free. */
export async function tryAdvisoryLock(db: Db, name: string): Promise<boolean> {
  const [lock] = await runPrepared(
    db,
    sql<{ taken: boolean }>`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as taken`,
  );
  return lock!.taken;
}
