import { LASTING_FLAGS, type LastingFlag } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';

/** With the default of 4 MB, a large fleet's year is sorted on disk. */
export const ROOM_TO_SORT = sql`set local work_mem = '32MB'`;

/** Seconds from the report to a later time of the case. `extract` would work in numeric, several times slower. */
export function secondsUntil(column: string): RawBuilder<number> {
  return notNegative(sql`date_part('epoch', ${sql.ref(column)} - created_at)`);
}

/** A server with a wrong clock can stamp a case's times out of order. Unlike `greatest`, this leaves null as it is. */
export function notNegative(seconds: RawBuilder<number>): RawBuilder<number> {
  return sql`float8larger(${seconds}, 0)`;
}

/** Leaves out nulls. Times are whole milliseconds, so rounding to microseconds removes only floating-point noise. */
export function median(seconds: RawBuilder<number>): RawBuilder<number | null> {
  return sql`round(percentile_cont(0.5) within group (order by ${seconds}) * 1e6) / 1e6`;
}

export function countEachFlag(count: (flag: LastingFlag) => number): Record<LastingFlag, number> {
  return Object.fromEntries(LASTING_FLAGS.map((flag) => [flag, count(flag)])) as Record<LastingFlag, number>;
}
