export const openingHours = `
alter table depots add column opening_hours jsonb, add column closed_dates text[] not null default '{}';
alter table sla_settings add column opening_hours_for text[] not null default '{}'
  check (opening_hours_for <@ array['critical', 'high', 'medium', 'low']);
`;
