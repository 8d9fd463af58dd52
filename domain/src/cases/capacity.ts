import { refusal, type Refusal } from '../messages/refusal';
import type { NewEvent } from './event';
import type { CaseState } from './state';
import { isClosed } from './status';

/** A case is sent whole, so these bound its size. */
export const COMMENTS_END_AT_EVENTS = 500;
export const FULL_AT_EVENTS = 1000;

/** Why the case has no room for these events, if it has none. */
export function capacityRefusal(
  { last_seq }: Pick<CaseState, 'last_seq'>,
  events: NewEvent[],
): Refusal | null {
  if (last_seq >= FULL_AT_EVENTS && !events.every(fitsFullCase)) return refusal('case_full');
  const comments = events.some(({ type }) => type === 'comment');
  return comments && last_seq >= COMMENTS_END_AT_EVENTS ? refusal('case_full', 'comments_full') : null;
}

/** A full case can still be closed and release its vehicle, and never blocks what is done to its main case. */
function fitsFullCase(event: NewEvent): boolean {
  if (event.type === 'status_changed') return isClosed(event.to_value);
  if (event.type === 'off_road_set') return event.details.hold === 'lifted';
  return event.type === 'main_case_changed' || event.type === 'duplicate_moved';
}
