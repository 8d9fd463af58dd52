import type { ErrorBody } from '@vehicle-cases/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

export interface Answer<Body> {
  status: number;
  /** The JSON of the answer, or null if it has none. */
  body: Body & Partial<ErrorBody>;
  headers: LightMyRequestResponse['headers'];
  bytes: Buffer;
}

/** An object is sent as JSON; a string, a Buffer or a FormData as it is. */
export type Call = <Body = Record<string, unknown>>(
  method: InjectOptions['method'],
  url: string,
  payload?: InjectOptions['payload'],
  headers?: Record<string, string>,
) => Promise<Answer<Body>>;

/** Calls the app without a socket, with whatever token `token` gives at the time. */
export function callWith(app: FastifyInstance, token: () => string | null): Call {
  return async (method, url, payload, headers) => {
    const authorization = token() === null ? {} : { authorization: `Bearer ${token()}` };
    const response = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = response.body !== '' && String(response.headers['content-type']).includes('json');
    const body = isJson ? response.json() : null;
    return { status: response.statusCode, body, headers: response.headers, bytes: response.rawPayload };
  };
}

/** The body of an answer that a test only needs to have succeeded. */
export function succeeded<Body>({ status, body }: Answer<Body>): Body {
  if (status >= 300) throw new Error(`Expected success, but got ${status} ${JSON.stringify(body)}`);
  return body;
}
