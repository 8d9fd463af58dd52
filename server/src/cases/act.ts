import {
  actionKey,
  decide,
  suggestedSeverity,
  type CaseAction,
  type CategoryKind,
  type Circumstances,
  type Decision,
  type FullCase,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import type { Clock } from '../platform/clock';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { activeStaff } from './columns';
import { readCase } from './detail';
import { findReceipt, saveReceipt, type Attempt } from './receipts';
import { lockCase, penFor, saveChange } from './store';

export interface Outcome {
  shown: FullCase;
  changed: boolean;
}

interface Facts extends Pick<Circumstances, 'assigneeIsActiveStaff' | 'targetIsActiveStaff'> {
  category_kind: CategoryKind;
  drivable: boolean;
  passedOver: number | null;
}

/** Compares, decides and writes under the case's row lock. */
export async function act(
  db: Db,
  caller: Caller,
  id: string,
  action: CaseAction,
  clock: Clock,
): Promise<Outcome> {
  const attempt = { clientId: action.client_id, key: actionKey(id, action) };
  // The facts are a statement of their own, to be read after any wait for the lock.
  const [receipt, state, [facts]] = await Promise.all([
    findReceipt(db, caller, attempt),
    lockCase(db, caller, id),
    readFacts(db, id, action),
  ]);
  const { passedOver, assigneeIsActiveStaff, targetIsActiveStaff } = facts!;
  const circumstances: Circumstances = {
    sla: caller.sla,
    clientId: receipt.use,
    suggestedSeverity: suggestedSeverity(facts!),
    passedOver: passedOver ?? 0,
    assigneeIsActiveStaff,
    targetIsActiveStaff,
  };
  const now = clock();
  return carryOut(db, caller, decide(state, action, circumstances, penFor(caller, now)), attempt, now);
}

export async function carryOut(
  db: Db,
  caller: Caller,
  decision: Decision,
  attempt: Attempt,
  now: Date,
): Promise<Outcome> {
  if ('refusal' in decision) refuse(decision.refusal);
  const { id } = decision.state;
  const changed = decision.events.length > 0;
  const [, , shown] = await Promise.all([
    saveChange(db, decision),
    changed && saveReceipt(db, caller, attempt, id),
    readCase(db, caller, id, now),
  ]);
  return { shown, changed };
}

function readFacts(db: Db, id: string, action: CaseAction): Promise<Facts[]> {
  const target = action.type === 'assign' ? action.to : null;
  const leavesQueue = action.type === 'take' || action.type === 'assign';
  return runPrepared(
    db,
    sql<Facts>`select
      c.drivable,
      (select kind from categories where id = c.category_id) as category_kind,
      exists (select from members m where m.id = c.assignee_id and ${activeStaff('m')}) as "assigneeIsActiveStaff",
      exists (
        select from members m where m.id = ${target} and m.org_id = c.org_id and ${activeStaff('m')}
      ) as "targetIsActiveStaff",
      case when ${leavesQueue} then (queue_place(c.id)).passed_over end as "passedOver"
    from cases c where c.id = ${id}`,
  );
}
