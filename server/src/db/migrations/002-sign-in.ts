export const signIn = `
create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  org_id uuid,
  member_id uuid,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null,
  foreign key (org_id, member_id) references members (org_id, id) match full
);
create index sessions_by_member on sessions (member_id);

-- On reactivation too, for a session that was begun at the moment of the deactivation.
create function end_sessions() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from sessions where member_id = new.id;
  return null;
end $$;
create trigger end_sessions after update of active on members
  for each row when (old.active <> new.active) execute function end_sessions();

create table sign_in_attempts (
  id text primary key,
  return_url text not null,
  state text,
  code_challenge text not null,
  code_hash text unique,
  expires_at timestamptz(3) not null
);
create index sign_in_attempts_by_expiry on sign_in_attempts (expires_at);

create table used_id_tokens (
  token_hash text primary key,
  expires_at timestamptz(3) not null
);
create index used_id_tokens_by_expiry on used_id_tokens (expires_at);

create table invite_failures (
  user_id uuid not null references users,
  failed_at timestamptz(3) not null
);
create index invite_failures_by_user on invite_failures (user_id, failed_at);
`;
