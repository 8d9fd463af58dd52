export const openingHours = `
alter table depots add column opening_hours jsonb, add column closed_dates text[] not null default '{}';
alter table sla_settings add column opening_hours_for text[] not null default '{}'
  check (opening_hours_for <@ array['critical', 'high', 'medium', 'low']);

-- Null means plain hours, so existing rows stay as they are.
alter table cases add column half_time_at timestamptz(3), add column due_soon_at timestamptz(3);

-- Overview counts the stalled cases from these indexes alone.
drop index cases_open_by_priority, cases_open_by_depot;
create index cases_open_by_priority on cases (org_id, priority, created_at, number)
  include (status, depot_id, due_at, vehicle_id, waiting_until, half_time_at) where closed_at is null;
create index cases_open_by_depot on cases (depot_id, priority, created_at, number)
  include (org_id, status, due_at, vehicle_id, waiting_until, half_time_at) where closed_at is null;
`;
