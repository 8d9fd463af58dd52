import { can, isLasting, NO_DEADLINE, refusal, type CaseQuery } from '@vehicle-cases/domain';
import { dayStart } from '@vehicle-cases/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { allOf, filterCondition, isOnlyClosed, type Condition } from './filters';
import { orderOf, type Order } from './order';

/** The cases of a list from its cursor onwards, apart from its search. */
export interface Selection {
  where: Condition;
  order: Order;
  /**
   * Whether to gather all its cases and sort them, rather than read in order until there are enough. The planner
   * takes flagged cases to be evenly spread, but they bunch: no downgraded case is critical, and few are high.
   */
  gatherFirst: boolean;
}

export function selectionOf(caller: Caller, query: CaseQuery, now: Date): Selection {
  const { cursor, flag, sort = 'priority', date } = query;
  if (flag && !can(caller.role, 'see_all_cases')) refuse(refusal('forbidden'));
  const order = orderOf(query);
  const isByClosing = (sort === 'age' || sort === 'newest') && date === 'closed';
  // Flagged cases have indexes of their own in the other orders.
  const isUnindexed = sort === 'due' || isByClosing;
  return {
    where: allOf([
      filterCondition(caller, query, now),
      isOnlyClosed(query) && !isByClosing && hasClosedAny(caller),
      sort === 'due' && earliestDeadline(caller, query),
      cursor && order.after(cursor),
    ]),
    order,
    gatherFirst:
      query.off_road === true || flag === 'needs_owner' || (!!flag && isLasting(flag) && isUnindexed),
  };
}

/** The planner goes by other organisations' share of closed cases, and would read every open one in search of any. */
function hasClosedAny({ org_id }: Caller): Condition {
  return sql`(select max(closed_at) from cases where org_id = ${org_id}) is not null`;
}

/** Where the order by deadline can start. Unrated cases come last, and a deadline comes after its report. */
function earliestDeadline({ time_zone }: Caller, { severity, date, from }: CaseQuery): Condition | null {
  if (severity?.every((level) => level === null)) return sql`c.due_order >= ${NO_DEADLINE}`;
  return from && date !== 'closed' ? sql`c.due_order >= ${dayStart(from, time_zone)}` : null;
}

/** A subquery. A column that is asked for and not used is never read, but still costs a little for each case. */
export function firstCases(
  { where, order, gatherFirst }: Selection,
  count: number,
  columns = order.columns,
): RawBuilder<unknown> {
  const all = sql`select ${columns} from cases c where ${where}`;
  // OFFSET keeps the planner from merging the two levels.
  const source = gatherFirst ? sql`select * from (${all} offset 0) c` : all;
  return sql`(${source} ${order.clause} limit ${sql.lit(count)})`;
}

/** A filter may pass over many cases. Asked only for numbers, it can do so within an index. */
export function firstNumbers(selection: Selection, count: number): RawBuilder<{ number: number }> {
  return sql`select number from ${firstCases(selection, count)} c ${selection.order.clause}`;
}
