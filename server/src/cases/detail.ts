import {
  can,
  canSeeCase,
  eventsOfType,
  isErased,
  presentFullCase,
  refusal,
  type CaseEvent,
  type CaseExtras,
  type FullCase,
  type NamedCase,
  type NamedNote,
  type Schedule,
  type TimelineEvent,
} from '@vehicle-cases/domain';
import { deadlinesBySeverity } from '@vehicle-cases/domain/deadline';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { nameFinder, type NameFinder, type PastName } from '../db/name-history';
import { runPrepared } from '../db/prepared';
import { LastRead } from '../db/transaction';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { DEPOT_SCHEDULE, NAME_JOINS, NAMED_CASE } from './columns';
import { viewpointOf } from './viewpoint';

type UnnamedNote = Omit<NamedNote, 'author_name' | 'author_name_then'>;

interface StoredCase extends NamedCase, Omit<CaseExtras, 'events' | 'staff' | `${string}_then`> {
  events: CaseEvent[];
  staff?: Omit<NonNullable<CaseExtras['staff']>, 'notes' | 'deadlines'> & { notes: UnnamedNote[] };
  schedule: Schedule;
  past_names: PastName[];
}

const CREATED_AT = isoTime('created_at');

const EVENTS = `id, org_id, case_id, seq, type, actor_id, actor_role, from_value, to_value, text, details, hash, ${CREATED_AT}`;
const NOTES = `id, org_id, case_id, author_id, author_role, text, erases, salt is null as erased, ${CREATED_AT}`;

const CORRECTED_FIELDS = ['vehicle_id', 'depot_id', 'category_id'] as const;
const CORRECTED_IDS = ['before', 'after'].flatMap((side) =>
  CORRECTED_FIELDS.map((field) => `details #>> '{${side},${field}}'`),
);
const IDS_IN_EVENTS = `array(select unnest(actor_id || case type
  when 'assigned' then array[from_value, to_value] when 'corrected' then array[${CORRECTED_IDS.join()}] end::uuid[])
  from events)`;

const PHOTOS = jsonArray(`
  select id, case_id, kind, storage_path, width, height, ${CREATED_AT}
  from photos where c.photo_count > 0 and case_id = c.id`);

const DUPLICATES = jsonArray(`
  select id, number, description, photo_count, ${CREATED_AT},
    (select display_name from members where id = other.reporter_id) as reporter_name
  from cases other where duplicate_of = c.id order by number`);

const FOR_STAFF = `json_build_object(
  'notes', ${jsonArray('select * from notes')},
  'duplicates', ${DUPLICATES},
  'main_case', (select json_build_object('id', id, 'number', number) from cases where id = c.duplicate_of),
  'held_by_other_case', exists (
    select from cases where org_id = c.org_id and vehicle_id = c.vehicle_id and off_road_since is not null and id <> c.id))`;

const EXTRAS = {
  forStaff: extras(FOR_STAFF, 'array(select author_id from notes)'),
  forReporters: extras('null', 'null::uuid[]'),
};

/** PostgreSQL sets up every subquery for every run, used or not, so all earlier names are read by one. */
function extras(staff: string, authorIds: string): RawBuilder<unknown> {
  const pastNames = `select subject_id, ${isoTime('since')}, name from name_history
    where subject_id = any(array[c.vehicle_id, c.depot_id, c.category_id] || ${IDS_IN_EVENTS} || ${authorIds})
    order by seq`;
  return sql.raw(`${jsonArray('select * from events')} as events, ${PHOTOS} as photos, ${staff} as staff,
    ${jsonArray(pastNames)} as past_names`);
}

export async function readCase(db: Db, caller: Caller, id: string, now: Date): Promise<FullCase> {
  const { statement, present } = endWithCase(caller, id, now);
  return present(await runPrepared(db, statement));
}

/** The same, as the last thing that a transaction does. */
export function endWithCase(caller: Caller, id: string, now: Date): LastRead<FullCase> {
  return new LastRead(selectCase(caller, id), ([stored]) =>
    presentStored(stored as StoredCase | undefined, caller, now),
  );
}

/** One statement, so that the row, its events and its photos are of the same moment. */
function selectCase(caller: Caller, id: string): RawBuilder<unknown> {
  const isStaff = can(caller.role, 'handle_cases');
  const notes = sql`, notes as (select ${sql.raw(NOTES)} from case_notes where case_id = ${id} order by seq)`;
  return sql`
    with events as (select ${sql.raw(EVENTS)} from case_events where case_id = ${id} order by seq)
    ${isStaff ? notes : sql``}
    select ${NAMED_CASE}, c.last_seq, c.fingerprint, c.hold_restorable, c.promoted_by,
      vehicle.make, vehicle.model, vehicle.active as vehicle_active, category.suggested_severity as category_severity,
      case when c.status = 'new' then place.queue_position end as queue_position, place.passed_over,
      case when c.hold_restorable then (queue_place(c.id, false)).passed_over end as passed_over_without_hold,
      ${DEPOT_SCHEDULE} as schedule, ${isStaff ? EXTRAS.forStaff : EXTRAS.forReporters}
    from cases c ${NAME_JOINS}
    cross join queue_place(
      case when c.assignee_id is null then c.id end, c.off_road_since is not null or c.hold_restorable) place
    where c.id = ${id} and c.org_id = ${caller.org_id}`;
}

function presentStored(stored: StoredCase | undefined, caller: Caller, now: Date): FullCase {
  if (!stored || !canSeeCase(caller, stored)) refuse(refusal('not_found'));
  const photos = eventsOfType(stored.events, 'photo_added').flatMap((event) =>
    stored.photos.filter((photo) => photo.id === event.to_value && !isErased(event)),
  );
  const nameAt = nameFinder(stored.past_names);
  const shown = Object.assign(stored, {
    registration_then: nameAt(stored.vehicle_id, stored.created_at),
    depot_name_then: nameAt(stored.depot_id, stored.created_at),
    category_name_then: nameAt(stored.category_id, stored.created_at),
    events: stored.events.map((event) => namedEvent(event, nameAt)),
    photos,
    staff: stored.staff && {
      deadlines: deadlinesBySeverity(stored.created_at, caller, stored.schedule),
      ...stored.staff,
      notes: stored.staff.notes.map((note) => namedNote(note, nameAt)),
    },
  });
  return presentFullCase(shown, caller, viewpointOf(caller, now));
}

function namedEvent(event: CaseEvent, nameAt: NameFinder): TimelineEvent {
  const { type, actor_id, created_at } = event;
  const assignee = (id: string | null, time?: string): string | null =>
    type === 'assigned' && id ? nameAt(id, time) : null;
  return Object.assign(event, {
    actor_name: nameAt(actor_id),
    from_name: assignee(event.from_value),
    to_name: assignee(event.to_value),
    names: correctedNames(event, nameAt),
    actor_name_then: nameAt(actor_id, created_at),
    from_name_then: assignee(event.from_value, created_at),
    to_name_then: assignee(event.to_value, created_at),
    names_then: correctedNames(event, nameAt, created_at),
  });
}

function correctedNames(event: CaseEvent, nameAt: NameFinder, time?: string): TimelineEvent['names'] {
  if (event.type !== 'corrected') return null;
  const { before, after } = event.details;
  const ids = CORRECTED_FIELDS.flatMap((field) => [before[field] ?? [], after[field] ?? []]).flat();
  return Object.fromEntries(ids.map((id) => [id, nameAt(id, time)]));
}

function namedNote(note: UnnamedNote, nameAt: NameFinder): NamedNote {
  return {
    ...note,
    author_name: nameAt(note.author_id),
    author_name_then: nameAt(note.author_id, note.created_at),
  };
}

/** Inside JSON, a time would come in the database's own form. */
function isoTime(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${column}`;
}

function jsonArray(rows: string): string {
  return `to_json(array(select found from (${rows}) found))`;
}
