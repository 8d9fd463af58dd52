import { INTERNAL_FIELDS, rolesWith } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { STATE_COLUMNS } from '../db/case-columns';

/** The columns of a `CaseState`. */
export const STATE = columnList(STATE_COLUMNS);
const SHOWN_COLUMNS = STATE_COLUMNS.filter((name) => !INTERNAL_FIELDS.some((field) => field === name));

export function columnList(names: readonly string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(names.map((name) => prefix + name).join(', '));
}

/** The domain's `isActiveStaff` in SQL, for the members row of this alias. An API key is not staff. */
export function activeStaff(alias: string): RawBuilder<boolean> {
  const roles = rolesWith('handle_cases').map((role) => `'${role}'`);
  return sql.raw(`(${alias}.active and not ${alias}.is_key and ${alias}.role in (${roles.join(', ')}))`);
}

/** The columns of a `NamedCase`, from a case called `c` followed by `NAME_JOINS`. */
export const NAMED_CASE = sql`
  ${columnList(SHOWN_COLUMNS, 'c.')},
  vehicle.registration, vehicle.fleet_number, depot.name as depot_name, category.name as category_name, category.kind as category_kind,
  reporter.display_name as reporter_name, assignee.display_name as assignee_name,
  ${activeStaff('assignee')} is true as assignee_is_active_staff,
  (select true from alerts where member_id = (select caller_member()) and case_id = c.id and read_at is null limit 1)
    is true as unread`;

export const NAME_JOINS = sql`
  left join vehicles vehicle on vehicle.id = c.vehicle_id
  left join depots depot on depot.id = c.depot_id
  left join categories category on category.id = c.category_id
  left join members reporter on reporter.id = c.reporter_id
  left join members assignee on assignee.id = c.assignee_id`;

/** The `Schedule` of a depot called `depot`. */
export const DEPOT_SCHEDULE = sql`
  json_build_object('opening_hours', depot.opening_hours, 'closed_dates', depot.closed_dates)`;
