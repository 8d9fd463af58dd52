import {
  googleSignInSchema,
  memberSchema,
  organisationSwitchSchema,
  redemptionSchema,
  signedInSchema,
} from '@vehicle-cases/domain';
import { z } from 'zod';
import { sessionOf } from '../platform/guard';
import { createSession } from '../platform/sessions';
import { deviceOf } from './device';
import { checkIdToken, spendIdToken } from './id-token';
import { activeMemberships, enterMembership } from './memberships';
import { redeemInvite } from './redeem';
import type { SignInRoutes } from './services';
import { switchOrganisation } from './switch';
import { rememberUser } from './users';

export const sessionRoutes: SignInRoutes = async (app, { database, clock, feed, issuer }) => {
  app.route({
    method: 'POST',
    url: '/auth/google',
    config: { access: 'public' },
    schema: {
      summary: 'Sign in with an ID token',
      body: googleSignInSchema,
      response: { 200: signedInSchema },
    },
    async handler({ body, headers }) {
      const now = clock();
      const idToken = await checkIdToken(issuer, body.id_token, now);
      return database.asOwner(async (db) => {
        await spendIdToken(db, idToken);
        const userId = await rememberUser(db, idToken.identity, now);
        const member = await enterMembership(db, userId, null, now);
        const signIn = { signed_in_at: now.toISOString(), device: deviceOf(headers['user-agent']) };
        const token = await createSession(db, userId, member, now, signIn);
        return { token, memberships: await activeMemberships(db, userId) };
      });
    },
  });

  app.route({
    method: 'POST',
    url: '/invites/redeem',
    config: { access: 'session' },
    schema: { summary: 'Join an organisation', body: redemptionSchema, response: { 200: memberSchema } },
    handler: (request) => redeemInvite(database, sessionOf(request), request.body.code, clock()),
  });

  app.route({
    method: 'POST',
    url: '/auth/switch',
    config: { access: 'session' },
    schema: {
      summary: "Start a session in another of the user's organisations",
      body: organisationSwitchSchema,
      response: { 200: signedInSchema.pick({ token: true }) },
    },
    handler: (request) =>
      database.asOwner(async (db) => ({
        token: await switchOrganisation(db, sessionOf(request), request.body.org_id, clock()),
      })),
  });

  app.route({
    method: 'POST',
    url: '/auth/sign-out',
    config: { access: 'session' },
    schema: { summary: 'End this session', response: { 204: z.undefined() } },
    async handler(request, reply) {
      const { token_hash } = sessionOf(request);
      await database.withoutTransaction((db) =>
        db.deleteFrom('sessions').where('token_hash', '=', token_hash).execute(),
      );
      feed.publish({ type: 'session_ended', token_hash });
      return reply.code(204).send();
    },
  });
};
