import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { claimFolder } from '../../src/trial/folder';
import { scratchFolder } from '../commands/program';

test.each([true, false])("a folder that is not a trial's is left as it is (reset: %s)", async (reset) => {
  const path = await scratchFolder();
  await mkdir(join(path, 'photos'));
  await writeFile(join(path, 'photos', 'wedding.jpg'), 'precious');
  await expect(claimFolder(path, { reset })).rejects.toThrow(/^TRIAL_DIR: .* not a trial's/);
  expect(await readdir(path, { recursive: true })).toEqual(['photos', join('photos', 'wedding.jpg')]);
});

test('a file in place of the folder is refused by the name of the setting', async () => {
  const path = join(await scratchFolder(), 'notes.txt');
  await writeFile(path, '');
  await expect(claimFolder(path, { reset: true })).rejects.toThrow(/^TRIAL_DIR: /);
});

test('a reset removes only what the trial made', async () => {
  const path = await scratchFolder();
  const first = await claimFolder(path, { reset: false });
  await mkdir(first.photoDir);
  await writeFile(join(path, 'my-notes.txt'), '');
  await first.markSeeded();
  await first.release();

  const second = await claimFolder(path, { reset: true });
  await second.release();
  expect(second.seeded).toBe(false);
  expect(await readdir(path)).toContain('my-notes.txt');
  expect(await readdir(path)).not.toContain('photos');
});
