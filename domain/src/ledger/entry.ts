// These forms are published, and stored ledgers and printed checkpoints depend on them: they never change.
import canonicalize from 'canonicalize';
import type { AdminLogEntry } from '../access/admin-log';
import type { Sha256 } from '../cases/chain';
import type { CaseEvent } from '../cases/event';
import type { CaseNote } from '../cases/note';
import { withSortedKeys } from '../cases/sorted-keys';

/** What an erasure may take from an event, besides its `id` and `text`. */
export const ERASABLE_DETAILS = {
  report: ['description', 'location_text', 'lat', 'lng'],
  photo: ['sha256'],
} as const;

/** What may be blanked in an admin-log entry's `before` and `after`, besides a member's `subject_name`. */
export const BLANKABLE_VALUES = ['display_name', 'email'] as const;

/**
 * A whole entry has a random `salt`, and its hash is computed. Erasing stores that hash and drops the salt,
 * so that the hash can confirm no guess at what was erased. An event's `id` does the same job.
 */
export interface Salted {
  salt: string | null;
  hash: string | null;
}

/** `erases` is set on the entry that records the erasure of another note. Its text is the reason. */
export type StoredNote = CaseNote & Salted & { erases: string | null };

export type StoredLogEntry = Pick<
  AdminLogEntry,
  'id' | 'actor_id' | 'subject' | 'subject_name' | 'action' | 'before' | 'after' | 'created_at'
> &
  Salted & { org_id: string; seq: number; subject_id: string | null };

/** A name that something has had. `since` is null for the earliest that is known. */
export interface StoredName extends Salted {
  id: string;
  org_id: string;
  subject: 'member' | 'vehicle' | 'depot' | 'category';
  subject_id: string;
  seq: number;
  name: string;
  since: string | null;
}

export interface EntryRows {
  event: CaseEvent;
  note: StoredNote;
  admin_log: StoredLogEntry;
  name: StoredName;
}
export type EntryKind = keyof EntryRows;
export type SaltedKind = Exclude<EntryKind, 'event'>;

/** The fields of an entry's hash, and those of them that are never erased. */
interface SaltedForm<Row> {
  hashed: (keyof Row & string)[];
  pinned(fields: Row): object;
}

const SALTED_FORMS: { [Kind in SaltedKind]: SaltedForm<EntryRows[Kind]> } = {
  note: {
    hashed: ['id', 'org_id', 'case_id', 'author_id', 'author_role', 'erases', 'text', 'created_at'],
    pinned: (note) => without(note, ['text']),
  },
  admin_log: {
    hashed: [
      'id',
      'org_id',
      'seq',
      'actor_id',
      'subject',
      'subject_id',
      'subject_name',
      'action',
      'before',
      'after',
      'created_at',
    ],
    pinned: (entry) => ({
      ...without(entry, entry.subject === 'member' ? ['subject_name'] : []),
      before: entry.before && without(entry.before, BLANKABLE_VALUES),
      after: entry.after && without(entry.after, BLANKABLE_VALUES),
    }),
  },
  name: {
    hashed: ['id', 'org_id', 'seq', 'subject', 'subject_id', 'name', 'since'],
    pinned: (name) => without(name, name.subject === 'member' ? ['name'] : []),
  },
};

export const SALTED_KINDS = Object.keys(SALTED_FORMS) as SaltedKind[];

/** Computed while the entry has its salt. Store it in `hash` when the entry is erased or blanked. */
export function saltedHash<Kind extends SaltedKind>(
  kind: Kind,
  row: EntryRows[Kind],
  sha256: Sha256,
): string {
  if (row.salt === null) return row.hash ?? '';
  return sha256(canonicalize({ ...hashedFields(kind, row), salt: row.salt })!);
}

/** The text of a leaf: the entry's kind, its hash, and its fields that are never erased. Erasing leaves it as it is. */
export function saltedLeaf<Kind extends SaltedKind>(
  kind: Kind,
  row: EntryRows[Kind],
  sha256: Sha256,
): string {
  const pinned = SALTED_FORMS[kind].pinned(hashedFields(kind, row));
  return canonicalize({ ...pinned, kind, hash: saltedHash(kind, row, sha256) })!;
}

/** As `saltedLeaf`, for an event. The keys are in RFC 8785's order. */
export function eventLeaf(event: CaseEvent): string {
  return JSON.stringify({
    actor_id: event.actor_id,
    actor_role: event.actor_role,
    case_id: event.case_id,
    created_at: event.created_at,
    details: withSortedKeys(pinnedDetails(event)),
    from_value: event.from_value,
    hash: event.hash,
    kind: 'event',
    org_id: event.org_id,
    seq: event.seq,
    to_value: event.to_value,
    type: event.type,
  });
}

function pinnedDetails({ details }: CaseEvent): object {
  if ('report' in details) return { ...details, report: without(details.report, ERASABLE_DETAILS.report) };
  if ('photo' in details) return { ...details, photo: without(details.photo, ERASABLE_DETAILS.photo) };
  return details;
}

function hashedFields<Kind extends SaltedKind>(kind: Kind, row: EntryRows[Kind]): EntryRows[Kind] {
  const fields = SALTED_FORMS[kind].hashed.map((field) => [field, row[field]]);
  return Object.fromEntries(fields) as EntryRows[Kind];
}

function without(fields: object | null, names: readonly string[]): object {
  return Object.fromEntries(Object.entries(fields ?? {}).filter(([name]) => !names.includes(name)));
}
