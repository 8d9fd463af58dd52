import { actionKey, decide, type CaseAction, type FullCase } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import { refuse } from '../platform/errors';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { readCase } from './detail';
import { readFacts } from './facts';
import { findEarlierUse, receiptFor } from './receipts';
import { eventContext, lockCase, saveChange } from './store';

/** Compares, decides and writes under the case's row lock. */
export async function act(
  { clock, feed }: Services,
  db: Db,
  caller: Caller,
  id: string,
  action: CaseAction,
): Promise<FullCase> {
  const receipt = receiptFor(caller, action.client_id, actionKey(id, action));
  const [earlier, state, facts] = await Promise.all([
    findEarlierUse(db, receipt),
    lockCase(db, caller, id),
    readFacts({ db, caller, caseId: id, action }),
  ]);
  const now = clock();
  const decision = decide(state, { action, facts, clientId: earlier.use }, eventContext(caller, now));
  if ('refusal' in decision) refuse(decision.refusal);
  saveChange(db, feed, decision, receipt);
  return readCase(db, caller, id, now);
}
