import {
  categorySchema,
  depotSchema,
  fleetVehicleSchema,
  listQuerySchema,
  newCategorySchema,
  newDepotSchema,
  newVehicleSchema,
  pageSchema,
  type ListQuery,
  type Page,
} from '@vehicle-cases/domain';
import type { z } from 'zod';
import type { Db } from '../db/database';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { administer, type Author } from './administer';
import { changeCategory, createCategory, listCategories } from './categories';
import { changeDepot, createDepot, listDepots } from './depots';
import { changeVehicle, createVehicle, listVehicles } from './vehicles';

interface Register<Row, New> {
  plural: string;
  rowSchema: z.ZodType<Row>;
  newSchema: z.ZodType<New> & { partial(): z.ZodType<Partial<New>> };
  list(db: Db, orgId: string, query: ListQuery): Promise<Page<Row>>;
  create(db: Db, author: Author, values: New): Promise<Row>;
  change(db: Db, author: Author, id: string, values: Partial<New>): Promise<Row>;
}

export const fleetRoutes: Routes = async (app, services) => {
  const depots = registerRoutes({
    plural: 'depots',
    rowSchema: depotSchema,
    newSchema: newDepotSchema,
    list: listDepots,
    create: createDepot,
    change: changeDepot,
  });
  const vehicles = registerRoutes({
    plural: 'vehicles',
    rowSchema: fleetVehicleSchema,
    newSchema: newVehicleSchema,
    list: listVehicles,
    create: createVehicle,
    change: changeVehicle,
  });
  const categories = registerRoutes({
    plural: 'categories',
    rowSchema: categorySchema,
    newSchema: newCategorySchema,
    list: listCategories,
    create: createCategory,
    change: changeCategory,
  });
  for (const routes of [depots, vehicles, categories]) await app.register(routes, services);
};

// Fastify cannot work out a body's type from a generic schema, hence the two casts.
function registerRoutes<Row, New>(register: Register<Row, New>): Routes {
  const { plural, rowSchema, newSchema, list, create, change } = register;
  return async (app, services) => {
    app.route<{ Querystring: ListQuery }>({
      method: 'GET',
      url: `/${plural}`,
      config: { access: 'read_fleet' },
      schema: {
        summary: `List the ${plural}, deactivated ones included`,
        querystring: listQuerySchema,
        response: { 200: pageSchema(rowSchema) },
      },
      handler: (request) => asCaller(services, request, (db, { org_id }) => list(db, org_id, request.query)),
    });

    app.route<{ Reply: unknown }>({
      method: 'POST',
      url: `/${plural}`,
      config: { access: 'administer' },
      schema: { summary: `Add to the ${plural}`, body: newSchema, response: { 201: rowSchema } },
      async handler(request, reply) {
        const row = await administer(services, request, (db, author) =>
          create(db, author, request.body as New),
        );
        return reply.code(201).send(row);
      },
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
