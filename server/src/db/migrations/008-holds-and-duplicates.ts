import { sql } from 'kysely';
import type { Db } from '../transaction';
import { FIGURES_OF_OLD_CASES } from './008-figures-of-old-cases';
import { refoldOldCases } from './008-texts-of-old-cases';

export async function holdsAndDuplicates(db: Db): Promise<void> {
  await refoldOldCases(db);
  await sql.raw(SCRIPT).execute(db);
}

const SCRIPT = `
alter table categories add column suggested_severity text
  check (suggested_severity in ('critical', 'high', 'medium', 'low'));
alter table vehicles add column fleet_number text;
alter table photos add column kind text not null default 'report' check (kind in ('report', 'work'));

alter table case_counters add column last_created_at timestamptz(3);
update case_counters counter set last_created_at =
  (select created_at from cases where org_id = counter.org_id and number = counter.last_number);

-- Dropping priority takes the other indexes with it. Migration 16 makes them again, once the rows are in place.
drop index cases_flagged, cases_open_by_age, cases_by_reporter, cases_closed_by_reporter, cases_by_assignee,
  cases_by_vehicle, cases_by_category, cases_by_age, cases_by_closing;
alter table cases
  drop column priority,
  drop constraint cases_client_id_unique,
  drop constraint cases_photo_count_check,
  add column off_road_since timestamptz(3),
  add column hold_restorable boolean not null default false,
  add column duplicate_of uuid,
  add column main_case_outcome text,
  add column waiting_until date,
  add column handed_back boolean not null default false,
  add column promoted_by uuid,
  add column work_photo_count smallint not null default 0,
  add column queue_ms bigint not null default 0,
  add column not_started_ms bigint not null default 0,
  add column work_ms bigint not null default 0,
  add column waiting_ms bigint not null default 0,
  add column last_flagged_at timestamptz(3),
  add column taken_by uuid,
  add column closed_by uuid,
  add column trigram_bits bit(128),
  add column status_history jsonb not null default '[]',
  add column raised_flags jsonb not null default '[]';

-- As replaying their events gives: the report places a hold, closing lifts it, and reopening restores it.
update cases c set
  hold_restorable = not drivable and closed_at is not null,
  off_road_since = case when not drivable and closed_at is null then coalesce(
    (select created_at from case_events where case_id = c.id and type = 'reopened' order by seq desc limit 1),
    created_at) end,
  -- A case whose text was removed behind the server's back must not stop the upgrade. The audit names it.
  trigram_bits = coalesce(
    (select trigram_bits from old_case_bits where org_id = c.org_id and number = c.number), 0::bit(128)),
  ${FIGURES_OF_OLD_CASES};
drop table old_case_bits;

alter table cases
  alter trigram_bits set not null,
  add column priority smallint not null generated always as (
    case severity when 'critical' then 0 when 'high' then 3 when 'medium' then 4 when 'low' then 5
      else case when off_road_since is null then 2 else 1 end end
  ) stored,
  -- Under row security, a cursor cannot start within an index on an expression.
  add column due_order timestamptz(3) not null generated always as (coalesce(due_at, '2999-12-31 00:00Z')) stored,
  -- Set only where a deadline counts opening hours.
  add column half_time_at timestamptz(3),
  add column due_soon_at timestamptz(3),
  add constraint cases_client_id_unique unique (reporter_id, client_id),
  add foreign key (duplicate_of, org_id) references cases (id, org_id),
  add constraint photos_within_limits
    check (work_photo_count between 0 and 24 and photo_count - work_photo_count between 0 and 6),
  add constraint duplicate_is_rejected check (duplicate_of is null or (status = 'rejected' and duplicate_of <> id));

create table case_notes (
  id uuid primary key,
  org_id uuid not null,
  case_id uuid not null,
  author_id uuid not null,
  client_id uuid,
  created_at timestamptz(3) not null,
  -- Orders notes that share a time.
  seq bigint generated always as identity,
  author_role text not null check (author_role in ('handler', 'manager', 'admin')),
  text text not null,
  unique (author_id, client_id),
  foreign key (case_id, org_id) references cases (id, org_id),
  foreign key (org_id, author_id) references members (org_id, id)
);
create index case_notes_in_order on case_notes (case_id, seq);
create trigger append_only before update or delete or truncate on case_notes
  for each statement execute function refuse_change();
create trigger pending after insert on case_notes for each row execute function add_pending_entry('note');

-- Runs as the owner, since every member sees that a vehicle is off the road. It gives only the time.
-- Asked about some vehicles, it reads only their cases.
create function off_road_vehicles(among uuid[] default null) returns table (vehicle_id uuid, off_road_since timestamptz)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  org uuid := caller_org();
begin
  if among is null then
    return query select c.vehicle_id, min(c.off_road_since) from cases c
      where org_id = org and c.off_road_since is not null group by 1;
  else
    return query select c.vehicle_id, min(c.off_road_since) from cases c
      where org_id = org and c.off_road_since is not null and c.vehicle_id = any(among) group by 1;
  end if;
end $$;

-- The domain's queuePlace, for a case that has never had an assignee. "holds" says whether it would hold its
-- vehicle. It runs as the owner, since a reporter's place counts cases that they may not see.
drop function queue_place;
create function queue_place(of_case uuid, holds boolean, out queue_position integer, out passed_over integer)
language plpgsql stable strict security definer set search_path = public, pg_temp as $$
declare
  subject record;
begin
  select depot_id, created_at, number, case when severity is null then 2 - holds::integer else priority end as priority
  into subject from cases
  where id = of_case and org_id = caller_org() and assignee_id is null
    and (caller_is_staff() or reporter_id = caller_member());
  if not found then return; end if;

  select
    count(*) + 1,
    count(*) filter (where priority not in (1, 2)
      or ((created_at, number) < (subject.created_at, subject.number) and not (holds and priority = 2)))
  into queue_position, passed_over from cases
  where status = 'new' and depot_id = subject.depot_id
    and (priority, created_at, number) < (subject.priority::smallint, subject.created_at, subject.number);
end $$;
`;
