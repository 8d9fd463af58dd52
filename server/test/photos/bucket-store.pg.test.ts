import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { bucketStore } from '../../src/photos/bucket-store';
import { openPhotoStore } from '../../src/photos/open-store';
import type { PhotoStore } from '../../src/photos/store';
import { photoFile, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { succeeded } from '../../../test-support/call';
import { reportCase } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';
import { startSeaweed, type Seaweed } from './seaweed';
import { download, JPEG, upload } from '../../../test-support/upload';

let seaweed: Seaweed;
beforeAll(async () => {
  seaweed = await startSeaweed();
});
afterAll(() => seaweed.stop());

test('a bucket gives back what was put in it, until that is removed', async () => {
  const store = bucketStore(seaweed.bucket);
  await store.put('ab/photo.jpg', JPEG);
  expect(await store.get('ab/photo.jpg')).toEqual(JPEG);
  await store.remove('ab/photo.jpg');
  expect(await store.get('ab/photo.jpg')).toBeNull();
});

test('an object is sent with the Content-MD5 that a bucket with Object Lock demands', async () => {
  const sent = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => sent.mockRestore());
  await bucketStore(seaweed.bucket).put('ab/locked.jpg', JPEG);
  expect(sent.mock.lastCall[0].headers.get('Content-MD5')).toBe(
    createHash('md5').update(JPEG).digest('base64'),
  );
});

test('a wrong key or bucket is named as that, and not taken for a missing photo', async () => {
  const { bucket } = seaweed;
  await expect(bucketStore({ ...bucket, secretAccessKey: 'wrong' }).get('a.jpg')).rejects.toThrow(
    'SignatureDoesNotMatch',
  );
  await expect(bucketStore({ ...bucket, bucketUrl: `${bucket.bucketUrl}-old` }).get('a.jpg')).rejects.toThrow(
    'NoSuchBucket',
  );
});

test('two `serve` processes share their photos through a bucket, which `verify-audit` reads too', async () => {
  const { bucketUrl, accessKeyId, secretAccessKey } = seaweed.bucket;
  const settings = {
    S3_BUCKET_URL: `${bucketUrl}/shared`,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
  const site = await Installation.create();
  const [first, second] = await Promise.all([site.serve(settings), site.serve(settings)]);
  const admin = await site.found(first);
  const { id } = await reportOn(admin.on(first));
  const [clientId, file] = [randomUUID(), await photoFile()];

  const photo = await admin.on(first).photos.upload(id, clientId, file);
  expect(await admin.on(second).photos.upload(id, clientId, file)).toEqual(photo);
  expect(await admin.on(second).photos.download(photo)).toEqual(await file.arrayBuffer());
  expect(existsSync(site.photoDir)).toBe(false);
  expect(await site.run(['verify-audit'], settings)).toMatchObject({
    stdout: 'Checked 1 case, 2 events and 1 photo. The record is sound.\n',
  });
});

test('a server keeps to its marked bucket, and answers 503 once it is down', async () => {
  const base = await startServer();
  const open = (path: string): Promise<PhotoStore> =>
    openPhotoStore({ ...seaweed.bucket, bucketUrl: seaweed.bucket.bucketUrl + path }, base.database);
  const server = await startServer({ beside: base, photoStore: await open('/fleet/') });
  onTestFinished(() => server.close().then(base.close));
  const org = await makeOrganisation(server);
  const item = await reportCase(org);

  const photo = succeeded(await upload(org.reporter, item));
  expect((await download(org.handler, photo)).bytes).toEqual(JPEG);
  expect(await (await open('/fleet')).get(photo.storage_path)).toEqual(JPEG);
  await expect(open('/elsewhere')).rejects.toThrow(/S3_BUCKET_URL.*marker/);

  await seaweed.stop();
  for (const { status, body } of [
    await upload(org.reporter, item),
    await download(org.handler, photo),
    await server.call('GET', '/health'),
  ]) {
    expect([status, body.code]).toEqual([503, 'photo_store_unavailable']);
  }
});
