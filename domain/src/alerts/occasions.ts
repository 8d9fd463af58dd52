import type { CaseEvent } from '../cases/event';
import { holdChange } from '../cases/hold';
import { applyEvent, initialState, type CaseState } from '../cases/state';
import { isClosed } from '../cases/status';
import type { AlertKind, Outcome } from './alert';

/** Something that people are to be told of. */
export interface Occasion {
  kind: AlertKind;
  /** The case as it was then, which decides who is told and which vehicle is named. */
  state: CaseState;
  /** Null for the clock. */
  actorId: string | null;
  at: string;
  outcome?: Outcome;
}

type Told = Pick<Occasion, 'kind' | 'outcome'> & Partial<Pick<Occasion, 'state'>>;

/** Most events are of these sorts, which alert nobody whatever came before. Their cases need not be replayed. */
export function isRoutine(event: CaseEvent): boolean {
  switch (event.type) {
    case 'created':
      return event.details.report.drivable;
    case 'assigned':
      return event.to_value === event.actor_id;
    case 'severity_set':
      return event.to_value !== 'critical';
    case 'status_changed':
      return !isClosed(event.to_value);
    default:
      return event.type === 'photo_added';
  }
}

/** The occasions among the wanted events of one case. The earlier events give the state in which each happened. */
export function occasionsIn(history: CaseEvent[], isWanted: (event: CaseEvent) => boolean): Occasion[] {
  const [first] = history;
  if (first?.type !== 'created') return [];
  let state = initialState(first);
  return history.flatMap((event) => {
    const before = state;
    if (event !== first) state = applyEvent(before, event);
    if (!isWanted(event)) return [];
    const told = [...ofHold(before, event), ...ofEvent(before, event, state)];
    return told.map((what) => ({ state, actorId: event.actor_id, at: event.created_at, ...what }));
  });
}

/** A hold that passes to a main case keeps the same vehicle off the road, so nobody is alerted. */
function ofHold(before: CaseState, event: CaseEvent): Told[] {
  const hold = holdChange(before, event);
  const isResolve = event.type === 'status_changed' && event.to_value === 'resolved';
  if (hold === 'placed') return [{ kind: 'off_road' }];
  if (hold === 'lifted' && !isResolve) return [{ kind: 'released', state: before }];
  if (hold === 'moved') return [{ kind: 'released', state: before }, { kind: 'off_road' }];
  return [];
}

function ofEvent(before: CaseState, event: CaseEvent, after: CaseState): Told[] {
  switch (event.type) {
    case 'severity_set':
      return before.status === 'new' && event.to_value === 'critical' ? [{ kind: 'critical' }] : [];
    case 'assigned':
    case 'comment':
      return [{ kind: event.type }];
    case 'status_changed':
    case 'main_case_changed': {
      if (event.to_value !== 'resolved' && event.to_value !== 'rejected') return [];
      const isMarkedDuplicate = !isClosed(before.status) && after.duplicate_of !== null;
      return [{ kind: 'closed', outcome: isMarkedDuplicate ? 'duplicate' : event.to_value }];
    }
    default:
      return after.handed_back && !before.handed_back ? [{ kind: 'needs_owner' }] : [];
  }
}
