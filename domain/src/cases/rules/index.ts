import { refusal } from '../../messages/refusal';
import type { ActionType } from '../action';
import { isClosed } from '../status';
import { assign, handBack, take } from './assignment';
import { markDuplicate, reject, reopen, resolve } from './closing';
import { correct } from './correction';
import { setSeverity } from './rating';
import { onlyComment, statusChange, type Rule } from './rule';

const setOffRoad: Rule<'set_off_road'> = ({ state, action: { off_road, text } }) => {
  if (off_road && isClosed(state.status)) return refusal('invalid_transition', 'reopen_first');
  if (off_road === (state.off_road_since !== null)) return onlyComment(text);
  if (off_road) return { events: [{ type: 'off_road_set', text, details: { hold: 'placed' } }] };
  return {
    events: [{ type: 'off_road_set', text, details: { hold: 'lifted', flags: ['released_unrepaired'] } }],
  };
};

/** What each action records, once `decide` has checked the role, the version, the status and the text. */
export const ACTION_RULES: { [Type in ActionType]: Rule<Type> } = {
  take,
  assign,
  set_severity: setSeverity,
  start: ({ state, action }) => ({ events: [statusChange(state, 'in_progress', action.text)] }),
  wait: ({ state, action: { text, until } }) => ({
    events: [{ ...statusChange(state, 'waiting', text), details: until ? { until } : {} }],
  }),
  resolve,
  reject,
  reopen,
  comment: ({ action }) => onlyComment(action.text),
  set_off_road: setOffRoad,
  correct,
  duplicate: markDuplicate,
  hand_back: handBack,
};
