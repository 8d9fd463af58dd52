import { existsSync, writeFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import type { Database } from '../../src/db/database';
import { folderStore } from '../../src/photos/folder-store';
import { claimedMarker, openPhotoStore, openStoreToRead } from '../../src/photos/open-store';
import { PhotoStoreError, type PhotoStore } from '../../src/photos/store';
import { succeeded } from '../../../test-support/call';
import { readCase, reportCase } from '../../../test-support/cases';
import { freshDatabase } from '../../../test-support/database';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { picture } from '../../../test-support/pictures';
import { startServer, type TestServer } from '../../../test-support/server';
import { download, JPEG, photoForm, storedFiles, upload } from '../../../test-support/upload';

vi.mock('node:fs/promises', { spy: true });

const home = await mkdtemp(join(tmpdir(), 'photo-stores-'));
const folder = join(home, 'data', 'photos');
let base: TestServer;
let server: TestServer;
let org: TestOrganisation;

function open(place: string, database: Database = base.database): Promise<PhotoStore> {
  return openPhotoStore({ folder: place }, database);
}

beforeAll(async () => {
  base = await startServer();
  server = await startServer({ beside: base, photoStore: await open(folder) });
  org = await makeOrganisation(server);
  succeeded(await upload(org.reporter, await reportCase(org)));
});
afterAll(async () => {
  await server.close().then(base.close);
  await rm(home, { recursive: true });
});

test('a database with photos opens its own store again, and refuses a missing one without making it', async () => {
  const [key] = await storedFiles(folder);
  expect(await (await open(folder)).get(key!)).toEqual(JPEG);
  await expect(open(join(home, 'mistyped'))).rejects.toThrow(/PHOTO_DIR.*mistyped.*marker/);
  expect(existsSync(join(home, 'mistyped'))).toBe(false);
});

test("it refuses another database's store, and a new database cannot take its own away from it", async () => {
  const other = await freshDatabase();
  onTestFinished(other.drop);
  await open(folder, other.database);
  await expect(open(folder)).resolves.toBeDefined();
  await mkdir(join(home, 'other'));
  await writeFile(join(home, 'other', await claimedMarker(other.database)), '');
  await expect(open(join(home, 'other'))).rejects.toThrow(PhotoStoreError);
});

test('before the first photo, only one of two stores opens, and a command that reads chooses neither', async () => {
  const { database, drop } = await freshDatabase();
  onTestFinished(drop);
  await openStoreToRead({ folder: join(home, 'audited') }, database);
  const places = ['first', 'second', 'first', 'second'].map((name) => join(home, name));
  const opened = await Promise.allSettled(places.map((place) => open(place, database)));

  const [chosen, again, ...more] = places.filter((_, index) => opened[index].status === 'fulfilled');
  expect([again, more, await readdir(chosen)]).toEqual([chosen, [], [await claimedMarker(database)]]);
  const refused = places.find((place) => place !== chosen);
  await expect(open(refused, database)).rejects.toThrow(/PHOTO_DIR.*make an empty file of that name/);
  await writeFile(join(refused, await claimedMarker(database)), '');
  await expect(open(refused, database)).resolves.toBeDefined();
});

test('a photo whose file was emptied or swapped is not served', async () => {
  const photo = succeeded(await upload(org.reporter, await reportCase(org)));
  for (const bytes of [Buffer.alloc(0), await picture().negate().jpeg().toBuffer()]) {
    await writeFile(join(folder, photo.storage_path), bytes);
    expect(await download(org.reporter, photo)).toMatchObject({
      status: 503,
      body: { code: 'photo_store_unavailable' },
    });
  }
  await writeFile(join(folder, photo.storage_path), JPEG);
  expect((await download(org.reporter, photo)).bytes).toEqual(JPEG);
});

test('/health does not wait for a store that has gone silent', async () => {
  const photoStore = { ...server.photoStore, get: () => new Promise(() => {}) };
  const stalled = await startServer({ beside: base, photoStore });
  onTestFinished(stalled.close);
  expect((await stalled.call('GET', '/health')).body.code).toBe('photo_store_unavailable');
});

test('while the store is gone or empty the answer is 503, and a retry succeeds once it is back', async () => {
  const item = await reportCase(org);
  const photo = succeeded(await upload(org.reporter, item));
  const form = photoForm();
  async function expectUnavailable(): Promise<void> {
    for (const { status, body } of [
      await upload(org.reporter, item, form),
      await download(org.reporter, photo),
      await server.call('GET', '/health'),
    ]) {
      expect([status, body.code]).toEqual([503, 'photo_store_unavailable']);
    }
  }

  await rename(folder, join(home, 'away'));
  await expectUnavailable();
  await expect(folderStore(folder).put('ab/photo.jpg', JPEG)).rejects.toThrow(PhotoStoreError);
  expect(existsSync(folder)).toBe(false);
  await mkdir(folder);
  await expectUnavailable();

  await rm(folder, { recursive: true });
  await rename(join(home, 'away'), folder);
  expect((await upload(org.reporter, item, form)).status).toBe(201);
  expect((await server.call('GET', '/health')).status).toBe(200);
});

test('a disk that fills up midway gives 503, and leaves no part of the photo', async () => {
  const item = await reportCase(org);
  const before = await storedFiles(folder);
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    writeFileSync(String(path), JPEG.subarray(0, 100));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  const { status, body } = await upload(org.reporter, item);
  expect([status, body.code]).toEqual([503, 'photo_store_unavailable']);
  expect(await storedFiles(folder)).toEqual(before);
  expect(await readCase(org.reporter, item)).toEqual(item);
});
