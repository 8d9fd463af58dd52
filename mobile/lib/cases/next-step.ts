import {
  can,
  isClosed,
  likelyAction,
  type ActionType,
  type Actor,
  type FullCase,
} from '@vehicle-cases/domain';
import { casesPassedOver } from './action-form';

/** An action on this case, or going on to another: the next in the queue, or the one that stands before it. */
export type NextStep = ActionType | 'take_next' | 'take_first';

/** What the filled button does. `openedAtSeq` is where the case stood when its reader opened it. */
export function nextStep(item: FullCase, reader: Actor, openedAtSeq: number, now: Date): NextStep {
  if (can(reader.role, 'handle_cases') && isFinishedForReader(item, reader.id, openedAtSeq))
    return 'take_next';
  const likely = likelyAction(item, reader.role, now);
  const isOverseeing = can(reader.role, 'reassign') && item.assignee_id !== reader.id;
  if (isOverseeing && (likely === 'start' || likely === 'resolve')) {
    return item.flags.includes('needs_owner') ? 'assign' : 'comment';
  }
  return likely === 'take' && casesPassedOver(item) > 0 ? 'take_first' : likely;
}

/** They have just closed it or handed it back, or a colleague has just got to it first. */
function isFinishedForReader(item: FullCase, readerId: string, openedAtSeq: number): boolean {
  const since = item.events.filter(({ seq }) => seq > openedAtSeq);
  if (since.some(({ type, actor_id }) => type === 'handed_back' && actor_id === readerId)) return true;
  return isClosed(item.status)
    ? since.some(({ type, actor_id }) => type === 'status_changed' && actor_id === readerId)
    : item.assignee_id !== readerId &&
        since.some(({ type, actor_id }) => type === 'assigned' && actor_id !== readerId);
}
