import {
  can,
  PAGE_SIZE,
  presentCase,
  refusal,
  type CaseQuery,
  type CaseRow,
  type NamedCase,
  type Page,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned, runPrepared } from '../db/prepared';
import { pageOf } from '../platform/cursor';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { NAME_JOINS, NAMED_CASE } from './columns';
import { allOf } from './filters';
import type { Order } from './order';
import { searchCondition } from './search';
import { firstCases, selectionOf } from './selection';
import { viewpointOf } from './viewpoint';

// Staff read a case's place off their list. A reporter's list holds only their own cases.
const QUEUE_POSITION = sql`,
  (queue_place(case when c.status = 'new' then c.id end, c.off_road_since is not null)).queue_position`;

export async function listCases(
  db: Db,
  caller: Caller,
  query: CaseQuery,
  now: Date,
  size = PAGE_SIZE,
): Promise<Page<CaseRow>> {
  const limit = size + 1;
  const { first, order } = await listedCases(db, caller, query, now, limit);

  const named = (cases: RawBuilder<unknown>): RawBuilder<NamedCase> =>
    sql`select ${NAMED_CASE} ${can(caller.role, 'see_all_cases') ? sql`` : QUEUE_POSITION} from ${cases} c ${NAME_JOINS} ${order.clause}`;
  // A filter may pass over many cases. Asked only for numbers, it can do so within an index.
  const byNumber = sql`(
    select * from cases c
    where c.org_id = ${caller.org_id} and c.number = any(array(select number from ${first} c))
    limit ${sql.lit(limit)})`;
  const rows = await (isEverydayList(query)
    ? runPrepared(db, named(first))
    : runPlanned(db, named(byNumber)));
  const viewpoint = viewpointOf(caller, now);
  return pageOf(
    rows.map((row) => presentCase(row, viewpoint)),
    size,
    order.keyOf,
  );
}

/** A subquery for the first cases that the filters and the search give, and the order that they are in. */
export async function listedCases(
  db: Db,
  caller: Caller,
  query: CaseQuery,
  now: Date,
  limit: number,
): Promise<{ first: RawBuilder<unknown>; order: Order }> {
  if (query.flag && !can(caller.role, 'see_all_cases')) refuse(refusal('forbidden'));
  const selection = selectionOf(caller, query, now);
  const found = query.q && (await searchCondition(db, query.q, selection, limit));
  return {
    first: firstCases({ ...selection, where: allOf([selection.where, found]) }, limit),
    order: selection.order,
  };
}

/** The queue, Mine, Home and History. Other filters come in too many shapes, and their best plan varies by value. */
function isEverydayList({ status, depot, assignee, date, cursor, sort, ...others }: CaseQuery): boolean {
  return sort !== 'due' && Object.values(others).every((value) => value === undefined);
}
