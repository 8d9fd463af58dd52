import { can, canSeeCase } from '../access/permissions';
import { visibleLength } from '../input/text';
import { refusal, type Refusal } from '../messages/refusal';
import type { ActionOf, ActionType } from './action';
import { appendEvents, type Change, type EventContext } from './chain';
import { capacityRefusal } from './capacity';
import type { FactsFor } from './facts';
import { createNote, type CaseNote } from './note';
import { ACTION_RULES } from './rules';
import type { Effects } from './rules/rule';
import type { CaseState } from './state';
import { permissionFor, STATUS_TABLE, statusRefusal } from './status-table';

/** Whether the actor has sent this `client_id` before: for this very action, or for something else. */
export type ClientIdUse = 'unused' | 'retry' | 'reused';

export interface Command<Type extends ActionType> {
  action: ActionOf<Type>;
  facts: FactsFor<Type>;
  clientId?: ClientIdUse;
}

/** The change to the case itself, with what must be stored in the same transaction. */
export interface Accepted extends Change {
  others: Change[];
  note: CaseNote | null;
}

export type Decision = Accepted | { refusal: Refusal };

/** The one decision on every case action. The order of its checks is part of the API. */
export function decide<Type extends ActionType>(
  state: CaseState,
  { action, facts, clientId }: Command<Type>,
  context: EventContext,
): Decision {
  const { actor } = context;
  const type: Type = action.type;
  const isComment = type === 'comment';
  if (!canSeeCase(actor, state)) return { refusal: refusal('not_found') };
  if (!can(actor.role, isComment ? 'comment' : 'handle_cases')) return { refusal: refusal('forbidden') };
  if (clientId === 'retry') return accept(state, { events: [] }, context);
  if (clientId === 'reused') return { refusal: refusal('client_id_reused') };
  if (!isComment && action.expected_updated_at !== state.updated_at) return { refusal: refusal('stale') };
  if (!can(actor.role, permissionFor(type, state.status))) {
    return { refusal: refusal('forbidden', 'reassign_forbidden') };
  }
  const effects =
    statusRefusal(state, type, context.now) ??
    textRefusal(type, action.text ?? '') ??
    ACTION_RULES[type]({ state, action, facts, actor });
  if ('code' in effects) return { refusal: effects };
  const full = [{ state, events: effects.events }, ...(effects.others ?? [])]
    .map((written) => capacityRefusal(written.state, written.events))
    .find(Boolean);
  return full ? { refusal: full } : accept(state, effects, context);
}

/** Why this text is too short for this action, if it is. */
export function textRefusal(type: ActionType, text: string): Refusal | null {
  if (visibleLength(text) >= STATUS_TABLE[type].minText) return null;
  const message = type === 'comment' ? 'comment_required' : 'text_required';
  return { code: 'text_required', message, fields: { text: message } };
}

function accept(state: CaseState, { events, others = [], note }: Effects, context: EventContext): Accepted {
  return {
    ...appendEvents(state, events, context),
    others: others.map((other) => appendEvents(other.state, other.events, context)),
    note: note ? createNote(state, note, context) : null,
  };
}
