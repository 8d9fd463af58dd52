import type { CaseEvent } from './event';
import { isLowerSeverity, type Severity } from './severity';
import { halfTimeAt, isOverdue, triageDueAt } from './sla';
import type { SlaHours } from './sla-settings';
import type { CaseState } from './state';
import { isClosed } from './status';

/** Once raised, raised for good. The action that raises a new one names it in its event's `details.flags`. */
export const LASTING_FLAGS = [
  'out_of_turn',
  'downgraded',
  'rejected_overdue',
  'resolved_unrated',
  'reopened',
  'self_handled',
  'released_unrepaired',
  'transferred',
  'under_rated',
  'self_promoted',
] as const;
export type LastingFlag = (typeof LASTING_FLAGS)[number];

/** True of an open case as it is now. */
export const CURRENT_FLAGS = ['overdue', 'needs_triage', 'needs_owner', 'stalled'] as const;
export type CurrentFlag = (typeof CURRENT_FLAGS)[number];

export const FLAGS = [...CURRENT_FLAGS, ...LASTING_FLAGS] as const;
export type Flag = (typeof FLAGS)[number];

type Flagged = Pick<
  CaseState,
  | 'status'
  | 'severity'
  | 'created_at'
  | 'due_at'
  | 'half_time_at'
  | 'assignee_id'
  | 'lasting_flags'
  | 'off_road_since'
  | 'handed_back'
  | 'waiting_until'
>;

interface FlagContext {
  now: Date;
  /** The date in the organisation's zone. */
  today: string;
  sla: SlaHours;
  assigneeIsActiveStaff: boolean;
}

const HAS_FLAG: Record<CurrentFlag, (state: Flagged, context: FlagContext) => boolean> = {
  overdue: (state, { now }) => isOverdue(state, now),
  needs_triage: (state, { sla, now }) => hasPassed(triageDueAt(state, sla), now),
  needs_owner: (state, { assigneeIsActiveStaff }) =>
    state.handed_back || (state.assignee_id !== null && !assigneeIsActiveStaff),
  stalled: (state, { now, today }) =>
    state.status === 'assigned' ? hasPassed(halfTimeAt(state), now) : (state.waiting_until ?? today) < today,
};

function hasPassed(time: string | null, now: Date): boolean {
  return time !== null && Date.parse(time) < now.getTime();
}

/** Whether it raises `self_promoted` for this member to be the case's first assignee by their own doing. */
export function isSelfPromotion(
  state: Pick<CaseState, 'promoted_by' | 'off_road_since'>,
  memberId: string,
): boolean {
  return state.promoted_by === memberId && state.off_road_since === null;
}

/** The flag that this rating raises. The suggestion counts only for a case's first rating. */
export function flagOfRating(
  { severity, suggested_severity }: Record<'severity' | 'suggested_severity', Severity | null>,
  to: Severity,
): 'downgraded' | 'under_rated' | null {
  if (!isLowerSeverity(to, severity ?? suggested_severity)) return null;
  return severity ? 'downgraded' : 'under_rated';
}

export function isLasting(flag: Flag): flag is LastingFlag {
  return LASTING_FLAGS.some((lasting) => lasting === flag);
}

export function caseFlags(state: Flagged, context: FlagContext): Flag[] {
  if (isClosed(state.status)) return state.lasting_flags;
  return [...CURRENT_FLAGS.filter((flag) => HAS_FLAG[flag](state, context)), ...state.lasting_flags];
}

/** The lasting flags that an event raises on a case that was in this state. */
export function flagsRaisedBy(state: CaseState, event: CaseEvent): LastingFlag[] {
  const implied = Object.entries(impliedFlags(state, event)).filter(([, raised]) => raised);
  return [...implied.map(([flag]) => flag as LastingFlag), ...(event.details.flags ?? [])];
}

/** These follow from an event without being named in it. Stored rows depend on that, so this never changes. */
function impliedFlags(state: CaseState, event: CaseEvent): Partial<Record<LastingFlag, boolean>> {
  const movedTo = event.type === 'status_changed' ? event.to_value : null;
  return {
    out_of_turn: 'passed_over' in event.details && Boolean(event.details.passed_over),
    downgraded: event.type === 'severity_set' && isLowerSeverity(event.to_value, state.severity),
    rejected_overdue: movedTo === 'rejected' && state.due_at !== null && event.created_at > state.due_at,
    resolved_unrated: movedTo === 'resolved' && state.severity === null,
    reopened: event.type === 'reopened',
    self_handled: movedTo !== null && isClosed(movedTo) && event.actor_id === state.reporter_id,
  };
}
