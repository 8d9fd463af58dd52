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
import { sql } from 'kysely';
import { commitWith, type Db } from '../db/database';
import { runPlanned, runPrepared } from '../db/prepared';
import { pageOf } from '../platform/cursor';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { NAME_JOINS, NAMED_CASE } from './columns';
import { allOf, filterCondition } from './filters';
import { orderOf } from './order';
import { searchCondition } from './search';

/** It ends the transaction. */
export async function listCases(
  db: Db,
  caller: Caller,
  query: CaseQuery,
  now: Date,
  size = PAGE_SIZE,
): Promise<Page<CaseRow>> {
  if (query.flag && !can(caller.role, 'see_all_cases')) refuse(refusal('forbidden'));
  const order = orderOf(query);
  const limit = size + 1;
  const where = allOf([filterCondition(caller, query, now), query.cursor && order.after(query.cursor)]);
  const found = query.q && (await searchCondition(db, query.q, { where, order, limit }));

  const run = isEverydayList(query) ? runPrepared : runPlanned;
  const page = sql<NamedCase>`
    select ${NAMED_CASE}
    from (select * from cases c where ${allOf([where, found])} ${order.clause} limit ${sql.lit(limit)}) c
    ${NAME_JOINS} ${order.clause}`;
  const rows = await commitWith(db, run(db, page));
  const viewpoint = { role: caller.role, now, sla: caller.sla };
  return pageOf(
    rows.map((row) => presentCase(row, viewpoint)),
    size,
    order.keyOf,
  );
}

/** The queue, Mine, Home and History. Other filters come in too many shapes, and their best plan varies by value. */
function isEverydayList({ severity, category, vehicle, flag, from, to, q }: CaseQuery): boolean {
  return !(severity ?? category ?? vehicle ?? flag ?? from ?? to ?? q);
}
