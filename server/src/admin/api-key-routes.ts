import {
  apiKeySchema,
  createdApiKeySchema,
  listQuerySchema,
  newApiKeySchema,
  pageSchema,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { asCaller, idParams, type Routes } from '../platform/routes';
import { administer } from './administer';
import { createApiKey, findApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { createOnce, withClientId } from './create-once';
import { listRequest } from './listing';

export const apiKeyRoutes: Routes = async (app, services) => {
  app.route({
    method: 'GET',
    url: '/api-keys',
    config: { access: 'administer' },
    schema: {
      summary: 'List the API keys that have not been revoked',
      querystring: listQuerySchema,
      response: { 200: pageSchema(apiKeySchema) },
    },
    handler: (request) =>
      asCaller(services, request, (db, { org_id }) => listApiKeys(db, org_id, listRequest(request))),
  });

  app.route({
    method: 'POST',
    url: '/api-keys',
    config: { access: 'administer' },
    schema: {
      summary: 'Make an API key. Only the answer 201 holds its token.',
      body: withClientId(newApiKeySchema),
      response: { 200: apiKeySchema, 201: createdApiKeySchema },
    },
    handler: (request, reply) =>
      createOnce(services, request, reply, {
        subject: 'api_key',
        create: createApiKey,
        find: findApiKey,
        keyOf: ({ id }) => id,
      }),
  });

  app.route({
    method: 'DELETE',
    url: '/api-keys/:id',
    config: { access: 'administer' },
    schema: { summary: 'Revoke an API key', params: idParams, response: { 204: z.undefined() } },
    async handler(request, reply) {
      await administer(services, request, (db, author) => revokeApiKey(db, author, request.params.id));
      services.feed.publish({ type: 'member_changed', member_id: request.params.id });
      return reply.code(204).send();
    },
  });
};
