import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../server/src/db/database';
import { openPostgres } from '../server/src/db/postgres';

export interface TestDatabase {
  database: Database;
  /** Null on PGlite. */
  url: string | null;
  drop(): Promise<void>;
}

const pgliteFolders = new Map<string, Promise<Blob>>();

/**
 * A migrated database: a new one beside TEST_DATABASE_URL if that is set, or else PGlite in memory.
 * It is empty, unless an SQL `dump` is given to restore before the migrations run.
 */
export async function freshDatabase(dump = ''): Promise<TestDatabase> {
  if (!process.env.TEST_DATABASE_URL) {
    const { openEmbedded } = await import('../server/src/db/embedded');
    if (!pgliteFolders.has(dump)) pgliteFolders.set(dump, pgliteFolder(dump));
    const database = await openEmbedded({ loadDataDir: await pgliteFolders.get(dump) });
    return { database, url: null, drop: database.close };
  }
  const { url, drop } = await emptyPostgres();
  if (dump) await runSql(dump, url);
  const database = await openPostgres(url);
  return { database, url, drop: () => database.close().then(drop) };
}

// Loading a packed folder takes a fifth of the time of making a new cluster.
async function pgliteFolder(dump: string): Promise<Blob> {
  const { PGlite } = await import('@electric-sql/pglite');
  const { pg_trgm } = await import('@electric-sql/pglite/contrib/pg_trgm');
  const pglite = await PGlite.create({ extensions: { pg_trgm } });
  await pglite.exec(dump);
  return pglite.dumpDataDir('none').finally(() => pglite.close());
}

export async function existingDatabase(url: string): Promise<TestDatabase> {
  const database = await openPostgres(url);
  return { database, url, drop: database.close };
}

/** A new database beside TEST_DATABASE_URL, with no schema yet. `options` go to CREATE DATABASE. */
export async function emptyPostgres(options = ''): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`create database ${name} ${options}`);
  const url = new URL(process.env.TEST_DATABASE_URL ?? '');
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(name) };
}

async function dropDatabase(name: string): Promise<void> {
  // FORCE fails for an ordinary owner while autovacuum is at work, so only our own connections are ended.
  await runSql(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await runSql(`drop database ${name}`);
}

async function runSql(statement: string, url = process.env.TEST_DATABASE_URL): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
