import canonicalize from 'canonicalize';
import type { Actor } from '../access/permissions';
import type { CaseEvent, FiledReport, Happening } from './event';
import { applyEvent, initialState, type CaseState } from './state';

/** SHA-256 of a text's UTF-8 bytes, in lower-case hex. */
export type Sha256 = (text: string) => string;

/** Who writes to the record, when, and with what. */
export interface Pen {
  actor: Actor;
  now: Date;
  newId: () => string;
  sha256: Sha256;
}

/** A case after a change, and the events to store with it. No events means that nothing changed. */
export interface Change {
  state: CaseState;
  events: CaseEvent[];
}

/** The hashed form is published, and stored chains depend on it: this list never changes. */
const HASHED_FIELDS = [
  'id',
  'org_id',
  'case_id',
  'seq',
  'type',
  'actor_id',
  'actor_role',
  'from_value',
  'to_value',
  'text',
  'details',
  'created_at',
] as const;

type ChainEnd = Pick<CaseState, 'id' | 'org_id' | 'last_seq' | 'fingerprint'>;

export function openCase(orgId: string, report: FiledReport, pen: Pen): Change {
  const start = { id: pen.newId(), org_id: orgId, last_seq: 0, fingerprint: '' };
  const created = seal(start, { type: 'created', to_value: 'new', details: { report } }, pen);
  return { state: initialState(created, report), events: [created] };
}

export function record(state: CaseState, happenings: Happening[], pen: Pen): Change {
  const change: Change = { state, events: [] };
  for (const happening of happenings) {
    const event = seal(change.state, happening, pen);
    change.events.push(event);
    change.state = applyEvent(change.state, event);
  }
  return change;
}

/** The `seq` at which a case's events stop forming one chain, or null when they are sound. */
export function firstBrokenLink(events: CaseEvent[], sha256: Sha256): number | null {
  const broken = events.findIndex(
    (event, place) =>
      event.seq !== place + 1 || event.hash !== eventHash(events[place - 1]?.hash ?? '', event, sha256),
  );
  return broken === -1 ? null : broken + 1;
}

function seal(end: ChainEnd, happening: Happening, pen: Pen): CaseEvent {
  const content = {
    id: pen.newId(),
    org_id: end.org_id,
    case_id: end.id,
    seq: end.last_seq + 1,
    type: happening.type,
    actor_id: pen.actor.id,
    actor_role: pen.actor.role,
    from_value: happening.from_value ?? null,
    to_value: happening.to_value ?? null,
    text: happening.text ?? null,
    details: happening.details ?? {},
    created_at: pen.now.toISOString(),
  };
  return { ...content, hash: eventHash(end.fingerprint, content, pen.sha256) };
}

function eventHash(previousHash: string, event: Omit<CaseEvent, 'hash'>, sha256: Sha256): string {
  const content = Object.fromEntries(HASHED_FIELDS.map((field) => [field, event[field]]));
  return sha256(previousHash + canonicalize(content));
}
