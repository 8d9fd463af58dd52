import { randomUUID } from 'node:crypto';
import {
  ALWAYS_OPEN,
  fieldRefusal,
  isAlwaysOpen,
  WEEKDAYS,
  type Depot,
  type NewDepot,
  type Page,
  type Schedule,
} from '@vehicle-cases/domain';
import { unreachableSeverity } from '@vehicle-cases/domain/deadline';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Author } from './administer';
import { pageByName, type ListRequest } from './listing';
import { logChange, logEntry } from './log';
import { found } from './refusals';
import { findSla } from './sla';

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

export async function createDepot(
  db: Db,
  author: Author,
  values: NewDepot,
  id: string = randomUUID(),
): Promise<Depot> {
  const depot = { id, org_id: author.orgId, active: true, ...ALWAYS_OPEN, ...values };
  await checkWeek(db, depot);
  const after = {
    active: depot.active,
    name: depot.name,
    ...(!isAlwaysOpen(depot) && loggedSchedule(depot)),
  };
  await db.insertInto('depots').values(depot).execute();
  await logEntry(db, author, {
    subject: 'depot',
    subject_id: depot.id,
    subject_name: depot.name,
    action: 'created',
    after,
  });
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
  await checkWeek(db, depot);
  await db.updateTable('depots').set(depot).where('id', '=', id).execute();
  await logChange(
    db,
    author,
    { subject: 'depot', subject_id: id, subject_name: depot.name },
    { ...before, ...loggedSchedule(before) },
    { ...depot, ...loggedSchedule(depot) },
  );
  return depot;
}

async function checkWeek(db: Db, { org_id, opening_hours }: Depot): Promise<void> {
  if (unreachableSeverity(await findSla(db, org_id), opening_hours)) {
    refuse(fieldRefusal({ opening_hours: 'week_too_short' }));
  }
}

/** The log holds only plain values: the week as JSON, and the dates with commas between them. */
function loggedSchedule(depot: Schedule): Record<keyof Schedule, string | null> {
  return {
    opening_hours: depot.opening_hours && JSON.stringify(depot.opening_hours, [...WEEKDAYS]),
    closed_dates: depot.closed_dates.join() || null,
  };
}
