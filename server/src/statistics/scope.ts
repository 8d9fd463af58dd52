import type { StatsQuery } from '@vehicle-cases/domain';
import { dayEnd, dayStart, statsPeriod, type Period } from '@vehicle-cases/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';

/** The cases that a request for figures is about. Its conditions name the table `cases`. */
export interface Scope {
  orgId: string;
  zone: string;
  now: Date;
  period: Period;
  created: RawBuilder<boolean>;
  closed: RawBuilder<boolean>;
}

export function scopeOf(query: StatsQuery, { org_id, time_zone: zone }: Caller, now: Date): Scope {
  const period = statsPeriod(query, now, zone);
  if ('refusal' in period) refuse(period.refusal);
  const [start, end] = [dayStart(period.from, zone), dayEnd(period.to, zone)];
  const level = {
    organisation: sql``,
    depot: sql`and cases.depot_id = ${query.id}`,
    vehicle: sql`and cases.vehicle_id = ${query.id}`,
  }[query.level ?? 'organisation'];
  const during = (time: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`cases.org_id = ${org_id} ${level} and cases.duplicate_of is null and ${time} >= ${start} and ${time} < ${end}`;
  return {
    orgId: org_id,
    zone,
    now,
    period,
    created: during(sql`cases.created_at`),
    closed: during(sql`cases.closed_at`),
  };
}
