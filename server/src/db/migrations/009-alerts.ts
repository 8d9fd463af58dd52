export const alerts = `
alter table members
  add column language text,
  add column email_alerts boolean not null default true;

-- Only the worker writes these tables, from rows that it has just read. Foreign keys would lock each recipient's row.
create table alerts (
  id uuid primary key,
  org_id uuid not null,
  member_id uuid not null,
  case_id uuid not null,
  vehicle_id uuid not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  position bigint generated always as identity,
  count integer not null,
  kind text not null,
  outcome text
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create index alerts_by_member on alerts (member_id, created_at, position);
create index alerts_unread on alerts (member_id, case_id) include (org_id, kind) where read_at is null;
create unique index alerts_merged on alerts (member_id, case_id, kind)
  where read_at is null and kind in ('comment', 'note');
create index alerts_read on alerts (read_at) where read_at is not null;

-- A raised timer stays, so that its deadline is never announced again.
create table alert_timers (
  org_id uuid not null,
  case_id uuid not null,
  deadline timestamptz(3) not null,
  fires_at timestamptz(3) not null,
  raised boolean not null default false,
  from_upgrade boolean not null default false,
  kind text not null,
  primary key (case_id, kind, deadline)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
create index alert_timers_waiting on alert_timers (fires_at) include (org_id) where not raised;
create index alert_timers_from_upgrade on alert_timers (case_id) where from_upgrade;

-- The first sweep, which has the server's clock, marks as raised those that lie in the past.
insert into alert_timers (org_id, case_id, kind, deadline, fires_at, from_upgrade)
select c.org_id, c.id, timer.*, true
from cases c join sla_settings sla using (org_id), lateral (
  values
    ('needs_triage', case when due_at is null then created_at end, created_at + interval '1 ms'
      + case when off_road_since is null then sla.critical * interval '1 hour' else interval '30 minutes' end),
    ('due_soon', due_at, created_at + (due_at - created_at) * 0.75),
    ('overdue', due_at, due_at + interval '1 ms')
) timer (kind, deadline, fires_at)
where closed_at is null and timer.deadline is not null;

-- An alert that waits for a mail. Once it has a message_id it is sent under no other.
create table mail_items (
  alert_id uuid not null references alerts on delete cascade,
  member_id uuid not null,
  message_id uuid,
  queued_at timestamptz(3) not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
create index mail_items_by_member on mail_items (member_id);
create index mail_items_by_alert on mail_items (alert_id);

-- When a member may next be mailed. Moving next_at forward is how a server claims the sending.
create table mailboxes (
  member_id uuid primary key,
  next_at timestamptz(3) not null,
  message_id uuid,
  first_tried_at timestamptz(3),
  failures integer not null default 0
);

-- However a member stops being active staff, their open cases then need an owner.
alter table pending_entries add column actor_id uuid;
create function add_staff_left_entry() returns trigger language plpgsql as $$
begin
  insert into pending_entries (org_id, kind, entry_id, actor_id)
  values (new.org_id, 'staff_left', new.id, caller_member());
  return null;
end $$;
create trigger staff_left after update of active, role on members for each row
  when (old.active and old.role <> 'reporter' and (not new.active or new.role = 'reporter'))
  execute function add_staff_left_entry();
`;
