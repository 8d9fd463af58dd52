import { decodeJwt } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import type { Answer } from '../../../test-support/call';
import { MINUTE } from '../../../test-support/clock';
import { APP_URL, begin, follow, obtainCode, returned } from './browser';
import { PUBLIC_URL, startSignInRig, type SignInRig } from './sign-in-rig';
import { challengeOf } from '../../../test-support/test-issuer';

let rig: SignInRig;
beforeAll(async () => {
  rig = await startSignInRig();
});
afterEach(() => rig.issuer.broken.clear());
afterAll(() => rig.close());

function exchange(body: object, server = rig.server): Promise<Answer<{ id_token: string }>> {
  return server.call('POST', '/auth/exchange', body);
}

describe('the relay', () => {
  it("sends the browser to the issuer's account chooser, with its own client and callback", async () => {
    const { answer, location, code_verifier } = await begin(rig.server, {
      client_id: 'other',
      scope: 'mail',
    });

    expect(answer.status).toBe(302);
    expect(location.split('?')[0]).toBe(`${rig.issuer.url}/authorize`);
    expect(returned(answer)).toEqual({
      client_id: rig.issuer.clientId,
      response_type: 'code',
      scope: 'openid email profile',
      prompt: 'select_account',
      redirect_uri: `${PUBLIC_URL}/auth/callback`,
      state: expect.stringMatching(/^[\w-]{32}$/),
      nonce: 'app-nonce',
      code_challenge: challengeOf(code_verifier),
      code_challenge_method: 'S256',
    });
  });

  it('finishes on one server what began on another', async () => {
    const second = await rig.addServer();
    const { location, code_verifier } = await begin(rig.server, { state: 'a b&c=d' });
    const back = await follow(second, rig.issuer.approve(location));
    expect(returned(back)).toEqual({ code: expect.any(String), state: 'a b&c=d' });

    const { id_token } = (await exchange({ code: returned(back).code, code_verifier })).body;
    expect(decodeJwt(id_token).nonce).toBe('app-nonce');
    expect((await second.call('POST', '/auth/google', { id_token })).status).toBe(200);
  });

  it('echoes a return address byte for byte, also one with a query', async () => {
    const address = 'com.Example.Fleet:/back?from=%7Egoogle';
    const server = await rig.addServer({ env: { APP_RETURN_URLS: address } });
    const { location } = await begin(server, { redirect_uri: address });
    const back = await follow(server, rig.issuer.approve(location));

    expect(String(back.headers.location).split('&code=')[0]).toBe(address);
    expect((await begin(server, { redirect_uri: APP_URL })).answer.status).toBe(422);
  });

  it.each([
    `${APP_URL}/`,
    `${APP_URL}?x=1`,
    `${APP_URL}.example`,
    ` ${APP_URL}`,
    'VEHICLECASES://sign-in',
    `${PUBLIC_URL}/app/sign-in/../elsewhere`,
    `${PUBLIC_URL}@elsewhere.example/app/sign-in`,
    'javascript:alert(1)',
  ])('does not return to "%s"', async (redirect_uri) => {
    const { answer } = await begin(rig.server, { redirect_uri });

    expect(answer.status).toBe(422);
    expect(answer.headers.location).toBeUndefined();
    expect(answer.bytes.toString()).toContain('APP_RETURN_URLS');
    expect(answer.bytes.toString()).not.toContain(`href="${redirect_uri}`);
  });

  it.each([
    { state: undefined },
    { state: 'a\0b' },
    { state: 'x'.repeat(513) },
    { nonce: undefined },
    { code_challenge: undefined },
    { code_challenge: 'short' },
    { code_challenge_method: 'plain' },
  ])('refuses to start with bad parameters (%#)', async (changes) => {
    expect((await begin(rig.server, changes)).answer.status).toBe(422);
  });

  it.each([
    ['access_denied', 'access_denied'],
    ['<script>', 'server_error'],
  ])("passes the issuer's error %s on as %s", async (error, passedOn) => {
    const { state = '' } = returned((await begin(rig.server)).answer);
    const back = await rig.server.call('GET', `/auth/callback?${new URLSearchParams({ state, error })}`);

    expect(back.headers.location).toBe(`${APP_URL}?error=${passedOn}&state=app-state`);
  });

  it('answers a reloaded callback alike, but takes no second code', async () => {
    const { location } = await begin(rig.server);
    const callback = rig.issuer.approve(location);
    const first = await follow(rig.server, callback);

    expect(returned(await follow(rig.server, callback))).toEqual(returned(first));
    expect(returned(await follow(rig.server, rig.issuer.approve(location))).error).toBe('server_error');
  });

  it('ends an attempt after ten minutes', async () => {
    const slow = await begin(rig.server);
    const unexchanged = await obtainCode(rig);
    rig.server.clock.advance(10 * MINUTE);

    expect(returned(await follow(rig.server, rig.issuer.approve(slow.location))).error).toBe('server_error');
    expect((await exchange(unexchanged)).status).toBe(401);
  });
});

describe('the exchange', () => {
  it("refuses one attempt's code with another's verifier, and spoils neither", async () => {
    const [mine, theirs] = [await obtainCode(rig), await obtainCode(rig)];

    expect((await exchange({ ...theirs, code_verifier: mine.code_verifier })).status).toBe(401);
    expect((await exchange(theirs)).status).toBe(200);
    expect((await exchange(mine)).status).toBe(200);
  });

  it("does not let a code that is under way be put into another's attempt", async () => {
    const theirs = await obtainCode(rig);
    const mine = await begin(rig.server);
    const callback = rig.issuer.approve(mine.location);
    callback.searchParams.set('code', theirs.code);

    expect(returned(await follow(rig.server, callback)).error).toBe('server_error');
    expect((await exchange({ code: theirs.code, code_verifier: mine.code_verifier })).status).toBe(401);
    expect((await exchange(theirs)).status).toBe(200);
  });

  it("gets nothing for another's code even when it reaches the callback first", async () => {
    const callback = rig.issuer.approve((await begin(rig.server)).location);
    const mine = await begin(rig.server);
    callback.searchParams.set('state', returned(mine.answer).state ?? '');
    const { code } = returned(await follow(rig.server, callback));

    expect((await exchange({ code, code_verifier: mine.code_verifier })).status).toBe(401);
  });

  it('works once, also when sent twice together', async () => {
    const grant = await obtainCode(rig);
    const answers = await Promise.all([exchange(grant), exchange(grant)]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('answers 503 when the issuer fails, or refuses the client secret', async () => {
    const misconfigured = await rig.addServer({ env: { GOOGLE_CLIENT_SECRET: 'mistyped' } });
    expect((await exchange(await obtainCode(rig), misconfigured)).status).toBe(503);

    rig.issuer.broken.add('/token');
    expect((await exchange(await obtainCode(rig))).status).toBe(503);
  });
});

describe('an error page', () => {
  it('leads back to the app that asked while the issuer is down, with all text escaped', async () => {
    rig.issuer.broken.add('/.well-known/openid-configuration');
    const address = 'fleet://back?x="><b>';
    const server = await rig.addServer({ env: { APP_RETURN_URLS: address } });
    const { answer } = await begin(server, { redirect_uri: address, state: '"><script>' });

    expect(answer.status).toBe(503);
    expect(answer.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(answer.bytes.toString()).toContain(
      '<a href="fleet://back?x=&#34;&#62;&#60;b&#62;&#38;error=temporarily_unavailable&#38;state=%22%3E%3Cscript%3E">Back to the app</a>',
    );
  });

  it("offers both ways back from an unknown attempt, in the browser's language", async () => {
    const { status, bytes } = await rig.server.call('GET', '/auth/callback?state=unknown&code=x', undefined, {
      'accept-language': 'sv-SE',
    });

    expect(status).toBe(422);
    expect(bytes.toString()).toContain('Börja om från appen');
    expect(bytes.toString()).toContain(`<a href="${APP_URL}">Öppna mobilappen</a><a href="/app/">`);
  });
});
