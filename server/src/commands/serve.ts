import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { openPhotoStore } from '../photos/open-store';
import { systemClock } from '../platform/clock';
import { createLogger } from '../platform/logger';
import { collectGarbageEarly } from '../platform/memory';
import { readDatabaseUrl, readPhotoSettings, readServerSettings } from '../platform/settings';
import { stopSignal } from './stop-signal';
import { withDatabase } from './with-database';

const GRACE_MS = 8000;
const EXIT_LIMIT_MS = 9500;

export async function serve({ webFolder }: { webFolder: string }): Promise<void> {
  collectGarbageEarly();
  readDatabaseUrl(process.env);
  const settings = readServerSettings(process.env);
  const photoSettings = readPhotoSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const logUpgrade = (message: string): void => logger.info(message);

  await withDatabase(async (database) => {
    const photoStore = await openPhotoStore(photoSettings, database);
    const app = await buildApp({
      database,
      photoStore,
      settings,
      logger,
      webFolder,
      clock: systemClock,
      trial: false,
    });
    const stopped = stopSignal();
    try {
      await app.listen({ host: settings.host, port: settings.port });
      await stopped;
      logger.info('stopping');
      exitAtLimit(logger);
    } finally {
      await closeGracefully(app);
    }
  }, logUpgrade);
}

/** Requests under way may finish, within the ten seconds that container runtimes allow. */
async function closeGracefully(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Work that still waits for the database or the photo store has acknowledged nothing, so it can be dropped. */
function exitAtLimit(logger: FastifyBaseLogger): void {
  setTimeout(() => {
    logger.warn('stopped with work unfinished');
    process.exit();
  }, EXIT_LIMIT_MS).unref();
}
