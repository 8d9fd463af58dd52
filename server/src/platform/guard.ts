import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { can, refusal, type Permission } from '@vehicle-cases/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuse } from './errors';
import { sha256 } from './hash';
import type { Caller, FindSession, Session } from './sessions';

/** Who may call a route: anyone, any signed-in user, or a member whose role has this permission. */
type Access = 'public' | 'session' | Permission;

interface GuardedRoute {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyInstance {
    guardedRoutes: GuardedRoute[];
  }
}

const BEARER = /^Bearer +(\S+)$/i;
const LIMITED_CLIENTS_KEPT = 50_000;

/** The member behind a route that declares a permission. */
export function callerOf(request: FastifyRequest): Caller {
  return sessionOf(request).member ?? refuse(refusal('no_membership'));
}

/** The session behind a route that is not public. */
export function sessionOf(request: FastifyRequest): Session {
  return request.session ?? refuse(refusal('unauthenticated'));
}

/** Before a body is read: the rate limit, the session, then the route's permission. */
export async function guardRoutes(
  app: FastifyInstance,
  findSession: FindSession,
  perMinute: number,
): Promise<void> {
  requireDeclaredAccess(app);
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: 60_000,
    cache: LIMITED_CLIENTS_KEPT,
    keyGenerator: (request) => request.session?.token_hash ?? normalizeIP(request.ip ?? ''),
  });
  const countRequest = app.createRateLimit();

  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    // Only the answer for an unknown address has declared nothing.
    const { access = 'public', rateLimit: limited } = request.routeOptions.config;
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (token && access !== 'public') request.session = await findSession(sha256(token));

    const count = limited === false ? null : await countRequest(request);
    if (count && !count.isAllowed && count.isExceeded) {
      refuse(refusal('rate_limited'), { retryAfterSeconds: Math.max(count.ttlInSeconds, 1) });
    }

    if (access === 'public') return;
    if (access === 'session') sessionOf(request);
    else if (!can(callerOf(request).role, access)) refuse(refusal('forbidden'));
  });
}

function requireDeclaredAccess(app: FastifyInstance): void {
  app.decorate('guardedRoutes', []);
  app.addHook('onRoute', ({ method, url, config }) => {
    const access = config?.access;
    if (!access)
      throw new Error(`${String(method)} ${url} does not declare who may call it, in config.access`);
    app.guardedRoutes.push(...[method].flat().map((one) => ({ method: one, url, access })));
  });
}
