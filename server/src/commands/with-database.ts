import type { Database } from '../db/database';
import type { UpgradeLog } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { readDatabaseUrl } from '../platform/settings';

/** Runs a command on the database that DATABASE_URL names, with its schema up to date. */
export async function withDatabase<T>(
  work: (database: Database) => Promise<T>,
  log: UpgradeLog = console.error,
): Promise<T> {
  const database = await openPostgres(readDatabaseUrl(process.env), log);
  return work(database).finally(() => database.close());
}
