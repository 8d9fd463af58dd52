import { sql, type RawBuilder } from 'kysely';

/**
 * An array of the members who are the assignee of a case. It steps through an index from one assignee to the
 * next, so its cost follows the number of staff, and not of members or cases.
 */
export function assigneesOf(orgId: string, cases: 'open' | 'all'): RawBuilder<string[]> {
  const first = (condition: RawBuilder<unknown>): RawBuilder<string> => sql`(
    select assignee_id from cases
    where org_id = ${orgId} and assignee_id ${condition} ${cases === 'open' ? sql`and closed_at is null` : sql``}
    order by assignee_id limit 1)`;
  return sql`array(
    with recursive found (member_id) as (
      select ${first(sql`is not null`)}
      union all select ${first(sql`> member_id`)} from found where member_id is not null
    )
    select member_id from found where member_id is not null)`;
}
