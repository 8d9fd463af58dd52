import {
  categorySchema,
  depotSchema,
  listQuerySchema,
  newCategorySchema,
  newDepotSchema,
  newVehicleSchema,
  pageSchema,
  vehicleQuerySchema,
  vehicleRowSchema,
  type ListQuery,
  type Page,
} from '@vehicle-cases/domain';
import type { z } from 'zod';
import type { Db } from '../db/database';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { administer, type Author } from './administer';
import { changeCategory, createCategory, findCategory, listCategories } from './categories';
import { createOnce, withClientId, type Creator } from './create-once';
import { changeDepot, createDepot, findDepot, listDepots } from './depots';
import { importRoutes } from './import/routes';
import { listRequest, type ListRequest } from './listing';
import { found } from './refusals';
import { vehicleWorkbookRoutes } from './vehicle-workbook';
import { changeVehicle, createVehicle, findVehicle, listVehicles } from './vehicles';

interface Register<Row, New> extends Omit<Creator<Row, New>, 'keyOf'> {
  plural: string;
  querySchema?: z.ZodType<ListQuery>;
  rowSchema: z.ZodType<Row>;
  newSchema: z.ZodType<New> & z.ZodObject;
  list(db: Db, orgId: string, query: ListRequest): Promise<Page<Row>>;
  /** Writes a page in place of its schema. */
  serializerCompiler?: () => typeof JSON.stringify;
  change(db: Db, author: Author, id: string, values: Partial<New>): Promise<Row>;
}

export const fleetRoutes: Routes = async (app, services) => {
  const depots = registerRoutes({
    subject: 'depot',
    plural: 'depots',
    rowSchema: depotSchema,
    newSchema: newDepotSchema,
    list: listDepots,
    find: findDepot,
    create: createDepot,
    change: changeDepot,
  });
  const vehicles = registerRoutes({
    subject: 'vehicle',
    plural: 'vehicles',
    querySchema: vehicleQuerySchema,
    rowSchema: vehicleRowSchema,
    newSchema: newVehicleSchema,
    list: listVehicles,
    // The columns are the schema's own, and checking a thousand rows costs as much as reading them.
    serializerCompiler: () => JSON.stringify,
    find: findVehicle,
    create: createVehicle,
    change: changeVehicle,
  });
  const categories = registerRoutes({
    subject: 'category',
    plural: 'categories',
    rowSchema: categorySchema,
    newSchema: newCategorySchema,
    list: listCategories,
    find: findCategory,
    create: createCategory,
    change: changeCategory,
  });
  for (const routes of [depots, vehicles, categories, importRoutes, vehicleWorkbookRoutes]) {
    await app.register(routes, services);
  }
};

// Fastify cannot work out a body's type from a generic schema, hence the cast.
function registerRoutes<Row extends { id: string }, New>(register: Register<Row, New>): Routes {
  const { plural, querySchema = listQuerySchema, rowSchema, newSchema, list, find, change } = register;
  return async (app, services) => {
    app.route<{ Querystring: ListQuery }>({
      method: 'GET',
      url: `/${plural}`,
      config: { access: 'read_fleet' },
      serializerCompiler: register.serializerCompiler,
      schema: {
        summary: `List the ${plural}, deactivated ones included`,
        querystring: querySchema,
        response: { 200: pageSchema(rowSchema) },
      },
      handler: (request) =>
        asCaller(services, request, (db, { org_id }) => list(db, org_id, listRequest(request))),
    });

    app.route<{ Params: { id: string }; Reply: unknown }>({
      method: 'GET',
      url: `/${plural}/:id`,
      config: { access: 'read_fleet' },
      schema: { summary: `Read one of the ${plural}`, params: idParams, response: { 200: rowSchema } },
      handler: (request) =>
        asCaller(services, request, (db, { org_id }) => find(db, org_id, request.params.id)).then(found),
    });

    app.route<{ Reply: unknown }>({
      method: 'POST',
      url: `/${plural}`,
      config: { access: 'administer' },
      schema: {
        summary: `Add to the ${plural}`,
        body: withClientId(newSchema),
        response: { 200: rowSchema, 201: rowSchema },
      },
      handler: (request, reply) =>
        createOnce(services, request, reply, { ...register, keyOf: ({ id }) => id }),
    });

    app.route<{ Params: { id: string }; Reply: unknown }>({
      method: 'PATCH',
      url: `/${plural}/:id`,
      config: { access: 'administer' },
      schema: {
        summary: `Change or deactivate one of the ${plural}`,
        params: idParams,
        body: newSchema.partial(),
        response: { 200: rowSchema },
      },
      handler: (request) =>
        administer(services, request, (db, author) =>
          change(db, author, request.params.id, request.body as Partial<New>),
        ),
    });
  };
}
