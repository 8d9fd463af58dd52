import {
  decide,
  fieldRefusal,
  FULL_AT_EVENTS,
  isSelfPromotion,
  refusal,
  takeNextKey,
  type CaseState,
  type FullCase,
  type TakeNextRequest,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import { runPrepared } from '../db/prepared';
import type { LastRead } from '../db/transaction';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { STATE } from './columns';
import { endWithCase } from './detail';
import { timeAfterEvents } from './event-time';
import { findEarlierUse, receiptFor } from './receipts';
import { eventContext, saveChange } from './store';

/** Gives the caller the first New case in priority order. Null when none is waiting. */
export async function takeNext(
  services: Services,
  db: Db,
  caller: Caller,
  request: TakeNextRequest,
): Promise<LastRead<FullCase> | null> {
  const receipt = receiptFor(caller, request.client_id, takeNextKey(request));
  const earlier = await findEarlierUse(db, receipt);
  if (earlier.use === 'reused') refuse(refusal('client_id_reused'));
  if (earlier.use === 'retry') return endWithCase(caller, earlier.caseId, services.clock());

  const first = await lockFirst(db, caller.org_id, request.depot_id);
  if (!first) {
    if (request.depot_id) await requireDepot(db, caller.org_id, request.depot_id);
    return null;
  }
  if (request.expected_self_promotion === false && isSelfPromotion(first, caller.id))
    refuse(refusal('self_promotion'));
  const now = await timeAfterEvents(services, db, [first]);
  const action = { type: 'take', expected_updated_at: first.updated_at, text: null } as const;
  const decision = decide<'take'>(first, { action, facts: { passedOver: 0 } }, eventContext(caller, now));
  if ('refusal' in decision) refuse(decision.refusal);
  saveChange(db, services.feed, decision, receipt);
  return endWithCase(caller, first.id, now);
}

/**
 * Callers go one at a time: SKIP LOCKED would pass over a case just because a photo was being added to it.
 * The queue can change during the wait for a case's lock, so the lock is given back unless the case is still first.
 */
async function lockFirst(db: Db, orgId: string, depotId?: string | null): Promise<CaseState | undefined> {
  const firstId = sql<{ id: string }>`
    select id from cases
    where org_id = ${orgId} and status = 'new' and last_seq < ${sql.lit(FULL_AT_EVENTS)}
      ${depotId ? sql`and depot_id = ${depotId}` : sql``}
    order by priority, created_at, number limit 1`;
  advisoryLock(db, `take next ${orgId}`);
  db.enqueue(sql`savepoint unlocked`);
  for (;;) {
    const [[locked], [first]] = await Promise.all([
      runPrepared(db, sql<CaseState>`select ${STATE} from cases where id = (${firstId}) for no key update`),
      runPrepared(db, firstId),
    ]);
    if (locked?.id === first?.id) return locked;
    db.enqueue(sql`rollback to savepoint unlocked`);
  }
}

async function requireDepot(db: Db, orgId: string, id: string): Promise<void> {
  const depot = db.selectFrom('depots').select('id').where('org_id', '=', orgId).where('id', '=', id);
  if (!(await depot.executeTakeFirst())) refuse(fieldRefusal({ depot_id: 'unknown_id' }));
}
