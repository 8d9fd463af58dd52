import { healthSchema } from '@vehicle-cases/domain';
import type { FastifyInstance } from 'fastify';

/**
 * Monitors and every phone at a depot call it, so it has no rate limit. Calls that arrive together share one
 * check instead, and a flood of them holds one connection.
 */
export function serveHealth(app: FastifyInstance, check: () => Promise<void>, trial: boolean): void {
  let checking: Promise<void> | null = null;
  app.route({
    method: 'GET',
    url: '/health',
    config: { access: 'public', rateLimit: false },
    schema: {
      summary: 'Whether the server reaches its database and its photo store',
      response: { 200: healthSchema },
    },
    async handler() {
      await (checking ??= check().finally(() => (checking = null)));
      return { status: 'ok', trial };
    },
  });
}
