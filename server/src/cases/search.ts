import { searchTerms, type SearchTerms } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { Condition } from './filters';
import { firstCases, type Selection } from './selection';

// How many rows from the top of the list are read, at first and when those hold a few matches.
export const FIRST_LOOK = 500;
const LONGER_LOOK = 10_000;
const PROMISING_MATCHES = 2;

/**
 * A condition that holds for the first matches of a selection, and for no case that does not match.
 * A common word fills a page from the top of the list, where the indexes would gather all its matches.
 * So the top is read first, and the indexes are asked only when that leaves the page short.
 */
export async function searchCondition(
  db: Db,
  q: string,
  selection: Selection,
  limit: number,
): Promise<Condition> {
  const terms = searchTerms(q);
  let top = await matchesAtTop(db, terms, selection, limit, FIRST_LOOK);
  if (!top.suffices && top.numbers.length >= PROMISING_MATCHES) {
    top = await matchesAtTop(db, terms, selection, limit, LONGER_LOOK);
  }
  return top.suffices
    ? sql`c.number = any(${top.numbers})`
    : sql`c.number = any(array(${allMatches(terms)}))`;
}

/** They suffice when they fill the page, or when the list ends above `depth`. The row at `depth` shows that it did not. */
async function matchesAtTop(
  db: Db,
  terms: SearchTerms,
  selection: Selection,
  limit: number,
  depth: number,
): Promise<{ numbers: number[]; suffices: boolean }> {
  const { order } = selection;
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
        from ${firstCases(selection, depth)} c
      ) c
      where c.place = ${depth} or ${matches}
      ${order.clause} limit ${limit}`,
  );
  const numbers = rows.filter(({ place }) => place < depth).map(({ number }) => number);
  return { numbers, suffices: numbers.length === rows.length };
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
