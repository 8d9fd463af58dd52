import { createPublicKey, randomUUID } from 'node:crypto';
import type { Me } from '@vehicle-cases/domain';
import { SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import type { Answer } from '../../../test-support/call';
import { makeOrganisation } from '../../../test-support/organisation';
import { join, startSignInRig, type SignInRig } from './sign-in-rig';
import { newSigningKey, TestIssuer } from '../../../test-support/test-issuer';

const BASE64URL = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig();
});
afterEach(() => {
  rig.issuer.broken.clear();
  rig.issuer.discovery = {};
});
afterAll(() => rig.close());

function present(id_token: string, server = rig.server): Promise<Answer<object>> {
  return server.call('POST', '/auth/google', { id_token });
}
const inSeconds = (seconds: number): number => Math.floor(rig.server.clock.now().getTime() / 1000) + seconds;
const encoded = (value: unknown): string => Buffer.from(JSON.stringify(value)).toString('base64url');
const claiming = (changes: () => JWTPayload) => (): Promise<string> => rig.issuer.idToken(changes());

async function withPart(place: number, part: () => string): Promise<string> {
  return (await rig.issuer.idToken()).split('.').with(place, part()).join('.');
}

describe('a bad ID token', () => {
  const BAD_TOKENS: Record<string, () => string | Promise<string>> = {
    'is empty': () => '',
    'is no token': () => 'a.b.c\0',
    'has a header that is no object': () => withPart(0, () => encoded(null)),
    'has a key id that is no text': () => withPart(0, () => encoded({ alg: 'RS256', kid: { a: 1 } })),
    'has a critical header that is unknown': () =>
      withPart(0, () => encoded({ alg: 'RS256', crit: ['x'], x: 1 })),
    'has claims changed after signing': () => withPart(1, () => encoded(rig.issuer.claims())),
    'has claims that are not base64': () => withPart(1, () => 'åäö'),
    'has no signature': () => withPart(2, () => ''),
    'says that it needs no signature': () => new UnsecuredJWT(rig.issuer.claims()).encode(),
    'is signed with an unknown key': async () => rig.issuer.idToken({}, await newSigningKey()),
    "is signed with another key under the issuer's key id": async () =>
      rig.issuer.idToken({}, await newSigningKey(rig.issuer.publishedKey.kid)),
    'brings its own key': async () => {
      const { privateKey, published } = await newSigningKey();
      return new SignJWT(rig.issuer.claims())
        .setProtectedHeader({ alg: 'RS256', jwk: published })
        .sign(privateKey);
    },
    'uses the public key as a shared secret': () => {
      const key = createPublicKey({ key: { ...rig.issuer.publishedKey }, format: 'jwk' });
      return new SignJWT(rig.issuer.claims())
        .setProtectedHeader({ alg: 'HS256', kid: rig.issuer.publishedKey.kid })
        .sign(Buffer.from(key.export({ type: 'spki', format: 'pem' })));
    },
    'names another issuer': claiming(() => ({ iss: `${rig.issuer.url}.example` })),
    'names no issuer': claiming(() => ({ iss: undefined })),
    'is for another client': claiming(() => ({ aud: 'another-client', azp: rig.issuer.clientId })),
    'is for no client': claiming(() => ({ aud: undefined })),
    'has expired': claiming(() => ({ exp: inSeconds(-31) })),
    'never expires': claiming(() => ({ exp: undefined })),
    'expires beyond any calendar': claiming(() => ({ exp: 1e20 })),
    'is not valid yet': claiming(() => ({ nbf: inSeconds(60) })),
    'has no subject': claiming(() => ({ sub: undefined })),
    'has an empty subject': claiming(() => ({ sub: '' })),
    'has a subject that cannot be stored': claiming(() => ({ sub: 'a\0' })),
    'has no email': claiming(() => ({ email: undefined })),
    'has an unverified email': claiming(() => ({ email_verified: false })),
    'says "false" of its email in words': claiming(() => ({ email_verified: 'false' })),
    'does not say whether its email is verified': claiming(() => ({ email_verified: undefined })),
  };

  it.each(Object.entries(BAD_TOKENS))('gets 401 when it %s', async (_, make) => {
    const { status, body } = await present(await make());

    expect([status, body]).toEqual([
      401,
      { code: 'unauthenticated', message: 'Sign-in did not succeed. Try again.' },
    ]);
  });
});

describe('a good ID token', () => {
  it.each<[string, () => JWTPayload]>([
    ['another client of the project asked for it', () => ({ azp: 'android-client' })],
    ['the clocks differ by a few seconds', () => ({ exp: inSeconds(-10), nbf: inSeconds(10) })],
    ['it says "true" of its email in words', () => ({ email_verified: 'true' })],
  ])('is accepted when %s', async (_, changes) => {
    expect((await present(await rig.issuer.idToken(changes()))).status).toBe(200);
  });

  it('is accepted once, on any server and however its signature is spelled', async () => {
    const [first, second] = [await rig.issuer.idToken(), await rig.issuer.idToken()];
    // The last character of a 256-byte signature has four bits that carry nothing.
    const respelled = (token: string): string =>
      token.slice(0, -1) + BASE64URL[BASE64URL.indexOf(token.slice(-1)) ^ 1];
    expect((await present(first)).status).toBe(200);

    for (const again of [first, respelled(first), `${first}==`, `${first}\n`]) {
      expect((await present(again)).status).toBe(401);
    }
    expect((await present(first, await rig.addServer())).status).toBe(401);
    expect([(await present(respelled(second))).status, (await present(second)).status]).toEqual([200, 401]);
  });

  it('is accepted under a new key at once, and no longer under the withdrawn one', async () => {
    await rig.signIn();
    const underOldKey = await rig.issuer.idToken();
    await rig.issuer.rotateKey();

    expect((await present(await rig.issuer.idToken())).status).toBe(200);
    expect((await present(underOldKey)).status).toBe(401);
  });
});

describe('a user', () => {
  it('is known by subject under both spellings of the issuer, and keeps up with a new address', async () => {
    const sub = randomUUID();
    const member = await join(await rig.signIn({ sub }), await makeOrganisation(rig.server));
    const again = await rig.signIn({ sub, iss: new URL(rig.issuer.url).host, email: 'new@example.com' });

    expect(again.memberships).toMatchObject([{ id: member.id, email: 'new@example.com' }]);
  });

  it('is not known by email, nor by the same subject at another issuer', async () => {
    const person = { sub: randomUUID(), email: 'shared@example.com' };
    await join(await rig.signIn(person), await makeOrganisation(rig.server));
    const otherIssuer = await TestIssuer.start();
    const server = await rig.addServer({ env: { GOOGLE_ISSUER: otherIssuer.url } });
    const elsewhere = await present(await otherIssuer.idToken(person), server).finally(() =>
      otherIssuer.stop(),
    );

    expect((await rig.signIn({ email: person.email })).memberships).toEqual([]);
    expect(elsewhere.body).toMatchObject({ memberships: [] });
  });

  it.each([
    [undefined, 'kim@example.com'],
    ['  ', 'kim@example.com'],
    ['Kim\0', 'kim@example.com'],
    ['🚚'.repeat(101), '🚚'.repeat(100)],
  ])('gets a name that can be shown, whatever the token has (%#)', async (name, shown) => {
    const user = await rig.signIn({ name });
    await join(user, await makeOrganisation(rig.server));

    expect((await user.call<Me>('GET', '/me')).body.membership?.display_name).toBe(shown);
  });
});

describe('while the issuer is down', () => {
  it.each(['/.well-known/openid-configuration', '/keys'] as const)(
    'a server starts, answers 503 for want of %s, and takes the same token afterwards',
    async (endpoint) => {
      rig.issuer.broken.add(endpoint);
      const server = await rig.addServer();
      const token = await rig.issuer.idToken();

      expect((await server.call('GET', '/health')).status).toBe(200);
      expect(await present(token, server)).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('Google') },
      });
      rig.issuer.broken.clear();
      expect((await present(token, server)).status).toBe(200);
    },
  );

  it('nothing listening at its address is 503 too', async () => {
    const stopped = await TestIssuer.start();
    const server = await rig.addServer({ env: { GOOGLE_ISSUER: stopped.url } });
    await stopped.stop();

    expect((await present(await stopped.idToken(), server)).status).toBe(503);
  });

  it('keys that were fetched before still sign people in', async () => {
    await rig.signIn();
    rig.issuer.broken.add('/keys');

    expect((await present(await rig.issuer.idToken())).status).toBe(200);
  });
});

it('does not trust a discovery document that names another issuer', async () => {
  rig.issuer.discovery = { issuer: `${rig.issuer.url}/another` };

  expect((await present(await rig.issuer.idToken(), await rig.addServer())).status).toBe(503);
});
