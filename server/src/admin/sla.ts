import {
  fieldRefusal,
  SEVERITIES,
  type Schedule,
  type Sla,
  type SlaChange,
  type SlaExample,
  type SlaExampleRequest,
} from '@vehicle-cases/domain';
import { exampleDeadlines, unreachableSeverity } from '@vehicle-cases/domain/deadline';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import type { Author } from './administer';
import { logChange } from './log';

export function findSla(db: Db, orgId: string): Promise<Sla> {
  return db
    .selectFrom('sla_settings')
    .select([...SEVERITIES, 'opening_hours_for'])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function changeSla(db: Db, author: Author, values: SlaChange): Promise<Sla> {
  const before = await findSla(db, author.orgId);
  const sla = { ...before, ...values };
  checkReachable(sla, await listSchedules(db, author.orgId));
  await db.updateTable('sla_settings').set(sla).where('org_id', '=', author.orgId).execute();
  await logChange(db, author, { subject: 'sla', subject_name: 'SLA' }, logged(before), logged(sla));
  return sla;
}

/** What these settings would give, without saving them. */
export async function slaExample(
  db: Db,
  { org_id, time_zone }: Caller,
  { depot_id, ...sla }: SlaExampleRequest,
  now: Date,
): Promise<SlaExample> {
  const depots = await listSchedules(db, org_id);
  const depot = depots.find(({ id }) => id === depot_id) ?? refuse(fieldRefusal({ depot_id: 'unknown_id' }));
  checkReachable(sla, depots);
  return exampleDeadlines(now, { sla, time_zone }, depot);
}

/** Deactivated depots are included, since their cases are still rated. */
function listSchedules(db: Db, orgId: string): Promise<(Schedule & { id: string })[]> {
  return db
    .selectFrom('depots')
    .select(['id', 'opening_hours', 'closed_dates'])
    .where('org_id', '=', orgId)
    .execute();
}

function checkReachable(sla: Sla, depots: Schedule[]): void {
  const severity = depots.map((depot) => unreachableSeverity(sla, depot.opening_hours)).find(Boolean);
  if (severity) refuse(fieldRefusal({ [severity]: 'sla_too_long' }));
}

/** The log holds only plain values. */
function logged(sla: Sla): object {
  return { ...sla, opening_hours_for: sla.opening_hours_for.join() || null };
}
