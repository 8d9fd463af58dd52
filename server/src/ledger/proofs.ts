import {
  consistencyPath,
  eventLeaf,
  fieldRefusal,
  inclusionPath,
  refusal,
  saltedLeaf,
  type CaseEvent,
  type CaseProof,
  type Consistency,
  type Inclusion,
  type LeafRange,
  type StoredNote,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPrepared } from '../db/prepared';
import { refuse } from '../platform/errors';
import { sha256 } from '../platform/hash';
import { ledgerSize, readCheckpoint, readNodes } from '../platform/ledger-tree';

type Placed<Row> = Row & { position: number };

export async function proveConsistency(
  db: Db,
  orgId: string,
  from: number,
  to: number,
): Promise<Consistency> {
  if (to > (await ledgerSize(db, orgId))) refuse(fieldRefusal({ to: 'beyond_ledger' }));
  const path = consistencyPath(from, [0, to]);
  return { proof: path.map(await readNodes(db, orgId, path)) };
}

/** The leaves are made from the rows as they are now, so a row that was altered has a proof that fails. */
export async function proveCase(db: Db, orgId: string, caseId: string): Promise<CaseProof> {
  const [checkpoint, [known]] = await Promise.all([
    readCheckpoint(db, orgId),
    runPrepared(db, sql`select id from cases where id = ${caseId} and org_id = ${orgId}`),
  ]);
  if (!known) refuse(refusal('not_found'));
  const entries = sql`(select * from ledger_entries where case_id = ${caseId} offset 0) entry`;
  const [[counted], events, notes] = await Promise.all([
    runPrepared(
      db,
      sql<{ count: number }>`select count(*) from ${entries} where position <= ${checkpoint.size}`,
    ),
    runPrepared(
      db,
      sql<
        Placed<CaseEvent>
      >`select event.*, position from case_events event join ${entries} using (case_id, seq)
        where case_id = ${caseId} and position <= ${checkpoint.size} order by seq`,
    ),
    runPrepared(
      db,
      sql<
        Placed<StoredNote>
      >`select note.*, position from case_notes note join ${entries} on entry_id = note.id
        where note.case_id = ${caseId} and position <= ${checkpoint.size} order by note.seq`,
    ),
  ]);
  const pathTo = ({ position }: Placed<object>): LeafRange[] =>
    inclusionPath(position - 1, [0, checkpoint.size]);
  const hashOf = await readNodes(db, orgId, [...events, ...notes].flatMap(pathTo));
  function inclusion(row: Placed<object>, leaf: string): Inclusion {
    return { position: row.position, leaf, proof: pathTo(row).map(hashOf) };
  }
  return {
    checkpoint,
    entries: counted!.count,
    events: events.map((event) => ({ seq: event.seq, ...inclusion(event, eventLeaf(event)) })),
    notes: notes.map((note) => ({
      id: note.id,
      salt: note.salt,
      ...inclusion(note, saltedLeaf('note', note, sha256)),
    })),
  };
}
