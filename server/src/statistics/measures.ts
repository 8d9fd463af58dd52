import { LASTING_FLAGS, type LastingFlag } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';

/** With the default of 4 MB, a large fleet's year is sorted on disk. */
export const ROOM_TO_SORT = sql`set local work_mem = '32MB'`;

/** Milliseconds from the report to a later time of the case. `extract` would work in numeric, several times slower. */
export function msUntil(column: string): RawBuilder<number> {
  return sql`(date_part('epoch', ${sql.ref(column)} - created_at) * 1000)::bigint`;
}

/**
 * Leaves out nulls. It is the mean of the two middle values, which share one sort; `percentile_cont` would sort
 * floating-point numbers, which is slower. A server with a wrong clock can stamp a case's times out of order, so a
 * negative value counts as 0. Unlike `greatest`, `int8larger` leaves null as it is.
 */
export function medianSeconds(ms: RawBuilder<number>): RawBuilder<number | null> {
  const at = (share: number): RawBuilder<number> =>
    sql`int8larger(percentile_disc(${sql.lit(share)}) within group (order by ${ms}), 0)`;
  return sql`(${at(0.5)} + ${at(0.500000001)})::float8 / 2000`;
}

export function countEachFlag(count: (flag: LastingFlag) => number): Record<LastingFlag, number> {
  return Object.fromEntries(LASTING_FLAGS.map((flag) => [flag, count(flag)])) as Record<LastingFlag, number>;
}
