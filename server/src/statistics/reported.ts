import { TOP_VEHICLE_COUNT, type Stats } from '@vehicle-cases/domain';
import { dayStart, weekStarts } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { ROOM_TO_SORT } from './measures';
import type { Scope } from './scope';

type Counts = Pick<Stats, 'per_week' | 'by_category' | 'top_vehicles'>;
type Row = Omit<Counts, 'per_week'> & { by_week: Record<number, number> };

/** Counts the cases reported in the period three ways, in one pass. */
export async function countReported(db: Db, scope: Scope): Promise<Counts> {
  const weeks = weekStarts(scope.period);
  // The server places the weeks, since the database's own table of time zones may be older or newer.
  const weekBounds = weeks.map((monday) => dayStart(monday, scope.caller.time_zone));
  db.enqueue(ROOM_TO_SORT);
  const [row] = await runPlanned(
    db,
    sql<Row>`
      with counts as (
        select week, category_id, vehicle_id, count(*) from (
          select width_bucket(created_at, ${weekBounds}::timestamptz[]) - 1 as week, category_id, vehicle_id
          from cases c where ${scope.created}
        ) reported
        group by grouping sets ((week, category_id), vehicle_id)
      ), by_week as (
        select week, sum(count) as count from counts where week is not null group by 1
      ), by_category as (
        select category_id, name, kind, sum(count) as count from counts join categories on id = category_id
        group by 1, 2, 3
      ), top_vehicles as (
        select vehicle_id, (select registration from vehicles where id = vehicle_id) collate "C" as registration, count
        from (
          select vehicle_id, count from counts where vehicle_id is not null
          order by count desc fetch first ${sql.lit(TOP_VEHICLE_COUNT)} rows with ties
        ) most
        order by count desc, 2 limit ${TOP_VEHICLE_COUNT}
      )
      select
        (select coalesce(json_object_agg(week, count), '{}') from by_week) as by_week,
        (select coalesce(json_agg(by_category order by count desc, name collate "C", category_id), '[]')
          from by_category) as by_category,
        (select coalesce(json_agg(top_vehicles order by count desc, registration), '[]')
          from top_vehicles) as top_vehicles`,
  );
  const { by_week, by_category, top_vehicles } = row!;
  const per_week = weeks.map((week_start, week) => ({ week_start, count: by_week[week] ?? 0 }));
  return { per_week, by_category, top_vehicles };
}
