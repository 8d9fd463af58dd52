import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { emptyPostgres } from '../../../test-support/database';
import { openPostgres } from '../../src/db/postgres';
import { draftFor, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { query } from '../commands/program';
import { soon } from '../live/watch';

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

test('a server that is paused while it files a report loses its lock, and the report can be sent again', async () => {
  const site = await Installation.create();
  const [paused, other] = await Promise.all([site.serve(), site.serve()]);
  const admin = await site.found(other);
  const draft = await draftFor(admin.on(other));

  // Holding the counter stops the report at the point where it gets its number.
  const holder = new pg.Client(site.databaseUrl);
  await holder.connect();
  await holder.query('begin; lock table case_counters in access exclusive mode');
  const interrupted = Promise.allSettled([admin.on(paused).cases.report(draft)]);
  await soon(async () => expect(await query(site.databaseUrl, WAITING)).toHaveLength(1));
  process.kill(paused.program.pid, 'SIGSTOP');
  await holder.end();

  expect(await reportOn(admin.on(other))).toMatchObject({ number: 1 });
  process.kill(paused.program.pid, 'SIGCONT');
  expect(await interrupted).toMatchObject([{ reason: { status: 503, code: 'unavailable' } }]);
  expect(await admin.on(paused).cases.report(draft)).toMatchObject({ number: 2 });
});

test('long work loses its locks too when it stalls, but a snapshot may wait between its reads', async () => {
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  const database = await openPostgres(url);
  onTestFinished(database.close);
  const lock = 'select pg_advisory_xact_lock(1)';

  const snapshot = database.asOwner(
    async (db) => {
      await sql`select`.execute(db);
      const stalled = database.asOwner(
        async (inner) => {
          await sql.raw(lock).execute(inner);
          await query(url, `set statement_timeout = '15s'; ${lock}`);
        },
        { patient: true },
      );
      await expect(stalled).rejects.toMatchObject({ name: 'DatabaseUnavailable' });
      return (await sql`select 1 as alive`.execute(db)).rows;
    },
    { snapshot: true, patient: true },
  );
  expect(await snapshot).toEqual([{ alive: 1 }]);
});
