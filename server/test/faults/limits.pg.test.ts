import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { expect, test } from 'vitest';
import { photoFile, reportOn } from '../commands/fleet';
import { Installation, type User } from '../commands/installation';
import { watch } from '../live/watch';
import { blank } from '../../../test-support/pictures';

const RATE = 40;

/** Announces 100 MB but sends only a beginning, so an answer shows that the server did not wait for the rest. */
async function statusOfEndlessPost(
  url: string,
  { token }: User,
  type: string,
  beginning: Buffer,
): Promise<unknown> {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': type, 'Content-Length': 100_000_000 };
  const post = request(url, { method: 'POST', headers });
  post.write(beginning);
  const [answer] = (await once(post, 'response')) as [IncomingMessage];
  post.on('error', () => undefined).destroy();
  return answer.statusCode;
}

test('each stated limit refuses, stores nothing, and leaves the server serving others', async () => {
  const site = await Installation.create();
  const server = await site.serve({ RATE_LIMIT_PER_MINUTE: String(RATE) });
  const admin = await site.found(server);
  const api = admin.on(server);
  const subject = await reportOn(api);

  expect(await statusOfEndlessPost(`${server.url}/cases`, admin, 'application/json', Buffer.from('{'))).toBe(
    413,
  );

  const fileHeader = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const longFile = Buffer.concat([Buffer.from(fileHeader), Buffer.alloc(1_500_100)]);
  const photosUrl = `${server.url}/cases/${subject.id}/photos`;
  expect(await statusOfEndlessPost(photosUrl, admin, 'multipart/form-data; boundary=edge', longFile)).toBe(
    413,
  );

  const manyPixels = await photoFile(blank(5001, 5000).jpeg());
  await expect(api.photos.upload(subject.id, randomUUID(), manyPixels)).rejects.toMatchObject({
    code: 'invalid_photo',
  });

  for (const figures of [api.statistics.figures, api.statistics.fairness]) {
    await expect(figures({ from: '1900-01-01', to: '2999-12-31' })).rejects.toMatchObject({ status: 422 });
  }

  const watcher = await site.enrol(server, admin, 'reporter');
  const streams = [];
  for (let opened = 0; opened < 11; opened++) streams.push((await watch(server, watcher)).response.status);
  expect(streams).toEqual([...Array(10).fill(200), 429]);

  const hasty = (await site.enrol(server, admin, 'reporter')).on(server);
  const calls = await Promise.allSettled(Array.from({ length: RATE + 1 }, () => hasty.cases.list()));
  expect(calls.findLast(({ status }) => status === 'rejected')).toMatchObject({
    reason: { status: 429, retryAfterSeconds: expect.any(Number) },
  });

  expect((await api.cases.list()).items).toMatchObject([{ id: subject.id, updated_at: subject.updated_at }]);
});
