import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readlink, rm, stat } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { photoFile, reportOn } from '../commands/fleet';
import { Installation } from '../commands/installation';
import { scratchFolder } from '../commands/program';
import { soon } from '../live/watch';
import { picture } from '../../../test-support/pictures';
import { photoForm } from '../../../test-support/upload';

async function serverWithOwnTmp() {
  const [site, tmp] = [await Installation.create(), await scratchFolder()];
  const server = await site.serve({ TMPDIR: tmp, TSX_DISABLE_CACHE: '1' });
  const admin = await site.found(server);
  const api = admin.on(server);
  const { id } = await reportOn(api);
  const file = await photoFile(picture().jpeg());

  /** Sends all but the end of an upload. */
  async function begin(path = `/cases/${id}/photos`) {
    const encoded = new Response(photoForm());
    const whole = Buffer.from(await encoded.arrayBuffer());
    const headers = {
      Authorization: `Bearer ${admin.token}`,
      'Content-Type': encoded.headers.get('Content-Type')!,
      'Content-Length': whole.length,
    };
    const post = request(`${server.url}${path}`, { method: 'POST', headers });
    post.on('error', () => null).write(whole.subarray(0, -100));
    async function finish() {
      const [answer] = (await once(post.end(whole.subarray(-100)), 'response')) as [IncomingMessage];
      return answer.resume().statusCode;
    }
    return { finish, hangUp: () => post.destroy() };
  }

  /** For each spool that the server has open, whether it holds bytes. */
  async function spools() {
    const folder = `/proc/${server.program.pid}/fd`;
    const found = (await readdir(folder)).map(async (fd) =>
      (await readlink(`${folder}/${fd}`)).includes('vehicle-cases-upload')
        ? [(await stat(`${folder}/${fd}`)).size > 0]
        : [],
    );
    return (await Promise.all(found)).flat();
  }

  const names = async () => (await readdir(tmp)).filter((name) => name.startsWith('vehicle-cases'));
  const upload = (sent = file) => api.photos.upload(id, randomUUID(), sent);
  return { site, server, api, tmp, begin, spools, names, upload };
}

test('an upload waits on disk, and nothing is left when it is stored, refused, cut off or the server is killed', async () => {
  const { server, tmp, begin, spools, names, upload } = await serverWithOwnTmp();
  const [stored, cutOff] = [await begin(), await begin()];
  await soon(async () => expect(await spools()).toEqual([true, true]));
  cutOff.hangUp();
  expect(await stored.finish()).toBe(201);
  await expect(upload(new Blob(['no image']))).rejects.toMatchObject({ status: 422 });
  await expect(upload(new Blob([new Uint8Array(2_000_000)]))).rejects.toMatchObject({ status: 413 });
  await soon(async () => expect(await spools()).toEqual([]));

  await rm(tmp, { recursive: true });
  await expect(upload()).rejects.toMatchObject({ status: 503, code: 'photo_store_unavailable' });
  await mkdir(tmp);

  await begin();
  await soon(async () => expect(await spools()).toEqual([true]));
  await server.program.stop('SIGKILL');
  expect(await names()).toEqual([]);
});

test('past the limit of arriving files only that organisation is refused, until they end', async () => {
  const { site, server, api, begin, spools } = await serverWithOwnTmp();
  const preview = ({ spreadsheets }: typeof api) =>
    spreadsheets.importVehicles(new Blob(['Registration\nABC-123']), { preview: true });
  const slow = await Promise.all(Array.from({ length: 20 }, () => begin('/vehicles/import')));
  await soon(async () => expect(await spools()).toHaveLength(slow.length));
  await expect(preview(api)).rejects.toMatchObject({ status: 429, retryAfterSeconds: 5 });
  expect(await preview((await site.found(server)).on(server))).toMatchObject({ unchanged: 1 });

  for (const { hangUp } of slow) hangUp();
  await soon(async () => expect(await spools()).toEqual([]));
  expect(await preview(api)).toMatchObject({ unchanged: 1 });
});
