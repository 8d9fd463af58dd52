import { TOP_VEHICLE_COUNT, type Stats } from '@vehicle-cases/domain';
import { dayStart, weekStarts } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { median, secondsUntil, WITHIN_SLA_PERCENT } from './measures';
import type { Scope } from './scope';

type Figures = Omit<Stats, 'from' | 'to' | 'per_week'> & { by_week: Record<number, number> };

/** One statement, so that all figures describe the same moment. */
export async function readStats(db: Db, scope: Scope): Promise<Stats> {
  const weeks = weekStarts(scope.period);
  // The server places the weeks, since the database's own table of time zones may be older or newer.
  const weekBounds = weeks.map((monday) => dayStart(monday, scope.zone));
  const [figures] = await runPlanned(
    db,
    sql<Figures>`
      with counts as (
        select week, category_id, vehicle_id, count(*) from (
          select width_bucket(created_at, ${weekBounds}::timestamptz[]) - 1 as week, category_id, vehicle_id
          from cases where ${scope.created}
        ) created
        group by grouping sets (week, category_id, vehicle_id)
      ), by_category as (
        select category_id, name, kind, count from counts join categories on id = category_id
      ), top_vehicles as (
        select vehicle_id, registration collate "C", count from counts join vehicles on id = vehicle_id
        order by count desc, 2 limit ${TOP_VEHICLE_COUNT}
      )
      select
        (select coalesce(json_object_agg(week, count), '{}') from counts where week is not null) as by_week,
        (select coalesce(json_agg(by_category order by count desc, name collate "C", category_id), '[]')
          from by_category) as by_category,
        (select coalesce(json_agg(top_vehicles order by count desc, registration), '[]')
          from top_vehicles) as top_vehicles,
        count(*) as resolved_count,
        ${median(sql`${secondsUntil('closed_at')} - closed_ms / 1000::float8`)} as median_resolve_seconds,
        ${WITHIN_SLA_PERCENT} as within_sla_percent
      from cases where ${scope.closed} and status = 'resolved'`,
  );
  const { by_week, ...rest } = figures!;
  const per_week = weeks.map((week_start, week) => ({ week_start, count: by_week[week] ?? 0 }));
  return { ...scope.period, per_week, ...rest };
}
