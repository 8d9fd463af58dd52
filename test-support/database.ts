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

let emptyPglite: Promise<Blob> | undefined;

/** A migrated, empty database: a new one beside TEST_DATABASE_URL if that is set, or else PGlite in memory. */
export async function freshDatabase(): Promise<TestDatabase> {
  if (!process.env.TEST_DATABASE_URL) {
    const { openEmbedded } = await import('../server/src/db/embedded');
    const database = await openEmbedded({ loadDataDir: await (emptyPglite ??= dumpEmptyPglite()) });
    return { database, url: null, drop: database.close };
  }
  const { url, drop } = await emptyPostgres();
  const database = await openPostgres(url);
  return { database, url, drop: () => database.close().then(drop) };
}

// Loading a dump takes a fifth of the time of making a new cluster.
async function dumpEmptyPglite(): Promise<Blob> {
  const { PGlite } = await import('@electric-sql/pglite');
  const pglite = await PGlite.create();
  return pglite.dumpDataDir('none').finally(() => pglite.close());
}

export async function existingDatabase(url: string): Promise<TestDatabase> {
  const database = await openPostgres(url);
  return { database, url, drop: database.close };
}

/** A new database beside TEST_DATABASE_URL, with no schema yet. `options` go to CREATE DATABASE. */
export async function emptyPostgres(options = ''): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name} ${options}`);
  const url = new URL(process.env.TEST_DATABASE_URL ?? '');
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(name) };
}

async function dropDatabase(name: string): Promise<void> {
  // FORCE fails for an ordinary owner while autovacuum is at work, so only our own connections are ended.
  await onCluster(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await onCluster(`drop database ${name}`);
}

async function onCluster(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
