export const adminReceipts = `
create table admin_receipts (
  org_id uuid not null,
  member_id uuid not null,
  client_id uuid not null,
  subject text not null,
  row_key text not null,
  primary key (member_id, client_id),
  foreign key (org_id, member_id) references members (org_id, id)
);

-- These open nothing. They are kept so that the holder of such a token can be told why it has ended.
create table deactivated_sessions (
  token_hash text primary key,
  member_id uuid not null references members,
  last_used_at timestamptz(3) not null
);

create or replace function end_sessions() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from deactivated_sessions where member_id = new.id;
  with ended as (delete from sessions where member_id = new.id returning token_hash, member_id, last_used_at)
  insert into deactivated_sessions select * from ended where not new.active;
  return null;
end $$;
`;
