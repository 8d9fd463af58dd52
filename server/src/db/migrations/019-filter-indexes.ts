export const filterIndexes = `
drop index cases_by_category;
create index cases_by_category on cases
  (category_id, created_at, number, priority, closed_at, depot_id, vehicle_id, status) include (org_id, due_order);

-- In the order by deadline, most open cases come after all the closed ones.
create index cases_open_by_deadline on cases
  (org_id, due_order, number, priority, created_at, depot_id, vehicle_id, category_id, assignee_id, status)
  include (lasting_flags) where closed_at is null;

-- Taken apart, a status and being open would seem to leave a twentieth of the cases that they do.
create statistics cases_open_statuses (mcv) on org_id, status, closed_at from cases;
`;
