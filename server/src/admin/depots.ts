import { randomUUID } from 'node:crypto';
import type { Depot, NewDepot, Page } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import type { Author } from './administer';
import { pageByName, type ListRequest } from './listing';
import { logChange, logEntry } from './log';
import { found } from './refusals';

export function listDepots(db: Db, orgId: string, query: ListRequest): Promise<Page<Depot>> {
  return pageByName(db.selectFrom('depots').selectAll().where('org_id', '=', orgId), 'name', query);
}

export function findDepot(db: Db, org_id: string, id: string): Promise<Depot | undefined> {
  return db
    .selectFrom('depots')
    .selectAll()
    .where((is) => is.and({ id, org_id }))
    .executeTakeFirst();
}

export async function createDepot(db: Db, author: Author, values: NewDepot): Promise<Depot> {
  const after = { active: true, ...values };
  const depot = { id: randomUUID(), org_id: author.orgId, ...after };
  await db.insertInto('depots').values(depot).execute();
  await logEntry(db, author, { subject: 'depot', subject_name: depot.name, action: 'created', after });
  return depot;
}

export async function changeDepot(
  db: Db,
  author: Author,
  id: string,
  values: Partial<NewDepot>,
): Promise<Depot> {
  const before = found(await findDepot(db, author.orgId, id));
  const depot = { ...before, ...values };
  await db.updateTable('depots').set(depot).where('id', '=', id).execute();
  await logChange(db, author, { subject: 'depot', subject_name: depot.name }, before, depot);
  return depot;
}
