import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { picture } from '../../../test-support/pictures';
import { storedFiles } from '../../../test-support/upload';
import { photoFile, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { query } from '../commands/program';
import { soon } from '../live/watch';

test('a server killed during an erasure leaves the photo whole, or gone once a server is back', async () => {
  const site = await Installation.create();
  let server = await site.serve();
  const admin = await site.found(server);
  const api = admin.on(server);
  const { id } = await reportOn(api);
  const photo = await api.photos.upload(id, randomUUID(), await photoFile(picture().jpeg()));
  const blocker = new pg.Client(site.databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  const hasRow = (text: string) =>
    soon(async () => expect(await query(site.databaseUrl, text)).not.toEqual([]));

  /** Begins to erase the photo, and returns when the server waits at this statement. */
  async function eraseUntil(table: string, statement: string) {
    await blocker.query(`begin; lock table ${table}`);
    fetch(`${server.url}/cases/${id}/erase`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ seq: 2, text: 'Personal data' }),
    }).catch(() => null);
    await hasRow(`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like '${statement}%'`);
  }

  // The event is blanked by then, but nothing is committed.
  await eraseUntil('photos', 'select * from "photos"');
  await server.program.stop('SIGKILL');
  await blocker.query('rollback');
  server = await site.serve({ PORT: server.port });
  expect((await api.photos.download(photo)).byteLength).toBeGreaterThan(0);

  // The commit is sent with this statement, so it goes through while the server stands still.
  await eraseUntil('photo_removals', 'insert into photo_removals');
  process.kill(server.program.pid!, 'SIGSTOP');
  await blocker.query('rollback');
  await hasRow("select from case_events where type = 'erased'");
  await server.program.stop('SIGKILL');
  expect(await storedFiles(site.photoDir)).toEqual([photo.storage_path]);

  await site.serve({ PORT: server.port });
  await soon(async () => expect(await storedFiles(site.photoDir)).toEqual([]));
  await expect(api.photos.download(photo)).rejects.toMatchObject({ status: 404 });
  expect(await site.run(['verify-audit'])).toMatchObject({ code: 0 });
});
