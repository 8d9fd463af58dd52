import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { ChangeFeed, type Notice } from '../../src/platform/feed';
import { createLogger } from '../../src/platform/logger';
import { oneTo } from '../cases/helpers';
import { act, reportCase, tryAction } from '../../../test-support/cases';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const server = await startServer();
const feed = new ChangeFeed(server.database, createLogger('silent'));
await feed.open();
let heard: Notice[];
feed.subscribe(() => {
  throw new Error('A broken subscriber keeps nothing from the next');
});
feed.subscribe((notice) => heard.push(notice));
beforeEach(() => {
  heard = [];
});
afterAll(() => feed.close().then(server.close));

async function hear(count: number): Promise<Notice[]> {
  await vi.waitUntil(() => heard.length >= count, { timeout: 30_000 });
  return heard;
}

test('each change to a case is announced with its organisation and reporter, and nothing else is', async () => {
  const org = await makeOrganisation(server);
  const reported = await reportCase(org);
  await reportCase(org, { client_id: reported.client_id });
  await tryAction(org.handler, reported, 'wait');
  const rated = await act(org.handler, reported, 'set_severity', { to: 'low' });
  await act(org.handler, rated, 'set_severity', { to: 'low' });
  const { body: taken } = await org.handler.call('POST', '/cases/take-next');

  expect(await hear(3)).toEqual(
    [reported, rated, taken].map(({ id, updated_at }) => ({
      type: 'case',
      id,
      updated_at,
      org_id: org.id,
      reporter_id: org.reporter.id,
      listings: expect.any(Array),
    })),
  );
});

test('a burst larger than one payload arrives whole and in order', async () => {
  const burst = oneTo(500).map((place): Notice => ({
    type: 'session_ended',
    token_hash: `${place}`.padStart(64),
  }));
  for (const notice of burst) feed.publish(notice);
  expect(await hear(500)).toEqual(burst);
});
