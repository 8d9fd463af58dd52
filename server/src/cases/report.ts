import { fieldRefusal, openCase, type Report } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import { runPrepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { timeAfterStamp } from './event-time';
import { eventContext, saveChange } from './store';

interface Known {
  earlier_id: string | null;
  depot_id: string | null;
  category_exists: boolean;
}

/** Let the transaction end after it, since every other report in the organisation waits for its number until then. */
export async function fileReport(
  services: Services,
  db: Db,
  caller: Caller,
  report: Report,
): Promise<{ id: string; isNew: boolean }> {
  advisoryLock(db, `report ${caller.id} ${report.client_id}`);
  const known = await lookUp(db, caller, report);
  if (known.earlier_id) return { id: known.earlier_id, isNew: false };
  if (!known.depot_id) refuse(fieldRefusal({ vehicle_id: 'unknown_id' }));
  if (!known.category_exists) refuse(fieldRefusal({ category_id: 'unknown_id' }));

  const { number, time } = await takeNumber(services, db, caller.org_id);
  const change = openCase(
    caller.org_id,
    { ...report, depot_id: known.depot_id, number },
    eventContext(caller, time),
  );
  saveChange(db, services.feed, change);
  return { id: change.state.id, isNew: true };
}

async function lookUp(db: Db, { id, org_id }: Caller, report: Report): Promise<Known> {
  const [known] = await runPrepared(
    db,
    sql<Known>`select
      (select id from cases where reporter_id = ${id} and client_id = ${report.client_id}) as earlier_id,
      (select depot_id from vehicles where org_id = ${org_id} and id = ${report.vehicle_id}) as depot_id,
      exists (select from categories where org_id = ${org_id} and id = ${report.category_id}) as category_exists`,
  );
  return known!;
}

/** A row and not a sequence, so that a report that rolls back gives its number back. */
async function takeNumber(
  services: Services,
  db: Db,
  orgId: string,
): Promise<{ number: number; time: Date }> {
  // Left to wait for the row itself, every waiting report would try again at each commit.
  advisoryLock(db, `number ${orgId}`);
  const [last] = await runPrepared(
    db,
    sql<
      Tables['case_counters']
    >`select last_number, last_created_at from case_counters where org_id = ${orgId}`,
  );
  const number = (last?.last_number ?? 0) + 1;
  const time = timeAfterStamp(services, last?.last_created_at ?? null);
  db.enqueue(sql`
    insert into case_counters (org_id, last_number, last_created_at) values (${orgId}, ${number}, ${time.toISOString()})
    on conflict (org_id) do update set (last_number, last_created_at) = (excluded.last_number, excluded.last_created_at)`);
  return { number, time };
}
