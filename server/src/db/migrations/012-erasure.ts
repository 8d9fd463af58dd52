const NAMED = [
  { table: 'members', subject: 'member', column: 'display_name' },
  { table: 'vehicles', subject: 'vehicle', column: 'registration' },
  { table: 'depots', subject: 'depot', column: 'name' },
  { table: 'categories', subject: 'category', column: 'name' },
];

const NAME_HISTORY = NAMED.map(
  ({ table, subject, column }) => `
insert into name_history (id, org_id, subject, subject_id, name)
select gen_random_uuid(), org_id, '${subject}', id, ${column} from ${table};
create trigger named after insert on ${table} for each row execute function record_name('${subject}', '${column}');
create trigger renamed after update of ${column} on ${table} for each row
  when (old.${column} <> new.${column} and current_setting('vehicle_cases.erasing', true) is distinct from 'on')
  execute function record_name('${subject}', '${column}');`,
);

// No member's role may update these tables, and the owner only in a transaction that says that it erases.
const ERASABLE = ['case_events', 'case_notes', 'admin_log', 'name_history'].map(
  (table) => `
create or replace trigger append_only before update or delete or truncate on ${table} for each statement
  when (current_setting('vehicle_cases.erasing', true) is distinct from 'on') execute function refuse_change();`,
);

export const erasure = `
alter table members
  alter column user_id drop not null,
  add column erased text check (erased in ('account', 'name')),
  add constraint erased_has_no_account check (erased is null or (not active and user_id is null and email = ''));

-- An admin's transaction says what the time is. A rename that is made in SQL gets the database's.
create function record_name() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into name_history (id, org_id, subject, subject_id, name, since)
  values (gen_random_uuid(), new.org_id, tg_argv[0], new.id, to_jsonb(new) ->> tg_argv[1],
    case when tg_op = 'UPDATE'
      then coalesce(nullif(current_setting('vehicle_cases.now', true), '')::timestamptz, now()) end);
  return null;
end $$;
${NAME_HISTORY.join('')}
${ERASABLE.join('')}

-- For a vehicle's history, which has the cases that were corrected away from it.
create index case_events_corrections on case_events (org_id, created_at) where type = 'corrected';

-- What was erased, by ids alone. Devices count the rows that concern them, to know when to drop their caches.
create table erasures (
  org_id uuid not null,
  id bigint generated always as identity,
  reporter_id uuid,
  for_everyone boolean not null,
  record jsonb not null,
  primary key (org_id, id)
);

-- Files that are to leave the photo store, unless a case shows them when they fall due.
create table photo_removals (
  org_id uuid not null,
  photo_id uuid not null,
  due_at timestamptz(3) not null,
  storage_path text not null,
  constraint path_is_of_photo check (storage_path ~ ('^[0-9a-f]{2}/' || photo_id || '[.][a-z]+$'))
);
create index photo_removals_by_time on photo_removals (due_at);
`;
