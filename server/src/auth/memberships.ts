import { memberSchema, type Me, type Member, type Membership } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';

const MEMBER_COLUMNS = memberSchema.keyof().options.map((column) => `members.${column}` as const);

/** By organisation name. */
export function activeMemberships(db: Db, userId: string): Promise<Membership[]> {
  return membershipsWhere(db, 'user_id', userId);
}

/** A key has no account: its own id stands for one, and its address is empty. */
export async function keyMemberships(db: Db, keyId: string): Promise<Membership[]> {
  return (await membershipsWhere(db, 'members.id', keyId)).map((key) => ({ ...key, user_id: keyId }));
}

function membershipsWhere(db: Db, column: 'user_id' | 'members.id', id: string): Promise<Membership[]> {
  return db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.org_id')
    .select([...MEMBER_COLUMNS, 'organisations.name as org_name', 'organisations.time_zone'])
    .where(column, '=', id)
    .where('active', '=', true)
    .orderBy('org_name')
    .orderBy('members.id')
    .$narrowType<{ user_id: string }>()
    .execute();
}

export function readAccount(db: Db, userId: string): Promise<Pick<Me, 'email' | 'deactivated_in'>> {
  const deactivatedIn = sql<string[]>`array(
    select o.name from members m join organisations o on o.id = m.org_id
    where m.user_id = users.id and not m.active order by o.name)`;
  return db
    .selectFrom('users')
    .select(['email', deactivatedIn.as('deactivated_in')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/**
 * Marks the user's active membership of an organisation as used; with none named, the one used last.
 * The row stays locked, so a deactivation or sign-out comes first, or waits and then ends the new session too.
 */
export async function enterMembership(
  db: Db,
  userId: string,
  orgId: string | null,
  now: Date,
): Promise<(Pick<Member, 'id' | 'org_id' | 'role'> & { signed_out_at_number: number }) | null> {
  const member = await db
    .selectFrom('members')
    .select(['id', 'org_id', 'role', 'signed_out_at_number'])
    .where('user_id', '=', userId)
    .where('active', '=', true)
    .$if(orgId !== null, (query) => query.where('org_id', '=', orgId))
    .orderBy('last_used_at', (order) => order.desc().nullsLast())
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!member) return null;
  // Later than the user's other memberships, also when the server that marked them has a faster clock.
  const latest = sql`(select max(last_used_at) + interval '1 ms' from members where user_id = ${userId})`;
  await db
    .updateTable('members')
    .set({ last_used_at: sql`greatest(${now.toISOString()}::timestamptz, ${latest})` })
    .where('id', '=', member.id)
    .execute();
  return member;
}
