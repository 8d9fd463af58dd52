import { GrowingTree, leafHash, type Checkpoint, type Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { entryKey, type EntryReference, type LedgerTables } from '../db/ledger-tables';
import { runPlanned } from '../db/prepared';
import { sha256, sha256OfHex } from '../platform/hash';
import { ENTRY_NOUNS, type Entry } from './entries';

const BATCH_SIZE = 10_000;
const [UNMET, SAME, DIFFERENT] = [0, 1, 2];

/** Where the ledger has an entry, and the hash that it has for its leaf. */
export interface StoredLeaf {
  position: number;
  hash: string;
}

/** Compares one organisation's ledger with its rows: first each row with its leaf, then the tree over the leaves. */
export class LedgerCheck {
  /** Entries that are still on their way into the ledger. */
  waiting = 0;
  private readonly outcomes: Uint8Array;

  private constructor(
    private readonly db: Db,
    private readonly organisation: Organisation,
    readonly size: number,
    private readonly queued: Set<string>,
    private readonly backfill: LedgerTables['ledger_backfills'] | undefined,
  ) {
    this.outcomes = new Uint8Array(size + 1);
  }

  static async open(db: Db, organisation: Organisation): Promise<LedgerCheck> {
    const inOrg = sql`where org_id = ${organisation.id}`;
    const [[counted], queued, [backfill]] = await Promise.all([
      runPlanned(db, sql<{ count: number }>`select count(*) from ledger_entries ${inOrg}`),
      runPlanned(
        db,
        sql<EntryReference>`select kind, case_id, seq, entry_id from pending_entries ${inOrg}
          union all select kind, case_id, seq, entry_id from ledger_queue ${inOrg}`,
      ),
      runPlanned(db, sql<LedgerTables['ledger_backfills']>`select * from ledger_backfills ${inOrg}`),
    ]);
    return new LedgerCheck(db, organisation, counted!.count, new Set(queued.map(entryKey)), backfill);
  }

  /** What is wrong with a row that the ledger does not have. */
  absent({ kind, row }: Entry, caseNumber = 0): string | null {
    const { done_number = 0, last_number = 0 } = this.backfill ?? {};
    const awaitsBackfill = kind === 'event' && caseNumber > done_number && caseNumber <= last_number;
    const key = entryKey({
      kind,
      case_id: null,
      seq: null,
      entry_id: row.id,
      ...(kind === 'event' ? row : {}),
    });
    if (!awaitsBackfill && !this.queued.has(key)) return 'is not in the ledger';
    this.waiting += 1;
    return null;
  }

  /** What is wrong with a row that gives this leaf. */
  compare(leaf: string, { position, hash }: StoredLeaf): string | null {
    const isSame = leafHash(leaf, sha256) === hash;
    this.outcomes[position] = isSame ? SAME : DIFFERENT;
    return isSame ? null : `differs from entry ${position} of the ledger`;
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
