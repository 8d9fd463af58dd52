export const organisationSizes = `
-- Under row security and in a prepared statement, the planner does not know the organisation, and assumes one of
-- average size. Beside many small ones, it would read all of a large fleet's members to find one. Told that there
-- is a single value, it assumes the largest, whose plans go by keys and so suit the small ones too.
do $$
declare
  name text;
  has_rows boolean;
begin
  foreach name in array array[
    'admin_log', 'alert_timers', 'alerts', 'case_events', 'case_notes', 'case_texts', 'cases', 'depots',
    'ledger_entries', 'members', 'name_history', 'photos', 'vehicles'
  ] loop
    execute format('alter table %I alter org_id set (n_distinct = 1)', name);
    -- It holds from the next analysis. An empty table is left alone, or the planner would count on its staying small.
    execute format('select exists (select from %I)', name) into has_rows;
    if has_rows then execute format('analyze %I (org_id)', name); end if;
  end loop;
end $$;

drop index cases_open_by_assignee, cases_by_assignee;
create index cases_open_by_assignee on cases (org_id, assignee_id, priority, created_at, number) include (depot_id)
  where closed_at is null and assignee_id is not null;
create index cases_by_assignee on cases (org_id, assignee_id, created_at) where assignee_id is not null;
create index members_staff on members (org_id, role) where role <> 'reporter';
create index mailboxes_sending on mailboxes (member_id) where message_id is not null;
`;
