import {
  can,
  PAGE_SIZE,
  presentCase,
  type CaseQuery,
  type CaseRow,
  type NamedCase,
  type Page,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned, runPrepared } from '../db/prepared';
import { LastRead } from '../db/transaction';
import { pageOf } from '../platform/cursor';
import type { Caller } from '../platform/sessions';
import { NAME_JOINS, NAMED_CASE } from './columns';
import { searchNumbers } from './search';
import { firstCases, firstNumbers, selectionOf } from './selection';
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
  const list = await endWithList(db, caller, query, now, size);
  return list instanceof LastRead ? list.present(await runPrepared(db, list.statement)) : list;
}

/** The same, as the last thing that a transaction does. */
export async function endWithList(
  db: Db,
  caller: Caller,
  query: CaseQuery,
  now: Date,
  size = PAGE_SIZE,
): Promise<Page<CaseRow> | LastRead<Page<CaseRow>>> {
  const limit = size + 1;
  const selection = selectionOf(caller, query, now);
  const { order } = selection;
  const named = (cases: RawBuilder<unknown>): RawBuilder<NamedCase> =>
    sql`select ${NAMED_CASE} ${can(caller.role, 'see_all_cases') ? sql`` : QUEUE_POSITION} from ${cases} c ${NAME_JOINS} ${order.clause}`;
  const numbered = (numbers: unknown): RawBuilder<NamedCase> =>
    named(sql`(
      select * from cases c where c.org_id = ${caller.org_id} and c.number = any(${numbers}) limit ${sql.lit(limit)})`);

  const present = (rows: unknown[]): Page<CaseRow> => {
    const viewpoint = viewpointOf(caller, now);
    return pageOf(
      rows.map((row) => presentCase(row as NamedCase, viewpoint)),
      size,
      order.keyOf,
    );
  };

  if (query.q) {
    const isEveryday = isEverydayList({ ...query, q: undefined });
    const numbers = await searchNumbers(db, query.q, selection, limit, isEveryday);
    return numbers.length === 0 ? present([]) : new LastRead(numbered(numbers), present);
  }
  if (isEverydayList(query)) return new LastRead(named(firstCases(selection, limit, sql`*`)), present);
  return present(await runPlanned(db, numbered(sql`array(${firstNumbers(selection, limit)})`)));
}

/** The queue, Mine, Home and History. Other filters come in too many shapes, and their best plan varies by value. */
export function isEverydayList({
  status,
  depot,
  assignee,
  date,
  cursor,
  sort,
  ...others
}: CaseQuery): boolean {
  return sort !== 'due' && Object.values(others).every((value) => value === undefined);
}
