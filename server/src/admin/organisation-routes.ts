import {
  adminLogEntrySchema,
  listQuerySchema,
  organisationChangeSchema,
  organisationSchema,
  pageSchema,
  slaChangeSchema,
  slaExampleRequestSchema,
  slaExampleSchema,
  slaSchema,
} from '@vehicle-cases/domain';
import { callerOf } from '../platform/guard';
import { asCaller, type Routes } from '../platform/routes';
import { administer } from './administer';
import { listLog } from './log';
import { changeOrganisation, findOrganisation } from './organisation';
import { changeSla, slaExample } from './sla';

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
      summary: "Change the organisation's name, time zone or domains",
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
    schema: { summary: 'Read the hours for each severity', response: { 200: slaSchema } },
    handler: async (request) => callerOf(request).sla,
  });

  app.route({
    method: 'PUT',
    url: '/sla',
    config: { access: 'administer' },
    schema: {
      summary: 'Set the hours for each severity. Existing deadlines stand.',
      body: slaChangeSchema,
      response: { 200: slaSchema },
    },
    handler: (request) => administer(services, request, (db, author) => changeSla(db, author, request.body)),
  });

  app.route({
    method: 'POST',
    url: '/sla/example',
    config: { access: 'administer' },
    schema: {
      summary: 'Work out the deadlines that these hours would give a case of Friday 15:00. Nothing is saved.',
      body: slaExampleRequestSchema,
      response: { 200: slaExampleSchema },
    },
    handler: (request) =>
      asCaller(services, request, (db, caller) => slaExample(db, caller, request.body, services.clock())),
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
