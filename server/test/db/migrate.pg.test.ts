import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Database } from '../../src/db/database';
import { openPostgres } from '../../src/db/postgres';
import { numbers } from '../cases/helpers';
import { query } from '../commands/program';
import { reportCase } from '../../../test-support/cases';
import { emptyPostgres } from '../../../test-support/database';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';

async function newDatabaseUrl(options?: string): Promise<string> {
  const { url, drop } = await emptyPostgres(options);
  onTestFinished(drop);
  return url;
}

async function open(url: string): Promise<Database> {
  const database = await openPostgres(url);
  onTestFinished(database.close);
  return database;
}

async function serve(databaseUrl: string): Promise<TestServer> {
  const server = await startServer({ databaseUrl });
  onTestFinished(server.close);
  return server;
}

async function run(database: Database, statement: string): Promise<unknown[]> {
  return (await database.asOwner((db) => sql.raw(statement).execute(db))).rows;
}

test('six processes starting together on two empty databases each migrate once', async () => {
  const urls = [await newDatabaseUrl(), await newDatabaseUrl()];
  const databases = await Promise.all([...urls, ...urls, ...urls].map(open));
  for (const database of databases) expect(await run(database, 'select from photo_store')).toHaveLength(1);
});

test('a start puts back the grants and policies that a restore without the roles loses', async () => {
  const url = await newDatabaseUrl();
  const server = await serve(url);
  const org = await makeOrganisation(server);
  await reportCase(org);
  await reportCase(org, {}, org.otherReporter);
  await run(
    server.database,
    `revoke all on all tables in schema public from vehicle_cases_reporter, vehicle_cases_staff, vehicle_cases_admin;
    drop policy for_staff on cases; drop policy for_reporters on cases`,
  );
  expect((await org.handler.call('GET', '/cases')).status).toBe(500);

  await open(url);
  expect([await numbers(org.reporter), await numbers(org.handler)]).toEqual([[1], [1, 2]]);
});

test('pg_trgm may be in a schema of its own', async () => {
  const url = await newDatabaseUrl();
  await query(url, 'create schema "Shared extensions"; create extension pg_trgm schema "Shared extensions"');
  const org = await makeOrganisation(await serve(url));
  await reportCase(org);
  await open(url);
  expect(await numbers(org.handler, 'q=brakes')).toEqual([1]);
  expect(await numbers(org.reporter, 'q=brakes')).toEqual([1]);
});

test('a database that a newer version has upgraded is refused', async () => {
  const url = await newDatabaseUrl();
  await run(await open(url), 'insert into migrations select max(number) + 1 from migrations');
  await expect(openPostgres(url)).rejects.toThrow('newer version');
});

test('a database that is not UTF8 is refused', async () => {
  const url = await newDatabaseUrl(`template template0 encoding 'LATIN1' locale 'C'`);
  await expect(openPostgres(url)).rejects.toThrow('UTF8');
});

test('search ignores the case of å, ä and ö in a database whose locale knows only ASCII', async () => {
  const server = await serve(await newDatabaseUrl(`template template0 encoding 'UTF8' locale 'C'`));
  const org = await makeOrganisation(server);
  await reportCase(org, { description: 'HÖGER DÖRR GÅR INTE ATT STÄNGA' });
  await reportCase(org);

  for (const q of ['dörr', 'Går', 'stänga'])
    expect(await numbers(org.handler, `q=${encodeURIComponent(q)}`)).toEqual([1]);
  const byIndex = await server.database.asMember(org.handler, (db) =>
    sql`select set_config('enable_seqscan', 'off', true), cases_with_text('dorr')`.execute(db),
  );
  expect(byIndex.rows).toMatchObject([{ cases_with_text: 1 }]);
});
