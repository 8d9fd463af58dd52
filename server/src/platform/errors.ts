import {
  errorBody,
  httpStatus,
  LANGUAGES,
  refusal,
  type Language,
  type Refusal,
} from '@vehicle-cases/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { DatabaseUnavailable } from '../db/engine';

const UNAVAILABLE_RETRY_SECONDS = 5;

interface Extras {
  retryAfterSeconds?: number;
  /** Logged when the fault is the server's, and never shown. */
  cause?: unknown;
}

/** Thrown anywhere under a route, it rolls the transaction back and becomes the answer. */
export class Refused extends Error {
  override readonly name = 'Refused';
  readonly refusal: Refusal;
  readonly retryAfterSeconds: number | undefined;

  constructor(reason: Refusal, { retryAfterSeconds, cause }: Extras = {}) {
    super(reason.message, { cause });
    this.refusal = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function refuse(reason: Refusal, extras?: Extras): never {
  throw new Refused(reason, extras);
}

export function languageOf(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === preferred) ?? 'en';
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refused = asRefused(error);
  const status = httpStatus(refused.refusal);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('WWW-Authenticate', 'Bearer');
  if (refused.retryAfterSeconds) reply.header('Retry-After', Math.ceil(refused.retryAfterSeconds));
  reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send(errorBody(refused.refusal, languageOf(request)));
}

function asRefused(error: unknown): Refused {
  if (error instanceof Refused) return error;
  if (error instanceof DatabaseUnavailable) {
    return new Refused(refusal('unavailable'), { retryAfterSeconds: UNAVAILABLE_RETRY_SECONDS });
  }
  return new Refused(frameworkRefusal(error));
}

/** Fastify and its plugins mark the caller's faults with a status of their own. */
function frameworkRefusal(error: unknown): Refusal {
  const { statusCode = 500, code = '' } = Object(error) as { statusCode?: number; code?: unknown };
  if (statusCode < 400 || statusCode >= 500) return refusal('internal');
  if (statusCode === 413) return refusal('too_large');
  if (statusCode === 403 || statusCode === 404 || statusCode === 414 || code === 'FST_ERR_BAD_URL') {
    return refusal('not_found');
  }
  return refusal(
    'invalid_input',
    String(code).startsWith('FST_ERR_CTP') ? 'malformed_body' : 'invalid_input',
  );
}
