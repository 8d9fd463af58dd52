import type { StatsQuery } from '@vehicle-cases/domain';
import { dayEnd, dayStart, statsPeriod, type Period } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import type { Condition } from '../cases/filters';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';

/** The cases that a request for figures is about. Its conditions are on a case called `c`. */
export interface Scope {
  caller: Caller;
  query: StatsQuery;
  now: Date;
  period: Period;
  /** The period's first instant, and the first after it. */
  start: string;
  end: string;
  inPeriod: (column: string) => Condition;
  /** Of the organisation, depot or vehicle. */
  atLevel: Condition;
  /** The same without duplicates, which are counted apart and are in no other figure. */
  counted: Condition;
  /** Counted, and reported in the period. */
  created: Condition;
  /** Counted, and last closed in the period. */
  closed: Condition;
}

export function scopeOf(query: StatsQuery, caller: Caller, now: Date): Scope {
  const zone = caller.time_zone;
  const period = statsPeriod(query, now, zone);
  if ('refusal' in period) refuse(period.refusal);
  const [start, end] = [dayStart(period.from, zone), dayEnd(period.to, zone)];
  const level = {
    organisation: sql``,
    depot: sql`and c.depot_id = ${query.id}`,
    vehicle: sql`and c.vehicle_id = ${query.id}`,
  }[query.level ?? 'organisation'];
  const atLevel = sql`c.org_id = ${caller.org_id} ${level}`;
  const counted = sql`${atLevel} and c.duplicate_of is null`;
  const inPeriod = (column: string): Condition =>
    sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`;
  const created = sql`${counted} and ${inPeriod('c.created_at')}`;
  const closed = sql`${counted} and ${inPeriod('c.closed_at')}`;
  return { caller, query, now, period, start, end, inPeriod, atLevel, counted, created, closed };
}
