// Statuses and severities are text, not enums: under row security an enum comparison cannot use an index.
export const cases = `
create table case_counters (
  org_id uuid primary key references organisations,
  last_number integer not null
);

create table cases (
  id uuid not null,
  org_id uuid not null,
  client_id uuid not null,
  vehicle_id uuid not null,
  depot_id uuid not null,
  category_id uuid not null,
  reporter_id uuid not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  closed_ms bigint not null,
  number integer not null check (number > 0),
  last_seq integer not null check (last_seq > 0),
  photo_count smallint not null check (photo_count between 0 and 6),
  priority smallint not null generated always as (
    case severity when 'critical' then 0 when 'high' then 2 when 'medium' then 3 when 'low' then 4 else 1 end
  ) stored,
  -- Under row security a test on an array gets neither an index nor statistics, and one on a number gets both.
  flag_bits smallint not null generated always as (
    ('out_of_turn' = any(lasting_flags))::integer
    + ('downgraded' = any(lasting_flags))::integer * 2
    + ('rejected_overdue' = any(lasting_flags))::integer * 4
    + ('resolved_unrated' = any(lasting_flags))::integer * 8
    + ('reopened' = any(lasting_flags))::integer * 16
    + ('self_handled' = any(lasting_flags))::integer * 32
  ) stored,
  drivable boolean not null,
  status text not null check (status in ('new', 'assigned', 'in_progress', 'waiting', 'resolved', 'rejected')),
  severity text check (severity in ('critical', 'high', 'medium', 'low')),
  assignee_id uuid,
  due_at timestamptz(3),
  closed_at timestamptz(3),
  first_rated_at timestamptz(3),
  first_assigned_at timestamptz(3),
  reported_at timestamptz(3),
  lasting_flags text[] not null,
  odometer_km integer check (odometer_km between 0 and 2000000),
  lat double precision,
  lng double precision,
  fingerprint text not null,
  description text not null,
  location_text text,
  resolution_note text,
  reject_reason text,

  primary key (id, org_id),
  constraint cases_number_unique unique (org_id, number),
  constraint cases_client_id_unique unique (reporter_id, client_id),
  foreign key (org_id, vehicle_id) references vehicles (org_id, id),
  foreign key (org_id, depot_id) references depots (org_id, id),
  foreign key (org_id, category_id) references categories (org_id, id),
  foreign key (org_id, reporter_id) references members (org_id, id),
  foreign key (org_id, assignee_id) references members (org_id, id),

  constraint closed_has_time check ((status in ('resolved', 'rejected')) = (closed_at is not null)),
  constraint work_has_severity check (status not in ('in_progress', 'waiting') or severity is not null),
  constraint taken_has_assignee check (status = 'rejected' or (status = 'new') = (assignee_id is null)),
  constraint rated_has_deadline check ((severity is null) = (due_at is null)),
  constraint resolved_has_note check ((status = 'resolved') = (resolution_note is not null)),
  constraint rejected_has_reason check ((status = 'rejected') = (reject_reason is not null)),
  constraint position_is_whole check ((lat is null) = (lng is null))
) with (fillfactor = 90, autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create trigger never_deleted before delete or truncate on cases
  for each statement execute function refuse_change();

create table case_events (
  id uuid not null,
  org_id uuid not null,
  case_id uuid not null,
  actor_id uuid not null,
  created_at timestamptz(3) not null,
  seq integer not null check (seq > 0),
  type text not null check (
    type in ('created', 'assigned', 'severity_set', 'status_changed', 'comment', 'reopened', 'photo_added')
  ),
  actor_role text not null check (actor_role in ('reporter', 'handler', 'manager', 'admin')),
  from_value text,
  to_value text,
  text text,
  details jsonb not null,
  hash text not null,
  primary key (case_id, seq),
  foreign key (case_id, org_id) references cases (id, org_id),
  foreign key (org_id, actor_id) references members (org_id, id),
  constraint created_comes_first check ((type = 'created') = (seq = 1))
);
create trigger append_only before update or delete or truncate on case_events
  for each statement execute function refuse_change();

create table action_receipts (
  org_id uuid not null,
  member_id uuid not null,
  client_id uuid not null,
  case_id uuid not null,
  key_hash text not null,
  primary key (member_id, client_id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (case_id, org_id) references cases (id, org_id) on delete cascade
);

create table photos (
  id uuid primary key,
  org_id uuid not null,
  case_id uuid not null,
  client_id uuid not null,
  created_at timestamptz(3) not null,
  width integer not null check (width > 0),
  height integer not null check (height > 0),
  storage_path text not null,
  constraint photos_client_id_unique unique (case_id, client_id),
  foreign key (case_id, org_id) references cases (id, org_id)
);
create trigger append_only before update or delete or truncate on photos
  for each statement execute function refuse_change();

create table photo_store (marker uuid not null);
create unique index photo_store_is_one_row on photo_store ((true));
insert into photo_store values (gen_random_uuid());
`;
