import type { EntryKind, EntryRows } from '@vehicle-cases/domain';

/** A row of the record, with its kind. */
export type Entry = { [Kind in EntryKind]: { kind: Kind; row: EntryRows[Kind] } }[EntryKind];

export const ENTRY_NOUNS: Record<EntryKind, string> = {
  event: 'event',
  note: 'note',
  admin_log: 'admin-log entry',
  name: 'name',
};

export function entryName(entry: Entry): string {
  return `${ENTRY_NOUNS[entry.kind]} ${entry.kind === 'event' ? entry.row.seq : entry.row.id}`;
}

/** What this entry says was erased, when and by whom. Null unless it records an erasure. */
export function erasureIn({ kind, row }: Entry): string | null {
  if (kind === 'note' && row.erases) {
    return `note ${row.erases} was erased at ${row.created_at} by member ${row.author_id}`;
  }
  if (kind === 'event' && row.type === 'erased') {
    const { part, seq } = row.details;
    return `the ${part.replace('_', ' ')} of event ${seq} was erased at ${row.created_at} by member ${row.actor_id}`;
  }
  if (kind === 'admin_log' && row.after?.erased) {
    const actor = row.actor_id ? `member ${row.actor_id}` : 'the operator';
    return `the ${row.after.erased} of member ${row.subject_id} was erased at ${row.created_at} by ${actor}`;
  }
  return null;
}
