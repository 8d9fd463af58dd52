import { actionKey, decide, type CaseAction, type CaseState, type FullCase } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { advisoryLock } from '../db/lock';
import type { LastRead } from '../db/transaction';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { endWithCase } from './detail';
import { timeAfterEvents } from './event-time';
import { locksOtherCases, readFacts } from './facts';
import { saveNote } from './notes';
import { findEarlierUse, receiptFor } from './receipts';
import { eventContext, lockCase, saveChange } from './store';

/** Compares, decides and writes under the case's row lock. Locks go in this order: `client_id`, vehicle, cases. */
export async function act(
  services: Services,
  db: Db,
  caller: Caller,
  id: string,
  action: CaseAction,
): Promise<LastRead<FullCase>> {
  const receipt = receiptFor(caller, action.client_id, actionKey(id, action));
  const [earlier, state] = await Promise.all([
    findEarlierUse(db, receipt),
    lockForAction(db, caller, id, action),
  ]);
  const facts = await readFacts({ db, caller, state, action });
  const touched = [state, facts.mainCase ?? [], facts.duplicates ?? []].flat();
  const now = await timeAfterEvents(services, db, touched);
  const clientId = earlier.use === 'retry' && earlier.caseId !== state.id ? 'reused' : earlier.use;
  const decision = decide(state, { action, facts, clientId }, eventContext(caller, now));
  if ('refusal' in decision) refuse(decision.refusal);

  saveChange(db, services.feed, decision, receipt);
  for (const other of decision.others) saveChange(db, services.feed, other);
  if (decision.note) saveNote(db, services.feed, state, decision.note);
  return endWithCase(caller, id, now);
}

/** Actions that can lock several of a vehicle's cases run one at a time, so that they cannot deadlock. */
function lockForAction(db: Db, caller: Caller, id: string, action: CaseAction): Promise<CaseState> {
  if (locksOtherCases(action))
    advisoryLock(db, sql`(select 'vehicle ' || vehicle_id from cases where id = ${id})`);
  return lockCase(db, caller, id);
}
