import { can, type Role } from '@vehicle-cases/domain';

export const REPORTER = 'vehicle_cases_reporter';
export const STAFF = 'vehicle_cases_staff';
export const ADMIN = 'vehicle_cases_admin';
const ALL_ROLES = `${REPORTER}, ${STAFF}, ${ADMIN}`;

/** The database role under which a member's queries run. */
export function databaseRole(role: Role): string {
  if (can(role, 'administer')) return ADMIN;
  return can(role, 'see_all_cases') ? STAFF : REPORTER;
}

/**
 * Roles belong to the cluster, so another database may be making them at this moment, and no dump holds them.
 * From PostgreSQL 16, the maker of a role is its member without the right to SET ROLE to it, and CREATEROLE
 * does not reach a role that another user made.
 */
export const CREATE_ROLES = `
do $$
declare
  wanted text;
  right_to_set text := case when current_setting('server_version_num')::integer >= 160000 then 'SET' else 'MEMBER' end;
begin
  foreach wanted in array array['${REPORTER}', '${STAFF}', '${ADMIN}'] loop
    begin
      if not exists (select from pg_roles where rolname = wanted) then
        execute format('create role %I nologin', wanted);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      if not pg_has_role(wanted, right_to_set) then
        execute format('grant %I to current_user', wanted);
      end if;
    exception when unique_violation then null;
    end;
  end loop;
exception when insufficient_privilege then
  if to_regrole('${REPORTER}') is null or to_regrole('${STAFF}') is null or to_regrole('${ADMIN}') is null then
    raise exception 'The database user % needs CREATEROLE, or membership of the roles ${ALL_ROLES}', current_user;
  end if;
  raise exception 'Another user made the roles in this cluster. Have a superuser run: GRANT ${ALL_ROLES} TO %',
    quote_ident(current_user);
end $$`;

/**
 * By default any user of the cluster may connect to any database, and there hear its notices and take its locks.
 * A dump does not hold this right, so it is checked at every start. An operator's own grants are left alone.
 */
export const CLOSE_TO_OTHER_USERS = `
do $$ begin
  if exists (
    select from pg_database where datname = current_database() and datacl is null and pg_has_role(datdba, 'usage')
  ) then
    execute format('revoke connect on database %I from public', current_database());
  end if;
end $$`;
