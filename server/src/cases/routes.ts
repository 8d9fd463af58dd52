import {
  caseActionSchema,
  caseExportSchema,
  caseQuerySchema,
  caseRowSchema,
  fullCaseSchema,
  historyQuerySchema,
  namedNoteSchema,
  newNoteSchema,
  newReportSchema,
  overviewQuerySchema,
  overviewSchema,
  pageSchema,
  takeNextSchema,
  vehicleHistorySchema,
  type CaseQuery,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { callerOf } from '../platform/guard';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { act } from './act';
import { endWithCase } from './detail';
import { exportCase } from './export';
import { endWithList, isEverydayList } from './list';
import { addNote } from './notes';
import { readOverview } from './overview';
import { fileReport } from './report';
import { takeNext } from './take-next';
import { readVehicleHistory } from './vehicle-history';
import { caseWorkbookRoutes } from './workbook';

export const caseRoutes: Routes = async (app, services) => {
  const { database, clock } = services;
  // These answers are built field by field, and checking a page against its schema costs more than its query.
  app.setSerializerCompiler(() => JSON.stringify);
  await app.register(caseWorkbookRoutes, services);

  app.post(
    '/cases',
    {
      config: { access: 'report' },
      schema: {
        summary: 'Report a case. A repeated client_id gives the existing one, with 200',
        body: newReportSchema,
        response: { 200: fullCaseSchema, 201: fullCaseSchema },
      },
    },
    async (request, reply) => {
      const { id, isNew } = await asCaller(services, request, (db, caller) =>
        fileReport(services, db, caller, request.body),
      );
      reply.code(isNew ? 201 : 200);
      return asCaller(services, request, async (_db, caller) => endWithCase(caller, id, clock()));
    },
  );

  app.post(
    '/cases/:id/actions',
    {
      config: { access: 'comment' },
      schema: {
        summary: 'Act on a case. Everything but a comment is for staff',
        params: idParams,
        body: caseActionSchema,
        response: { 200: fullCaseSchema },
      },
    },
    (request) =>
      asCaller(services, request, (db, caller) => act(services, db, caller, request.params.id, request.body)),
  );

  app.post(
    '/cases/:id/notes',
    {
      config: { access: 'handle_cases' },
      schema: {
        summary:
          'Add an internal note, which no reporter sees. A repeated client_id gives the same note, with 200',
        params: idParams,
        body: newNoteSchema,
        response: { 200: namedNoteSchema, 201: namedNoteSchema },
      },
    },
    async (request, reply) => {
      const { note, isNew } = await asCaller(services, request, (db, caller) =>
        addNote(services, db, caller, request.params.id, request.body),
      );
      return reply.code(isNew ? 201 : 200).send(note);
    },
  );

  app.post(
    '/cases/take-next',
    {
      config: { access: 'handle_cases' },
      schema: {
        summary: 'Take the first New case in priority order. 204 when none is waiting',
        body: takeNextSchema,
        response: { 200: fullCaseSchema, 204: z.null() },
      },
    },
    async (request, reply) => {
      const taken = await asCaller(services, request, (db, caller) =>
        takeNext(services, db, caller, request.body),
      );
      return taken ?? reply.code(204).send(null);
    },
  );

  app.get(
    '/cases',
    {
      config: {
        access: 'read_cases',
        queue: ({ query }) => (isEverydayList(query as CaseQuery) ? 'everyday' : 'searches'),
      },
      schema: {
        summary: 'List, filter and search cases',
        querystring: caseQuerySchema,
        response: { 200: pageSchema(caseRowSchema) },
      },
    },
    (request) => asCaller(services, request, (db, caller) => endWithList(db, caller, request.query, clock())),
  );

  app.get(
    '/cases/:id',
    {
      config: { access: 'read_cases' },
      schema: {
        summary: 'A case with its events and photos',
        params: idParams,
        response: { 200: fullCaseSchema },
      },
    },
    (request) =>
      asCaller(services, request, async (_db, caller) => endWithCase(caller, request.params.id, clock())),
  );

  app.get(
    '/cases/:id/export',
    {
      config: { access: 'read_cases' },
      schema: { summary: 'A case for its PDF', params: idParams, response: { 200: caseExportSchema } },
    },
    (request) =>
      asCaller(services, request, (db, caller) => exportCase(db, caller, request.params.id, clock())),
  );

  app.get(
    '/vehicles/:id/history',
    {
      config: { access: 'see_all_cases', queue: 'heavy' },
      schema: {
        summary: "A vehicle's cases in a period, in full, for its PDF",
        params: idParams,
        querystring: historyQuerySchema,
        response: { 200: vehicleHistorySchema },
      },
    },
    (request) =>
      asCaller(services, request, (db, caller) =>
        readVehicleHistory(db, caller, request.params.id, request.query, clock()),
      ),
  );

  app.get(
    '/overview',
    {
      config: { access: 'handle_cases', queue: 'overview' },
      schema: {
        summary: 'Counts by status and flag, and the oldest open cases',
        querystring: overviewQuerySchema,
        response: { 200: overviewSchema },
      },
    },
    (request) => readOverview(database, callerOf(request), request.query.depot, clock()),
  );
};
