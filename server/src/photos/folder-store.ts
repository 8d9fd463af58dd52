import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { storeFailure, type PhotoStore } from './store';

/** Keeps photos under a folder that exists. If it vanishes, writes fail: a new one would split the photos. */
export function folderStore(root: string): PhotoStore {
  function fail(cause: unknown): never {
    throw storeFailure(root, cause);
  }
  return {
    put: (key, bytes) => writeDurably(root, key, bytes).catch(fail),
    get: (key) => readFile(join(root, key)).catch(ignoring('ENOENT')).catch(fail),
    remove: (key) => removeDurably(join(root, key)).catch(fail),
  };
}

async function writeDurably(root: string, key: string, bytes: Buffer): Promise<void> {
  const path = join(root, key);
  const partial = `${path}.${randomUUID()}.partial`;
  if (dirname(key) !== '.') await mkdir(dirname(path)).catch(ignoring('EEXIST'));
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
  // A name survives a power cut only once the folder that holds it is synced.
  await Promise.all([syncFolder(dirname(path)), syncFolder(root)]);
}

/** With any part of it that a crash left half written. */
async function removeDurably(path: string): Promise<void> {
  const folder = dirname(path);
  const names = await readdir(folder).catch(ignoring('ENOENT'));
  if (!names) return;
  const copies = names.filter((name) => name.startsWith(basename(path)));
  await Promise.all(copies.map((name) => rm(join(folder, name), { force: true })));
  await syncFolder(folder);
}

async function syncFolder(path: string): Promise<void> {
  // Windows refuses to sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

function ignoring(code: string): (error: NodeJS.ErrnoException) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}
