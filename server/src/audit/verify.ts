import {
  eventLeaf,
  lastErasedSeq,
  saltedLeaf,
  type CaseState,
  type Checkpoint,
  type Organisation,
} from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import type { PhotoStore } from '../photos/store';
import { sha256 } from '../platform/hash';
import { backdatedNameFaults } from './backdated-names';
import { caseFaults } from './case-faults';
import { entryName, erasureIn, type Entry } from './entries';
import { blankingFaults, presentNameFaults } from './erasures';
import { LedgerCheck, type StoredLeaf } from './ledger-check';
import { numberingFaults, orphanFaults } from './missing-cases';
import { caseBatches, entriesBesideCases, withRecords, type CaseRecord } from './records';

export interface AuditCounts {
  cases: number;
  events: number;
  photos: number;
  /** In a ledger, or on their way in. */
  entries: number;
  faults: number;
}

export interface Observer {
  /** A sentence that names the case or the entry. */
  onFault(fault: string): void;
  /** A sentence about an erasure that the checkpoint does not cover. */
  onErasure?(erasure: string): void;
  onProgress(checked: number, total: number): void;
}

/**
 * Checks the whole record, a batch of cases at a time, or with a checkpoint the record of its organisation.
 * `db` must be a snapshot, as the owner.
 */
export async function verifyAll(
  db: Db,
  store: PhotoStore,
  observer: Observer,
  checkpoint?: Checkpoint,
): Promise<AuditCounts> {
  const counts: AuditCounts = { cases: 0, events: 0, photos: 0, entries: 0, faults: 0 };
  const all = await db.selectFrom('organisations').selectAll().orderBy('name').execute();
  const organisations = all.filter(({ id }) => !checkpoint || id === checkpoint.org_id);
  const total = await caseCount(db, organisations);
  function report(...faults: string[]): void {
    counts.faults += faults.length;
    for (const fault of faults) observer.onFault(fault);
  }

  async function verifyOrganisation(organisation: Organisation): Promise<void> {
    const ledger = await LedgerCheck.open(db, organisation);
    let newestCovered = new Date(0).toISOString();
    function ledgerFault(entry: Entry, stored: StoredLeaf | undefined, row?: CaseState): string | null {
      const isSince = checkpoint && (!stored || stored.position > checkpoint.size);
      if (!isSince && entry.kind !== 'name' && entry.row.created_at > newestCovered)
        newestCovered = entry.row.created_at;
      const erasure = isSince && erasureIn(entry);
      if (erasure)
        observer.onErasure?.(`${row ? caseName(row, organisation) : organisation.name}: ${erasure}.`);
      const fault = stored ? ledger.compare(leafOf(entry), stored) : ledger.absent(entry, row?.number);
      return fault && `${entryName(entry)} ${fault}`;
    }
    function ledgerFaults({ row, events, notes, leaves }: CaseRecord): string[] {
      return [
        ...events.map((event) => ledgerFault({ kind: 'event', row: event }, leaves.get(event.seq), row)),
        ...notes.map((note) => ledgerFault({ kind: 'note', row: note }, leaves.get(note.id), row)),
      ].filter((fault) => fault !== null);
    }

    for await (const batch of caseBatches(db, organisation.id)) {
      for (const record of batch) {
        // One changed event changes every hash after it, so the first is all that is said.
        const faults = [...(await caseFaults(record, store)), ...ledgerFaults(record).slice(0, 1)];
        report(...named(faults, record.row, organisation));
        counts.cases += 1;
        counts.events += record.events.length;
        counts.photos += record.photos.length;
      }
      observer.onProgress(counts.cases, total);
    }
    for await (const { entry, stored } of entriesBesideCases(db, organisation.id)) {
      const fault = ledgerFault(entry, stored);
      if (fault) report(`${organisation.name}: ${fault}.`);
    }
    for (const faults of [numberingFaults, blankingFaults, presentNameFaults]) {
      report(...(await faults(db, organisation)));
    }
    if (checkpoint) report(...(await backdatedNameFaults(db, organisation, checkpoint, newestCovered)));
    const { holds } = await ledger.finish(report, checkpoint);
    if (checkpoint && !holds) report(checkpointFault(checkpoint, organisation, ledger.size));
    counts.entries += ledger.size + ledger.waiting;
  }

  for (const organisation of organisations) await verifyOrganisation(organisation);
  if (!checkpoint) report(...(await orphanFaults(db)));
  else if (organisations.length === 0) report(`No organisation has the id ${checkpoint.org_id}.`);
  return counts;
}

function leafOf(entry: Entry): string {
  return entry.kind === 'event' ? eventLeaf(entry.row) : saltedLeaf(entry.kind, entry.row, sha256);
}

function checkpointFault({ size }: Checkpoint, { name }: Organisation, ledgerSize: number): string {
  const cause = ledgerSize < size ? `its ledger has only ${ledgerSize}` : 'they give another root';
  return (
    `The record of ${name} no longer has the checkpoint's ${size} entries: ${cause}. ` +
    'If the checkpoint was copied correctly, the record has been altered, or restored from an older backup.'
  );
}

export interface FingerprintFinding {
  caseName: string;
  seq: number;
  lastSeq: number;
  /** The last event that was erased. */
  erasedSeq: number | null;
  faults: string[];
}

/** The event that a fingerprint names and the faults of its case, or null when no case has such an event. */
export async function verifyFingerprint(
  db: Db,
  store: PhotoStore,
  hash: string,
): Promise<FingerprintFinding | null> {
  const event = await db.selectFrom('case_events').selectAll().where('hash', '=', hash).executeTakeFirst();
  if (!event) return null;
  const rows = await db.selectFrom('cases').selectAll().where('id', '=', event.case_id).execute();
  const [record] = await withRecords(db, event.org_id, rows);
  if (!record) return null;
  const organisation = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', record.row.org_id)
    .executeTakeFirstOrThrow();
  return {
    caseName: caseName(record.row, organisation),
    seq: event.seq,
    lastSeq: record.row.last_seq,
    erasedSeq: lastErasedSeq(record.events),
    faults: named(await caseFaults(record, store), record.row, organisation),
  };
}

async function caseCount(db: Db, organisations: Organisation[]): Promise<number> {
  const counters = await db.selectFrom('case_counters').selectAll().execute();
  return counters
    .filter(({ org_id }) => organisations.some(({ id }) => id === org_id))
    .reduce((sum, { last_number }) => sum + last_number, 0);
}

function named(faults: string[], row: CaseState, organisation: Organisation): string[] {
  return faults.map((fault) => `${caseName(row, organisation)}: ${fault}.`);
}

function caseName({ number, id }: CaseState, { name }: Organisation): string {
  return `Case #${number} of ${name} (${id})`;
}
