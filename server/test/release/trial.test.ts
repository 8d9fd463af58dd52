import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress } from 'node:zlib';
import { extract } from 'tar';
import { expect, test } from 'vitest';
import { auditRecord } from '../../../test-support/audit';
import saved from '../../../test-support/release-0.1.0/trial.json' with { type: 'json' };
import { openEmbedded } from '../../src/db/embedded';
import { folderStore } from '../../src/photos/folder-store';
import { startTrial } from '../../src/trial/trial';
import { scratchFolder } from '../commands/program';
import { Visitor } from '../trial/visitor';

const ARCHIVE = new URL('../../../test-support/release-0.1.0/trial.tar.br', import.meta.url);

test("0.1.0's trial folder opens with its accounts, its sample and what was added to it", async () => {
  const folder = await scratchFolder();
  await pipeline(createReadStream(ARCHIVE), createBrotliDecompress(), extract({ cwd: folder }));

  const webFolder = join(folder, 'web');
  const trial = await startTrial({ folder, port: '0', reset: false, webFolder, onProgress: () => undefined });
  try {
    const rita = await new Visitor(trial.address).signIn('Rita Sample');
    expect(await rita.cases.get(saved.reported.id)).toMatchObject(saved.reported);
  } finally {
    await trial.close();
  }

  const database = await openEmbedded({ dataDir: join(folder, 'database') });
  const photoStore = folderStore(join(folder, 'photos'));
  const { faults, counts } = await auditRecord({ database, photoStore }).finally(database.close);
  expect(faults).toEqual([]);
  expect(counts).toMatchObject(saved.tally);
});
