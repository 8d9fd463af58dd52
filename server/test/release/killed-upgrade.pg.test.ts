import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { emptyPostgres } from '../../../test-support/database';
import { release } from '../../../test-support/release-0.1.0/server';
import { Program, query, run } from '../commands/program';

const DUMP = new URL('../../../test-support/release-0.1.0/database.sql', import.meta.url);
const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

test('an upgrade that is killed stops within its migration, changes nothing, and can be run again', async () => {
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  await query(url, await readFile(DUMP, 'utf8'));
  const waiting = (count) =>
    vi.waitUntil(async () => (await query(url, WAITING)).length === count, { timeout: 30_000 });
  const command = ['invite', '--org', release.people.admin.org_id, '--role', 'admin'];

  // Migration 8 is the first to alter this table, so the upgrade stands still there.
  const blocker = new pg.Client(url);
  await blocker.connect();
  await blocker.query('begin; lock table case_counters');
  const killed = new Program(command, { DATABASE_URL: url });
  await waiting(1);
  expect((await killed.stop('SIGKILL')).stderr).toMatch(/migration 8 of \d+\n$/);
  await waiting(0);
  await blocker.end();
  expect(await query(url, 'select max(number) from migrations')).toEqual([{ max: 4 }]);

  const again = await run(command, { DATABASE_URL: url });
  expect(again).toMatchObject({ code: 0, stderr: expect.stringContaining('migration 5 of') });
  expect(await query(url, 'select count(*)::integer from cases')).toEqual([{ count: release.tally.cases }]);
});
