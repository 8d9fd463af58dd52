import { REPORTER_ALERT_KINDS } from '@vehicle-cases/domain';
import { MEMBER_COLUMNS, STAFF_COLUMNS } from './case-columns';
import { ADMIN, REPORTER, STAFF } from './roles';
import type { Tables } from './tables';

const ALL_STAFF = `${STAFF}, ${ADMIN}`;
const EVERYONE = `${REPORTER}, ${ALL_STAFF}`;

const GRANTS = `
grant usage on schema public to ${EVERYONE};
grant select on organisations, sla_settings, depots, vehicles, categories to ${EVERYONE};
grant select (id, org_id, display_name, role, depot_id, active, is_key) on members to ${EVERYONE};
grant select, insert on cases, case_counters, case_texts, case_events, action_receipts, photos to ${EVERYONE};
grant select (org_id, subject_id, seq, since, name) on name_history to ${EVERYONE};
grant insert on pending_entries, photo_removals to ${EVERYONE};
grant select, update (read_at) on alerts to ${EVERYONE};
grant update (last_number, last_created_at) on case_counters to ${EVERYONE};
grant update (${MEMBER_COLUMNS.join()}) on cases to ${EVERYONE};
grant update (${STAFF_COLUMNS.join()}) on cases to ${ALL_STAFF};
grant select, insert on case_notes to ${ALL_STAFF};
grant select on ledger_entries to ${ALL_STAFF};

grant update (name, time_zone, email_domains) on organisations to ${ADMIN};
grant update on sla_settings to ${ADMIN};
grant insert, update on depots, vehicles, categories to ${ADMIN};
grant select, update (role, depot_id, display_name, active) on members to ${ADMIN};
grant insert on members to ${ADMIN};
grant select (member_id, org_id, created_by, created_at), insert, delete on api_keys to ${ADMIN};
grant select, insert, update, delete on invites to ${ADMIN};
grant select, insert on admin_log, admin_receipts to ${ADMIN};

revoke execute on function cases_with_text, queue_place, off_road_vehicles, end_sessions, record_name from public;
grant execute on function cases_with_text, queue_place, off_road_vehicles to ${EVERYONE};
revoke execute on function shorten_sessions, sign_out_member from public;
grant execute on function sign_out_member to ${ADMIN};
`;

// As subqueries, these are worked out once for a statement and not once for each row.
const ORG = '(select caller_org())';
const ME = '(select caller_member())';
const IN_ORG = `org_id = ${ORG}`;
const ON_VISIBLE_CASE = `${IN_ORG} and exists (select from cases where cases.id = case_id)`;

const WHOLE_ORG = { own_organisation: `to ${EVERYONE} using (${IN_ORG})` };
const FOR_ADMINS = { for_admins: `to ${ADMIN} using (${IN_ORG})` };
const FOR_STAFF = { for_staff: `to ${ALL_STAFF} using (${IN_ORG})` };
const OWN_REPORTS = { for_reporters: `to ${REPORTER} using (${IN_ORG} and reporter_id = ${ME})` };
const OF_OWN_REPORTS = { for_reporters: `to ${REPORTER} using (${ON_VISIBLE_CASE})` };
const OWN_ALERTS = {
  for_staff: `to ${ALL_STAFF} using (${IN_ORG} and member_id = ${ME})`,
  for_reporters: `to ${REPORTER}
    using (${ON_VISIBLE_CASE} and member_id = ${ME} and kind = any('{${REPORTER_ALERT_KINDS.join()}}'))`,
};
const OWNER_ONLY = {};

function writtenAs(column: string): Record<string, string> {
  return { in_own_name: `as restrictive for insert to ${EVERYONE} with check (${column} = ${ME})` };
}

/** Every table, so that a new one does not compile without a decision. To change a policy, drop it in a migration. */
const POLICIES: Record<keyof Tables, Record<string, string>> = {
  organisations: { own_organisation: `to ${EVERYONE} using (id = ${ORG})` },
  sla_settings: WHOLE_ORG,
  depots: WHOLE_ORG,
  vehicles: WHOLE_ORG,
  categories: WHOLE_ORG,
  members: { ...WHOLE_ORG, only_keys: `as restrictive for insert to ${ADMIN} with check (is_key)` },
  api_keys: { ...FOR_ADMINS, ...writtenAs('created_by') },
  case_counters: WHOLE_ORG,
  pending_entries: WHOLE_ORG,
  invites: FOR_ADMINS,
  admin_log: { ...FOR_ADMINS, ...writtenAs('actor_id') },
  cases: { ...FOR_STAFF, ...OWN_REPORTS, ...writtenAs('reporter_id') },
  case_texts: { ...FOR_STAFF, ...OWN_REPORTS },
  case_events: { ...FOR_STAFF, ...OF_OWN_REPORTS, ...writtenAs('actor_id') },
  case_notes: { ...FOR_STAFF, ...writtenAs('author_id') },
  photos: { ...FOR_STAFF, ...OF_OWN_REPORTS },
  action_receipts: { own_receipts: `to ${EVERYONE} using (${IN_ORG} and member_id = ${ME})` },
  admin_receipts: { own_receipts: `to ${ADMIN} using (${IN_ORG} and member_id = ${ME})` },
  alerts: OWN_ALERTS,
  ledger_entries: FOR_STAFF,
  ledger_backfills: OWNER_ONLY,
  ledger_queue: OWNER_ONLY,
  checkpoint_mails: OWNER_ONLY,
  name_history: WHOLE_ORG,
  erasures: OWNER_ONLY,
  photo_removals: WHOLE_ORG,
  alert_timers: OWNER_ONLY,
  mail_items: OWNER_ONLY,
  mailboxes: OWNER_ONLY,
  users: OWNER_ONLY,
  sessions: OWNER_ONLY,
  deactivated_sessions: OWNER_ONLY,
  sign_in_attempts: OWNER_ONLY,
  used_id_tokens: OWNER_ONLY,
  invite_failures: OWNER_ONLY,
  photo_store: OWNER_ONLY,
};

/**
 * Runs at every start, because a dump restored into a cluster without the roles loses its grants and policies.
 * It locks a table only when something is missing. Without FORCE, the owner and its backups see every row.
 */
export const ROW_SECURITY = `${GRANTS}
do $$ begin
  ${Object.entries(POLICIES).flatMap(secureTable).join('\n')}
end $$`;

function secureTable([table, policies]: [string, Record<string, string>]): string[] {
  return [
    `if not (select relrowsecurity from pg_class where oid = '${table}'::regclass) then
      alter table ${table} enable row level security;
    end if;`,
    ...Object.entries(policies).map(
      ([name, rule]) =>
        `if not exists (select from pg_policy where polrelid = '${table}'::regclass and polname = '${name}') then
          create policy ${name} on ${table} ${rule};
        end if;`,
    ),
  ];
}
