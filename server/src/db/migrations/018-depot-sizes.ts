export const depotSizes = `
-- Beside many small organisations, the average depot has a handful of cases, and any index would seem to do.
alter table cases alter depot_id set (n_distinct = 50);

-- It gives a fleet's vehicles in the table's order, which is several times quicker than another index's.
create index vehicles_by_organisation on vehicles (org_id);
`;
