import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { photoFile, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { grain } from '../../../test-support/pictures';
import { storedFiles } from '../../../test-support/upload';

const STORE_REFUSAL = { status: 503, code: 'photo_store_unavailable' };

test('a photo store that is gone gives a clear error, and the same upload works when it is back', async () => {
  const site = await Installation.create();
  const server = await site.serve();
  const api = (await site.found(server)).on(server);
  const { id } = await reportOn(api);
  const [clientId, file] = [randomUUID(), await photoFile()];
  const earlier = await api.photos.upload(id, randomUUID(), file);

  await rename(site.photoDir, `${site.photoDir}-unmounted`);
  await expect(api.photos.upload(id, clientId, file)).rejects.toMatchObject(STORE_REFUSAL);
  await expect(api.photos.download(earlier)).rejects.toMatchObject(STORE_REFUSAL);
  expect(await reportOn(api)).toMatchObject({ number: 2 });
  expect(await site.run(['serve'], site.serverSettings())).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^PHOTO_DIR: .*\n$/),
  });
  expect(existsSync(site.photoDir)).toBe(false);

  await rename(`${site.photoDir}-unmounted`, site.photoDir);
  const later = await api.photos.upload(id, clientId, file);
  expect((await api.cases.get(id)).photos).toEqual([earlier, later]);
  expect(await site.run(['verify-audit'])).toMatchObject({ code: 0 });
});

test('a photo store that fills up in the middle of a photo keeps no part of it', async () => {
  const site = await Installation.create();
  const server = await site.serve();
  const api = (await site.found(server)).on(server);
  const { id } = await reportOn(api);
  // It grows when it is turned and encoded again.
  const file = await photoFile(grain(400, 300).withMetadata({ orientation: 6 }).jpeg({ quality: 30 }));
  const clientId = randomUUID();
  // A limit on file size fails a write halfway, as a full disk does, and needs no right to mount one.
  const leaveRoom = (bytes: string): unknown =>
    execFileSync('prlimit', [`--pid=${server.program.pid}`, `--fsize=${bytes}:`]);

  // First there is no room to receive it, and then none to store it.
  for (const bytes of [4096, file.size]) {
    leaveRoom(String(bytes));
    await expect(api.photos.upload(id, clientId, file)).rejects.toMatchObject(STORE_REFUSAL);
    expect(await storedFiles(site.photoDir)).toEqual([]);
  }
  expect(await api.cases.get(id)).toMatchObject({ photo_count: 0, last_seq: 1 });

  leaveRoom('unlimited');
  const photo = await api.photos.upload(id, clientId, file);
  expect(await storedFiles(site.photoDir)).toEqual([photo.storage_path]);
});
