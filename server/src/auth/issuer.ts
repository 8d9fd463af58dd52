import { refusal } from '@vehicle-cases/domain';
import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refused } from '../platform/errors';
import type { ServerSettings } from '../platform/settings';

const TIMEOUT_MS = 5000;

const endpoint = z.url({ protocol: /^https?$/ });
const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: endpoint,
  token_endpoint: endpoint,
  jwks_uri: endpoint,
});
const tokenAnswerSchema = z.union([z.object({ id_token: z.string() }), z.object({ error: z.string() })]);

type Discovered = z.infer<typeof discoverySchema> & { keys: JWTVerifyGetKey };
type OAuthClient = ServerSettings['google'];

/** Google, or whichever OpenID issuer is set. It is first asked when someone signs in, never at start. */
export class Issuer {
  readonly client: OAuthClient;
  private discovery: Promise<Discovered> | undefined;

  constructor(client: OAuthClient) {
    this.client = client;
  }

  async authorizationUrl(parameters: Record<string, string>): Promise<string> {
    const url = new URL((await this.discovered()).authorization_endpoint);
    const fixed = {
      client_id: this.client.clientId,
      response_type: 'code',
      scope: 'openid email profile',
      prompt: 'select_account',
    };
    for (const [name, value] of Object.entries({ ...parameters, ...fixed }))
      url.searchParams.set(name, value);
    return url.href;
  }

  /** The ID token for an authorization code, or null when the issuer does not accept the code. */
  async redeem(grant: { code: string; code_verifier: string; redirect_uri: string }): Promise<string | null> {
    const { clientId: client_id, clientSecret: client_secret } = this.client;
    const body = new URLSearchParams({
      ...grant,
      grant_type: 'authorization_code',
      client_id,
      client_secret,
    });
    const answer = await ask((await this.discovered()).token_endpoint, tokenAnswerSchema, body);
    if ('id_token' in answer) return answer.id_token;
    if (answer.error === 'invalid_grant') return null;
    throw unavailable(`The issuer answered ${answer.error}. Check the Google client's id and secret`);
  }

  readonly signingKey: JWTVerifyGetKey = async (header, token) => {
    const { keys, jwks_uri } = await this.discovered();
    try {
      return await keys(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
        throw cause;
      }
      throw unavailable(`No signing keys from ${jwks_uri}`, cause);
    }
  };

  private discovered(): Promise<Discovered> {
    this.discovery ??= discover(this.client.issuer).catch((error: unknown) => {
      this.discovery = undefined;
      throw error;
    });
    return this.discovery;
  }
}

async function discover(issuer: string): Promise<Discovered> {
  const base = issuer.replace(/\/$/, '');
  const found = await ask(`${base}/.well-known/openid-configuration`, discoverySchema);
  if (found.issuer.replace(/\/$/, '') !== base) {
    throw unavailable(`GOOGLE_ISSUER is ${issuer}, but it calls itself ${found.issuer}`);
  }
  const endpoints = [found.authorization_endpoint, found.token_endpoint, found.jwks_uri];
  if (issuer.startsWith('https:') && !endpoints.every((url) => url.startsWith('https:'))) {
    throw unavailable(`${issuer} names an endpoint without HTTPS`);
  }
  // No cool-down, so a token under a new key works at once. jose still has only one fetch in flight.
  const keys = createRemoteJWKSet(new URL(found.jwks_uri), {
    timeoutDuration: TIMEOUT_MS,
    cooldownDuration: 0,
  });
  return { ...found, keys };
}

async function ask<Answer>(url: string, schema: z.ZodType<Answer>, form?: URLSearchParams): Promise<Answer> {
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    // A parser's own error would quote the answer, which may hold tokens, into the log.
    const answer = schema.safeParse(await response.json().catch(() => null));
    if (answer.success) return answer.data;
    throw new Error(`Unexpected answer with status ${response.status}`);
  } catch (cause) {
    throw unavailable(`No usable answer from ${url}`, cause);
  }
}

/** The fault is the issuer's or the operator's, so the user gets 503 and the log gets the detail. */
function unavailable(detail: string, cause?: unknown): Refused {
  return new Refused(refusal('unavailable', 'sign_in_unavailable'), { cause: new Error(detail, { cause }) });
}
