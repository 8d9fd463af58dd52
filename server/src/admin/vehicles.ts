import { randomUUID } from 'node:crypto';
import {
  fleetVehicleSchema,
  idField,
  PAGE_SIZE,
  vehicleSearchKey,
  timeField,
  type NewVehicle,
  type Page,
  type Vehicle,
  type VehicleQuery,
  type VehicleRow,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { pageOf, readCursor } from '../platform/cursor';
import type { Author } from './administer';
import { nameKeySchema } from './listing';
import { logChange, logEntry } from './log';
import { found, refuseViolation } from './refusals';
import { vehicleSearch } from './vehicle-search';

const COLUMNS = fleetVehicleSchema.keyof().options;

// Any member may call the function, whoever's cases hold the vehicles.
const HOLDS = sql<Hold>`off_road_vehicles()`.as('hold');
const holdKeySchema = z.tuple([timeField, idField]);

type Hold = { vehicle_id: string; off_road_since: string };
type Vehicles = SelectQueryBuilder<Tables, 'vehicles', Vehicle>;

export function selectVehicles(db: Db, orgId: string): Vehicles {
  return db.selectFrom('vehicles').select(COLUMNS).where('org_id', '=', orgId);
}

export async function listVehicles(db: Db, orgId: string, query: VehicleQuery): Promise<Page<VehicleRow>> {
  let vehicles = selectVehicles(db, orgId).where(await vehicleSearch(db, orgId, query.q));
  if (query.depot) vehicles = vehicles.where('depot_id', '=', query.depot);
  if (query.off_road) return pageByTimeOffRoad(vehicles, query);
  if (query.off_road === false) {
    vehicles = vehicles.where('id', 'not in', db.selectFrom(HOLDS).select('vehicle_id'));
  }
  const page = await pageByRegistration(vehicles, query);
  return { ...page, items: await withHolds(db, page.items) };
}

/** Plates have one order in every language, with Å, Ä and Ö last. */
async function pageByRegistration(vehicles: Vehicles, query: VehicleQuery): Promise<Page<Vehicle>> {
  const { cursor, limit = PAGE_SIZE } = query;
  const after = readCursor(cursor, nameKeySchema);
  const place = plateOrder(sql.ref('registration'));
  const rest = after ? vehicles.where(place, '>', plateOrder(after[0])) : vehicles;
  return pageOf(
    await rest
      .orderBy(place)
      .limit(limit + 1)
      .execute(),
    limit,
    ({ registration, id }) => [registration, id],
  );
}

/** Longest off the road first. */
async function pageByTimeOffRoad(vehicles: Vehicles, query: VehicleQuery): Promise<Page<VehicleRow>> {
  const { cursor, limit = PAGE_SIZE } = query;
  const after = readCursor(cursor, holdKeySchema);
  const rows = await vehicles
    .innerJoin(HOLDS, 'hold.vehicle_id', 'vehicles.id')
    .select('hold.off_road_since')
    .$if(after !== null, (rest) =>
      rest.where(sql<boolean>`(off_road_since, id) > (${after![0]}, ${after![1]})`),
    )
    .orderBy('hold.off_road_since')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, ({ off_road_since, id }) => [off_road_since, id]);
}

async function withHolds(db: Db, vehicles: Vehicle[]): Promise<VehicleRow[]> {
  const holds = await runPrepared(
    db,
    sql<Hold>`select * from off_road_vehicles(${vehicles.map(({ id }) => id)})`,
  );
  const since = new Map(holds.map((hold) => [hold.vehicle_id, hold.off_road_since]));
  return vehicles.map((vehicle) => ({ ...vehicle, off_road_since: since.get(vehicle.id) ?? null }));
}

export async function findVehicle(db: Db, org_id: string, id: string): Promise<VehicleRow | undefined> {
  return (await findVehicles(db, org_id, [id]))[0];
}

export async function findVehicles(db: Db, orgId: string, ids: string[]): Promise<VehicleRow[]> {
  return withHolds(db, await selectVehicles(db, orgId).where('id', 'in', ids).execute());
}

export async function createVehicle(db: Db, author: Author, values: NewVehicle): Promise<VehicleRow> {
  const after = { make: '', model: '', year: null, active: true, ...values };
  const vehicle = { id: randomUUID(), org_id: author.orgId, fleet_number: null, ...after };
  await db.insertInto('vehicles').values(searchable(vehicle)).execute().catch(refuseViolation);
  await logEntry(db, author, {
    subject: 'vehicle',
    subject_id: vehicle.id,
    subject_name: vehicle.registration,
    action: 'created',
    after,
  });
  return { ...vehicle, off_road_since: null };
}

export async function changeVehicle(
  db: Db,
  author: Author,
  id: string,
  values: Partial<NewVehicle>,
): Promise<VehicleRow> {
  const { off_road_since, ...before } = found(await findVehicle(db, author.orgId, id));
  const vehicle = { ...before, ...values };
  await db
    .updateTable('vehicles')
    .set(searchable(vehicle))
    .where('id', '=', id)
    .execute()
    .catch(refuseViolation);
  await logChange(
    db,
    author,
    { subject: 'vehicle', subject_id: id, subject_name: vehicle.registration },
    before,
    vehicle,
  );
  return { ...vehicle, off_road_since };
}

/** By code point, except that Unicode has Ä before Å. An index has the same expression. */
export function plateOrder(registration: RawBuilder<unknown> | string): RawBuilder<string> {
  return sql`translate(${registration}, 'ÄÅ', 'ÅÄ') collate "C"`;
}

export function searchable(vehicle: Vehicle): Tables['vehicles'] {
  return { ...vehicle, search_key: vehicleSearchKey(vehicle) };
}
