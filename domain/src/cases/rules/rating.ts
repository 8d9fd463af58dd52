import type { EventOf } from '../event';
import { flagOfRating } from '../flags';
import { onlyComment, type Rule } from './rule';

export const setSeverity: Rule<'set_severity'> = ({ state, action: { to, text }, facts }) => {
  if (to === state.severity) return onlyComment(text);
  const { suggestedSeverity: suggested, movedPast } = facts;
  const { due_at, ...earlierTimes } = facts.deadline!;
  const details: EventOf<'severity_set'>['details'] = {
    from_due_at: state.due_at,
    to_due_at: due_at,
    ...earlierTimes,
  };
  if (state.severity === null && suggested !== null && suggested !== to) details.suggested = suggested;
  // `downgraded` follows from the event itself, so it is not named.
  const flag = flagOfRating({ severity: state.severity, suggested_severity: suggested }, to);
  if (flag === 'under_rated') details.flags = [flag];
  if (state.status === 'new' && movedPast > 0 && to !== suggested) details.promoted_past = movedPast;
  return { events: [{ type: 'severity_set', from_value: state.severity, to_value: to, text, details }] };
};
