export const indexes = `
-- A search reads trigram_bits from a list's index, wherever it would otherwise visit many rows.

-- Open cases: the queue, Mine and Overview.
create index cases_open_by_priority on cases (org_id, priority, created_at, number)
  include (status, depot_id, due_at, vehicle_id, waiting_until, half_time_at, trigram_bits) where closed_at is null;
create index cases_open_by_depot on cases (depot_id, priority, created_at, number)
  include (org_id, status, due_at, vehicle_id, waiting_until, half_time_at) where closed_at is null;
create index cases_open_by_assignee on cases (org_id, assignee_id, priority, created_at, number) include (depot_id)
  where closed_at is null and assignee_id is not null;
create index cases_open_by_age on cases (org_id, created_at, number) include (trigram_bits) where closed_at is null;
create index cases_new_by_priority on cases (org_id, priority, created_at, number) where status = 'new';
create index cases_new_by_depot on cases (depot_id, priority, created_at, number) where status = 'new';
-- In the order by deadline, most open cases come after all the closed ones.
create index cases_open_by_deadline on cases
  (org_id, due_order, number, priority, created_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (lasting_flags) where closed_at is null;

-- Filtered lists. A filter on a key is tested within the index's page, several times faster than one on an included
-- column.
create index cases_by_priority on cases (org_id, priority, created_at, number, closed_at, vehicle_id, category_id, status)
  include (trigram_bits);
create index cases_by_deadline on cases
  (org_id, due_order, number, priority, created_at, closed_at, depot_id, vehicle_id, category_id, status);
create index cases_by_category on cases
  (category_id, created_at, number, priority, closed_at, depot_id, vehicle_id, status) include (org_id, due_order);
create index cases_by_assignee on cases (org_id, assignee_id, created_at) where assignee_id is not null;
create index cases_by_vehicle on cases (vehicle_id, created_at)
  include (org_id, number, priority, closed_at, depot_id, trigram_bits);
create index cases_by_reporter on cases (reporter_id, created_at, number);
create index cases_closed_by_reporter on cases (reporter_id, closed_at, number) where closed_at is not null;
create index cases_flagged on cases
  (org_id, created_at, number, priority, closed_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (lasting_flags, duplicate_of, trigram_bits) where lasting_flags <> '{}';
create index cases_flagged_by_priority on cases
  (org_id, priority, created_at, number, closed_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (due_order, lasting_flags, duplicate_of, trigram_bits) where lasting_flags <> '{}';

-- Statistics read all that they need from these.
create index cases_by_age on cases (org_id, created_at, number)
  include (depot_id, vehicle_id, category_id, due_at, closed_at, status, duplicate_of, trigram_bits);
create index cases_by_depot on cases (org_id, depot_id, priority, created_at, number) include (
  vehicle_id, category_id, first_rated_at, first_assigned_at, due_at, due_order, closed_at, status, lasting_flags,
  duplicate_of, queue_ms, not_started_ms, work_ms, waiting_ms, trigram_bits);
create index cases_by_closing on cases (org_id, closed_at, number)
  include (depot_id, vehicle_id, created_at, due_at, closed_ms, status, closed_by, duplicate_of, trigram_bits)
  where closed_at is not null;
create index cases_by_taking on cases (org_id, first_assigned_at) include (taken_by, depot_id, duplicate_of)
  where taken_by is not null;
create index cases_by_flagging on cases (org_id, last_flagged_at, created_at, depot_id) where last_flagged_at is not null;
create index cases_transferred on cases (org_id, created_at) where 'transferred' = any(lasting_flags);
create index cases_duplicates_by_closing on cases (org_id, closed_at) include (depot_id) where duplicate_of is not null;

create index cases_holding on cases (org_id, vehicle_id, off_road_since) where off_road_since is not null;
create index cases_handed_back on cases (org_id) where handed_back;
create index cases_duplicates on cases (duplicate_of) where duplicate_of is not null;

create index members_staff on members (org_id, role) where role <> 'reporter';
create index mailboxes_sending on mailboxes (member_id) where message_id is not null;
-- It gives a fleet's vehicles in the table's order, which is several times quicker than another index's.
create index vehicles_by_organisation on vehicles (org_id);
`;
