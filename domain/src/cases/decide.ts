import { can, canSeeCase } from '../access/permissions';
import { textLength } from '../input/fields';
import { refusal, type Refusal } from '../messages/refusal';
import type { CaseAction } from './action';
import { record, type Change, type Pen } from './chain';
import type { Happening } from './event';
import type { Severity } from './severity';
import { dueAt, type SlaHours } from './sla';
import type { CaseState } from './state';
import type { Status } from './status';
import { permissionFor, STATUS_TABLE, statusRefusal } from './status-table';

/** What the rules need to know beyond the case itself, read under the same lock as the case. */
export interface Circumstances {
  sla: SlaHours;
  suggestedSeverity: Severity | null;
  /** Whether the actor has sent this `client_id` before: for this very action, or for something else. */
  clientId: 'unused' | 'retry' | 'reused';
  /** How many cases a take or first assign would pass over. */
  passedOver: number;
  assigneeIsActiveStaff: boolean;
  /** About the member that an assign names. */
  targetIsActiveStaff: boolean;
}

export type Decision = Change | { refusal: Refusal };

/** The one decision on every case action. The order of its checks is part of the API. */
export function decide(
  state: CaseState,
  action: CaseAction,
  circumstances: Circumstances,
  pen: Pen,
): Decision {
  const { actor } = pen;
  const isComment = action.type === 'comment';
  if (!canSeeCase(actor, state)) return { refusal: refusal('not_found') };
  if (!can(actor.role, isComment ? 'comment' : 'handle_cases')) return { refusal: refusal('forbidden') };
  if (circumstances.clientId === 'retry') return { state, events: [] };
  if (circumstances.clientId === 'reused') return { refusal: refusal('client_id_reused') };
  if (!isComment && action.expected_updated_at !== state.updated_at) return { refusal: refusal('stale') };
  if (!can(actor.role, permissionFor(action.type, state.status))) {
    return { refusal: refusal('forbidden', 'reassign_forbidden') };
  }
  const broken = statusRefusal(state, action.type, pen.now) ?? contentRefusal(action, circumstances);
  return broken
    ? { refusal: broken }
    : record(state, happenings(state, action, circumstances, actor.id), pen);
}

/** Why this text is too short for this action, if it is. */
export function textRefusal(type: CaseAction['type'], text: string): Refusal | null {
  if (textLength(text) >= STATUS_TABLE[type].minText) return null;
  const message = type === 'comment' ? 'comment_required' : 'text_required';
  return { code: 'text_required', message, fields: { text: message } };
}

function contentRefusal(action: CaseAction, { targetIsActiveStaff }: Circumstances): Refusal | null {
  if (action.type === 'assign' && !targetIsActiveStaff) return refusal('invalid_assignee');
  return textRefusal(action.type, action.text ?? '');
}

function happenings(
  state: CaseState,
  action: CaseAction,
  circumstances: Circumstances,
  actorId: string,
): Happening[] {
  const { text } = action;
  switch (action.type) {
    case 'take':
      return assignment(state, actorId, text, circumstances);
    case 'assign':
      return assignment(state, action.to, text, circumstances);
    case 'set_severity':
      return rating(state, action.to, text, circumstances);
    case 'start':
      return [move(state, 'in_progress', text)];
    case 'wait':
      return [move(state, 'waiting', text)];
    case 'resolve':
      return [move(state, 'resolved', text)];
    case 'reject':
      return [move(state, 'rejected', text)];
    case 'reopen': {
      const reopened: Happening = { ...move(state, 'assigned', text), type: 'reopened' };
      return circumstances.assigneeIsActiveStaff ? [reopened] : [reopened, handOver(state, actorId, null)];
    }
    case 'comment':
      return [{ type: 'comment', text }];
  }
}

function assignment(
  state: CaseState,
  to: string,
  text: string | null,
  { passedOver }: Circumstances,
): Happening[] {
  if (to === state.assignee_id) return [];
  if (state.status !== 'new') return [handOver(state, to, text)];
  return [
    { ...handOver(state, to, text), details: { passed_over: passedOver } },
    move(state, 'assigned', null),
  ];
}

function rating(
  state: CaseState,
  to: Severity,
  text: string | null,
  circumstances: Circumstances,
): Happening[] {
  if (to === state.severity) return [];
  const { sla, suggestedSeverity: suggested } = circumstances;
  const departs = state.severity === null && suggested !== null && suggested !== to;
  const deadlines = { from_due_at: state.due_at, to_due_at: dueAt(state.created_at, to, sla) };
  const details = departs ? { ...deadlines, suggested } : deadlines;
  return [{ type: 'severity_set', from_value: state.severity, to_value: to, text, details }];
}

function handOver(state: CaseState, to: string, text: string | null): Happening {
  return { type: 'assigned', from_value: state.assignee_id, to_value: to, text };
}

function move(state: CaseState, to: Status, text: string | null): Happening {
  return { type: 'status_changed', from_value: state.status, to_value: to, text };
}
