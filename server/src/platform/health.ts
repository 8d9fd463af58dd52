import { healthSchema } from '@vehicle-cases/domain';
import type { FastifyInstance } from 'fastify';

/**
 * Monitors and every phone at a depot call it, so it has no rate limit. Calls that arrive together share one
 * check instead, and a flood of them holds one connection. `check` refuses, or names the worker's jobs that are behind.
 * Those leave the status at 200, since a load balancer would otherwise take every server out at once.
 */
export function serveHealth(app: FastifyInstance, check: () => Promise<string[]>, trial: boolean): void {
  let checking: Promise<string[]> | null = null;
  app.route({
    method: 'GET',
    url: '/health',
    config: { access: 'public', rateLimit: false },
    schema: {
      summary: 'Whether the server reaches its database and its photo store',
      response: { 200: healthSchema },
    },
    async handler() {
      const behind = await (checking ??= check().finally(() => (checking = null)));
      return { status: 'ok', trial, ...(behind.length > 0 && { behind }) };
    },
  });
}
