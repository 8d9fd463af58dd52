import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { DatabaseUnavailable } from '../../src/db/engine';
import { openPostgres } from '../../src/db/postgres';
import { ChangeFeed, type Notice } from '../../src/platform/feed';
import { createLogger } from '../../src/platform/logger';
import { reportCase, sampleReport } from '../../../test-support/cases';
import { emptyPostgres } from '../../../test-support/database';
import { makeOrganisation } from '../../../test-support/organisation';
import { startServer } from '../../../test-support/server';

const PATIENCE = { timeout: 30_000 };
const CANCELLED_BY_POSTGRES = '57014';

// The server reaches its database through this relay, which a test can cut.
const postgres = await emptyPostgres();
const target = new URL(postgres.url);
const sockets = new Set<Socket>();
let isCut = false;
const relay = createServer((near) => {
  if (isCut) return void near.destroy();
  const far = connect(Number(target.port || 5432), target.hostname);
  for (const [from, to] of [
    [near, far],
    [far, near],
  ] as const) {
    sockets.add(from);
    from.on('error', () => null).on('close', () => to.destroy());
    from.pipe(to);
  }
});
await new Promise<void>((listening) => relay.listen(0, '127.0.0.1', listening));
const relayed = new URL(postgres.url);
relayed.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

function cut(): void {
  isCut = true;
  for (const socket of sockets) socket.destroy();
}

const server = await startServer({ databaseUrl: relayed.href });
const org = await makeOrganisation(server);
afterAll(async () => {
  await server.close();
  relay.close();
  await postgres.drop();
});

test('without its database the server answers 503, and afterwards it recovers and signals the gap', async () => {
  const heard: Notice[] = [];
  const feed = new ChangeFeed(server.database, createLogger('silent'));
  feed.subscribe((notice) => heard.push(notice));
  await feed.open();

  const underWay = server.database.asMember(org.handler, async (db) => {
    await sql`select 1`.execute(db);
    cut();
    await sql`select 1`.execute(db);
  });
  await expect(underWay).rejects.toBeInstanceOf(DatabaseUnavailable);
  const answers = [
    await server.call('GET', '/health'),
    await org.reporter.call('POST', '/cases', sampleReport(org)),
  ];
  for (const answer of answers) {
    expect(answer).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
      headers: { 'retry-after': '5' },
    });
  }

  isCut = false;
  await vi.waitFor(() => expect(heard).toEqual([{ type: 'gap' }]), PATIENCE);
  const { id, number } = await reportCase(org);
  await vi.waitFor(() => expect(heard.at(-1)).toMatchObject({ id }), PATIENCE);
  expect([number, (await server.call('GET', '/health')).status]).toEqual([1, 200]);
  await feed.close();
});

test('a database that is slow or silent is given up on, except by patient work', async () => {
  const direct = await openPostgres(postgres.url);
  onTestFinished(direct.close);
  const sleep = (patient: boolean): Promise<unknown> =>
    direct.asOwner((db) => sql`select pg_sleep(13)`.execute(db), { patient });
  const sleeps = Promise.allSettled([sleep(true), sleep(false)]);

  const underWay = server.database.asMember(org.handler, async (db) => {
    await sql`select 1`.execute(db);
    // This leaves a second connection open in the pool.
    await server.call('GET', '/health');
    for (const socket of sockets) socket.unpipe();
    const [health] = await Promise.allSettled([server.call('GET', '/health'), sql`select 1`.execute(db)]);
    expect(health).toMatchObject({ value: { status: 503, body: { code: 'unavailable' } } });
  });
  await expect(underWay).rejects.toBeInstanceOf(DatabaseUnavailable);
  expect(await sleeps).toMatchObject([
    { status: 'fulfilled' },
    { reason: { name: 'DatabaseUnavailable', cause: { code: CANCELLED_BY_POSTGRES } } },
  ]);

  for (const socket of sockets) socket.destroy();
  await vi.waitFor(async () => expect((await server.call('GET', '/health')).status).toBe(200), PATIENCE);
});
