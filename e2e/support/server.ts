import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { folderStore } from '../../server/src/photos/folder-store';
import { createLogger } from '../../server/src/platform/logger';
import { claimPort, type Site } from '../../server/src/trial/site';
import type { StandInAccount } from '../../server/src/trial/stand-in/pages';
import { callWith } from '../../test-support/call';
import { freshDatabase } from '../../test-support/database';
import { MailServer } from '../../test-support/mail-server';
import type { TestServer } from '../../test-support/server';
import { RunningClock } from './clock';

export const BUILT_WEB_FOLDER = fileURLToPath(new URL('../../dist/web', import.meta.url));

export interface BrowserServer extends TestServer {
  clock: RunningClock;
  issuer: string;
  /** Null unless the server sends mail. */
  smtp: MailServer | null;
  /** Whom the stand-in for Google offers. */
  accounts: StandInAccount[];
  /** Frees the port and ends every connection. The database stays. */
  stop(): Promise<void>;
  /** On the same port, unless it is running. People made before a stop can call only over HTTP. */
  start(): Promise<void>;
}

/**
 * The real server in this process, with the web build and the stand-in for Google on its one port.
 * Its worker moves only on `server.app.worker.runUntilIdle()`, so that no alert appears in the middle of a test.
 */
export async function startBrowserServer({
  trial,
  sendsMail,
  webFolder = BUILT_WEB_FOLDER,
}: {
  trial: boolean;
  sendsMail?: boolean;
  webFolder?: string;
}): Promise<BrowserServer> {
  if (!existsSync(join(webFolder, 'index.html')))
    throw new Error(`Build the web app first: ${webFolder} is empty`);
  const { database, url: databaseUrl, drop } = await freshDatabase();
  const photoFolder = await mkdtemp(join(tmpdir(), 'vehicle-cases-'));
  const photoStore = folderStore(photoFolder);
  const clock = new RunningClock();
  const accounts: StandInAccount[] = [];
  const smtp = sendsMail ? await MailServer.start() : null;
  const env = { ...smtp?.env, RATE_LIMIT_PER_MINUTE: '1000000' };
  const parts = {
    database,
    photoStore,
    webFolder,
    trial,
    manualWorker: true,
    clock: clock.now,
    logger: createLogger(process.env.TEST_LOG ?? 'error'),
    accounts: async () => accounts,
  };
  let site: Site | null = await claimPort({ ...env, PORT: '0' });
  const { port, publicUrl, google } = site.settings;
  const app = await site.open(parts);
  const server: BrowserServer = {
    app,
    database,
    databaseUrl,
    photoStore,
    clock,
    accounts,
    smtp,
    url: publicUrl,
    issuer: google.issuer,
    call: callWith(app, () => null),
    async stop() {
      await site?.close();
      site = null;
    },
    async start() {
      if (site) return;
      site = await claimPort({ ...env, PORT: String(port) });
      server.app = await site.open(parts);
      server.call = callWith(server.app, () => null);
    },
    async close() {
      await server.stop();
      await smtp?.down();
      await drop();
      await rm(photoFolder, { recursive: true });
    },
  };
  return server;
}
