import multipart from '@fastify/multipart';
import {
  fieldRefusal,
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  refusal,
  type ImportQuery,
  type ImportResult,
  type Language,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { languageOf, refuse } from '../../platform/errors';
import { fileField, formReader } from '../../platform/file-form';
import { callerOf, confirmAccess } from '../../platform/guard';
import { asCaller, type Routes } from '../../platform/routes';
import { administer } from '../administer';
import { selectVehicles } from '../vehicles';
import { ImportPlan } from './plan';
import { readTableApart } from './read-apart';
import { importResult } from './result';
import { savePlan } from './save';
import type { Table } from './table';

const ROWS_BETWEEN_PAUSES = 100;

export const importRoutes: Routes = async (app, services) => {
  await app.register(multipart);

  app.post(
    '/vehicles/import',
    {
      config: { access: 'administer', queue: 'imports' },
      schema: {
        summary: 'Add and change vehicles from a CSV, TSV or xlsx file. The same file again changes nothing',
        consumes: ['multipart/form-data'],
        querystring: importQuerySchema,
        body: z.object({ file: fileField('At most 5 MB and 20,000 rows') }),
        response: { 200: importResultSchema },
      },
      preValidation: formReader({
        maxBytes: MAX_IMPORT_BYTES,
        maxArriving: 20,
        tooLarge: 'import_bytes',
        malformed: 'import_form',
        diskFailed: refusal('unavailable', 'spool_failed'),
      }),
    },
    async (request) => {
      const { query } = request;
      const table = await readTableApart(await request.body.file.read(), callerOf(request).org_id);
      await confirmAccess(request);
      const plan = (db: Db, orgId: string): ReturnType<typeof planImport> =>
        planImport(db, orgId, table, query, languageOf(request));
      if (query.preview)
        return (await asCaller(services, request, (db, { org_id }) => plan(db, org_id))).result;
      return administer(services, request, async (db, author) => {
        const planned = await plan(db, author.orgId);
        await savePlan(db, author, planned.plan, query.create_depots);
        return planned.result;
      });
    },
  );
};

async function planImport(
  db: Db,
  orgId: string,
  table: Table,
  { depot: depotId, create_depots: createDepots }: ImportQuery,
  language: Language,
): Promise<{ plan: ImportPlan; result: ImportResult }> {
  const depots = await db
    .selectFrom('depots')
    .select(['id', 'name', 'active'])
    .where('org_id', '=', orgId)
    .execute();
  if (depotId && !depots.some(({ id }) => id === depotId)) refuse(fieldRefusal({ depot: 'unknown_id' }));
  const plan = new ImportPlan(await selectVehicles(db, orgId).execute(), depots, {
    orgId,
    depotId,
    createDepots,
  });
  for (const [index, row] of table.rows.entries()) {
    plan.add(row);
    // Lets other requests in, and keeps the transaction from counting as idle.
    if (index % ROWS_BETWEEN_PAUSES === 0) await sql`select 1`.execute(db);
  }
  return { plan, result: importResult(table, plan, depots, language) };
}
