import {
  can,
  canSeeCase,
  eventsOfType,
  presentCase,
  refusal,
  suggestedSeverity,
  type FullCase,
  type NamedCase,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { NAME_JOINS, NAMED_CASE } from './columns';

type Stored = NamedCase &
  Pick<FullCase, 'make' | 'model' | 'last_seq' | 'fingerprint' | 'queue_position' | 'events' | 'photos'> & {
    passed_over: number | null;
  };

// Inside JSON, a time would come in the database's own form.
const CREATED_AT = `to_char(created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as created_at`;

const EVENTS = sql.raw(`
  select id, org_id, case_id, seq, type, actor_id, actor_role, from_value, to_value, text, details, hash,
    ${CREATED_AT},
    (select display_name from members where id = actor_id) as actor_name,
    case when type = 'assigned' then (select display_name from members where id = from_value::uuid) end as from_name,
    case when type = 'assigned' then (select display_name from members where id = to_value::uuid) end as to_name
  from case_events where case_id = c.id order by seq`);

const PHOTOS = sql.raw(`
  select id, case_id, storage_path, width, height, ${CREATED_AT}
  from photos where c.photo_count > 0 and case_id = c.id`);

/** One statement, so that the row, its events and its photos are of the same moment. */
export async function readCase(db: Db, caller: Caller, id: string, now: Date): Promise<FullCase> {
  const [stored] = await readStored(db, caller, id);
  if (!stored || !canSeeCase(caller, stored)) refuse(refusal('not_found'));
  const { events, photos } = stored;
  return {
    ...presentCase(stored, { role: caller.role, now, sla: caller.sla }),
    make: stored.make,
    model: stored.model,
    events,
    photos: eventsOfType(events, 'photo_added').flatMap(({ to_value }) =>
      photos.filter(({ id }) => id === to_value),
    ),
    suggested_severity: suggestedSeverity(stored),
    queue_position: stored.queue_position,
    would_pass_over: can(caller.role, 'handle_cases') ? stored.passed_over : null,
    last_seq: stored.last_seq,
    fingerprint: stored.fingerprint,
  };
}

function readStored(db: Db, caller: Caller, id: string): Promise<Stored[]> {
  return runPrepared(
    db,
    sql<Stored>`
      select ${NAMED_CASE}, vehicle.make, vehicle.model, c.last_seq, c.fingerprint,
        place.queue_position, place.passed_over,
        to_json(array(select event from (${EVENTS}) event)) as events,
        to_json(array(select photo from (${PHOTOS}) photo)) as photos
      from cases c ${NAME_JOINS}
      cross join queue_place(case when c.status = 'new' then c.id end) place
      where c.id = ${id} and c.org_id = ${caller.org_id}`,
  );
}
