import { fairnessSchema, statsQuerySchema, statsSchema } from '@vehicle-cases/domain';
import { callerOf } from '../platform/guard';
import type { Routes } from '../platform/routes';
import { readFairness } from './fairness';
import { countReported } from './reported';
import { measureResolved } from './resolved';
import { scopeOf } from './scope';

export const statisticsRoutes: Routes = async (app, { database, clock }) => {
  app.get(
    '/stats',
    {
      config: { access: 'see_statistics' },
      schema: {
        summary: 'Cases by week, category and vehicle, the median time to resolve and the share within SLA',
        querystring: statsQuerySchema,
        response: { 200: statsSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const scope = scopeOf(request.query, caller, clock());
      // The halves are about different cases and take equally long, so each gets a connection.
      const [counts, resolving] = await Promise.all([
        database.asMember(caller, (db) => countReported(db, scope)),
        database.asMember(caller, (db) => measureResolved(db, scope)),
      ]);
      return { ...scope.period, ...counts, ...resolving };
    },
  );

  app.get(
    '/stats/fairness',
    {
      config: { access: 'see_statistics' },
      schema: {
        summary: 'Depots side by side within each severity, and how many cases carry each lasting flag',
        querystring: statsQuerySchema,
        response: { 200: fairnessSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const scope = scopeOf(request.query, caller, clock());
      return readFairness(database, caller, scope);
    },
  );
};
