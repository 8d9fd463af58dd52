import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { inviteMailJob } from './admin/invite-mail';
import { adminRoutes } from './admin/routes';
import { findVehicles } from './admin/vehicles';
import { alertMailJob } from './alerts/mail/job';
import { alertRoutes } from './alerts/routes';
import { alertStep } from './alerts/step';
import { readAlertSweep } from './alerts/sweep';
import { deadlineSweep } from './alerts/timers';
import { authRoutes } from './auth/routes';
import { signInSweep } from './auth/sweep';
import { caseRoutes } from './cases/routes';
import type { Database } from './db/database';
import { erasureRoutes } from './erasure/routes';
import { ledgerBackfillJob } from './ledger/backfill';
import { checkpointMailJob } from './ledger/mail';
import { ledgerRoutes } from './ledger/routes';
import { ledgerStep } from './ledger/step';
import { liveRoutes } from './live/routes';
import { checkPhotoStore } from './photos/health';
import { photoRemovalJob } from './photos/removals';
import { photoRoutes } from './photos/routes';
import type { PhotoStore } from './photos/store';
import type { Clock } from './platform/clock';
import { ChangeFeed } from './platform/feed';
import { guardRoutes } from './platform/guard';
import { serveHealth } from './platform/health';
import { createHttpServer } from './platform/http';
import { smtpMailer } from './platform/mailer';
import { serveOpenApi } from './platform/openapi';
import { queueRoutes } from './platform/queues';
import { deactivationChecker, liveSessionFinder, sessionFinder } from './platform/sessions';
import type { ServerSettings } from './platform/settings';
import { tokenChecker } from './platform/stored-tokens';
import { webApp } from './platform/web-app';
import { Worker } from './platform/worker';
import { statisticsRoutes } from './statistics/routes';

export interface AppParts {
  database: Database;
  photoStore: PhotoStore;
  settings: ServerSettings;
  clock: Clock;
  logger: FastifyBaseLogger;
  /** The app's web build. While it is missing, /app/ answers 404. */
  webFolder: string;
  trial: boolean;
  /** Leaves the worker to be run by hand, with `app.worker.runUntilIdle()`. */
  manualWorker?: boolean;
}

/** The whole server, not yet listening. Closing it leaves the database open. */
export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { database, photoStore, settings, clock, logger } = parts;
  const app = await createHttpServer(settings, clock, logger);
  const lookups = {
    findSession: sessionFinder(database, clock),
    isStoredToken: tokenChecker(database, clock),
    isDeactivated: deactivationChecker(database),
  };
  await guardRoutes(app, lookups, settings.rateLimitPerMinute);
  queueRoutes(app);
  await serveOpenApi(app);
  await app.register(webApp, { folder: parts.webFolder });

  const feed = new ChangeFeed(database, logger);
  app.addHook('onReady', () => feed.open());
  app.addHook('onClose', () => feed.close());

  const services = { database, clock, feed, settings, log: logger };
  const mailer = settings.mail && smtpMailer(settings.mail);
  const mailing = mailer && { ...services, mailer, publicUrl: settings.publicUrl, logger };
  const worker = new Worker({
    database,
    feed,
    logger,
    steps: [ledgerStep, alertStep(services)],
    timedJobs: [
      ledgerBackfillJob(database, logger),
      deadlineSweep(services),
      ...(mailing ? [alertMailJob(mailing), checkpointMailJob(mailing), inviteMailJob(mailing)] : []),
      readAlertSweep(services),
      signInSweep(services),
      photoRemovalJob({ ...services, photoStore }),
    ],
  });
  app.decorate('worker', worker);
  if (!parts.manualWorker) app.addHook('onReady', async () => worker.start());
  // These hooks run last to first, so the feed still carries what the worker's last run has to say.
  app.addHook('onClose', () => worker.stop());

  serveHealth(app, () => checkPhotoStore(photoStore, database).then(() => worker.jobsBehind()), parts.trial);
  await app.register(authRoutes, services);
  await app.register(adminRoutes, services);
  await app.register(caseRoutes, services);
  await app.register(photoRoutes, { ...services, photoStore });
  await app.register(erasureRoutes, { ...services, photoStore });
  await app.register(liveRoutes, {
    ...services,
    liveSessions: liveSessionFinder(database, clock),
    readVehicles: (caller, ids) => database.asMember(caller, (db) => findVehicles(db, caller.org_id, ids)),
  });
  await app.register(alertRoutes, services);
  await app.register(ledgerRoutes, services);
  await app.register(statisticsRoutes, services);
  return app;
}
