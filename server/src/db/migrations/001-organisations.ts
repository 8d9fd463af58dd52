export const organisations = `
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'restrict_violation';
end $$;

create table organisations (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  created_at timestamptz(3) not null
);

create table sla_settings (
  org_id uuid primary key references organisations,
  critical integer not null check (critical between 1 and 8760),
  high integer not null check (high between 1 and 8760),
  medium integer not null check (medium between 1 and 8760),
  low integer not null check (low between 1 and 8760)
);

-- Foreign keys ignore row security, so every reference within an organisation also names org_id.
create table depots (
  id uuid primary key,
  org_id uuid not null references organisations,
  name text not null,
  active boolean not null,
  unique (org_id, id)
);

create table vehicles (
  id uuid primary key,
  org_id uuid not null,
  depot_id uuid not null,
  registration text collate "C" not null,
  search_key text collate "C" not null,
  make text not null,
  model text not null,
  year integer,
  active boolean not null,
  unique (org_id, id),
  constraint vehicles_registration_unique unique (org_id, registration),
  constraint vehicles_depot_known foreign key (org_id, depot_id) references depots (org_id, id)
);

create table categories (
  id uuid primary key,
  org_id uuid not null references organisations,
  kind text not null check (kind in ('fault', 'damage', 'other')),
  name text not null,
  active boolean not null,
  unique (org_id, id)
);

create table users (
  id uuid primary key,
  issuer text not null,
  subject text not null,
  email text not null,
  name text not null,
  created_at timestamptz(3) not null,
  unique (issuer, subject)
);

create table members (
  id uuid primary key,
  org_id uuid not null references organisations,
  user_id uuid not null references users,
  display_name text not null,
  email text not null,
  role text not null check (role in ('reporter', 'handler', 'manager', 'admin')),
  depot_id uuid,
  active boolean not null,
  last_used_at timestamptz(3),
  unique (org_id, id),
  constraint members_user_unique unique (user_id, org_id),
  constraint members_depot_known foreign key (org_id, depot_id) references depots (org_id, id)
);

create table invites (
  code text primary key,
  org_id uuid not null references organisations,
  role text not null check (role in ('reporter', 'handler', 'manager', 'admin')),
  depot_id uuid,
  expires_at timestamptz(3) not null,
  uses_left integer not null check (uses_left >= 0),
  created_by uuid,
  created_at timestamptz(3) not null,
  constraint invites_depot_known foreign key (org_id, depot_id) references depots (org_id, id),
  foreign key (org_id, created_by) references members (org_id, id)
);
create index invites_by_organisation on invites (org_id, created_at);

create table admin_log (
  id uuid primary key,
  seq bigint generated always as identity,
  org_id uuid not null references organisations,
  actor_id uuid,
  subject text not null,
  subject_name text not null,
  action text not null,
  before jsonb,
  after jsonb,
  created_at timestamptz(3) not null,
  foreign key (org_id, actor_id) references members (org_id, id)
);
create index admin_log_in_order on admin_log (org_id, seq);
create trigger append_only before update or delete or truncate on admin_log
  for each statement execute function refuse_change();
`;
