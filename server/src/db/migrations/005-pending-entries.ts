export const pendingEntries = `
-- A row for each case event and admin-log entry, written in its transaction and deleted by the worker.
create table pending_entries (
  org_id uuid not null,
  id bigint generated always as identity,
  kind text not null,
  case_id uuid,
  seq integer,
  entry_id uuid,
  -- By the database's clock, which /health compares it with.
  queued_at timestamptz(3) not null default now(),
  primary key (org_id, id)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);

create function add_pending_entry() returns trigger language plpgsql as $$
begin
  insert into pending_entries (org_id, kind, entry_id) values (new.org_id, tg_argv[0], new.id);
  return null;
end $$;
create trigger pending after insert on admin_log for each row execute function add_pending_entry('admin_log');

-- The domain alone lists the event types and the flags, so that a new one needs no migration.
alter table case_events drop constraint case_events_type_check;
alter table cases drop column flag_bits;
`;
