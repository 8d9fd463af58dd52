import { randomUUID } from 'node:crypto';
import {
  ALWAYS_OPEN,
  DEFAULT_SLA_HOURS,
  vehicleSearchKey,
  type Category,
  type CategoryKind,
  type Depot,
  type Member,
  type Organisation,
  type Role,
  type Vehicle,
} from '@vehicle-cases/domain';
import { makePerson, type Person } from './person';
import type { TestServer } from './server';

export interface TestOrganisation extends Organisation, Record<Role, Person> {
  /** North and South. */
  depots: [Depot, Depot];
  /** ABC-123 and DEF-456 at North, and ÅÄÖ-789 at South. */
  vehicles: [Vehicle, Vehicle, Vehicle];
  categories: Record<CategoryKind, Category>;
  otherReporter: Person;
  addPerson(role: Role, values?: Partial<Member>): Promise<Person>;
}

/** A small fleet with a signed-in member of each role, written straight to the database. */
export async function makeOrganisation(
  server: TestServer,
  values: Partial<Pick<Organisation, 'name' | 'time_zone'>> = {},
): Promise<TestOrganisation> {
  const org_id = randomUUID();
  const created_at = server.clock.now().toISOString();
  const organisation = {
    id: org_id,
    name: 'Sample Haulage',
    time_zone: 'Europe/Stockholm',
    email_domains: [],
    created_at,
    ...values,
  };
  const fleet = sampleFleet(org_id);
  await server.database.asOwner(async (db) => {
    const vehicles = fleet.vehicles.map((row) => ({ ...row, search_key: vehicleSearchKey(row) }));
    await db.insertInto('organisations').values(organisation).execute();
    await db
      .insertInto('sla_settings')
      .values({ org_id, ...DEFAULT_SLA_HOURS })
      .execute();
    await db.insertInto('depots').values(fleet.depots).execute();
    await db.insertInto('vehicles').values(vehicles).execute();
    await db.insertInto('categories').values(Object.values(fleet.categories)).execute();
  });
  const addPerson: TestOrganisation['addPerson'] = (role, member) =>
    makePerson(server, { org_id, role, ...member });
  return {
    ...organisation,
    ...fleet,
    reporter: await addPerson('reporter', { display_name: 'Rita Reporter' }),
    otherReporter: await addPerson('reporter', { display_name: 'Olof Other' }),
    handler: await addPerson('handler', { display_name: 'Hanna Handler' }),
    manager: await addPerson('manager', { display_name: 'Mats Manager' }),
    admin: await addPerson('admin', { display_name: 'Ada Admin' }),
    addPerson,
  };
}

function sampleFleet(org_id: string): Pick<TestOrganisation, 'depots' | 'vehicles' | 'categories'> {
  const stored = (): Pick<Depot, 'id' | 'org_id' | 'active'> => ({ id: randomUUID(), org_id, active: true });
  const north = { ...stored(), name: 'North', ...ALWAYS_OPEN };
  const south = { ...stored(), name: 'South', ...ALWAYS_OPEN };
  const vehicle = (registration: string, depot: Depot): Vehicle => ({
    ...stored(),
    depot_id: depot.id,
    registration,
    fleet_number: null,
    make: 'Volvo',
    model: 'FH16',
    year: 2022,
  });
  return {
    depots: [north, south],
    vehicles: [vehicle('ABC-123', north), vehicle('DEF-456', north), vehicle('ÅÄÖ-789', south)],
    categories: {
      fault: { ...stored(), kind: 'fault', name: 'Brakes', suggested_severity: null },
      damage: { ...stored(), kind: 'damage', name: 'Bodywork', suggested_severity: null },
      other: { ...stored(), kind: 'other', name: 'Cleaning', suggested_severity: null },
    },
  };
}
