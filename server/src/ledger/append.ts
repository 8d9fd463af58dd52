import {
  eventLeaf,
  leafHash,
  SALTED_KINDS,
  saltedLeaf,
  type CaseEvent,
  type EntryRows,
  type SaltedKind,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { entryKey, SALTED_TABLES, type EntryReference } from '../db/ledger-tables';
import { runPlanned, runPrepared } from '../db/prepared';
import { sha256 } from '../platform/hash';
import { readTree } from '../platform/ledger-tree';

type Leaf = EntryReference & { text: string };

/** Appends these entries in their order. One whose row the owner has removed is passed over. */
export async function appendEntries(db: Db, orgId: string, entries: EntryReference[]): Promise<void> {
  const ofKind = (wanted: string): EntryReference[] => entries.filter(({ kind }) => kind === wanted);
  const found = await Promise.all([
    eventLeaves(db, ofKind('event')),
    ...SALTED_KINDS.map((kind) => saltedLeaves(db, kind, ofKind(kind))),
  ]);
  const leaves = new Map(found.flat().map((leaf) => [entryKey(leaf), leaf]));
  await appendLeaves(
    db,
    orgId,
    entries.flatMap((entry) => leaves.get(entryKey(entry)) ?? []),
  );
}

export function leafOfEvent(event: CaseEvent): Leaf {
  return { kind: 'event', case_id: event.case_id, seq: event.seq, entry_id: null, text: eventLeaf(event) };
}

/** The caller must be the only one who appends to this organisation's ledger. */
export async function appendLeaves(db: Db, orgId: string, leaves: Leaf[]): Promise<void> {
  if (leaves.length === 0) return;
  const tree = await readTree(db, orgId);
  const rows = leaves.map(({ text, ...reference }) => {
    const hashes = tree.append(leafHash(text, sha256)).join('');
    return { position: tree.size, hashes, ...reference };
  });
  db.enqueue(sql`insert into ledger_entries (org_id, position, kind, case_id, seq, entry_id, hashes)
    select ${orgId}, position, kind, case_id, seq, entry_id, decode(hashes, 'hex')
    from json_to_recordset(${JSON.stringify(rows)})
      entry (position bigint, kind text, case_id uuid, seq integer, entry_id uuid, hashes text)`);
}

async function eventLeaves(db: Db, entries: EntryReference[]): Promise<Leaf[]> {
  if (entries.length === 0) return [];
  const events = await runPrepared(
    db,
    sql<CaseEvent>`select found.*
      from unnest(${entries.map(({ case_id }) => case_id)}::uuid[], ${entries.map(({ seq }) => seq)}::integer[])
        wanted (case_id, seq),
      lateral (select * from case_events where case_id = wanted.case_id and seq = wanted.seq limit 1) found`,
  );
  return events.map(leafOfEvent);
}

async function saltedLeaves(db: Db, kind: SaltedKind, entries: EntryReference[]): Promise<Leaf[]> {
  if (entries.length === 0) return [];
  const rows = await runPlanned(
    db,
    sql<EntryRows[SaltedKind]>`select * from ${sql.table(SALTED_TABLES[kind])}
      where id = any(${entries.map(({ entry_id }) => entry_id)}::uuid[])`,
  );
  return rows.map((row) => {
    const case_id = 'case_id' in row ? row.case_id : null;
    return { kind, case_id, seq: null, entry_id: row.id, text: saltedLeaf(kind, row, sha256) };
  });
}
