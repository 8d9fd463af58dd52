import type { Actor } from '../access/permissions';
import { isBlankEvent, recordedErasures } from '../erasure/erased';
import type { CaseEvent, EventOf, FiledReport, NewEvent } from './event';
import { withSortedKeys } from './sorted-keys';
import { applyEvent, initialState, type CaseState } from './state';

/** SHA-256 of a text's UTF-8 bytes, in lower-case hex. */
export type Sha256 = (text: string) => string;

/** What a new event needs: its actor and time, and the functions that make its id and hash. */
export interface EventContext {
  actor: Actor;
  now: Date;
  newId: () => string;
  sha256: Sha256;
}

/** A case after a change, and the events to store with it. No events means that nothing changed. */
export interface Change {
  /** Null for a new case. */
  before: CaseState | null;
  state: CaseState;
  events: CaseEvent[];
}

type ChainEnd = Pick<CaseState, 'id' | 'org_id' | 'last_seq' | 'fingerprint'>;

export function openCase(orgId: string, report: FiledReport, context: EventContext): Change {
  const start = { id: context.newId(), org_id: orgId, last_seq: 0, fingerprint: '' };
  const event = chainEvent(start, { type: 'created', to_value: 'new', details: { report } }, context);
  return { before: null, state: initialState(event as EventOf<'created'>), events: [event] };
}

export function appendEvents(state: CaseState, newEvents: NewEvent[], context: EventContext): Change {
  const change: Change = { before: state, state, events: [] };
  for (const newEvent of newEvents) {
    const event = chainEvent(change.state, newEvent, context);
    change.events.push(event);
    change.state = applyEvent(change.state, event);
  }
  return change;
}

/**
 * The `seq` at which a case's events stop forming one chain, or null when they are sound. An erased event cannot
 * give its hash, and passes only if it is wholly blank and a later event records its erasure.
 */
export function firstBrokenLink(events: CaseEvent[], sha256: Sha256): number | null {
  const erased = recordedErasures(events);
  const broken = events.findIndex((event, place) => {
    if (event.seq !== place + 1) return true;
    if (erased.has(event.seq)) return !isBlankEvent(event);
    return event.hash !== eventHash(events[place - 1]?.hash ?? '', event, sha256);
  });
  return broken === -1 ? null : broken + 1;
}

function chainEvent(end: ChainEnd, newEvent: NewEvent, context: EventContext): CaseEvent {
  const content = {
    id: context.newId(),
    org_id: end.org_id,
    case_id: end.id,
    seq: end.last_seq + 1,
    type: newEvent.type,
    actor_id: context.actor.id,
    actor_role: context.actor.role,
    from_value: newEvent.from_value ?? null,
    to_value: newEvent.to_value ?? null,
    text: newEvent.text ?? null,
    details: newEvent.details ?? {},
    created_at: context.now.toISOString(),
  };
  return { ...content, hash: eventHash(end.fingerprint, content, context.sha256) } as CaseEvent;
}

/** The hashed form is published, and stored chains depend on it: these fields and their order never change. */
function eventHash(previousHash: string, event: Omit<CaseEvent, 'hash'>, sha256: Sha256): string {
  const content = {
    actor_id: event.actor_id,
    actor_role: event.actor_role,
    case_id: event.case_id,
    created_at: event.created_at,
    details: withSortedKeys(event.details),
    from_value: event.from_value,
    id: event.id,
    org_id: event.org_id,
    seq: event.seq,
    text: event.text,
    to_value: event.to_value,
    type: event.type,
  };
  return sha256(previousHash + JSON.stringify(content));
}
