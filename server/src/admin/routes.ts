import type { Routes } from '../platform/routes';
import { apiKeyRoutes } from './api-key-routes';
import { fleetRoutes } from './fleet-routes';
import { organisationRoutes } from './organisation-routes';
import { peopleRoutes } from './people-routes';

export const adminRoutes: Routes = async (app, services) => {
  for (const routes of [fleetRoutes, peopleRoutes, apiKeyRoutes, organisationRoutes])
    await app.register(routes, services);
};
