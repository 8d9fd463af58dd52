import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PUBLIC_URL, startSignInRig, type SignInRig } from '../auth/sign-in-rig';
import { makeOrganisation } from '../../../test-support/organisation';
import type { TestServer } from '../../../test-support/server';

const ELSEWHERE = 'https://elsewhere.example';

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig({ webFolder: fileURLToPath(new URL('web', import.meta.url)) });
});
afterAll(() => rig.close());

describe('security headers', () => {
  it.each(['/app/', '/health', '/me', '/auth/start', '/nowhere'])('are on %s', async (url) => {
    const { headers } = await rig.server.call('GET', url);

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
    });
    const policy = String(headers['content-security-policy']).split(';');
    expect(policy).toEqual(
      expect.arrayContaining(["default-src 'self'", "frame-ancestors 'self'", "object-src 'none'"]),
    );
    expect(policy.filter((rule) => /unsafe|\*|https?:/.test(rule))).toEqual([
      "style-src 'self' 'unsafe-inline'",
    ]);
  });

  it('keep answers of the API out of caches', async () => {
    const { admin } = await makeOrganisation(rig.server);

    expect((await admin.call('GET', '/members')).headers['cache-control']).toBe('no-store');
  });

  it('insist on HTTPS only where the public address has it', async () => {
    const secure = await rig.addServer({ env: { PUBLIC_URL: PUBLIC_URL.replace('http', 'https') } });

    expect((await secure.call('GET', '/health')).headers['strict-transport-security']).toMatch(
      /^max-age=\d{8}/,
    );
    expect((await rig.server.call('GET', '/health')).headers['strict-transport-security']).toBeUndefined();
  });
});

describe('another origin', () => {
  it('is granted nothing, before or with a call', async () => {
    const { admin } = await makeOrganisation(rig.server);
    const preflight = await rig.server.call('OPTIONS', '/members', undefined, {
      origin: ELSEWHERE,
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization',
    });
    const call = await admin.call('GET', '/members', undefined, { origin: ELSEWHERE });

    expect([preflight.status, call.status]).toEqual([404, 200]);
    expect(Object.keys({ ...preflight.headers, ...call.headers }).join()).not.toContain('access-control');
  });

  it('has no cookie to ride on', async () => {
    const { admin } = await makeOrganisation(rig.server);
    const signedIn = await rig.server.call('POST', '/auth/google', { id_token: await rig.issuer.idToken() });
    const cookie = `token=${admin.token}`;

    expect([signedIn.status, signedIn.headers['set-cookie']]).toEqual([200, undefined]);
    expect(
      (await rig.server.call('GET', `/me?access_token=${admin.token}`, undefined, { cookie })).status,
    ).toBe(401);
  });
});

describe('the rate limit', () => {
  const limited = (env = {}): Promise<TestServer> =>
    rig.addServer({ env: { RATE_LIMIT_PER_MINUTE: '2', ...env } });

  async function statuses(server: TestServer, headers: Record<string, string>[]): Promise<number[]> {
    const seen = [];
    for (const one of headers) seen.push((await server.call('GET', '/me', undefined, one)).status);
    return seen;
  }
  const bearing = (token: string): Record<string, string> => ({ authorization: `Bearer ${token}` });
  const forwardedFor = (address: string): Record<string, string> => ({ 'x-forwarded-for': address });

  it('counts each session by itself, so that a depot can share an address', async () => {
    const server = await limited();
    const { reporter, handler } = await makeOrganisation(server);
    const tokens = [reporter, reporter, reporter, handler].map(({ token }) => bearing(token));

    expect(await statuses(server, tokens)).toEqual([200, 200, 429, 200]);
    const refused = await reporter.call('GET', '/cases');
    expect(refused.body.code).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts made-up tokens and sign-ins against their address, and spares the sessions there', async () => {
    const server = await limited();
    const { reporter } = await makeOrganisation(server);

    expect(await statuses(server, ['a', 'b', 'c', reporter.token].map(bearing))).toEqual([
      401, 401, 429, 200,
    ]);
    const signIn = async () => (await server.call('POST', '/auth/google', { id_token: 'x' })).status;
    expect([await signIn(), await signIn(), await signIn()]).toEqual([401, 401, 429]);
    expect((await server.call('GET', '/auth/start')).bytes.toString()).toContain('Continue in this browser');
  });

  it.each([
    ['no proxy is trusted', {}],
    ['it comes from another address than the trusted one', { TRUST_PROXY: '192.0.2.1' }],
  ])('ignores a forwarded address when %s', async (_, env) => {
    const clients = ['198.51.100.1', '198.51.100.2', '198.51.100.3'];

    expect(await statuses(await limited(env), clients.map(forwardedFor))).toEqual([401, 401, 429]);
  });

  it('behind a trusted proxy, counts the address that the proxy added and not one that the client sent', async () => {
    const server = await limited({ TRUST_PROXY: '127.0.0.1' });
    const chains = ['198.51.100.1', '192.0.2.7, 198.51.100.1', '192.0.2.8, 198.51.100.1', '198.51.100.2'];

    expect(await statuses(server, chains.map(forwardedFor))).toEqual([401, 401, 429, 401]);
  });
});
