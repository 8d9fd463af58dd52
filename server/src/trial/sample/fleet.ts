import { randomUUID } from 'node:crypto';
import { ALWAYS_OPEN, vehicleSearchKey, type Vehicle } from '@vehicle-cases/domain';
import { createOrganisation } from '../../admin/new-organisation';
import { rememberUser } from '../../auth/users';
import type { Db } from '../../db/database';
import {
  DEPOTS,
  EMPTY_FLEET_ADMIN,
  PEOPLE,
  SAMPLE_TIME_ZONE,
  VEHICLE_MODELS,
  type Person,
  type SampleDepot,
} from './fleet-data';
import type { SeededRandom } from './seeded-random';
import type { Defect } from './defects';

type SampleVehicle = Vehicle & { year: number };

/** The stored rows behind the sample's people, depots and categories. */
export interface SampleFleet {
  orgId: string;
  vehiclesAt(depot: SampleDepot): SampleVehicle[];
  memberId(person: Person): string;
  categoryId(defect: Defect): string;
}

export async function createFleet(
  db: Db,
  issuer: string,
  at: Date,
  random: SeededRandom,
): Promise<SampleFleet> {
  const orgId = await createSampleOrganisation(db, 'Sample Deliveries', at);
  const depotIds = new Map(DEPOTS.map((depot) => [depot, randomUUID()]));
  const depots = [...depotIds].map(([{ name }, id]) => ({
    id,
    org_id: orgId,
    name,
    active: true,
    ...ALWAYS_OPEN,
  }));
  await db.insertInto('depots').values(depots).execute();

  const vehicles = [...depotIds].flatMap(([depot, id]) =>
    depotVehicles(depot, { org_id: orgId, depot_id: id }, at, random),
  );
  const searchable = vehicles.map((vehicle) => ({
    ...vehicle,
    search_key: vehicleSearchKey(vehicle),
  }));
  await db.insertInto('vehicles').values(searchable).execute();

  const memberIds = new Map<Person, string>();
  for (const person of PEOPLE) {
    const depot_id = person.depot && known(depotIds.get(person.depot));
    memberIds.set(person, await addMember(db, person, { org_id: orgId, depot_id }, issuer, at));
  }
  const categories = await db.selectFrom('categories').selectAll().where('org_id', '=', orgId).execute();

  return {
    orgId,
    vehiclesAt: (depot) => vehicles.filter(({ depot_id }) => depot_id === depotIds.get(depot)),
    memberId: (person) => known(memberIds.get(person)),
    categoryId: ({ category }) => known(categories.find(({ name }) => name === category)).id,
  };
}

export async function createEmptyFleet(db: Db, issuer: string, at: Date): Promise<void> {
  const org_id = await createSampleOrganisation(db, 'Sample Start-up', at);
  await addMember(db, EMPTY_FLEET_ADMIN, { org_id, depot_id: null }, issuer, at);
}

async function createSampleOrganisation(db: Db, name: string, at: Date): Promise<string> {
  const { organisation, invite } = await createOrganisation(db, { name, time_zone: SAMPLE_TIME_ZONE }, at);
  await db.updateTable('invites').set({ uses_left: 0 }).where('code', '=', invite.code).execute();
  return organisation.id;
}

function depotVehicles(
  depot: SampleDepot,
  home: Pick<Vehicle, 'org_id' | 'depot_id'>,
  at: Date,
  random: SeededRandom,
): SampleVehicle[] {
  return Array.from({ length: depot.vehicles }, (_, place) => ({
    ...home,
    ...random.pick(VEHICLE_MODELS),
    id: randomUUID(),
    registration: `${depot.letters}-${100 + place * 60 + Math.floor(random.between(0, 60))}`,
    fleet_number: null,
    year: at.getUTCFullYear() - random.pick([1, 2, 3, 4, 5, 6]),
    active: true,
  }));
}

async function addMember(
  db: Db,
  { subject, name, email, role }: Person,
  place: { org_id: string; depot_id: string | null },
  issuer: string,
  at: Date,
): Promise<string> {
  const user_id = await rememberUser(db, { issuer, subject, name, email }, at);
  const id = randomUUID();
  await db
    .insertInto('members')
    .values({ ...place, id, user_id, display_name: name, email, role, active: true })
    .execute();
  return id;
}

function known<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Error('The sample names something that its fleet does not have');
  return row;
}
