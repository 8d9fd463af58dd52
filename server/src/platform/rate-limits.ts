import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { refusal } from '@vehicle-cases/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuse } from './errors';

const COUNTS_KEPT = 50_000;

interface RateLimit {
  /** Counts the request, and refuses it if it is beyond the limit. */
  count(request: FastifyRequest): Promise<void>;
  isUsedUp(request: FastifyRequest): Promise<boolean>;
}

/** A depot shares one address, so each kind of request has an allowance that no other kind uses up. */
interface RateLimits {
  /** For each bearer token. It is counted before the token is looked up. */
  token: RateLimit;
  /** For each address: tokens that have no session. */
  unknownTokens: RateLimit;
  /** For each address: requests without a token, such as sign-in. */
  anonymous: RateLimit;
}

export async function createRateLimits(app: FastifyInstance, perMinute: number): Promise<RateLimits> {
  await app.register(rateLimit, { global: false });

  function limitBy(keyGenerator: (request: FastifyRequest) => string): RateLimit {
    const options = { max: perMinute, timeWindow: 60_000, cache: COUNTS_KEPT, keyGenerator };
    const check = app.createRateLimit(options);
    return {
      async count(request) {
        const state = await check(request);
        if (state.isAllowed || !state.isExceeded) return;
        refuse(refusal('rate_limited'), { retryAfterSeconds: Math.max(state.ttlInSeconds, 1) });
      },
      async isUsedUp(request) {
        const state = await check(request, { increment: false });
        return !state.isAllowed && state.isExceeded;
      },
    };
  }

  return {
    token: limitBy((request) => request.tokenHash ?? ''),
    unknownTokens: limitBy(addressOf),
    anonymous: limitBy(addressOf),
  };
}

function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip ?? '');
}
