import type { EntryKind, SaltedKind, StoredName } from '@vehicle-cases/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export const SALTED_TABLES = {
  note: 'case_notes',
  admin_log: 'admin_log',
  name: 'name_history',
} as const satisfies Record<SaltedKind, string>;

/** An event is named by `case_id` and `seq`, and any other entry by `entry_id`. In the ledger, a note also has its `case_id`. */
export interface EntryReference {
  kind: EntryKind;
  case_id: string | null;
  seq: number | null;
  entry_id: string | null;
}

export function entryKey({ kind, case_id, seq, entry_id }: EntryReference): string {
  return kind === 'event' ? `${case_id} ${seq}` : `${kind} ${entry_id}`;
}

export interface SaltColumns {
  salt: Generated<string | null>;
  hash: Generated<string | null>;
}

export interface LedgerTables {
  /** `hashes` holds the leaf's hash, then that of each subtree that the leaf completes, smallest first. */
  ledger_entries: EntryReference & { org_id: string; position: number; hashes: Uint8Array };
  /** An organisation whose existing cases are still going into its ledger: those after `done_number`. */
  ledger_backfills: { org_id: string; done_number: number; last_number: number };
  /** Entries that wait for the backfill. */
  ledger_queue: EntryReference & { org_id: string; id: GeneratedAlways<number> };
  /** When an admin is next mailed the checkpoint. */
  checkpoint_mails: { member_id: string; next_at: string };
  name_history: Omit<StoredName, 'seq' | keyof SaltColumns> & SaltColumns & { seq: GeneratedAlways<number> };
}
