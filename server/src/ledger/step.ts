import type { EntryReference } from '../db/ledger-tables';
import type { WorkerStep } from '../platform/pending-entries';
import { appendEntries } from './append';

/** While the existing record is going in, new entries wait behind it, and the worker's other steps go on. */
export const ledgerStep: WorkerStep = async (db, org_id, pending) => {
  const entries = pending.flatMap(({ kind, case_id, seq, entry_id }): EntryReference[] =>
    kind === 'staff_left' ? [] : [{ kind, case_id, seq, entry_id }],
  );
  if (entries.length === 0) return;
  const backfill = await db
    .selectFrom('ledger_backfills')
    .select('org_id')
    .where('org_id', '=', org_id)
    .execute();
  if (backfill.length === 0) return appendEntries(db, org_id, entries);
  await db
    .insertInto('ledger_queue')
    .values(entries.map((entry) => ({ ...entry, org_id })))
    .execute();
};
