import { fieldRefusal, refusal, sessionExpiry } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { createSession, lockUser, type Session } from '../platform/sessions';
import { enterMembership } from './memberships';

/** Gives the token of a new session, which belongs to the same sign-in and so is no younger. */
export async function switchOrganisation(
  db: Db,
  session: Session,
  orgId: string,
  now: Date,
): Promise<string> {
  await lockUser(db, session.user_id);
  const member = await enterMembership(db, session.user_id, orgId, now);
  if (!member) refuse(fieldRefusal({ org_id: 'not_your_organisation' }));
  // Locked, so that a session which is being ended leaves no successor.
  const signIn = await db
    .selectFrom('sessions')
    .select(['signed_in_at', 'sign_in_number', 'device'])
    .where('token_hash', '=', session.token_hash)
    .forKeyShare()
    .executeTakeFirst();
  if (!signIn) refuse(refusal('unauthenticated'));
  const isTooOld = sessionExpiry(signIn.signed_in_at, member.role) <= now.toISOString();
  if (isTooOld || signIn.sign_in_number < member.signed_out_at_number) {
    refuse({ ...fieldRefusal({ org_id: 'sign_in_again' }), message: 'sign_in_again' });
  }
  return createSession(db, session.user_id, member, now, signIn);
}
