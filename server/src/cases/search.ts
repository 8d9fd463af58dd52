import { searchTerms, type SearchTerms } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Condition } from './filters';
import type { Order } from './order';

export const SEARCH_WINDOW = 1000;

export interface Selection {
  where: Condition;
  order: Order;
  limit: number;
}

/**
 * A condition that holds for the first matches of a selection, and for no case that does not match.
 * A common word fills a page from the top of the list, where the indexes would gather all its matches.
 * So the top is read first, and the indexes are asked only when that leaves the page short.
 */
export async function searchCondition(db: Db, q: string, selection: Selection): Promise<Condition> {
  const terms = searchTerms(q);
  const numbers = await matchesAtTop(db, terms, selection);
  return numbers ? sql`c.number = any(${numbers})` : sql`c.number = any(array(${allMatches(terms)}))`;
}

/** Null when the page is short and the list goes on beyond the window. */
async function matchesAtTop(
  db: Db,
  terms: SearchTerms,
  { where, order, limit }: Selection,
): Promise<number[] | null> {
  const matches = sql`(
    c.number = ${terms.number}
    or c.vehicle_id in (${matchingVehicles(terms)})
    or (select folded like ${likePattern(terms)} from case_texts t where t.org_id = c.org_id and t.number = c.number)
  ) is true`;
  const rows = await runPlanned(
    db,
    sql<{ number: number; place: number }>`
      select c.number, c.place from (
        select ${order.columns}, c.org_id, c.vehicle_id, row_number() over (${order.clause} rows current row) as place
        from cases c where ${where} ${order.clause} limit ${SEARCH_WINDOW}
      ) c
      where c.place = ${SEARCH_WINDOW} or ${matches}
      ${order.clause} limit ${limit}`,
  );
  return rows.at(-1)?.place === SEARCH_WINDOW ? null : rows.map(({ number }) => number);
}

function allMatches(terms: SearchTerms): RawBuilder<number> {
  return sql`
    select ${terms.number}::integer
    union all select number from cases where vehicle_id = any(array(${matchingVehicles(terms)}))
    union all select * from cases_with_text(${likePattern(terms)})`;
}

function matchingVehicles({ registration }: SearchTerms): RawBuilder<string> {
  return sql`select id from vehicles where strpos(search_key, ${registration}) > 0`;
}

function likePattern({ description }: SearchTerms): string | null {
  return description && `%${description.replace(/[\\%_]/g, '\\$&')}%`;
}
