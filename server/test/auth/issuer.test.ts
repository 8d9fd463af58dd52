import { afterEach, expect, it, vi } from 'vitest';
import { Issuer } from '../../src/auth/issuer';

const ADDRESS = 'https://127.0.0.1';
const DISCOVERY = {
  issuer: ADDRESS,
  authorization_endpoint: `${ADDRESS}/authorize?tenant=1`,
  token_endpoint: `${ADDRESS}/token`,
  jwks_uri: `${ADDRESS}/keys`,
};

afterEach(() => vi.unstubAllGlobals());

// The test issuer speaks plain HTTP, so an issuer with HTTPS is played by a stubbed fetch.
function issuerDescribedAs(document: object): Issuer {
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => Response.json(document)),
  );
  return new Issuer({ issuer: ADDRESS, clientId: 'client', clientSecret: 'secret' });
}

it("asks for the discovery document once, and keeps an endpoint's own parameters", async () => {
  const issuer = issuerDescribedAs(DISCOVERY);
  expect(fetch).not.toHaveBeenCalled();
  await issuer.authorizationUrl({});

  expect(await issuer.authorizationUrl({ state: 's' })).toContain(`${ADDRESS}/authorize?tenant=1&state=s&`);
  expect(fetch).toHaveBeenCalledOnce();
});

it.each(['authorization_endpoint', 'token_endpoint', 'jwks_uri'])(
  'does not let an issuer with HTTPS name a plain %s',
  async (name) => {
    const issuer = issuerDescribedAs({ ...DISCOVERY, [name]: 'http://127.0.0.1/plain' });

    await expect(issuer.authorizationUrl({})).rejects.toMatchObject({
      refusal: { code: 'unavailable' },
      cause: { message: `${ADDRESS} names an endpoint without HTTPS` },
    });
  },
);
