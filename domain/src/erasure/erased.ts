// What erasing leaves behind. These forms are published, and checks of stored records depend on them.
import canonicalize from 'canonicalize';
import { eventsOfType, type CaseEvent } from '../cases/event';
import { BLANKABLE_VALUES, type StoredLogEntry } from '../ledger/entry';

export const ERASED_TEXT = '[erased]';
export const FORMER_MEMBER = 'Former member';
/** An event's random id would let someone confirm a guess at its content against its hash, so it goes too. */
export const ERASED_ID = '00000000-0000-0000-0000-000000000000';
export const ERASED_REPORT = { description: ERASED_TEXT, location_text: null, lat: null, lng: null };

export function isErased({ id }: Pick<CaseEvent, 'id'>): boolean {
  return id === ERASED_ID;
}

export function blankEvent(event: CaseEvent): CaseEvent {
  const blank = { id: ERASED_ID, text: null };
  if (event.type === 'created') {
    const report = { ...event.details.report, ...ERASED_REPORT };
    return { ...event, ...blank, details: { ...event.details, report } };
  }
  if (event.type === 'photo_added') {
    const photo = { ...event.details.photo, sha256: '' };
    return { ...event, ...blank, details: { ...event.details, photo } };
  }
  return { ...event, ...blank, text: ERASED_TEXT };
}

/** The `seq` of each event that a later event, by an admin, says was erased. */
export function recordedErasures(events: CaseEvent[]): Set<number> {
  const lawful = eventsOfType(events, 'erased').filter(
    ({ seq, actor_role, details }) => actor_role === 'admin' && details.seq < seq,
  );
  return new Set(lawful.map(({ details }) => details.seq));
}

export function isBlankEvent(event: CaseEvent): boolean {
  return canonicalize(event) === canonicalize(blankEvent(event));
}

/** An erased event's hash cannot be recomputed, so only a checkpoint vouches for the events up to this one. */
export function lastErasedSeq(events: Pick<CaseEvent, 'id' | 'seq'>[]): number | null {
  return events.filter(isErased).at(-1)?.seq ?? null;
}

interface ErasableNote {
  id: string;
  text: string;
  author_role: string;
  erased: boolean;
  erases: string | null;
}

/** A note that is blank with no entry that records it, or that has text although one does. */
export function firstForgedNoteErasure<Note extends ErasableNote>(notes: Note[]): Note | undefined {
  const recorded = new Set(notes.filter((note) => note.author_role === 'admin').map(({ erases }) => erases));
  return notes.find(({ id, text, erased }) => (recorded.has(id) ? !erased || text !== ERASED_TEXT : erased));
}

type LogWords = Pick<StoredLogEntry, 'subject' | 'subject_name' | 'before' | 'after'>;

/** The fields of an admin-log entry that can name a person, with the person taken out. */
export function blankLogEntry({ subject, subject_name, before, after }: LogWords): LogWords {
  return {
    subject,
    subject_name: subject === 'member' ? FORMER_MEMBER : subject_name,
    before: blankValues(before),
    after: blankValues(after),
  };
}

function blankValues(values: LogWords['after']): LogWords['after'] {
  if (!values) return null;
  const blanks = BLANKABLE_VALUES.filter((name) => name in values).map((name) => [name, ERASED_TEXT]);
  return { ...values, ...Object.fromEntries(blanks) };
}
