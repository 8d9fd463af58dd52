import { INTERNAL_FIELDS, rolesWith, type CaseState } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import { CHAIN_COLUMNS, HANDLING_COLUMNS } from '../db/row-security';

// Kept statements name their columns, so that a migration run by a newer server does not break them.
export const STATE_COLUMNS = [
  'id',
  'org_id',
  'number',
  'client_id',
  'vehicle_id',
  'depot_id',
  'category_id',
  'reporter_id',
  'description',
  'drivable',
  'odometer_km',
  'lat',
  'lng',
  'location_text',
  'reported_at',
  'created_at',
  ...HANDLING_COLUMNS,
  ...CHAIN_COLUMNS,
] as const satisfies (keyof CaseState)[];

const SHOWN_COLUMNS = STATE_COLUMNS.filter((name) => !INTERNAL_FIELDS.some((field) => field === name));

export function columnList(names: readonly string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(names.map((name) => prefix + name).join(', '));
}

/** The domain's `isActiveStaff` in SQL, for the members row of this alias. */
export function activeStaff(alias: string): RawBuilder<boolean> {
  const roles = rolesWith('handle_cases').map((role) => `'${role}'`);
  return sql.raw(`(${alias}.active and ${alias}.role in (${roles.join(', ')}))`);
}

/** The columns of a `NamedCase`, from a case called `c` followed by `NAME_JOINS`. */
export const NAMED_CASE = sql`
  ${columnList(SHOWN_COLUMNS, 'c.')},
  vehicle.registration, depot.name as depot_name, category.name as category_name, category.kind as category_kind,
  reporter.display_name as reporter_name, assignee.display_name as assignee_name,
  ${activeStaff('assignee')} is true as assignee_is_active_staff`;

export const NAME_JOINS = sql`
  left join vehicles vehicle on vehicle.id = c.vehicle_id
  left join depots depot on depot.id = c.depot_id
  left join categories category on category.id = c.category_id
  left join members reporter on reporter.id = c.reporter_id
  left join members assignee on assignee.id = c.assignee_id`;
