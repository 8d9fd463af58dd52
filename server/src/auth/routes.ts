import type { Database } from '../db/database';
import type { Routes } from '../platform/routes';
import { Issuer } from './issuer';
import { meRoutes } from './me-routes';
import { ownSessionRoutes } from './own-session-routes';
import { relayRoutes } from './relay-routes';
import { sessionRoutes } from './session-routes';

export const authRoutes: Routes<{ database: Database }> = async (app, services) => {
  const issuer = new Issuer(services.settings.google);
  await app.register(relayRoutes, { ...services, issuer });
  await app.register(sessionRoutes, { ...services, issuer });
  await app.register(ownSessionRoutes, { ...services, issuer });
  await app.register(meRoutes, { ...services, issuer });
};
