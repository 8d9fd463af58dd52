import type { Database } from '../db/database';
import type { Routes } from '../platform/routes';
import { Issuer } from './issuer';
import { relayRoutes } from './relay-routes';
import { sessionRoutes } from './session-routes';
import { sweepExpired } from './sweep';

const SWEEP_EVERY_MS = 10 * 60_000;

export const authRoutes: Routes<{ database: Database }> = async (app, services) => {
  const { database, clock, settings } = services;
  const issuer = new Issuer(settings.google);
  await app.register(relayRoutes, { ...services, issuer });
  await app.register(sessionRoutes, { ...services, issuer });

  const sweeper = setInterval(() => {
    database
      .withoutTransaction((db) => sweepExpired(db, clock()))
      .catch((error: unknown) => app.log.warn({ err: error }, 'expired rows could not be removed'));
  }, SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
};
