export const access = `
-- Sign-ins are numbered, so that no clock decides whether one came before a "Sign out everywhere".
create sequence sign_in_numbers;

-- Sessions that exist count from now.
alter table sessions
  add column id uuid not null unique default gen_random_uuid(),
  add column device text not null default 'unknown',
  add column sign_in_number bigint not null default nextval('sign_in_numbers'),
  add column signed_in_at timestamptz(3) not null default now(),
  add column expires_at timestamptz(3) not null default now() + interval '720 hours';
update sessions set expires_at = now() + interval '2160 hours'
  where member_id is null or member_id in (select id from members where role = 'reporter');
create index sessions_by_user on sessions (user_id);

alter table members
  add column signed_out_at_number bigint not null default 0,
  add column is_key boolean not null default false,
  add constraint key_is_no_user_or_admin check (not is_key or (user_id is null and role <> 'admin'));

-- Every change of role is to or from a staff role, so the session gets the shorter life.
create function shorten_sessions() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update sessions set expires_at = signed_in_at + interval '720 hours' where member_id = new.id;
  return null;
end $$;
create trigger shorten_sessions after update of role on members
  for each row when (old.role <> new.role) execute function shorten_sessions();

-- A session with no membership goes too: it could only wait to be switched to this one.
create function sign_out_member(target uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account uuid;
begin
  update members set signed_out_at_number = nextval('sign_in_numbers')
    where id = target and org_id = caller_org() returning user_id into account;
  delete from sessions where user_id = account and (member_id = target or member_id is null);
end $$;

create table api_keys (
  member_id uuid primary key,
  org_id uuid not null,
  token_hash text not null unique,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, created_by) references members (org_id, id)
);

alter table users add column hosted_domain text;
alter table organisations add column email_domains text[] not null default '{}';
alter table invites
  add column email text,
  add column mail text check (mail in ('waiting', 'sent', 'failed')),
  add column mail_language text,
  add column mail_due_at timestamptz(3);
create index invites_to_mail on invites (mail_due_at) where mail = 'waiting';

-- A failure names no user, so that deleting the account and signing in again resets neither limit.
delete from invite_failures;
alter table invite_failures
  drop column user_id,
  add column account_hash text not null,
  add column counts_for_server boolean not null;
create index invite_failures_by_account on invite_failures (account_hash, failed_at);
create index invite_failures_by_time on invite_failures (failed_at) where counts_for_server;
`;
