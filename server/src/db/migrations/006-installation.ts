export const installation = `
-- Until a server has claimed a photo store, the marker names none.
alter table photo_store add column claimed boolean not null default false;
update photo_store set claimed = exists (select from photos);

-- The three roles belong to the cluster, so another installation's user holds them too. Every policy asks these
-- functions who is calling, and they answer only for a login that has the owner's rights in this database.
create or replace function caller_org() returns uuid language sql stable parallel safe
  return case when has_table_privilege(session_user, 'migrations'::regclass, 'insert')
    then nullif(current_setting('vehicle_cases.org_id', true), '')::uuid end;
create or replace function caller_member() returns uuid language sql stable parallel safe
  return case when has_table_privilege(session_user, 'migrations'::regclass, 'insert')
    then nullif(current_setting('vehicle_cases.member_id', true), '')::uuid end;
`;
