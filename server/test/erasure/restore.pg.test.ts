import { execFileSync } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../../../test-support/call';
import { act, reportCase } from '../../../test-support/cases';
import { emptyPostgres } from '../../../test-support/database';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { storedFiles, upload } from '../../../test-support/upload';
import { folderStore } from '../../src/photos/folder-store';
import { createLogger } from '../../src/platform/logger';
import { query, run, scratchFolder } from '../commands/program';
import { settledCheckpoint, verify } from '../ledger/helpers';
import { anonymise, erase } from './helpers';

const SECRETS = /zebedee|quillon/i;
const dumpOf = (url) => execFileSync('pg_dump', [url], { encoding: 'utf8' });

test("a dump holds nothing erased, and the server's log repeats each erasure in a restored backup", async () => {
  const [photos, savedPhotos, folder] = await Promise.all([
    scratchFolder(),
    scratchFolder(),
    scratchFolder(),
  ]);
  let log = '';
  const logger = createLogger('warn', { write: (line) => (log += `Jan 06 host vehicle-cases[7]: ${line}`) });
  const server = await startServer({ logger, photoStore: folderStore(photos) });
  onTestFinished(() => server.close());
  const org = await makeOrganisation(server);
  const driver = await org.addPerson('reporter', {
    display_name: 'Quillon Sample',
    email: 'quillon@example.com',
  });
  const item = await reportCase(org, { description: 'Zebedee fell in the aisle' }, driver);
  await upload(driver, item);
  const note = succeeded(await org.handler.call('POST', `/cases/${item.id}/notes`, { text: 'Ring Zebedee' }));
  const checkpoint = await settledCheckpoint(server, org.admin);
  const backup = dumpOf(server.databaseUrl);
  await cp(photos, savedPhotos, { recursive: true });

  await act(driver, item, 'comment', { text: 'Zebedee is well' });
  for (const target of [{ seq: 1 }, { seq: 2 }, { seq: 3 }, { note_id: note.id }])
    await erase(org.admin, item, target);
  await anonymise(org.admin, driver);
  expect(backup).toMatch(SECRETS);
  expect(dumpOf(server.databaseUrl) + log).not.toMatch(SECRETS);
  expect(await storedFiles(photos)).toEqual([]);

  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  execFileSync('psql', ['--quiet', url], { input: backup, stdio: 'pipe' });
  const listed = await query(
    server.databaseUrl,
    `select json_build_object('erasure', record)::text as line from erasures order by id`,
  );
  for (const lines of [log, listed.map(({ line }) => line).join('\n')]) {
    await writeFile(join(folder, 'log'), lines);
    expect(await run(['erase-again', join(folder, 'log')], { DATABASE_URL: url })).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/in the file: 5. In force here: 4. .* never had: 1. Left to do: 0/),
    });
    expect(dumpOf(url)).not.toMatch(SECRETS);
  }
  const restored = await startServer({ databaseUrl: url, photoStore: folderStore(savedPhotos) });
  onTestFinished(() => restored.close());
  restored.clock.set(new Date());
  await restored.app.worker.runUntilIdle();
  expect(await storedFiles(savedPhotos)).toEqual([]);
  expect(await verify(restored, checkpoint)).toMatchObject({ faults: [], erasures: { length: 4 } });
});
