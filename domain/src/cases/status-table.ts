import { addHours } from 'date-fns/addHours';
import { can, type Actor, type Permission, type Role } from '../access/permissions';
import type { MessageKey } from '../messages/messages';
import { refusal, type Refusal } from '../messages/refusal';
import type { ActionType } from './action';
import type { CaseState } from './state';
import { CLOSED_STATUSES, isClosed, OPEN_STATUSES, STATUSES, type Status } from './status';

const REOPEN_WINDOW_HOURS = 14 * 24;

interface ActionRule {
  from: readonly Status[];
  /** The least text that the action needs, in code points. */
  minText: number;
}

export const STATUS_TABLE: Record<ActionType, ActionRule> = {
  take: { from: ['new'], minText: 0 },
  assign: { from: OPEN_STATUSES, minText: 0 },
  set_severity: { from: OPEN_STATUSES, minText: 0 },
  start: { from: ['assigned', 'waiting'], minText: 0 },
  wait: { from: ['in_progress'], minText: 0 },
  resolve: { from: ['assigned', 'in_progress', 'waiting'], minText: 5 },
  reject: { from: ['new', 'assigned'], minText: 5 },
  reopen: { from: CLOSED_STATUSES, minText: 0 },
  comment: { from: STATUSES, minText: 1 },
  set_off_road: { from: STATUSES, minText: 5 },
  correct: { from: OPEN_STATUSES, minText: 5 },
  duplicate: { from: ['new', 'assigned'], minText: 0 },
  hand_back: { from: ['assigned', 'in_progress', 'waiting'], minText: 5 },
};

export const ACTION_TYPES = Object.keys(STATUS_TABLE) as ActionType[];

export type StatusFields = Pick<CaseState, 'status' | 'severity' | 'closed_at'>;

export function permissionFor(type: ActionType, status: Status): Permission {
  if (type === 'comment') return 'comment';
  return type === 'assign' && status !== 'new' && !isClosed(status) ? 'reassign' : 'handle_cases';
}

/** Why the case, as it stands, does not allow this action, whoever asks. */
export function statusRefusal(state: StatusFields, type: ActionType, now: Date): Refusal | null {
  const { status, severity } = state;
  if (type === 'start' && status === 'new' && severity === null) {
    return refusal('severity_required', 'severity_and_owner_required');
  }
  if (!STATUS_TABLE[type].from.includes(status))
    return refusal('invalid_transition', whatToDoInstead(type, status));
  if (type === 'start' && severity === null) return refusal('severity_required');
  const deadline = reopenDeadline(state);
  return type === 'reopen' && deadline !== null && now > deadline ? refusal('reopen_expired') : null;
}

/** The last moment at which a closed case can be reopened. */
export function reopenDeadline({ closed_at }: Pick<StatusFields, 'closed_at'>): Date | null {
  return closed_at === null ? null : addHours(closed_at, REOPEN_WINDOW_HOURS);
}

/** The buttons to show. Start work also shows before it can succeed, since its refusal says what is missing. */
export function offeredActions(
  state: StatusFields & Pick<CaseState, 'assignee_id' | 'off_road_since'>,
  actor: Actor,
  now: Date,
): ActionType[] {
  const applies: Partial<Record<ActionType, boolean>> = {
    hand_back: state.assignee_id === actor.id,
    set_off_road: !isClosed(state.status) || state.off_road_since !== null,
  };
  return ACTION_TYPES.filter((type) => (applies[type] ?? true) && statusOffers(state, type, actor.role, now));
}

function statusOffers(state: StatusFields, type: ActionType, role: Role, now: Date): boolean {
  const startsEarly = type === 'start' && (state.status === 'new' || state.status === 'assigned');
  return (
    can(role, permissionFor(type, state.status)) && (startsEarly || statusRefusal(state, type, now) === null)
  );
}

const USUAL_STEP: Record<Status, ActionType> = {
  new: 'take',
  assigned: 'start',
  in_progress: 'resolve',
  waiting: 'start',
  resolved: 'reopen',
  rejected: 'reopen',
};

/** The step that most often comes next: rate, take, start, resolve. */
export function likelyAction(state: StatusFields, role: Role, now: Date): ActionType {
  const rating: ActionType[] = state.severity === null ? ['set_severity'] : [];
  return (
    [...rating, USUAL_STEP[state.status]].find((type) => statusOffers(state, type, role, now)) ?? 'comment'
  );
}

function whatToDoInstead(type: ActionType, status: Status): MessageKey {
  if (isClosed(status)) return 'reopen_first';
  if (type === 'reopen') return 'not_closed';
  if (status === 'new') return 'take_first';
  if (type === 'take') return 'already_taken';
  if (type === 'reject') return 'resolve_instead';
  if (type === 'duplicate') return 'duplicate_after_start';
  if (type === 'start') return 'already_started';
  return status === 'waiting' ? 'already_waiting' : 'start_first';
}
