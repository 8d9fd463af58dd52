import { codeExchangeSchema, parameter, refusal, says } from '@vehicle-cases/domain';
import { z } from 'zod';
import { refuse } from '../platform/errors';
import { attachCode, beginAttempt, findAttempt, finishAttempt } from './attempts';
import { refusalsAsPages } from './error-page';
import { refuseSignIn } from './id-token';
import { returnAddress } from './return-address';
import type { SignInRoutes } from './services';

const opaque = z.string().regex(/^[ -~]+$/);
const startSchema = z.object({
  state: opaque.max(512),
  nonce: opaque.max(512),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
const callbackSchema = z.object({
  state: parameter(opaque),
  code: parameter(opaque.max(2048)),
  error: parameter(z.string()),
});

/** Google redirects to no app directly and wants a client secret, so the server stands between the two. */
export const relayRoutes: SignInRoutes = async (app, { database, clock, settings, issuer }) => {
  const redirect_uri = `${settings.publicUrl}/auth/callback`;
  const allowedReturn = z.string().refine((url) => settings.returnUrls.includes(url), says('bad_return_url'));
  const onSend = refusalsAsPages(settings.returnUrls);

  app.route({
    method: 'GET',
    url: '/auth/start',
    config: { access: 'public' },
    schema: {
      summary: 'Send the browser to Google to sign in',
      querystring: startSchema.extend({ redirect_uri: allowedReturn }),
      response: { 302: z.undefined() },
    },
    onSend,
    async handler({ query }, reply) {
      const { redirect_uri: return_url, state, nonce, code_challenge, code_challenge_method } = query;
      const id = await database.withoutTransaction((db) =>
        beginAttempt(db, { return_url, state, code_challenge }, clock()),
      );
      // The challenge goes on to Google too, so a code slipped into another attempt cannot be redeemed.
      const upstream = { redirect_uri, state: id, nonce, code_challenge, code_challenge_method };
      return reply.redirect(await issuer.authorizationUrl(upstream));
    },
  });

  app.route({
    method: 'GET',
    url: '/auth/callback',
    config: { access: 'public' },
    schema: {
      summary: 'Send the browser back to the app, with a code or an error',
      querystring: callbackSchema,
      response: { 302: z.undefined() },
    },
    onSend,
    async handler({ query: { state: id = '', code, error } }, reply) {
      const address = await database.withoutTransaction(async (db) => {
        const { return_url, state } =
          (await findAttempt(db, id)) ?? refuse(refusal('invalid_input', 'sign_in_expired'));
        if (code && (await attachCode(db, id, code, clock())))
          return returnAddress(return_url, state, { code });
        return returnAddress(return_url, state, {
          error: error === 'access_denied' ? error : 'server_error',
        });
      });
      return reply.redirect(address);
    },
  });

  app.route({
    method: 'POST',
    url: '/auth/exchange',
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a code and its verifier for an ID token',
      body: codeExchangeSchema,
      response: { 200: z.object({ id_token: z.string() }) },
    },
    async handler({ body }) {
      const attempt = await database.withoutTransaction((db) => finishAttempt(db, body, clock()));
      const id_token = attempt && (await issuer.redeem({ ...body, redirect_uri }));
      return id_token ? { id_token } : refuseSignIn();
    },
  });
};
