export const filterKeys = `
-- A filter on a key is tested within the index's page, several times faster than one on an included column.
drop index cases_by_deadline, cases_by_priority, cases_by_depot, cases_flagged, cases_flagged_by_priority;
create index cases_by_deadline on cases
  (org_id, due_order, number, priority, created_at, closed_at, depot_id, vehicle_id, category_id, status);
create index cases_by_priority on cases (org_id, priority, created_at, number, closed_at, vehicle_id, category_id, status);
create index cases_by_depot on cases (org_id, depot_id, priority, created_at, number) include (
  vehicle_id, category_id, first_rated_at, first_assigned_at, due_at, due_order, closed_at, status, lasting_flags,
  duplicate_of, queue_ms, not_started_ms, work_ms, waiting_ms);
create index cases_flagged on cases
  (org_id, created_at, number, priority, closed_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (lasting_flags, duplicate_of) where lasting_flags <> '{}';
create index cases_flagged_by_priority on cases
  (org_id, priority, created_at, number, closed_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (due_order, lasting_flags, duplicate_of) where lasting_flags <> '{}';

-- Asked about some vehicles, it reads only their cases.
drop function off_road_vehicles;
create function off_road_vehicles(among uuid[] default null) returns table (vehicle_id uuid, off_road_since timestamptz)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  org uuid := caller_org();
begin
  if among is null then
    return query select c.vehicle_id, min(c.off_road_since) from cases c
      where org_id = org and c.off_road_since is not null group by 1;
  else
    return query select c.vehicle_id, min(c.off_road_since) from cases c
      where org_id = org and c.off_road_since is not null and c.vehicle_id = any(among) group by 1;
  end if;
end $$;
`;
