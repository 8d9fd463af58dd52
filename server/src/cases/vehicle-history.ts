import { refusal, type HistoryQuery, type VehicleHistory } from '@vehicle-cases/domain';
import { dayEnd, dayStart } from '@vehicle-cases/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { readCase } from './detail';
import { exportHeading } from './export';

const PAGE_SIZE = 20;

/** The cases that were open on a vehicle, or held it, at some time in a period. */
export async function readVehicleHistory(
  db: Db,
  caller: Caller,
  vehicleId: string,
  { from, to, after = 0 }: HistoryQuery,
  now: Date,
): Promise<VehicleHistory> {
  const { org_id, time_zone } = caller;
  const starts_at = from ? dayStart(from, time_zone) : null;
  const ends_at = to ? dayEnd(to, time_zone) : null;
  const start = sql`coalesce(${starts_at}::timestamptz, '-infinity')`;
  const [[vehicle], found] = await Promise.all([
    runPlanned(db, sql`select from vehicles where id = ${vehicleId} and org_id = ${org_id}`),
    // A case that was corrected to another vehicle was this one's until then, and may have held it.
    runPlanned(
      db,
      sql<{ id: string; number: number; photo_count: number }>`
        select id, number, photo_count from cases
        where id = any(array(
            select id from cases where org_id = ${org_id} and vehicle_id = ${vehicleId}
            union select case_id from case_events where org_id = ${org_id} and type = 'corrected'
              and details -> 'before' ->> 'vehicle_id' = ${vehicleId} and created_at >= ${start}))
          and created_at < coalesce(${ends_at}::timestamptz, 'infinity')
          and (closed_at is null or closed_at >= ${start} or off_road_since is not null or exists (
            select from case_events where case_id = cases.id and type = 'off_road_set' and created_at >= ${start} offset 0))
        order by number`,
    ),
  ]);
  if (!vehicle) refuse(refusal('not_found'));
  const rest = found.filter(({ number }) => number > after);
  const cases = await Promise.all(rest.slice(0, PAGE_SIZE).map(({ id }) => readCase(db, caller, id, now)));
  return {
    ...(await exportHeading(db, caller, cases, now)),
    cases,
    next: rest.length > PAGE_SIZE ? cases.at(-1)!.number : null,
    case_count: found.length,
    photo_count: found.reduce((sum, { photo_count }) => sum + photo_count, 0),
    starts_at,
    ends_at,
  };
}
