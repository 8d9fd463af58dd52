import { randomUUID } from 'node:crypto';
import { inviteAdmits, memberSchema, refusal, sessionExpiry, type Member } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Database, Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Session } from '../platform/sessions';
import { enterMembership } from './memberships';
import { noteFailure, serverPauseSeconds, throttleUser } from './throttle';

const ACTIVE_DEPOT = sql<string | null>`(select id from depots where id = invites.depot_id and active)`;

export async function redeemInvite(
  database: Database,
  session: Session,
  code: string,
  now: Date,
): Promise<Member> {
  // A wrong code is refused only after the commit, which keeps the count of failures.
  const { user_id } = session;
  const { member, retryAfterSeconds } = await database.asOwner(async (db) => {
    const accountHash = await throttleUser(db, user_id, now);
    const pause = await serverPauseSeconds(db, now);
    const isAdmitted = await isForUser(db, user_id, code, pause > 0);
    const joined = isAdmitted ? await joinOrganisation(db, user_id, code, now) : null;
    if (!joined) await noteFailure(db, accountHash, pause > 0, now);
    else if (!session.member) await bindSession(db, session, joined, now);
    return { member: joined, retryAfterSeconds: isAdmitted ? 0 : pause };
  });
  if (retryAfterSeconds > 0) refuse(refusal('rate_limited', 'codes_paused'), { retryAfterSeconds });
  return member ?? refuse(refusal('invalid_invite'));
}

async function isForUser(db: Db, userId: string, code: string, onlyNamed: boolean): Promise<boolean> {
  const [user, invite] = await Promise.all([
    db
      .selectFrom('users')
      .select(['email', 'hosted_domain'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('invites')
      .innerJoin('organisations', 'organisations.id', 'invites.org_id')
      .select(['email', 'email_domains'])
      .where('code', '=', code)
      .$if(onlyNamed, (invites) => invites.where('email', 'is not', null))
      .executeTakeFirst(),
  ]);
  return invite !== undefined && inviteAdmits(invite, user);
}

/** Null when the code has expired or is used up. */
async function joinOrganisation(db: Db, userId: string, code: string, now: Date): Promise<Member | null> {
  // First, so that someone who repeats the code that they joined with is not told that it is used up.
  if (await isMemberBehind(db, userId, code)) refuse(refusal('already_member'));
  const invite = await db
    .updateTable('invites')
    .set((column) => ({ uses_left: column('uses_left', '-', 1) }))
    .where('code', '=', code)
    .where('uses_left', '>', 0)
    .where('expires_at', '>', now.toISOString())
    .returning(['org_id', 'role', ACTIVE_DEPOT.as('depot_id')])
    .executeTakeFirst();
  if (!invite) return null;

  const user = await db
    .selectFrom('users')
    .select(['id as user_id', 'name as display_name', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const member = await db
    .insertInto('members')
    .values({ id: randomUUID(), ...invite, ...user, active: true })
    .returning(memberSchema.keyof().options)
    .$narrowType<{ user_id: string }>()
    .executeTakeFirstOrThrow();
  await logJoining(db, member, code, now);
  return member;
}

async function isMemberBehind(db: Db, userId: string, code: string): Promise<boolean> {
  const member = await db
    .selectFrom('invites')
    .innerJoin('members', 'members.org_id', 'invites.org_id')
    .select('members.id')
    .where('code', '=', code)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return member !== undefined;
}

async function logJoining(db: Db, member: Member, code: string, now: Date): Promise<void> {
  const { id, org_id, display_name, role, depot_id } = member;
  await db
    .insertInto('admin_log')
    .values({
      id: randomUUID(),
      org_id,
      actor_id: id,
      subject: 'member',
      subject_id: id,
      subject_name: display_name,
      action: 'joined',
      after: { role, depot_id, code },
      created_at: now.toISOString(),
    })
    .execute();
}

async function bindSession(db: Db, session: Session, { id, org_id, role }: Member, now: Date): Promise<void> {
  await enterMembership(db, session.user_id, org_id, now);
  const signIn = await db
    .selectFrom('sessions')
    .select('signed_in_at')
    .where('token_hash', '=', session.token_hash)
    .executeTakeFirst();
  if (!signIn) refuse(refusal('unauthenticated'));
  await db
    .updateTable('sessions')
    .set({ org_id, member_id: id, expires_at: sessionExpiry(signIn.signed_in_at, role) })
    .where('token_hash', '=', session.token_hash)
    .where('member_id', 'is', null)
    .execute();
}
