import {
  caseFiltersSchema,
  MAX_EXPORTED_CASES,
  refusal,
  type CaseQuery,
  type NamedCase,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { refuse } from '../platform/errors';
import { callerOf, confirmAccess } from '../platform/guard';
import { asCaller, type Routes } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { workbookBody, workbookResponse } from '../platform/workbook';
import { NAME_JOINS, NAMED_CASE } from './columns';
import { searchNumbers } from './search';
import { firstNumbers, selectionOf } from './selection';
import { caseColumns } from './workbook-columns';

const BATCH_SIZE = 500;

export const caseWorkbookRoutes: Routes = async (app, services) => {
  app.get(
    '/exports/cases.xlsx',
    {
      config: { access: 'read_cases', queue: 'exports' },
      schema: {
        summary: 'What GET /cases lists for these filters, as a workbook of up to 50,000 cases',
        querystring: caseFiltersSchema,
        response: { 200: workbookResponse },
      },
    },
    async (request, reply) => {
      const now = services.clock();
      const numbers = await asCaller(services, request, (db, caller) =>
        listNumbers(db, caller, request.query, now),
      );
      // The cases and their order are settled above. No transaction then waits for a slow download.
      async function* batches(): AsyncGenerator<NamedCase[]> {
        while (numbers.length > 0) {
          const batch = numbers.splice(0, BATCH_SIZE);
          await confirmAccess(request);
          yield await asCaller(services, request, (db, caller) => readCases(db, caller, batch));
        }
      }
      return workbookBody(reply, {
        fileName: 'cases.xlsx',
        title: { en: 'Cases', sv: 'Ärenden' },
        columns: caseColumns(callerOf(request).time_zone, now),
        batches: batches(),
      });
    },
  );
};

async function listNumbers(db: Db, caller: Caller, query: CaseQuery, now: Date): Promise<number[]> {
  const [selection, limit] = [selectionOf(caller, query, now), MAX_EXPORTED_CASES + 1];
  const numbers = query.q
    ? await searchNumbers(db, query.q, selection, limit)
    : (await runPlanned(db, firstNumbers(selection, limit))).map(({ number }) => number);
  return numbers.length > MAX_EXPORTED_CASES
    ? refuse(refusal('invalid_input', 'too_many_to_export'))
    : numbers;
}

function readCases(db: Db, { org_id }: Caller, numbers: number[]): Promise<NamedCase[]> {
  return runPlanned(
    db,
    sql<NamedCase>`
      select ${NAMED_CASE} from unnest(${numbers}::integer[]) with ordinality wanted (number, place)
      join cases c on c.org_id = ${org_id} and c.number = wanted.number ${NAME_JOINS}
      order by wanted.place`,
  );
}
