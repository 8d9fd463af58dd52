import {
  fullSubtrees,
  GrowingTree,
  joinSubtrees,
  type Checkpoint,
  type LeafRange,
} from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import { sha256OfHex } from './hash';

// Nothing here is prepared: a plan that was made while the ledger was empty would scan it as it fills.
export async function ledgerSize(db: Db, orgId: string): Promise<number> {
  const [last] = await runPlanned(
    db,
    sql<{ position: number }>`select position from ledger_entries where org_id = ${orgId}
      order by position desc limit 1`,
  );
  return last?.position ?? 0;
}

export async function readCheckpoint(db: Db, orgId: string): Promise<Checkpoint> {
  const tree = await readTree(db, orgId);
  return { org_id: orgId, size: tree.size, root: tree.root() };
}

export async function readTree(db: Db, orgId: string): Promise<GrowingTree> {
  const size = await ledgerSize(db, orgId);
  const subtrees = fullSubtrees([0, size]);
  return new GrowingTree(sha256OfHex, size, subtrees.map(await readNodes(db, orgId, subtrees)));
}

/**
 * Reads what these nodes of the tree need, and gives the hash of any of them. A full subtree's hash is stored with
 * its last leaf. Where the owner has removed that, the hash is one that no check accepts.
 */
export async function readNodes(
  db: Db,
  orgId: string,
  nodes: LeafRange[],
): Promise<(node: LeafRange) => string> {
  const positions = new Set(nodes.flatMap(fullSubtrees).map(([, end]) => end));
  const rows = await runPlanned(
    db,
    sql<{ position: number; hashes: string }>`
      select position, (select encode(hashes, 'hex') from ledger_entries
        where org_id = ${orgId} and position = wanted.position) as hashes
      from unnest(${[...positions]}::bigint[]) wanted (position)`,
  );
  const stored = new Map(rows.map(({ position, hashes }) => [position, hashes]));
  function storedHash([start, end]: LeafRange): string {
    const level = Math.round(Math.log2(end - start));
    return (stored.get(end) ?? '').slice(level * 64, (level + 1) * 64).padEnd(64, '0');
  }
  return (node) => joinSubtrees(fullSubtrees(node).map(storedHash), sha256OfHex);
}
