import { sql } from 'kysely';
import type { Db } from './transaction';

/** Holds the advisory lock of this name until the transaction ends. Every later statement runs once it is held. */
export function advisoryLock(db: Db, name: string): void {
  db.enqueue(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
