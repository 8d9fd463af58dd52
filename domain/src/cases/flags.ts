import { isOverdue, triageCutoff, type SlaHours } from './sla';
import type { CaseState } from './state';
import { isClosed } from './status';

/** Once true, true for good. `applyEvent` raises them. */
export const LASTING_FLAGS = [
  'out_of_turn',
  'downgraded',
  'rejected_overdue',
  'resolved_unrated',
  'reopened',
  'self_handled',
] as const;
export type LastingFlag = (typeof LASTING_FLAGS)[number];

export const FLAGS = ['overdue', 'needs_triage', 'needs_owner', ...LASTING_FLAGS] as const;
export type Flag = (typeof FLAGS)[number];

type Flagged = Pick<
  CaseState,
  'status' | 'severity' | 'created_at' | 'due_at' | 'assignee_id' | 'lasting_flags'
>;

export function caseFlags(
  state: Flagged,
  { now, sla, assigneeIsActiveStaff }: { now: Date; sla: SlaHours; assigneeIsActiveStaff: boolean },
): Flag[] {
  if (isClosed(state.status)) return state.lasting_flags;
  const flags: Flag[] = [];
  if (isOverdue(state, now)) flags.push('overdue');
  if (state.severity === null && state.created_at < triageCutoff(sla, now)) flags.push('needs_triage');
  if (state.assignee_id !== null && !assigneeIsActiveStaff) flags.push('needs_owner');
  return [...flags, ...state.lasting_flags];
}
