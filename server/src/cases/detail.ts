import {
  can,
  canSeeCase,
  presentCase,
  refusal,
  suggestedSeverity,
  type FullCase,
  type NamedCase,
  type Photo,
  type TimelineEvent,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { NAME_JOINS, NAMED_CASE } from './columns';

type Header = NamedCase &
  Pick<FullCase, 'make' | 'model' | 'last_seq' | 'fingerprint' | 'queue_position'> & {
    passed_over: number | null;
  };

export async function readCase(db: Db, caller: Caller, id: string, now: Date): Promise<FullCase> {
  const [[header], allEvents] = await Promise.all([readHeader(db, caller, id), readEvents(db, caller, id)]);
  if (!header || !canSeeCase(caller, header)) refuse(refusal('not_found'));
  // Someone may have added an event between the two statements. It belongs to the next version.
  const events = allEvents.filter(({ seq }) => seq <= header.last_seq);
  return {
    ...presentCase(header, { role: caller.role, now, sla: caller.sla }),
    make: header.make,
    model: header.model,
    events,
    photos: header.photo_count > 0 ? await readPhotos(db, id, events) : [],
    suggested_severity: suggestedSeverity(header),
    queue_position: header.queue_position,
    would_pass_over: can(caller.role, 'handle_cases') ? header.passed_over : null,
    last_seq: header.last_seq,
    fingerprint: header.fingerprint,
  };
}

function readHeader(db: Db, caller: Caller, id: string): Promise<Header[]> {
  return runPrepared(
    db,
    sql<Header>`
      select ${NAMED_CASE}, vehicle.make, vehicle.model, c.last_seq, c.fingerprint,
        place.queue_position, place.passed_over
      from cases c ${NAME_JOINS}
      cross join queue_place(case when c.status = 'new' then c.id end) place
      where c.id = ${id} and c.org_id = ${caller.org_id}`,
  );
}

function readEvents(db: Db, caller: Caller, id: string): Promise<TimelineEvent[]> {
  return runPrepared(
    db,
    sql<TimelineEvent>`
      select e.id, e.org_id, e.case_id, e.seq, e.type, e.actor_id, e.actor_role, e.from_value, e.to_value,
        e.text, e.details, e.created_at, e.hash,
        (select display_name from members where id = e.actor_id) as actor_name,
        case when e.type = 'assigned' then (select display_name from members where id = e.from_value::uuid) end
          as from_name,
        case when e.type = 'assigned' then (select display_name from members where id = e.to_value::uuid) end
          as to_name
      from case_events e
      where e.case_id = ${id} and e.org_id = ${caller.org_id}
      order by e.seq`,
  );
}

/** The photos that these events added, in that order. */
async function readPhotos(db: Db, caseId: string, events: TimelineEvent[]): Promise<Photo[]> {
  const photos = await runPrepared(
    db,
    sql<Photo>`select id, case_id, storage_path, width, height, created_at from photos where case_id = ${caseId}`,
  );
  return events.flatMap(({ details }) => photos.filter(({ id }) => id === details.photo?.id));
}
