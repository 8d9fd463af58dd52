import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, type FullCase } from '@vehicle-cases/domain';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { folderStore } from '../../src/photos/folder-store';
import { sha256 } from '../../src/platform/hash';
import { soon, watch } from '../live/watch';
import { succeeded } from '../../../test-support/call';
import { act, readCase, reportCase, tryAction } from '../../../test-support/cases';
import { makeOrganisation, type TestOrganisation } from '../../../test-support/organisation';
import { startServer, type TestServer } from '../../../test-support/server';
import { picture, redCorner } from '../../../test-support/pictures';
import { download, JPEG, photoForm, storedFiles, upload } from '../../../test-support/upload';

const folder = await mkdtemp(join(tmpdir(), 'photos-'));
let server: TestServer;
let org: TestOrganisation;
let item: FullCase;
let filesBefore: string[];
beforeAll(async () => {
  server = await startServer({ photoStore: folderStore(folder) });
});
afterAll(() => server.close().then(() => rm(folder, { recursive: true })));
beforeEach(async () => {
  org = await makeOrganisation(server);
  item = await reportCase(org);
  filesBefore = await storedFiles(folder);
});

async function expectStored(count: number): Promise<void> {
  const { photos, photo_count, events } = await readCase(org.reporter, item);
  const added = events.filter((event) => event.type === 'photo_added');
  expect([photos.length, photo_count, added.length]).toEqual([count, count, count]);
  expect(await storedFiles(folder)).toEqual(
    [...filesBefore, ...photos.map((photo) => photo.storage_path)].sort(),
  );
}

describe('a photo', () => {
  test('is stored upright, and the record covers the bytes that are served', async () => {
    const sideways = await picture(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { status, body: photo } = await upload(org.reporter, item, photoForm(sideways));
    expect([status, photo.width, photo.height]).toEqual([201, 48, 64]);

    const { bytes, headers } = await download(org.handler, photo);
    expect(headers['content-type']).toBe('image/jpeg');
    expect([await redCorner(bytes), (await sharp(bytes).metadata()).exif]).toEqual(['top right', undefined]);
    const { photos, events } = await readCase(org.handler, item);
    expect(photos).toEqual([photo]);
    expect(events.at(-1)?.details.photo).toEqual({
      id: photo.id,
      sha256: sha256(bytes),
      width: 48,
      height: 64,
    });
  });

  test('is served as what its bytes are, whatever it was called', async () => {
    const png = await picture().png().toBuffer();
    const { bytes, headers } = await download(
      org.reporter,
      succeeded(await upload(org.reporter, item, photoForm(png))),
    );
    expect([headers['content-type'], bytes]).toEqual(['image/png', png]);
  });

  test('is announced, and nobody can close the case without having been shown it', async () => {
    const stream = await watch(server, org.handler);
    succeeded(await upload(org.reporter, item));
    expect((await tryAction(org.handler, item, 'reject', { text: 'No damage seen' })).status).toBe(409);
    const { id, updated_at } = await readCase(org.handler, item);
    await soon(() => expect(stream.cases()).toContainEqual(expect.objectContaining({ id, updated_at })));
  });

  test('may arrive after the case is closed', async () => {
    await act(org.handler, item, 'reject', { text: 'No damage seen' });
    expect((await upload(org.reporter, item)).status).toBe(201);
  });

  test('is shown only to those who may see its case', async () => {
    const photo = succeeded(await upload(org.reporter, item));
    const { admin: outsider } = await makeOrganisation(server);
    const othersCase = await reportCase(org, {}, org.otherReporter);
    const answers = [
      await download(org.reporter, photo),
      await download(org.handler, photo),
      await download(org.otherReporter, photo),
      await download(org.otherReporter, { ...photo, case_id: othersCase.id }),
      await download(org.handler, { ...photo, case_id: othersCase.id }),
      await download(outsider, photo),
    ];
    expect(answers.map((answer) => answer.status)).toEqual([200, 200, 404, 404, 404, 404]);
  });

  test('that arrives slowly holds up nobody who works on its case', async () => {
    const encoded = new Response(photoForm());
    const whole = Buffer.from(await encoded.arrayBuffer());
    const link = new TransformStream<Buffer>();
    const headers = {
      Authorization: `Bearer ${org.reporter.token}`,
      'Content-Type': encoded.headers.get('Content-Type')!,
    };
    const begun = once(server.app.server, 'request');
    const answer = fetch(`${server.url}/cases/${item.id}/photos`, {
      method: 'POST',
      headers,
      body: link.readable,
      duplex: 'half',
    });
    const writer = link.writable.getWriter();
    await Promise.all([writer.write(whole.subarray(0, -100)), begun]);

    await act(org.handler, await act(org.handler, item, 'take'), 'set_severity', { to: 'low' });
    await writer.write(whole.subarray(-100)).then(() => writer.close());
    expect((await answer).status).toBe(201);
  });
});

describe('retries and races', () => {
  test('a draft of three photos, sent again after a lost reply, leaves exactly three', async () => {
    const draft = [photoForm(), photoForm(), photoForm()];
    const earlier = [await upload(org.reporter, item, draft[0]), await upload(org.reporter, item, draft[1])];
    const again = [];
    for (const form of draft) again.push(await upload(org.reporter, item, form));
    expect(again.map((answer) => answer.status)).toEqual([200, 200, 201]);
    expect(again.slice(0, 2).map((answer) => answer.body)).toEqual(earlier.map((answer) => answer.body));
    await expectStored(3);
  });

  test('ten copies of one photo at once make one', async () => {
    const form = photoForm();
    const answers = await Promise.all(Array.from({ length: 10 }, () => upload(org.reporter, item, form)));
    expect(answers.map((answer) => answer.status).sort()).toEqual([...Array(9).fill(200), 201]);
    await expectStored(1);
  });

  test('of ten photos at once six are taken, and each of those can still be retried', async () => {
    const forms = Array.from({ length: 10 }, () => photoForm());
    for (const taken of [201, 200]) {
      const answers = await Promise.all(forms.map((form) => upload(org.reporter, item, form)));
      const outcomes = answers.map(({ status, body }) => body.code ?? status).sort();
      expect(outcomes).toEqual([...Array(6).fill(taken), ...Array(4).fill('too_many_photos')]);
    }
    await expectStored(6);
  });
});

describe('a refused upload stores nothing', () => {
  test.each([
    ['text', Buffer.from('The mirror is cracked')],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['nothing', Buffer.alloc(0)],
    ['half a JPEG', JPEG.subarray(0, JPEG.length >> 1)],
  ])('when a.jpg holds %s', async (_, file) => {
    const { status, body } = await upload(org.reporter, item, photoForm(file));
    expect([status, body.message]).toEqual([422, expect.stringContaining('JPEG or PNG')]);
    await expectStored(0);
  });

  test('when the file is one byte too large', async () => {
    const padded = (length: number): FormData => photoForm(Buffer.concat([JPEG], length));
    const { status, body } = await upload(org.reporter, item, padded(MAX_PHOTO_BYTES + 1));
    expect([status, body.message]).toEqual([413, expect.stringContaining('1.5 MB')]);
    await expectStored(0);
    expect((await upload(org.reporter, item, padded(MAX_PHOTO_BYTES))).status).toBe(201);
  });

  test('when its sender is deactivated while it is being stored', async () => {
    const { put } = server.photoStore;
    const storing = vi.spyOn(server.photoStore, 'put').mockImplementationOnce(async (key, bytes) => {
      succeeded(await org.admin.call('PATCH', `/members/${org.reporter.id}`, { active: false }));
      await put(key, bytes);
    });
    onTestFinished(() => storing.mockRestore());
    expect((await upload(org.reporter, item)).status).toBe(401);
    expect((await readCase(org.handler, item)).photos).toEqual([]);
    expect(await storedFiles(folder)).toEqual(filesBefore);
  });

  test('when its sender has hung up before its turn, as all do when the server stops', async () => {
    const { asMember } = server.database;
    const admitted = vi.spyOn(server.database, 'asMember').mockImplementationOnce((member, work) => {
      server.app.server.closeAllConnections();
      return asMember(member, work);
    });
    onTestFinished(() => admitted.mockRestore());
    const headers = { Authorization: `Bearer ${org.reporter.token}` };
    const sent = fetch(`${server.url}/cases/${item.id}/photos`, {
      method: 'POST',
      headers,
      body: photoForm(),
    });
    await expect(sent).rejects.toThrow();
    await soon(() => expect(admitted).toHaveResolved());

    succeeded(await upload(org.reporter, item));
    await expectStored(1);
  });

  test('when it is not from the reporter, even as a copy of theirs', async () => {
    const form = photoForm();
    succeeded(await upload(org.reporter, item, form));
    expect((await upload(org.admin, item, form)).status).toBe(403);
    expect((await upload(org.otherReporter, item, form)).status).toBe(404);
    await expectStored(1);
  });

  test.each<[string, (form: FormData) => void]>([
    ['no client_id', (form) => form.delete('client_id')],
    ['a client_id that is no id', (form) => form.set('client_id', 'one')],
    ['no file', (form) => form.delete('file')],
    ['a text for its file', (form) => form.set('file', 'a.jpg')],
    ['two files', (form) => form.append('file', form.get('file')!)],
  ])('when the form has %s', async (_, spoil) => {
    const form = photoForm();
    spoil(form);
    expect((await upload(org.reporter, item, form)).status).toBe(422);
    await expectStored(0);
  });

  test.each([
    ['application/json', '{}'],
    ['image/jpeg', JPEG],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ncut',
    ],
  ])('when the body is %s but no whole form', async (type, payload) => {
    const { status } = await org.reporter.call('POST', `/cases/${item.id}/photos`, payload, {
      'content-type': type,
    });
    expect(status).toBe(422);
    await expectStored(0);
  });
});
