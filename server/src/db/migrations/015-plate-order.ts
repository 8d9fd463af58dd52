export const plateOrder = `
-- The expression is that of plateOrder in admin/vehicles.ts.
create index vehicles_in_plate_order on vehicles (org_id, (translate(registration, 'ÄÅ', 'ÅÄ') collate "C"));
`;
