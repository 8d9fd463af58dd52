import { fairnessSchema, staffFiguresSchema, statsQuerySchema, statsSchema } from '@vehicle-cases/domain';
import { previousPeriod } from '@vehicle-cases/domain/calendar';
import { callerOf } from '../platform/guard';
import { languageOf } from '../platform/errors';
import type { Routes } from '../platform/routes';
import { readFairness } from './fairness';
import { countReported, findTopVehicles } from './reported';
import { measureResolved } from './resolved';
import { scopeOf } from './scope';
import { readStaff } from './staff';

export const statisticsRoutes: Routes = async (app, { database, clock }) => {
  app.get(
    '/stats',
    {
      config: { access: 'see_statistics', queue: 'heavy' },
      schema: {
        summary:
          'Cases by week, category and vehicle, the median time to resolve and both shares of deadlines',
        querystring: statsQuerySchema,
        response: { 200: statsSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const scope = scopeOf(request.query, caller, clock());
      // Each part is a pass over the period's cases, so each gets a connection.
      const [resolving, counts, top_vehicles] = await Promise.all([
        database.asMember(caller, (db) => measureResolved(db, scope)),
        database.asMember(caller, (db) => countReported(db, scope)),
        database.asMember(caller, (db) => findTopVehicles(db, scope)),
      ]);
      const previous = previousPeriod(request.query, scope.period);
      return { ...scope.period, previous, ...counts, ...resolving, top_vehicles };
    },
  );

  app.get(
    '/stats/fairness',
    {
      config: { access: 'see_statistics', queue: 'heavy' },
      schema: {
        summary: 'Depots side by side within each severity, and how many cases carry each lasting flag',
        querystring: statsQuerySchema,
        response: { 200: fairnessSchema },
      },
      // The query names each field of a group, and there are hundreds.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) => readFairness(database, scopeOf(request.query, callerOf(request), clock())),
  );

  app.get(
    '/stats/staff',
    {
      config: { access: 'see_statistics', queue: 'heavy' },
      schema: {
        summary: "Each staff member's open cases, and what they took, closed and flagged in the period",
        querystring: statsQuerySchema,
        response: { 200: staffFiguresSchema },
      },
      // The rows are built field by field, and there are hundreds.
      serializerCompiler: () => JSON.stringify,
    },
    async (request) =>
      readStaff(database, scopeOf(request.query, callerOf(request), clock()), languageOf(request)),
  );
};
