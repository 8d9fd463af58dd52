import { refusal, type Refusal } from '../../messages/refusal';
import type { NewEvent } from '../event';
import { isSelfPromotion } from '../flags';
import type { CaseState } from '../state';
import { onlyComment, statusChange, type Effects, type Rule, type RuleInput } from './rule';

export const KEY_AS_ASSIGNEE = refusal('invalid_assignee', 'key_as_assignee');

export const take: Rule<'take'> = (input) =>
  input.actor.is_key ? KEY_AS_ASSIGNEE : assignTo(input.actor.id, input);

export const assign: Rule<'assign'> = (input) =>
  input.facts.targetIsActiveStaff ? assignTo(input.action.to, input) : refusal('invalid_assignee');

/** The text is for staff, so it goes in a note and not on the event, which the reporter sees. */
export const handBack: Rule<'hand_back'> = ({ state, action, actor }) =>
  state.assignee_id === actor.id
    ? { events: [{ type: 'handed_back' }], note: action.text }
    : refusal('forbidden', 'not_your_case');

function assignTo(to: string, input: RuleInput<'take'> | RuleInput<'assign'>): Effects | Refusal {
  const { state, action, facts, actor } = input;
  if (to === state.assignee_id) return onlyComment(action.text);
  const event = { ...assignedEvent(state, to, actor.id, facts.passedOver), text: action.text };
  if (state.status !== 'new') return { events: [event] };
  return queueRefusal(action, facts) ?? { events: [event, statusChange(state, 'assigned', null)] };
}

/** Refuses an action that would pass over more cases than its sender was told. */
export function queueRefusal(
  { expected_passed_over = Infinity }: { expected_passed_over?: number },
  { passedOver }: { passedOver: number },
): Refusal | null {
  return passedOver > expected_passed_over ? refusal('queue_changed') : null;
}

/** A case's first assignee takes it out of the queue, so that event says how it got there. */
export function assignedEvent(
  state: CaseState,
  to: string,
  actorId: string,
  passedOver: number,
): NewEvent<'assigned'> {
  const event = { type: 'assigned', from_value: state.assignee_id, to_value: to } as const;
  if (state.assignee_id !== null) return event;
  const selfPromoted = to === actorId && isSelfPromotion(state, actorId);
  return {
    ...event,
    details: { passed_over: passedOver, ...(selfPromoted && { flags: ['self_promoted'] }) },
  };
}
