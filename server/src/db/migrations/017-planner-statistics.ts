export const plannerStatistics = `
-- Under row security and in a prepared statement, the planner does not know the organisation, and assumes one of
-- average size. Beside many small ones, it would read all of a large fleet's members to find one. Told that there
-- is a single value, it assumes the largest, whose plans go by keys and so suit the small ones too.
do $$
declare
  name text;
  has_rows boolean;
begin
  foreach name in array array[
    'admin_log', 'alert_timers', 'alerts', 'case_events', 'case_notes', 'case_texts', 'depots', 'ledger_entries',
    'members', 'name_history', 'photos', 'vehicles'
  ] loop
    execute format('alter table %I alter org_id set (n_distinct = 1)', name);
    -- It holds from the next analysis. An empty table is left alone, or the planner would count on its staying small.
    execute format('select exists (select from %I)', name) into has_rows;
    if has_rows then execute format('analyze %I (org_id)', name); end if;
  end loop;
end $$;

-- The same for cases, which every upgrade analyses as its last step. Beside many small organisations, the average
-- depot also has only a handful of them, and any index would seem to do.
alter table cases alter org_id set (n_distinct = 1), alter depot_id set (n_distinct = 50);

-- Taken apart, a status and being open would seem to leave a twentieth of the cases that they do.
create statistics cases_open_statuses (mcv) on org_id, status, closed_at from cases;
`;
