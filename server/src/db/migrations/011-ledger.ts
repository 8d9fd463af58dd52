const SALTED = `add column salt uuid default gen_random_uuid(),
  add column hash text,
  add constraint salt_or_hash check ((salt is null) <> (hash is null))`;

export const ledger = `
alter table admin_log add column subject_id uuid, ${SALTED};
alter table case_notes add column erases uuid, ${SALTED};

create table name_history (
  id uuid primary key,
  org_id uuid not null references organisations,
  subject_id uuid not null,
  seq bigint generated always as identity,
  since timestamptz(3),
  subject text not null,
  name text not null
);
alter table name_history ${SALTED};
create index name_history_in_order on name_history (subject_id, seq);
create trigger append_only before update or delete or truncate on name_history
  for each statement execute function refuse_change();
create trigger pending after insert on name_history for each row execute function add_pending_entry('name');

-- No foreign keys and no unique references: a record that was altered must not stop the worker.
create table ledger_entries (
  org_id uuid not null,
  position bigint not null,
  case_id uuid,
  entry_id uuid,
  seq integer,
  kind text not null,
  hashes bytea not null,
  primary key (org_id, position)
) with (autovacuum_vacuum_insert_scale_factor = 0.01, autovacuum_analyze_scale_factor = 0.05);
create index ledger_entries_of_case on ledger_entries (case_id) where case_id is not null;
create index ledger_entries_of_row on ledger_entries (entry_id) where entry_id is not null;
create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_change();

create table ledger_backfills (
  org_id uuid primary key,
  done_number integer not null default 0,
  last_number integer not null
);
insert into ledger_backfills (org_id, last_number)
select id, coalesce(last_number, 0) from organisations left join case_counters on org_id = id;

create table ledger_queue (
  org_id uuid not null,
  id bigint generated always as identity,
  case_id uuid,
  entry_id uuid,
  seq integer,
  kind text not null,
  primary key (org_id, id)
);
create index ledger_queue_of_case on ledger_queue (case_id);
insert into ledger_queue (org_id, kind, entry_id)
select org_id, kind, id from (
  select org_id, 'admin_log' as kind, id, seq from admin_log union all select org_id, 'note', id, seq from case_notes
) existing
where not exists (select from pending_entries where entry_id = existing.id) order by kind, seq;

create table checkpoint_mails (
  member_id uuid primary key,
  next_at timestamptz(3) not null
);
`;
