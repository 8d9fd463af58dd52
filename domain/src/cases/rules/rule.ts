import type { Actor } from '../../access/permissions';
import { visibleLength } from '../../input/text';
import type { Refusal } from '../../messages/refusal';
import type { ActionOf, ActionType } from '../action';
import type { NewEvent } from '../event';
import type { FactsFor } from '../facts';
import type { CaseState } from '../state';
import type { Status } from '../status';

export interface RuleInput<Type extends ActionType> {
  state: CaseState;
  action: ActionOf<Type>;
  facts: FactsFor<Type>;
  actor: Actor;
}

/** What an action records: on its own case, on other cases, and as an internal note. */
export interface Effects {
  events: NewEvent[];
  others?: { state: CaseState; events: NewEvent[] }[];
  note?: string | null;
}

export type Rule<Type extends ActionType> = (input: RuleInput<Type>) => Effects | Refusal;

export function statusChange(state: CaseState, to: Status, text: string | null): NewEvent<'status_changed'> {
  return { type: 'status_changed', from_value: state.status, to_value: to, text };
}

/** For an action that would change nothing. What was typed for it is still kept. */
export function onlyComment(text: string | null): Effects {
  return { events: text !== null && visibleLength(text) > 0 ? [{ type: 'comment', text }] : [] };
}
