import {
  can,
  refusal,
  rolesWith,
  type ListQuery,
  type MemberChange,
  type MemberRow,
  type Page,
} from '@vehicle-cases/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { refuse } from '../platform/errors';
import type { Author } from './administer';
import { revokeInvitesBy } from './invites';
import { holds, pageByName } from './listing';
import { logChange } from './log';
import { notFound, refuseViolation } from './refusals';

const PUBLIC_COLUMNS = ['id', 'org_id', 'display_name', 'role', 'depot_id', 'active'] as const;

/** What handlers and managers see: the staff, without addresses. */
export function listStaff(db: Db, orgId: string, query: ListQuery): Promise<Page<MemberRow>> {
  const staff = db
    .selectFrom('members')
    .select(PUBLIC_COLUMNS)
    .where('org_id', '=', orgId)
    .where('role', 'in', rolesWith('handle_cases'))
    .where(holds(query.q, 'display_name'));
  return pageByName(staff, 'display_name', query);
}

export function listMembers(db: Db, orgId: string, query: ListQuery): Promise<Page<MemberRow>> {
  return pageByName(
    membersInFull(db, orgId).where(holds(query.q, 'display_name', 'email')),
    'display_name',
    query,
  );
}

/** A trigger ends the sessions of a member who is deactivated. */
export async function changeMember(
  db: Db,
  author: Author,
  id: string,
  values: MemberChange,
): Promise<{ member: MemberRow; accessChanged: boolean }> {
  const before = await membersInFull(db, author.orgId).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const member = { ...before, ...values };
  const { role, depot_id, display_name, active } = member;
  const stepsDown = isActiveAdmin(before) && !isActiveAdmin(member);
  if (stepsDown && !(await hasOtherAdmin(db, member))) refuse(refusal('last_admin'));

  await db
    .updateTable('members')
    .set({ role, depot_id, display_name, active })
    .where('id', '=', id)
    .execute()
    .catch(refuseViolation);
  await logChange(db, author, { subject: 'member', subject_name: display_name }, before, member);
  if (stepsDown) await revokeInvitesBy(db, author, id);
  return { member, accessChanged: role !== before.role || active !== before.active };
}

function membersInFull(db: Db, orgId: string): SelectQueryBuilder<Tables, 'members', MemberRow> {
  const openCases = sql<number>`(
    select count(*) from cases
    where cases.org_id = members.org_id and assignee_id = members.id and closed_at is null)`;
  return db
    .selectFrom('members')
    .select([...PUBLIC_COLUMNS, 'user_id', 'email', openCases.as('open_cases')])
    .where('org_id', '=', orgId);
}

function isActiveAdmin({ role, active }: MemberRow): boolean {
  return active && can(role, 'administer');
}

async function hasOtherAdmin(db: Db, { id, org_id }: MemberRow): Promise<boolean> {
  const other = await db
    .selectFrom('members')
    .select('id')
    .where((is) => is.and({ org_id, active: true }))
    .where('role', 'in', rolesWith('administer'))
    .where('id', '!=', id)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
