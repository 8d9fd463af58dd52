// Some hosts keep extensions in a schema of their own, and the migrations name pg_trgm's objects without one.
const OTHER_SCHEMA = `(
  select extnamespace::regnamespace from pg_extension
  where extname = 'pg_trgm' and extnamespace <> 'public'::regnamespace)`;

/** Before the migrations: puts that schema on their search path. */
export const FIND_TRIGRAMS = `
do $$
declare
  home regnamespace := ${OTHER_SCHEMA};
begin
  if home is null then return; end if;
  if not has_schema_privilege(home::oid, 'usage') then
    raise exception 'pg_trgm is in the schema %. Have its owner run: GRANT USAGE ON SCHEMA % TO %',
      home, home, quote_ident(current_user);
  end if;
  perform set_config('search_path', 'public, ' || home, true);
end $$`;

/** After them: puts it on the path of our functions that fix their own. */
export const LINK_TRIGRAMS = `
do $$
declare
  path text := 'public, ' || ${OTHER_SCHEMA} || ', pg_temp';
  routine regprocedure;
begin
  for routine in
    select pg_proc.oid from pg_proc, unnest(proconfig) setting
    where pronamespace = 'public'::regnamespace and pg_get_userbyid(proowner) = current_user
      and setting like 'search_path=public, %pg_temp' and setting <> 'search_path=' || path
  loop
    execute format('alter function %s set search_path = %s', routine, path);
  end loop;
end $$`;
