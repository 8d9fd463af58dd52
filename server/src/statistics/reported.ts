import { TOP_VEHICLE_COUNT, type Stats } from '@vehicle-cases/domain';
import { dayStart, weekStarts } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import { deadlineCondition } from '../cases/filters';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { ROOM_TO_SORT } from './measures';
import type { Scope } from './scope';

type Counts = Pick<
  Stats,
  'per_week' | 'by_category' | 'met_count' | 'missed_count' | 'deadlines_met_percent' | 'duplicate_count'
>;
type Row = Omit<Counts, 'per_week'> & { by_week: Record<number, number> };

/** Counts the cases reported in the period by week, by category and by how they did against their deadlines. */
export async function countReported(db: Db, scope: Scope): Promise<Counts> {
  const weeks = weekStarts(scope.period);
  // The server places the weeks, since the database's own table of time zones may be older or newer.
  const weekBounds = weeks.map((monday) => dayStart(monday, scope.caller.time_zone));
  db.enqueue(ROOM_TO_SORT);
  const [row] = await runPlanned(
    db,
    sql<Row>`
      with counts as (
        select width_bucket(created_at, ${weekBounds}::timestamptz[]) as week, category_id,
          count(*) - count(duplicate_of) as count, count(duplicate_of) as duplicates,
          count(*) filter (where ${deadlineCondition('met', scope.now)}) as met,
          count(*) filter (where ${deadlineCondition('missed', scope.now)}) as missed
        from cases c where ${scope.atLevel} and ${scope.inPeriod('c.created_at')} group by 1, 2
      ), by_week as (
        select week - 1 as week, sum(count) as count from counts group by 1
      ), by_category as (
        select category_id, name, kind, sum(count) as count from counts join categories on id = category_id
        where count > 0 group by 1, 2, 3
      )
      select
        (select coalesce(json_object_agg(week, count), '{}') from by_week) as by_week,
        (select coalesce(json_agg(by_category order by count desc, name collate "C", category_id), '[]')
          from by_category) as by_category,
        coalesce(sum(met), 0)::integer as met_count,
        coalesce(sum(missed), 0)::integer as missed_count,
        coalesce(sum(duplicates), 0)::integer as duplicate_count,
        100 * sum(met)::float8 / nullif(sum(met + missed), 0)::float8 as deadlines_met_percent
      from counts`,
  );
  const { by_week, ...counts } = row!;
  return {
    ...counts,
    per_week: weeks.map((week_start, week) => ({ week_start, count: by_week[week] ?? 0 })),
  };
}

/** The vehicles with the most cases reported in the period. */
export function findTopVehicles(db: Db, scope: Scope): Promise<Stats['top_vehicles']> {
  db.enqueue(ROOM_TO_SORT);
  return runPlanned(
    db,
    sql`
      select vehicle_id, (select registration from vehicles where id = vehicle_id) collate "C" as registration, count
      from (
        select vehicle_id, count(*) from cases c where ${scope.created} group by 1
        order by count desc fetch first ${sql.lit(TOP_VEHICLE_COUNT)} rows with ties
      ) most
      order by count desc, 2 limit ${TOP_VEHICLE_COUNT}`,
  );
}
