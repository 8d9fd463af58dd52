import { GrowingTree, type Checkpoint, type Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { EntryReference } from '../db/ledger-tables';
import { runPlanned } from '../db/prepared';
import { sha256OfHex } from '../platform/hash';
import { ENTRY_NOUNS } from './entries';
import type { LeafFindings, StoredLeaf } from './leaf-check';

const BATCH_SIZE = 10_000;
const [UNMET, SAME, DIFFERENT] = [0, 1, 2];

/** Checks that every leaf of one organisation's ledger has met its row, and the tree over the leaves. */
export class LedgerCheck {
  /** As in `LeafFindings`, for all that has been added. */
  waiting = 0;
  newestCovered = new Date(0).toISOString();
  private readonly outcomes: Uint8Array;

  private constructor(
    private readonly db: Db,
    private readonly organisation: Organisation,
    readonly size: number,
  ) {
    this.outcomes = new Uint8Array(size + 1);
  }

  static async open(db: Db, organisation: Organisation): Promise<LedgerCheck> {
    const [counted] = await runPlanned(
      db,
      sql<{ count: number }>`select count(*) from ledger_entries where org_id = ${organisation.id}`,
    );
    return new LedgerCheck(db, organisation, counted!.count);
  }

  add({ same, different, waiting, newestCovered }: LeafFindings): void {
    for (const position of same) this.outcomes[position] = SAME;
    for (const position of different) this.outcomes[position] = DIFFERENT;
    this.waiting += waiting;
    if (newestCovered > this.newestCovered) this.newestCovered = newestCovered;
  }

  /** Call it once every row has been compared. `holds` says whether the rows give the checkpoint's root. */
  async finish(onFault: (fault: string) => void, checkpoint?: Checkpoint): Promise<{ holds: boolean }> {
    await this.reportUnmet(onFault);
    const root = await this.recomputeTree(onFault, checkpoint?.size);
    const covered = this.outcomes.subarray(1, (checkpoint?.size ?? 0) + 1);
    return { holds: root === checkpoint?.root && covered.every((outcome) => outcome === SAME) };
  }

  private async reportUnmet(onFault: (fault: string) => void): Promise<void> {
    const { id, name } = this.organisation;
    for (let from = this.outcomes.indexOf(UNMET, 1); from !== -1;) {
      const entries = await runPlanned(
        this.db,
        sql<EntryReference & StoredLeaf>`select position, kind, case_id, seq, entry_id from ledger_entries
          where org_id = ${id} and position >= ${from} and position < ${from + BATCH_SIZE} order by position`,
      );
      for (const { position, kind, case_id, seq, entry_id } of entries) {
        if (this.outcomes[position] !== UNMET) continue;
        const entry = `${ENTRY_NOUNS[kind]} ${seq ?? entry_id}${case_id ? ` of case ${case_id}` : ''}`;
        onFault(`Entry ${position} of the ledger of ${name} is ${entry}, which has been removed.`);
      }
      from = this.outcomes.indexOf(UNMET, from + BATCH_SIZE);
    }
  }

  /** Gives the root at the size that is asked for, if the ledger reaches it. */
  private async recomputeTree(onFault: (fault: string) => void, size?: number): Promise<string | null> {
    const { id, name } = this.organisation;
    const tree = new GrowingTree(sha256OfHex);
    let root = size === 0 ? tree.root() : null;
    let isAltered = false;
    while (tree.size < this.size) {
      const [batch] = await runPlanned(
        this.db,
        sql<{ entries: [number, string][] | null }>`
          select json_agg(json_build_array(position, encode(hashes, 'hex')) order by position) as entries
          from ledger_entries where org_id = ${id} and position > ${tree.size} and position <= ${tree.size + BATCH_SIZE}`,
      );
      for (const [position, hashes] of batch?.entries ?? [[0, ''] as const]) {
        if (position !== tree.size + 1) {
          onFault(`Entry ${tree.size + 1} of the ledger of ${name} is missing.`);
          return root;
        }
        if (tree.append(hashes.slice(0, 64)).join('') !== hashes && !isAltered) {
          onFault(`The tree of the ledger of ${name} has been changed, at or before entry ${position}.`);
          isAltered = true;
        }
        if (tree.size === size) root = tree.root();
      }
    }
    return root;
  }
}
