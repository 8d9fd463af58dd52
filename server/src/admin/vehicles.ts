import { randomUUID } from 'node:crypto';
import {
  fleetVehicleSchema,
  PAGE_SIZE,
  registrationKey,
  type NewVehicle,
  type Page,
  type Vehicle,
} from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { pageOf, readCursor } from '../platform/cursor';
import type { Author } from './administer';
import { nameKeySchema, pageByName, type ListRequest } from './listing';
import { logChange, logEntry } from './log';
import { found, refuseViolation } from './refusals';

const COLUMNS = fleetVehicleSchema.keyof().options;

/** Plates have one order in every language, with Å, Ä and Ö last. */
export async function listVehicles(db: Db, orgId: string, query: ListRequest): Promise<Page<Vehicle>> {
  const vehicles = db.selectFrom('vehicles').select(COLUMNS).where('org_id', '=', orgId);
  if (query.q) return pageByName(vehicles, 'registration', { ...query, language: 'sv' }, ['make', 'model']);

  // Every phone reads the whole fleet, page by page, so here the database does the work.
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

export function findVehicle(db: Db, org_id: string, id: string): Promise<Vehicle | undefined> {
  return db
    .selectFrom('vehicles')
    .select(COLUMNS)
    .where((is) => is.and({ id, org_id }))
    .executeTakeFirst();
}

export async function createVehicle(db: Db, author: Author, values: NewVehicle): Promise<Vehicle> {
  const after = { year: null, active: true, ...values };
  const vehicle = { id: randomUUID(), org_id: author.orgId, ...after };
  await db.insertInto('vehicles').values(searchable(vehicle)).execute().catch(refuseViolation);
  await logEntry(db, author, {
    subject: 'vehicle',
    subject_name: vehicle.registration,
    action: 'created',
    after,
  });
  return vehicle;
}

export async function changeVehicle(
  db: Db,
  author: Author,
  id: string,
  values: Partial<NewVehicle>,
): Promise<Vehicle> {
  const before = found(await findVehicle(db, author.orgId, id));
  const vehicle = { ...before, ...values };
  await db
    .updateTable('vehicles')
    .set(searchable(vehicle))
    .where('id', '=', id)
    .execute()
    .catch(refuseViolation);
  await logChange(db, author, { subject: 'vehicle', subject_name: vehicle.registration }, before, vehicle);
  return vehicle;
}

/** By code point, except that Unicode has Ä before Å. */
function plateOrder(registration: RawBuilder<unknown> | string): RawBuilder<string> {
  return sql`translate(${registration}, 'ÄÅ', 'ÅÄ') collate "C"`;
}

function searchable(vehicle: Vehicle): Tables['vehicles'] {
  return { ...vehicle, search_key: registrationKey(vehicle.registration) };
}
