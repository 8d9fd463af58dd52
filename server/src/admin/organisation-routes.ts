import {
  adminLogEntrySchema,
  listQuerySchema,
  organisationChangeSchema,
  organisationSchema,
  pageSchema,
  slaHoursSchema,
} from '@vehicle-cases/domain';
import { callerOf } from '../platform/guard';
import { asCaller, type Routes } from '../platform/routes';
import { administer } from './administer';
import { listLog } from './log';
import { changeOrganisation, changeSla, findOrganisation } from './organisation';

export const organisationRoutes: Routes = async (app, services) => {
  app.route({
    method: 'GET',
    url: '/organisation',
    config: { access: 'read_fleet' },
    schema: { summary: 'Read the organisation', response: { 200: organisationSchema } },
    handler: (request) => asCaller(services, request, (db, { org_id }) => findOrganisation(db, org_id)),
  });

  app.route({
    method: 'PATCH',
    url: '/organisation',
    config: { access: 'administer' },
    schema: {
      summary: "Change the organisation's name or time zone",
      body: organisationChangeSchema,
      response: { 200: organisationSchema },
    },
    handler: (request) =>
      administer(services, request, (db, author) => changeOrganisation(db, author, request.body)),
  });

  app.route({
    method: 'GET',
    url: '/sla',
    config: { access: 'read_fleet' },
    schema: { summary: 'Read the hours for each severity', response: { 200: slaHoursSchema } },
    handler: async (request) => callerOf(request).sla,
  });

  app.route({
    method: 'PUT',
    url: '/sla',
    config: { access: 'administer' },
    schema: {
      summary: 'Set the hours for each severity. Existing deadlines stand.',
      body: slaHoursSchema,
      response: { 200: slaHoursSchema },
    },
    handler: (request) => administer(services, request, (db, author) => changeSla(db, author, request.body)),
  });

  app.route({
    method: 'GET',
    url: '/admin-log',
    config: { access: 'administer' },
    schema: {
      summary: 'List the changes that admins have made, newest first',
      querystring: listQuerySchema,
      response: { 200: pageSchema(adminLogEntrySchema) },
    },
    handler: (request) => asCaller(services, request, (db, { org_id }) => listLog(db, org_id, request.query)),
  });
};
