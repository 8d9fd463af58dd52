import {
  can,
  refusal,
  rolesWith,
  type MemberChange,
  type MemberQuery,
  type MemberRow,
  type Page,
} from '@vehicle-cases/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { assigneesOf } from '../db/assignees';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { refuse } from '../platform/errors';
import type { Author } from './administer';
import { redeemable, revokeInvitesBy } from './invites';
import { pageByName, type ListRequest } from './listing';
import { logChange, logEntry } from './log';
import { found, refuseViolation } from './refusals';

const PUBLIC_COLUMNS = ['id', 'org_id', 'display_name', 'role', 'depot_id', 'active'] as const;
const IS_STAFF = sql<boolean>`role = any(${rolesWith('handle_cases')})`;

/** What handlers and managers see: the staff, without addresses. */
export async function listStaff(
  db: Db,
  orgId: string,
  query: ListRequest<MemberQuery>,
): Promise<Page<MemberRow>> {
  const staff = db
    .selectFrom('members')
    .select(PUBLIC_COLUMNS)
    .where('org_id', '=', orgId)
    .where('is_key', '=', false)
    .where(
      query.assignees ? sql<boolean>`(${IS_STAFF} or id = any(${assigneesOf(orgId, 'all')}))` : IS_STAFF,
    );
  const page = await pageByName(staff, 'display_name', query);
  return { ...page, items: await withOpenCases(db, orgId, page.items) };
}

export async function listMembers(
  db: Db,
  orgId: string,
  query: ListRequest,
  now: Date,
): Promise<Page<MemberRow>> {
  const page = await pageByName(membersInFull(db, orgId, now), 'display_name', query, ['email']);
  return { ...page, items: await withOpenCases(db, orgId, page.items) };
}

export async function readMember(db: Db, orgId: string, id: string, now: Date): Promise<MemberRow> {
  const members = await membersInFull(db, orgId, now).where('id', '=', id).execute();
  const [member] = await withOpenCases(db, orgId, members);
  return found(member);
}

/** A trigger ends the sessions of a member who is deactivated. */
export async function changeMember(
  db: Db,
  author: Author,
  id: string,
  values: MemberChange,
): Promise<{ member: MemberRow; accessChanged: boolean }> {
  const before = await readMember(db, author.orgId, id, author.now);
  const member = { ...before, ...values };
  const { role, depot_id, display_name, active } = member;
  if (before.erased === 'name' || (before.erased && active)) refuse(refusal('member_erased'));
  const stepsDown = isActiveAdmin(before) && !isActiveAdmin(member);
  if (stepsDown && before.last_admin) refuse(refusal('last_admin'));

  await db
    .updateTable('members')
    .set({ role, depot_id, display_name, active })
    .where('id', '=', id)
    .execute()
    .catch(refuseViolation);
  await logChange(
    db,
    author,
    { subject: 'member', subject_id: id, subject_name: display_name },
    before,
    member,
  );
  if (stepsDown) await revokeInvitesBy(db, author, id);
  return {
    member: await readMember(db, author.orgId, id, author.now),
    accessChanged: role !== before.role || active !== before.active,
  };
}

/** The member's sessions in other organisations stay, but cannot switch to this one. */
export async function signOutMember(db: Db, author: Author, id: string): Promise<void> {
  const { display_name } = await readMember(db, author.orgId, id, author.now);
  db.enqueue(sql`select sign_out_member(${id})`);
  await logEntry(db, author, {
    subject: 'member',
    subject_id: id,
    subject_name: display_name,
    action: 'signed_out',
  });
}

async function withOpenCases(db: Db, orgId: string, members: MemberRow[]): Promise<MemberRow[]> {
  const { rows } = await sql<{ assignee_id: string; count: number }>`
    select assignee_id, count(*) from cases
    where org_id = ${orgId} and assignee_id = any(${members.map(({ id }) => id)}) and closed_at is null
    group by assignee_id`.execute(db);
  const counts = new Map(rows.map(({ assignee_id, count }) => [assignee_id, count]));
  return members.map((member) => ({ ...member, open_cases: counts.get(member.id) ?? 0 }));
}

function membersInFull(db: Db, orgId: string, now: Date): SelectQueryBuilder<Tables, 'members', MemberRow> {
  const openInvites = sql<number>`(
    select count(*) from invites where ${redeemable(orgId, now)} and created_by = members.id)`;
  const activeAdmin = sql`active and role = any(${rolesWith('administer')})`;
  const lastAdmin = sql<boolean>`(${activeAdmin}
    and (select count(*) from members where org_id = ${orgId} and ${activeAdmin}) = 1)`;
  return db
    .selectFrom('members')
    .select([...PUBLIC_COLUMNS, 'user_id', 'email', 'erased', 'last_used_at as last_active_at'])
    .select([openInvites.as('open_invites'), lastAdmin.as('last_admin')])
    .where('is_key', '=', false)
    .where('org_id', '=', orgId);
}

function isActiveAdmin({ role, active }: MemberRow): boolean {
  return active && can(role, 'administer');
}
