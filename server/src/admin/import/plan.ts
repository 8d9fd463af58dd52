import { randomUUID } from 'node:crypto';
import { foldText, registrationKey, type Depot, type Vehicle } from '@vehicle-cases/domain';
import { readRow, tidy, type Problem, type RowValues } from './rows';
import type { TableRow } from './table';

type KnownDepot = Pick<Depot, 'id' | 'name' | 'active'>;

export interface PlannedChange {
  row: number;
  before: Vehicle | null;
  after: Vehicle;
}

interface Options {
  orgId: string;
  /** For new vehicles whose row names no depot. */
  depotId?: string;
  createDepots?: boolean;
}

/** What an import would do to a fleet, worked out row by row. It reads and writes nothing. */
export class ImportPlan {
  readonly changes: PlannedChange[] = [];
  readonly problems: (Problem & { source: TableRow })[] = [];
  /** The unknown depots that good rows name, by their folded names. */
  readonly newDepots = new Map<string, KnownDepot>();
  unchanged = 0;
  withoutDepot = 0;

  private readonly byKey = new Map<string, Vehicle[]>();
  private readonly depotsByName = new Map<string, KnownDepot[]>();
  /** The row that named each vehicle, by its id and as written. A row without hyphens also fits any new spelling. */
  private readonly rowOf = new Map<string, number>();

  constructor(
    vehicles: Vehicle[],
    depots: KnownDepot[],
    private readonly options: Options,
  ) {
    for (const vehicle of vehicles) addTo(this.byKey, registrationKey(vehicle.registration), vehicle);
    for (const depot of depots) addTo(this.depotsByName, foldText(depot.name), depot);
  }

  add(source: TableRow): void {
    const read = readRow(source);
    const problem = 'problem' in read ? read.problem : this.planRow(source, read.values);
    if (problem) this.problems.push({ ...problem, source });
  }

  private planRow({ row, cells }: TableRow, { registration, depot, ...values }: RowValues): Problem | null {
    const fitting = this.vehiclesFitting(registration, cells.registration!);
    if (fitting.length > 1) {
      const detail = fitting.map((vehicle) => vehicle.registration).join(', ');
      return { key: 'row_ambiguous', field: 'registration', detail };
    }
    const before = fitting[0] ?? null;
    const earlierRow = this.rowOf.get(before?.id ?? registrationKey(registration));
    if (earlierRow) return { key: 'row_repeated', field: 'registration', detail: String(earlierRow) };

    const depotId =
      depot === undefined ? (before?.depot_id ?? this.options.depotId) : this.findDepot(depot, before);
    if (typeof depotId === 'object') return depotId;

    const base = before ?? this.vehicleToAdd(registration);
    this.rowOf.set(base.id, row).set(registration, row);
    if (!before && depot === undefined) this.withoutDepot++;
    if (depotId === undefined) return { key: 'row_no_depot', field: 'registration' };

    const differing = Object.entries({ ...values, depot_id: depotId }).filter(([field, value]) => {
      const stored = base[field as keyof Vehicle];
      return value !== (typeof stored === 'string' ? tidy(stored) : stored);
    });
    if (differing.length === 0) this.unchanged++;
    else this.changes.push({ row, before, after: { ...base, ...Object.fromEntries(differing) } });
    return null;
  }

  /** B-MW-555 and BM-W-555 can be two vehicles, so hyphens are passed over only where one side has none. */
  private vehiclesFitting(registration: string, asWritten: string): Vehicle[] {
    const key = registrationKey(registration);
    const alike = this.byKey.get(key) ?? [];
    const spelled = (text: string): Vehicle | undefined =>
      alike.find((vehicle) => vehicle.registration === text);
    const equal = spelled(asWritten) ?? spelled(registration);
    if (equal) return [equal];
    return registration === key ? alike : alike.filter((vehicle) => vehicle.registration === key);
  }

  private vehicleToAdd(registration: string): Vehicle {
    const blank = { depot_id: '', fleet_number: null, make: '', model: '', year: null, active: true };
    const vehicle = { id: randomUUID(), org_id: this.options.orgId, registration, ...blank };
    addTo(this.byKey, registrationKey(registration), vehicle);
    return vehicle;
  }

  /** The depot's id, or why the row cannot have it. */
  private findDepot(name: string, vehicle: Vehicle | null): string | Problem {
    const folded = foldText(name);
    const alike = this.depotsByName.get(folded);
    if (!alike) {
      const depot = this.newDepots.get(folded) ?? { id: randomUUID(), name, active: true };
      this.newDepots.set(folded, depot);
      return this.options.createDepots ? depot.id : { key: 'depot_unknown', field: 'depot' };
    }
    const exact = alike.filter((depot) => tidy(depot.name) === name);
    const named = exact.length > 0 ? exact : alike;
    if (vehicle && named.some(({ id }) => id === vehicle.depot_id)) return vehicle.depot_id;
    const [only, ...others] = named.filter(({ active }) => active);
    if (only && others.length === 0) return only.id;
    return { key: only ? 'depot_ambiguous' : 'depot_deactivated', field: 'depot' };
  }
}

function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
