import {
  decide,
  fieldRefusal,
  refusal,
  takeNextKey,
  type CaseState,
  type Circumstances,
  type TakeNextRequest,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { takeTurns } from '../db/lock';
import { runPrepared } from '../db/prepared';
import type { Clock } from '../platform/clock';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { carryOut, type Outcome } from './act';
import { columnList, STATE_COLUMNS } from './columns';
import { readCase } from './detail';
import { findReceipt } from './receipts';
import { penFor } from './store';

const FIRST_IN_QUEUE: Omit<Circumstances, 'sla'> = {
  clientId: 'unused',
  passedOver: 0,
  suggestedSeverity: null,
  assigneeIsActiveStaff: false,
  targetIsActiveStaff: false,
};

/** Gives the caller the first New case in priority order. Null when none is waiting. */
export async function takeNext(
  db: Db,
  caller: Caller,
  request: TakeNextRequest,
  clock: Clock,
): Promise<Outcome | null> {
  const attempt = { clientId: request.client_id, key: takeNextKey(request) };
  const receipt = await findReceipt(db, caller, attempt);
  if (receipt.use === 'reused') refuse(refusal('client_id_reused'));
  if (receipt.use === 'retry')
    return { shown: await readCase(db, caller, receipt.caseId, clock()), changed: false };

  const first = await lockFirst(db, caller.org_id, request.depot_id);
  if (!first) {
    if (request.depot_id) await requireDepot(db, caller.org_id, request.depot_id);
    return null;
  }
  const now = clock();
  const take = { type: 'take', expected_updated_at: first.updated_at, text: null } as const;
  const decision = decide(first, take, { ...FIRST_IN_QUEUE, sla: caller.sla }, penFor(caller, now));
  return carryOut(db, caller, decision, attempt, now);
}

// Callers take turns. SKIP LOCKED would pass over a case just because a photo was being added to it.
async function lockFirst(db: Db, orgId: string, depotId?: string | null): Promise<CaseState | undefined> {
  const [, [first]] = await Promise.all([
    takeTurns(db, `take next ${orgId}`),
    runPrepared(
      db,
      sql<CaseState>`
        select ${columnList(STATE_COLUMNS)} from cases
        where org_id = ${orgId} and status = 'new' ${depotId ? sql`and depot_id = ${depotId}` : sql``}
        order by priority, created_at, number
        limit 1 for no key update`,
    ),
  ]);
  return first;
}

async function requireDepot(db: Db, orgId: string, id: string): Promise<void> {
  const depot = db.selectFrom('depots').select('id').where('org_id', '=', orgId).where('id', '=', id);
  if (!(await depot.executeTakeFirst())) refuse(fieldRefusal({ depot_id: 'unknown_id' }));
}
