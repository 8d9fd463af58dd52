import { createHash, randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWK, type JWTPayload } from 'jose';

type Fields = Record<string, string>;
type Endpoint = '/.well-known/openid-configuration' | '/keys' | '/token';

interface SigningKey {
  privateKey: CryptoKey;
  published: JWK;
}

/** An OpenID issuer on loopback that signs whatever claims a test asks for. */
export class TestIssuer {
  readonly clientId = 'test-client';
  readonly clientSecret = 'test-client-secret';
  /** Endpoints that answer 500 for now. */
  readonly broken = new Set<Endpoint>();
  /** Laid over the discovery document. */
  discovery: Fields = {};
  now = (): Date => new Date();
  url = '';

  private key: SigningKey;
  private readonly grants = new Map<string, { request: Fields; claims: JWTPayload }>();
  private readonly http = Fastify({ forceCloseConnections: true });

  static async start(): Promise<TestIssuer> {
    const issuer = new TestIssuer(await newSigningKey());
    issuer.url = await issuer.http.listen({ host: '127.0.0.1', port: 0 });
    return issuer;
  }

  private constructor(key: SigningKey) {
    this.key = key;
    this.http.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    this.http.addHook('onRequest', async (request, reply) => {
      if (this.broken.has(request.url as Endpoint)) await reply.code(500).send('Broken on purpose');
    });
    this.http.get('/.well-known/openid-configuration', () => ({
      issuer: this.url,
      authorization_endpoint: `${this.url}/authorize`,
      token_endpoint: `${this.url}/token`,
      jwks_uri: `${this.url}/keys`,
      ...this.discovery,
    }));
    this.http.get('/keys', () => ({ keys: [this.key.published] }));
    this.http.post<{ Body: Fields }>('/token', (request, reply) => this.redeem(request, reply));
  }

  get publishedKey(): JWK {
    return this.key.published;
  }

  /** The claims of a good token for a new user. An undefined value leaves its claim out. */
  claims(changes: JWTPayload = {}): JWTPayload {
    const iat = Math.floor(this.now().getTime() / 1000);
    const person = { sub: randomUUID(), email: 'kim@example.com', email_verified: true, name: 'Kim Sample' };
    return {
      iss: this.url,
      aud: this.clientId,
      iat,
      exp: iat + 3600,
      jti: randomUUID(),
      ...person,
      ...changes,
    };
  }

  idToken(changes: JWTPayload = {}, key = this.key): Promise<string> {
    return new SignJWT(this.claims(changes))
      .setProtectedHeader({ alg: 'RS256', kid: key.published.kid })
      .sign(key.privateKey);
  }

  async rotateKey(): Promise<void> {
    this.key = await newSigningKey();
  }

  /** What follows a user's choice of account: the address that their browser is sent back to. */
  approve(authorizationUrl: string, claims: JWTPayload = {}): URL {
    const request = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const code = `4/${randomUUID()}`;
    this.grants.set(code, { request, claims });
    return new URL(`${request.redirect_uri}?${new URLSearchParams({ code, state: request.state ?? '' })}`);
  }

  stop(): Promise<void> {
    return this.http.close();
  }

  private async redeem({ body }: FastifyRequest<{ Body: Fields }>, reply: FastifyReply): Promise<unknown> {
    if (body.client_id !== this.clientId || body.client_secret !== this.clientSecret) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    const grant = this.grants.get(body.code ?? '');
    this.grants.delete(body.code ?? '');
    if (
      !grant ||
      body.grant_type !== 'authorization_code' ||
      body.redirect_uri !== grant.request.redirect_uri ||
      challengeOf(body.code_verifier ?? '') !== grant.request.code_challenge
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return { id_token: await this.idToken({ nonce: grant.request.nonce, ...grant.claims }) };
  }
}

export async function newSigningKey(kid: string = randomUUID()): Promise<SigningKey> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return { privateKey, published: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' } };
}

export function challengeOf(verifier: string): string {
  return createHash('sha256').update(verifier).digest('base64url');
}
