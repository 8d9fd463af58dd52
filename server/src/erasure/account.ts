import { can, refusal, rolesWith } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { lockOrganisation } from '../admin/administer';
import { readMember } from '../admin/members';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import { lockUser } from '../platform/sessions';
import type { ErasureServices } from './journal';
import { entriesAbout } from './log-entries';
import { eraseMember, removeUserWithoutMembership, type StoredMember } from './member';

/** Takes a user out of every organisation, or out of none. It runs as the owner. */
export async function deleteAccount(services: ErasureServices, db: Db, userId: string): Promise<void> {
  const memberships = await lockMemberships(db, userId);
  const now = services.clock();
  for (const { id, org_id } of memberships) {
    if ((await readMember(db, org_id, id, now)).last_admin) refuse(refusal('last_admin'));
  }
  for (const member of memberships) {
    const kind = (await hasActedAsStaff(db, member)) ? 'account' : 'name';
    await eraseMember(services, db, { orgId: member.org_id, actorId: member.id, now }, member, kind);
  }
  await removeUserWithoutMembership(db, userId);
}

/** Organisations before the user, as an admin's anonymising locks them. The second pass finds one just joined. */
async function lockMemberships(db: Db, userId: string): Promise<StoredMember[]> {
  const memberships = db.selectFrom('members').selectAll().where('user_id', '=', userId).orderBy('org_id');
  for (const { org_id } of await memberships.execute()) await lockOrganisation(db, org_id);
  await lockUser(db, userId);
  for (const { org_id } of await memberships.execute()) await lockOrganisation(db, org_id);
  return memberships.execute();
}

async function hasActedAsStaff(db: Db, member: StoredMember): Promise<boolean> {
  // No index finds a member's events, so they are searched only for one who has had a staff role.
  const pastRoles = (await entriesAbout(db, member)).map(({ before }) => before?.role);
  const wasStaff = rolesWith('handle_cases').some((role) => pastRoles.includes(role));
  if (!wasStaff && !can(member.role, 'handle_cases')) return false;
  const { id, org_id } = member;
  const { rows } = await sql<{ acted: boolean }>`select
    exists (select from admin_log where org_id = ${org_id} and actor_id = ${id} and action <> 'joined')
    or exists (select from case_notes where author_id = ${id})
    or exists (select from cases where org_id = ${org_id} and taken_by = ${id})
    or exists (select from case_events where actor_id = ${id} and actor_role <> 'reporter') as acted`.execute(
    db,
  );
  return rows[0]!.acted;
}
