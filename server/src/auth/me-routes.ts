import { can, meChangeSchema, meSchema, type Me } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { bearerOf, callerOf, sessionOf } from '../platform/guard';
import type { Bearer, Caller } from '../platform/sessions';
import { activeMemberships, keyMemberships, readAccount } from './memberships';
import type { SignInRoutes } from './services';

const NO_PREFERENCES = { language: null, email_alerts: true };

export const meRoutes: SignInRoutes = async (app, { database, settings }) => {
  async function readMe(db: Db, { user_id, member }: Bearer): Promise<Me> {
    const [memberships, account, erasures, preferences] = await Promise.all([
      user_id === null ? keyMemberships(db, member.id) : activeMemberships(db, user_id),
      user_id === null ? { email: '', deactivated_in: [] } : readAccount(db, user_id),
      member ? countErasures(db, member) : 0,
      member &&
        db
          .selectFrom('members')
          .select(['language', 'email_alerts'])
          .where('id', '=', member.id)
          .executeTakeFirst(),
    ]);
    return {
      membership: memberships.find(({ id }) => id === member?.id) ?? null,
      memberships,
      ...account,
      ...(preferences ?? NO_PREFERENCES),
      erasures,
      sends_mail: settings.mail !== null,
    };
  }

  app.route({
    method: 'GET',
    url: '/me',
    config: { access: 'token' },
    schema: { summary: "This session's membership, and all of its user's", response: { 200: meSchema } },
    handler: (request) => database.withoutTransaction((db) => readMe(db, bearerOf(request))),
  });

  app.route({
    method: 'PATCH',
    url: '/me',
    config: { access: 'read_cases' },
    schema: {
      summary: 'Choose whether, and in which language, this membership gets mail',
      body: meChangeSchema,
      response: { 200: meSchema },
    },
    handler: (request) =>
      database.withoutTransaction(async (db) => {
        const session = sessionOf(request);
        if (Object.keys(request.body).length > 0) {
          await db.updateTable('members').set(request.body).where('id', '=', callerOf(request).id).execute();
        }
        return readMe(db, session);
      }),
  });
};

/** Those of content that this member may have seen, so that the count tells a reporter of nothing else. */
async function countErasures(db: Db, { id, org_id, role }: Caller): Promise<number> {
  const { count } = await db
    .selectFrom('erasures')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('org_id', '=', org_id)
    .$if(!can(role, 'see_all_cases'), (all) =>
      all.where((is) => is('for_everyone', '=', true).or('reporter_id', '=', id)),
    )
    .executeTakeFirstOrThrow();
  return count;
}
