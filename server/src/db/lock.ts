import { sql } from 'kysely';
import type { Db } from './database';
import { runPrepared } from './prepared';

/** Makes transactions that use this name take turns. Only later statements see what the one before wrote. */
export function takeTurns(db: Db, name: string): Promise<unknown> {
  return runPrepared(db, sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
