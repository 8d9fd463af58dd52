import { healthSchema } from '@vehicle-cases/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export function serveHealth(app: FastifyInstance, database: Database, trial: boolean): void {
  app.route({
    method: 'GET',
    url: '/health',
    config: { access: 'public', rateLimit: false },
    schema: { summary: 'Whether the server reaches its database', response: { 200: healthSchema } },
    async handler() {
      await database.withoutTransaction((db) => sql`select 1`.execute(db));
      return { status: 'ok', trial };
    },
  });
}
