import { eventLeaf, leafHash, saltedLeaf, type Checkpoint } from '@vehicle-cases/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { entryKey, type EntryReference, type LedgerTables } from '../db/ledger-tables';
import { runPlanned } from '../db/prepared';
import { sha256 } from '../platform/hash';
import { entryName, erasureIn, type Entry } from './entries';

/** Where the ledger has an entry, and the hash that it has for its leaf. */
export interface StoredLeaf {
  position: number;
  hash: string;
}

export interface LeafFindings {
  /** Positions in the ledger, by whether their row gives their leaf. */
  same: number[];
  different: number[];
  /** Entries that are still on their way into the ledger. */
  waiting: number;
  /** The time of the newest entry that the checkpoint covers. */
  newestCovered: string;
  /** A sentence for each erasure that it does not cover. */
  erasures: string[];
}

/** Compares some of an organisation's rows with their leaves in the ledger. */
export class LeafCheck {
  readonly findings: LeafFindings = { same: [], different: [], waiting: 0, newestCovered: '', erasures: [] };

  private constructor(
    private readonly queued: Set<string>,
    private readonly backfill: LedgerTables['ledger_backfills'] | undefined,
    private readonly checkpoint: Checkpoint | undefined,
  ) {}

  /** `which` picks, from the entries on their way in, at least those of the rows that will be compared. */
  static async open(
    db: Db,
    orgId: string,
    which: RawBuilder<unknown>,
    checkpoint: Checkpoint | undefined,
  ): Promise<LeafCheck> {
    const [queued, [backfill]] = await Promise.all([
      runPlanned(
        db,
        sql<EntryReference>`
          select kind, case_id, seq, entry_id from pending_entries where org_id = ${orgId} and (${which}) union all
          select kind, case_id, seq, entry_id from ledger_queue where org_id = ${orgId} and (${which})`,
      ),
      runPlanned(
        db,
        sql<LedgerTables['ledger_backfills']>`select * from ledger_backfills where org_id = ${orgId}`,
      ),
    ]);
    return new LeafCheck(new Set(queued.map(entryKey)), backfill, checkpoint);
  }

  /** What is wrong with this row. `subject` names its case or its organisation. */
  fault(entry: Entry, stored: StoredLeaf | undefined, subject: string, caseNumber = 0): string | null {
    const { findings, checkpoint } = this;
    if (checkpoint && (!stored || stored.position > checkpoint.size)) {
      const erasure = erasureIn(entry);
      if (erasure) findings.erasures.push(`${subject}: ${erasure}.`);
    } else if (entry.kind !== 'name' && entry.row.created_at > findings.newestCovered) {
      findings.newestCovered = entry.row.created_at;
    }
    const fault = stored ? this.compare(entry, stored) : this.absent(entry, caseNumber);
    return fault && `${subject}: ${entryName(entry)} ${fault}.`;
  }

  private compare(entry: Entry, { position, hash }: StoredLeaf): string | null {
    const leaf = entry.kind === 'event' ? eventLeaf(entry.row) : saltedLeaf(entry.kind, entry.row, sha256);
    const isSame = leafHash(leaf, sha256) === hash;
    this.findings[isSame ? 'same' : 'different'].push(position);
    return isSame ? null : `differs from entry ${position} of the ledger`;
  }

  private absent({ kind, row }: Entry, caseNumber: number): string | null {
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
    this.findings.waiting += 1;
    return null;
  }
}
