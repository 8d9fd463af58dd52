import { alertPageSchema, alertQuerySchema, readAlertsSchema } from '@vehicle-cases/domain';
import { z } from 'zod';
import { asCaller, type Routes } from '../platform/routes';
import { listAlerts, markRead } from './list';

export const alertRoutes: Routes = async (app, services) => {
  const { clock, feed } = services;

  app.get(
    '/alerts',
    {
      config: { access: 'read_cases' },
      schema: {
        summary: 'Your alerts, newest first, and how many are unread',
        querystring: alertQuerySchema,
        response: { 200: alertPageSchema },
      },
    },
    (request) => asCaller(services, request, (db, caller) => listAlerts(db, caller, request.query.cursor)),
  );

  app.post(
    '/alerts/read',
    {
      config: { access: 'read_cases' },
      schema: {
        summary: "Mark one case's alerts as read, or all",
        body: readAlertsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await asCaller(services, request, async (db, caller) => {
        const changed = await markRead(db, caller, request.body.case_id ?? null, clock());
        if (changed) db.afterCommit(() => feed.publish({ type: 'alerts_read', member_id: caller.id }));
      });
      return reply.code(204).send();
    },
  );
};
