import { isLasting, type CaseQuery } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../platform/sessions';
import { allOf, filterCondition, type Condition } from './filters';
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
  const { cursor, flag } = query;
  const order = orderOf(query);
  return {
    where: allOf([filterCondition(caller, query, now), cursor && order.after(cursor)]),
    order,
    gatherFirst:
      query.off_road === true || (flag !== undefined && (flag === 'needs_owner' || isLasting(flag))),
  };
}

/** A subquery, of which PostgreSQL reads only the columns that are used. */
export function firstCases({ where, order, gatherFirst }: Selection, count: number): RawBuilder<unknown> {
  const all = sql`select * from cases c where ${where}`;
  // OFFSET keeps the planner from merging the two levels.
  const source = gatherFirst ? sql`select * from (${all} offset 0) c` : all;
  return sql`(${source} ${order.clause} limit ${sql.lit(count)})`;
}
