import type { Category, Depot, Member, Severity, Sla, Vehicle } from '@vehicle-cases/domain';

/** The one organisation that an in-memory API knows. */
export interface MemoryFleet {
  org_id: string;
  time_zone: string;
  sla: Sla;
  depots: Pick<Depot, 'id' | 'name' | 'opening_hours' | 'closed_dates'>[];
  vehicles: ({ fleet_number?: string | null } & Pick<
    Vehicle,
    'id' | 'depot_id' | 'registration' | 'make' | 'model' | 'active'
  >)[];
  categories: ({ suggested_severity?: Severity | null } & Pick<Category, 'id' | 'kind' | 'name'>)[];
  members: Pick<Member, 'id' | 'role' | 'display_name' | 'active'>[];
}

export function findById<Row extends { id: string }>(rows: Row[], id: string | null): Row | undefined {
  return rows.find((row) => row.id === id);
}

/** For ids that a stored case holds, which were checked when it was stored. */
export function getById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = findById(rows, id);
  if (!row) throw new Error(`The fleet has no row with id ${id}`);
  return row;
}
