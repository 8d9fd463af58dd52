import type { Actor } from '../access/permissions';
import { refusal, type Refusal } from '../messages/refusal';
import type { ActionOf, ActionType } from './action';
import type { NewEvent } from './event';
import type { FactsFor } from './facts';
import { dueAt } from './sla';
import type { CaseState } from './state';
import type { Status } from './status';

export interface RuleInput<Type extends ActionType> {
  state: CaseState;
  action: ActionOf<Type>;
  facts: FactsFor<Type>;
  actor: Actor;
}

type Rule<Type extends ActionType> = (input: RuleInput<Type>) => NewEvent[] | Refusal;

/** What each action records, once `decide` has checked the role, the version, the status and the text. */
export const ACTION_RULES: { [Type in ActionType]: Rule<Type> } = {
  take: ({ state, action, facts, actor }) => assignment(state, actor.id, action.text, facts.passedOver),
  assign: ({ state, action, facts }) =>
    facts.targetIsActiveStaff
      ? assignment(state, action.to, action.text, facts.passedOver)
      : refusal('invalid_assignee'),
  set_severity: rating,
  start: ({ state, action }) => [move(state, 'in_progress', action.text)],
  wait: ({ state, action }) => [move(state, 'waiting', action.text)],
  resolve: ({ state, action }) => [move(state, 'resolved', action.text)],
  reject: ({ state, action }) => [move(state, 'rejected', action.text)],
  reopen: ({ state, action, facts, actor }) => [
    { ...move(state, 'assigned', action.text), type: 'reopened' },
    ...(facts.assigneeIsActiveStaff ? [] : [assigned(state, actor.id, null)]),
  ],
  comment: ({ action }) => [{ type: 'comment', text: action.text }],
};

function assignment(state: CaseState, to: string, text: string | null, passedOver: number): NewEvent[] {
  if (to === state.assignee_id) return [];
  if (state.status !== 'new') return [assigned(state, to, text)];
  return [
    { ...assigned(state, to, text), details: { passed_over: passedOver } },
    move(state, 'assigned', null),
  ];
}

function rating({ state, action: { to, text }, facts }: RuleInput<'set_severity'>): NewEvent[] {
  if (to === state.severity) return [];
  const { sla, suggestedSeverity: suggested } = facts;
  const departs = state.severity === null && suggested !== null && suggested !== to;
  const deadlines = { from_due_at: state.due_at, to_due_at: dueAt(state.created_at, to, sla) };
  const details = departs ? { ...deadlines, suggested } : deadlines;
  return [{ type: 'severity_set', from_value: state.severity, to_value: to, text, details }];
}

function assigned(state: CaseState, to: string, text: string | null): NewEvent<'assigned'> {
  return { type: 'assigned', from_value: state.assignee_id, to_value: to, text };
}

function move(state: CaseState, to: Status, text: string | null): NewEvent<'status_changed'> {
  return { type: 'status_changed', from_value: state.status, to_value: to, text };
}
