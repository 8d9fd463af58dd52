import {
  can,
  canSeeCase,
  eventsOfType,
  isErased,
  presentFullCase,
  refusal,
  type CaseExtras,
  type FullCase,
  type NamedCase,
  type Schedule,
} from '@vehicle-cases/domain';
import { deadlinesBySeverity } from '@vehicle-cases/domain/deadline';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { nameAt } from '../db/name-history';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { DEPOT_SCHEDULE, NAME_JOINS, NAMED_CASE } from './columns';
import { viewpointOf } from './viewpoint';

// Inside JSON, a time would come in the database's own form.
const CREATED_AT = `to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as created_at`;

function correctedNames(time: string): string {
  return `select coalesce(json_object_agg(value, ${nameAt('value::uuid', time)}), '{}')
    from unnest(array[details->'before', details->'after']) side, jsonb_each_text(side)
    where key <> 'odometer_km'`;
}

const EVENT_TIME = 'case_events.created_at';
const NAMES_WHEN_REPORTED = `${nameAt('c.vehicle_id', 'c.created_at')} as registration_then,
  ${nameAt('c.depot_id', 'c.created_at')} as depot_name_then,
  ${nameAt('c.category_id', 'c.created_at')} as category_name_then`;

const EVENTS = jsonArray(`
  select id, org_id, case_id, seq, type, actor_id, actor_role, from_value, to_value, text, details, hash,
    ${CREATED_AT},
    (select display_name from members where id = actor_id) as actor_name,
    case when type = 'assigned' then (select display_name from members where id = from_value::uuid) end as from_name,
    case when type = 'assigned' then (select display_name from members where id = to_value::uuid) end as to_name,
    case when type = 'corrected' then (${correctedNames("'infinity'")}) end as names,
    ${nameAt('actor_id', EVENT_TIME)} as actor_name_then,
    case when type = 'assigned' then ${nameAt('from_value::uuid', EVENT_TIME)} end as from_name_then,
    case when type = 'assigned' then ${nameAt('to_value::uuid', EVENT_TIME)} end as to_name_then,
    case when type = 'corrected' then (${correctedNames(EVENT_TIME)}) end as names_then
  from case_events where case_id = c.id order by seq`);

const PHOTOS = jsonArray(`
  select id, case_id, kind, storage_path, width, height, ${CREATED_AT}
  from photos where c.photo_count > 0 and case_id = c.id`);

const NOTES = jsonArray(`
  select id, org_id, case_id, author_id, author_role, text, erases, salt is null as erased, ${CREATED_AT},
    (select display_name from members where id = author_id) as author_name,
    ${nameAt('author_id', 'case_notes.created_at')} as author_name_then
  from case_notes where case_id = c.id order by seq`);

const DUPLICATES = jsonArray(`
  select id, number, description, photo_count, ${CREATED_AT},
    (select display_name from members where id = other.reporter_id) as reporter_name
  from cases other where duplicate_of = c.id order by number`);

const FOR_STAFF = `json_build_object(
  'notes', ${NOTES},
  'duplicates', ${DUPLICATES},
  'main_case', (select json_build_object('id', id, 'number', number) from cases where id = c.duplicate_of),
  'held_by_other_case', exists (
    select from cases where org_id = c.org_id and vehicle_id = c.vehicle_id and off_road_since is not null and id <> c.id))`;

/** One statement, so that the row, its events and its photos are of the same moment. */
export async function readCase(db: Db, caller: Caller, id: string, now: Date): Promise<FullCase> {
  const [stored] = await runPrepared(
    db,
    sql<NamedCase & CaseExtras & { schedule: Schedule }>`
      select ${NAMED_CASE}, c.last_seq, c.fingerprint, c.hold_restorable, c.promoted_by,
        vehicle.make, vehicle.model, vehicle.active as vehicle_active, category.suggested_severity as category_severity,
        case when c.status = 'new' then place.queue_position end as queue_position, place.passed_over,
        case when c.hold_restorable then (queue_place(c.id, false)).passed_over end as passed_over_without_hold,
        ${DEPOT_SCHEDULE} as schedule, ${sql.raw(NAMES_WHEN_REPORTED)},
        ${sql.raw(EVENTS)} as events, ${sql.raw(PHOTOS)} as photos,
        ${sql.raw(can(caller.role, 'handle_cases') ? FOR_STAFF : 'null')} as staff
      from cases c ${NAME_JOINS}
      cross join queue_place(
        case when c.assignee_id is null then c.id end, c.off_road_since is not null or c.hold_restorable) place
      where c.id = ${id} and c.org_id = ${caller.org_id}`,
  );
  if (!stored || !canSeeCase(caller, stored)) refuse(refusal('not_found'));
  const photos = eventsOfType(stored.events, 'photo_added').flatMap((event) =>
    stored.photos.filter((photo) => photo.id === event.to_value && !isErased(event)),
  );
  const staff = stored.staff && {
    ...stored.staff,
    deadlines: deadlinesBySeverity(stored.created_at, caller, stored.schedule),
  };
  return presentFullCase({ ...stored, photos, staff }, caller, viewpointOf(caller, now));
}

function jsonArray(rows: string): string {
  return `to_json(array(select found from (${rows}) found))`;
}
