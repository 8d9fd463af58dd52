import { fieldRefusal, openCase, type CaseState, type Report } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { timeAfterStamp } from './event-time';
import { eventContext, saveChange } from './store';

interface Known {
  depot_id: string | null;
  category_exists: boolean;
}

/** The organisation's counter, which is null until its first case, and the case that this report has already made. */
interface Turn {
  last_number: number | null;
  last_created_at: string | null;
  earlier_id: string | null;
}

/** Let the transaction end after it, since every other report in the organisation waits for its number until then. */
export async function fileReport(
  services: Services,
  db: Db,
  caller: Caller,
  report: Report,
): Promise<{ id: string; isNew: boolean }> {
  // A repeat needs this as much, since the case that it finds may not have reached the disk yet.
  db.unlockBeforeFlush();
  const [known, turn] = await Promise.all([lookUp(db, caller, report), waitForTurn(db, caller, report)]);
  if (turn.earlier_id) return { id: turn.earlier_id, isNew: false };
  if (!known.depot_id) refuse(fieldRefusal({ vehicle_id: 'unknown_id' }));
  if (!known.category_exists) refuse(fieldRefusal({ category_id: 'unknown_id' }));

  const number = (turn.last_number ?? 0) + 1;
  const time = timeAfterStamp(services, turn.last_created_at);
  const change = openCase(
    caller.org_id,
    { ...report, depot_id: known.depot_id, number },
    eventContext(caller, time),
  );
  saveCounter(db, change.state);
  saveChange(db, services.feed, change);
  return { id: change.state.id, isNew: true };
}

async function lookUp(db: Db, { org_id }: Caller, report: Report): Promise<Known> {
  const [known] = await runPrepared(
    db,
    sql<Known>`select
      (select depot_id from vehicles where org_id = ${org_id} and id = ${report.vehicle_id}) as depot_id,
      exists (select from categories where org_id = ${org_id} and id = ${report.category_id}) as category_exists`,
  );
  return known!;
}

/** Waits for the organisation's earlier reports, and so also for any copy of this one. */
async function waitForTurn(db: Db, { id, org_id }: Caller, report: Report): Promise<Turn> {
  // Left to wait for the counter's row itself, every waiting report would try again at each commit.
  advisoryLock(db, `number ${org_id}`);
  const [turn] = await runPrepared(
    db,
    sql<Turn>`select last_number, last_created_at,
        (select id from cases where reporter_id = ${id} and client_id = ${report.client_id}) as earlier_id
      from (select) one_row left join case_counters on org_id = ${org_id}`,
  );
  return turn!;
}

/** A row and not a sequence, so that a report that rolls back gives its number back. */
function saveCounter(db: Db, { org_id, number, created_at }: CaseState): void {
  db.enqueue(sql`
    insert into case_counters (org_id, last_number, last_created_at) values (${org_id}, ${number}, ${created_at})
    on conflict (org_id) do update set (last_number, last_created_at) = (excluded.last_number, excluded.last_created_at)`);
}
