import { fieldRefusal } from '../../messages/refusal';
import type { EventDetails, EventOf, NewEvent } from '../event';
import { earliestHold } from '../hold';
import type { CaseState } from '../state';
import { isClosed } from '../status';
import { assignedEvent, KEY_AS_ASSIGNEE, queueRefusal } from './assignment';
import { statusChange, type Effects, type Rule } from './rule';

/** The reason on a duplicate for which none was typed. */
export const DUPLICATE_REASON = 'Already reported';

export const resolve: Rule<'resolve'> = ({ state, action, facts }) => {
  const details = holdAtClosing(state, action.off_road ?? false);
  const events = [{ ...statusChange(state, 'resolved', action.text), details }];
  return { events, others: tellDuplicates(facts.duplicates, 'resolved') };
};

export const reject: Rule<'reject'> = ({ state, action, facts }) => {
  const details = holdAtClosing(state, action.off_road ?? state.off_road_since !== null);
  if (details.hold === 'lifted') details.flags = ['released_unrepaired'];
  const events = [{ ...statusChange(state, 'rejected', action.text), details }];
  return { events, others: tellDuplicates(facts.duplicates, 'rejected') };
};

export const reopen: Rule<'reopen'> = ({ state, action, facts, actor }) => {
  const holds = holdsAfterReopening(state, action.off_road);
  const details: EventDetails = {};
  if (holds) details.hold = state.off_road_since ? 'kept' : 'placed';
  else if (state.hold_restorable) details.hold = 'not_restored';
  const events: NewEvent[] = [{ ...statusChange(state, 'assigned', action.text), type: 'reopened', details }];
  if (!facts.assigneeIsActiveStaff) {
    if (actor.is_key) return KEY_AS_ASSIGNEE;
    const promoted_by = holds ? null : state.promoted_by;
    events.push(assignedEvent({ ...state, promoted_by }, actor.id, actor.id, facts.passedOver));
  }
  return queueRefusal(action, facts) ?? { events, others: tellDuplicates(facts.duplicates, 'reopened') };
};

/** A hold that closing kept is lifted only by `set_off_road`, which asks for a reason. */
export function holdsAfterReopening(
  state: Pick<CaseState, 'off_road_since' | 'hold_restorable'>,
  asked: boolean | undefined,
): boolean {
  return state.off_road_since !== null || (asked ?? state.hold_restorable);
}

/** The main case's event names no duplicate, since its reporter reads it. */
export const markDuplicate: Rule<'duplicate'> = ({ state, action, facts: { mainCase, duplicates } }) => {
  if (!mainCase || mainCase.id === state.id || isClosed(mainCase.status)) {
    return fieldRefusal({ to: 'bad_main_case' });
  }
  const off_road_since = state.off_road_since && earliestHold([state, mainCase]);
  const rejected: NewEvent = {
    ...statusChange(state, 'rejected', action.text ?? DUPLICATE_REASON),
    details: { duplicate_of: mainCase.id, ...(off_road_since && { hold: 'passed' }) },
  };
  const added: NewEvent = {
    type: 'duplicate_added',
    details: off_road_since ? { hold: 'received', off_road_since } : {},
  };
  const moved: NewEvent = { type: 'duplicate_moved', from_value: state.id, to_value: mainCase.id };
  return {
    events: [rejected],
    others: [
      { state: mainCase, events: [added] },
      ...duplicates.map((other) => ({ state: other, events: [moved] })),
    ],
  };
};

/** Asking for the vehicle to stay off the road stops it, also if this case did not hold it before. */
function holdAtClosing({ off_road_since }: CaseState, staysOffRoad: boolean): EventDetails {
  if (off_road_since) return { hold: staysOffRoad ? 'kept' : 'lifted' };
  return staysOffRoad ? { hold: 'placed' } : {};
}

function tellDuplicates(
  duplicates: CaseState[],
  to_value: EventOf<'main_case_changed'>['to_value'],
): Effects['others'] {
  return duplicates.map((state) => ({ state, events: [{ type: 'main_case_changed', to_value }] }));
}
