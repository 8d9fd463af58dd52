import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { buildApp, type AppParts } from '../server/src/app';
import type { Database } from '../server/src/db/database';
import { folderStore } from '../server/src/photos/folder-store';
import type { PhotoStore } from '../server/src/photos/store';
import { createLogger } from '../server/src/platform/logger';
import { readServerSettings } from '../server/src/platform/settings';
import { callWith, type Call } from './call';
import { TestClock } from './clock';
import { existingDatabase, freshDatabase } from './database';

export interface TestServer {
  app: FastifyInstance;
  database: Database;
  /** Null on PGlite. */
  databaseUrl: string | null;
  photoStore: PhotoStore;
  clock: TestClock;
  /** Where it listens, on loopback. */
  url: string;
  /** Calls without a session. */
  call: Call;
  close(): Promise<void>;
}

interface Options extends Partial<
  Pick<AppParts, 'photoStore' | 'logger' | 'webFolder' | 'trial' | 'manualWorker'>
> {
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
  /** Makes this a second server, on the other's database, clock and photo store. */
  beside?: TestServer;
  /** A PostgreSQL database to use, and leave in place, instead of a fresh one. */
  databaseUrl?: string;
  /** SQL to restore into the fresh database before it is migrated. */
  dump?: string;
  clock?: TestClock;
}

/**
 * The real app on a fresh database. Set TEST_LOG=error to see why something answers 500.
 * Its worker moves only on `server.app.worker.runUntilIdle()`, unless `manualWorker` is false.
 */
export async function startServer({
  env,
  beside,
  databaseUrl,
  dump,
  clock = beside?.clock ?? new TestClock(),
  ...overrides
}: Options = {}): Promise<TestServer> {
  const own = beside ? null : await (databaseUrl ? existingDatabase(databaseUrl) : freshDatabase(dump));
  const { database } = own ?? beside!;
  const folder = await mkdtemp(join(tmpdir(), 'vehicle-cases-'));
  // The server has to know its address before it listens, for the addresses that sign-in returns to.
  const port = await getPort({ host: '127.0.0.1' });
  const settings = readServerSettings({
    PORT: String(port),
    GOOGLE_ISSUER: `http://127.0.0.1:${port}/no-issuer`,
    GOOGLE_CLIENT_ID: 'test-client',
    GOOGLE_CLIENT_SECRET: 'test-secret',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...env,
  });
  const parts: AppParts = {
    database,
    settings,
    clock: clock.now,
    photoStore: beside?.photoStore ?? folderStore(folder),
    logger: createLogger(process.env.TEST_LOG ?? 'silent'),
    webFolder: join(folder, 'web'),
    trial: false,
    manualWorker: true,
    ...overrides,
  };
  const app = await buildApp(parts);
  const url = await app.listen({ host: settings.host, port: settings.port });
  return {
    app,
    database,
    databaseUrl: own?.url ?? beside?.databaseUrl ?? null,
    photoStore: parts.photoStore,
    clock,
    url,
    call: callWith(app, () => null),
    async close() {
      await app.close();
      await own?.drop();
      await rm(folder, { recursive: true });
    },
  };
}
