import swagger from '@fastify/swagger';
import { errorBodySchema } from '@vehicle-cases/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves a description of every route that is added after it, made from the routes' own schemas. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vehicle Cases', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const access = document.route.config?.access;
      const schema = {
        ...document.schema,
        security: access === 'public' ? [] : [{ session: [] }],
        response: { ...(document.schema?.response as object), default: errorBodySchema },
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
