import type { Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';

/** Numbers run from 1 to the organisation's counter, so a gap at the end shows as well as one in the middle. */
export async function numberingFaults(db: Db, { id, name }: Organisation): Promise<string[]> {
  const { rows: gaps } = await sql<{ first: number; last: number }>`
    with numbers as (
      select number from cases where org_id = ${id}
      union all select last_number + 1 from case_counters where org_id = ${id}
    )
    select before + 1 as first, number - 1 as last
    from (select number, lag(number, 1, 0) over (order by number) as before from numbers) neighbours
    where number > before + 1`.execute(db);
  const { rows: beyond } = await sql<{ number: number }>`
    select number from cases
    where org_id = ${id} and number > coalesce((select last_number from case_counters where org_id = ${id}), 0)
    order by number limit 1`.execute(db);
  return [
    ...gaps.map(({ first, last }) =>
      first === last
        ? `Case #${first} of ${name} is missing.`
        : `Cases #${first} to #${last} of ${name} are missing.`,
    ),
    ...beyond.map(({ number }) => `Case #${number} of ${name} has a number that was never given out.`),
  ];
}

/** Cases that the walk through each organisation cannot meet, though their events remain. */
export async function orphanFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ case_id: string; number: string }>`
    select case_id, details -> 'report' ->> 'number' as number from case_events e
    where seq = 1 and not exists (
      select from cases c join organisations o on o.id = c.org_id where c.id = e.case_id
    )`.execute(db);
  return rows.map(({ case_id, number }) => `Case #${number} (${case_id}): only its events remain.`);
}
