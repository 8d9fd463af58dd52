import { addMilliseconds } from 'date-fns/addMilliseconds';
import { dueSoonAt, triageDueAt } from '../cases/sla';
import type { SlaHours } from '../cases/sla-settings';
import type { CaseState } from '../cases/state';
import { isClosed } from '../cases/status';

/** An alert that the clock will raise, unless the case changes first. */
export interface AlertTimer {
  kind: 'needs_triage' | 'due_soon' | 'overdue';
  /** It is raised once for each of these. Triage has one for a case's whole life: the time of its report. */
  deadline: string;
  fires_at: string;
}

export function timersOf(state: CaseState, sla: SlaHours): AlertTimer[] {
  if (isClosed(state.status)) return [];
  const { due_at, created_at } = state;
  if (due_at === null) {
    return [{ kind: 'needs_triage', deadline: created_at, fires_at: justAfter(triageDueAt(state, sla)!) }];
  }
  return [
    { kind: 'due_soon', deadline: due_at, fires_at: dueSoonAt(state)! },
    { kind: 'overdue', deadline: due_at, fires_at: justAfter(due_at) },
  ];
}

/** A case gets its flag once the time has passed, and not at it. */
function justAfter(time: string): string {
  return addMilliseconds(time, 1).toISOString();
}
