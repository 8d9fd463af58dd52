import { randomBytes } from 'node:crypto';
import type { JWTPayload } from 'jose';
import type { Answer } from '../../../test-support/call';
import type { TestServer } from '../../../test-support/server';
import type { SignInRig } from './sign-in-rig';
import { challengeOf } from '../../../test-support/test-issuer';

export const APP_URL = 'vehiclecases://sign-in';

interface Begun {
  answer: Answer<unknown>;
  /** Where the browser was sent. */
  location: string;
  code_verifier: string;
}

type Changes = Record<string, string | undefined>;

/** Opens the start route as the app does. An undefined value leaves its parameter out. */
export async function begin(server: TestServer, changes: Changes = {}): Promise<Begun> {
  const code_verifier = randomBytes(32).toString('base64url');
  const answer = await server.call('GET', startAddress(code_verifier, changes));
  return { answer, location: String(answer.headers.location), code_verifier };
}

export function startAddress(verifier: string, changes: Changes = {}): string {
  const parameters = Object.entries<string | undefined>({
    redirect_uri: APP_URL,
    state: 'app-state',
    nonce: 'app-nonce',
    code_challenge: challengeOf(verifier),
    code_challenge_method: 'S256',
    ...changes,
  }).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return `/auth/start?${new URLSearchParams(parameters)}`;
}

/** Follows the issuer's redirect to the callback. */
export function follow(server: TestServer, callback: URL): Promise<Answer<unknown>> {
  return server.call('GET', callback.pathname + callback.search);
}

export function returned({ headers }: Answer<unknown>): Record<string, string> {
  return Object.fromEntries(new URL(String(headers.location)).searchParams);
}

/** Everything up to the exchange. */
export async function obtainCode(
  { server, issuer }: SignInRig,
  claims?: JWTPayload,
): Promise<{ code: string; code_verifier: string }> {
  const { location, code_verifier } = await begin(server);
  const { code = '' } = returned(await follow(server, issuer.approve(location, claims)));
  return { code, code_verifier };
}
