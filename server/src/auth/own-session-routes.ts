import { pageSchema, refusal, sessionRowSchema } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { sessionOf } from '../platform/guard';
import { idParams } from '../platform/routes';
import { isLive, lockUser, type Session } from '../platform/sessions';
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
      summary: "End one of this user's sessions, and on another device all of the same sign-in",
      params: idParams,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      const ended = await database.asOwner((db) => endSession(db, sessionOf(request), request.params.id));
      if (ended.length === 0) refuse(refusal('not_found'));
      for (const { token_hash } of ended) feed.publish({ type: 'session_ended', token_hash });
      return reply.code(204).send();
    },
  });
};

/** A device that has switched organisation may hold several sessions, so all of its sign-in end, unless that is the caller's. */
async function endSession(db: Db, caller: Session, id: string): Promise<{ token_hash: string }[]> {
  await lockUser(db, caller.user_id);
  const ofAnotherSignIn = sql<boolean>`sign_in_number in (
    select sign_in_number from sessions where id = ${id}
    except select sign_in_number from sessions where token_hash = ${caller.token_hash})`;
  return db
    .deleteFrom('sessions')
    .where('user_id', '=', caller.user_id)
    .where((is) => is('id', '=', id).or(ofAnotherSignIn))
    .returning('token_hash')
    .execute();
}
