import { pageSchema, refusal, sessionRowSchema } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { refuse } from '../platform/errors';
import { sessionOf } from '../platform/guard';
import { idParams } from '../platform/routes';
import { isLive } from '../platform/sessions';
import type { SignInRoutes } from './services';

// A session from before sign-ins were dated is older than the time that its age counts from.
const SIGNED_IN_AT = sql<string>`least(signed_in_at, sessions.created_at)`;

export const ownSessionRoutes: SignInRoutes = async (app, { database, clock, feed }) => {
  app.route({
    method: 'GET',
    url: '/sessions',
    config: { access: 'session' },
    schema: {
      summary: "All of this user's sessions: this one, and then the last used first",
      response: { 200: pageSchema(sessionRowSchema) },
    },
    async handler(request) {
      const { user_id, token_hash } = sessionOf(request);
      const items = await database.withoutTransaction((db) =>
        db
          .selectFrom('sessions')
          .leftJoin('organisations', 'organisations.id', 'sessions.org_id')
          .select(['sessions.id', 'device', 'last_used_at', 'expires_at', 'organisations.name as org_name'])
          .select([SIGNED_IN_AT.as('signed_in_at'), sql<boolean>`token_hash = ${token_hash}`.as('current')])
          .where('user_id', '=', user_id)
          .where(isLive(clock()))
          .orderBy('current', 'desc')
          .orderBy('last_used_at', 'desc')
          .execute(),
      );
      return { items, next_cursor: null };
    },
  });

  app.route({
    method: 'DELETE',
    url: '/sessions/:id',
    config: { access: 'session' },
    schema: {
      summary: "End one of this user's sessions",
      params: idParams,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      const ended = await database.withoutTransaction((db) =>
        db
          .deleteFrom('sessions')
          .where((is) => is.and({ id: request.params.id, user_id: sessionOf(request).user_id }))
          .returning('token_hash')
          .executeTakeFirst(),
      );
      if (!ended) refuse(refusal('not_found'));
      feed.publish({ type: 'session_ended', ...ended });
      return reply.code(204).send();
    },
  });
};
