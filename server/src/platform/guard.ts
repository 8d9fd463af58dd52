import { can, refusal, type Permission } from '@vehicle-cases/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refuse } from './errors';
import { sha256 } from './hash';
import { createRateLimits } from './rate-limits';
import type { Bearer, Caller, FindSession, Session } from './sessions';
import type { IsStoredToken } from './stored-tokens';

/** Who may call a route: anyone, any session or key, a signed-in user, or a member whose role has this permission. */
type Access = 'public' | 'token' | 'session' | Permission;

interface GuardedRoute {
  method: string;
  url: string;
  access: Access;
}

interface SessionLookups {
  findSession: FindSession;
  isStoredToken: IsStoredToken;
  isDeactivated: (tokenHash: string) => Promise<boolean>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    session: Bearer | null;
    /** Of the bearer token as it was sent, whether or not it has a session. */
    tokenHash: string | null;
    waitedForBody: boolean;
  }
  interface FastifyInstance {
    guardedRoutes: GuardedRoute[];
    findSession: FindSession;
  }
}

const BEARER = /^Bearer +(\S+)$/i;

/** The member behind a route that declares a permission. */
export function callerOf(request: FastifyRequest): Caller {
  return bearerOf(request).member ?? refuse(refusal('no_membership'));
}

/** The session or key behind a route that is not public. */
export function bearerOf(request: FastifyRequest): Bearer {
  return request.session ?? refuse(refusal('unauthenticated'));
}

/** The session behind a route that is only for people. */
export function sessionOf(request: FastifyRequest): Session {
  const bearer = bearerOf(request);
  return bearer.user_id === null ? refuse(refusal('forbidden', 'not_for_keys')) : bearer;
}

/**
 * Reads the session again, and refuses unless it still has the route's permission. For a request that has
 * waited, for its body or in a queue, since access may have ended meanwhile.
 */
export async function confirmAccess(request: FastifyRequest): Promise<void> {
  request.session = await request.server.findSession(bearerOf(request).token_hash);
  requireAccess(request);
}

/** Before a body is read: the rate limit, the session, then the route's permission. */
export async function guardRoutes(
  app: FastifyInstance,
  { findSession, isStoredToken, isDeactivated }: SessionLookups,
  perMinute: number,
): Promise<void> {
  requireDeclaredAccess(app);
  const limits = await createRateLimits(app, perMinute);

  async function identify(
    request: FastifyRequest,
    reply: FastifyReply,
    hash: string,
  ): Promise<Bearer | null> {
    await limits.token.count(request);
    const isFlood = await limits.unknownTokens.isUsedUp(request);
    const session = isFlood && !(await isStoredToken(hash)) ? null : await findSession(hash);
    if (session) return session;
    await limits.unknownTokens.count(request);
    if (isFlood || !(await isDeactivated(hash))) return null;
    reply.header('X-Session-Ended', 'deactivated');
    refuse(refusal('unauthenticated', 'deactivated'));
  }

  app.decorate('findSession', findSession);
  app.decorateRequest('session', null);
  app.decorateRequest('tokenHash', null);
  app.decorateRequest('waitedForBody', false);
  app.addHook('onRequest', async (request, reply) => {
    // Only the answer for an unknown address has declared nothing.
    const { access = 'public', rateLimit: limited } = request.routeOptions.config;
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    if (token && access !== 'public') {
      request.tokenHash = sha256(token);
      request.session = await identify(request, reply, request.tokenHash);
      request.waitedForBody = request.method !== 'GET' && request.raw.complete === false;
    } else if (limited !== false) {
      await limits.anonymous.count(request);
    }
    requireAccess(request);
  });
  app.addHook('preHandler', async (request) => {
    if (request.waitedForBody) await confirmAccess(request);
  });
}

function requireAccess(request: FastifyRequest): void {
  const { access = 'public' } = request.routeOptions.config;
  if (access === 'public') return;
  if (access === 'token') bearerOf(request);
  else if (access === 'session') sessionOf(request);
  else if (!can(callerOf(request).role, access)) refuse(refusal('forbidden'));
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
