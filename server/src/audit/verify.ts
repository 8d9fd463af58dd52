import { lastErasedSeq, type Checkpoint, type Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { PhotoStore } from '../photos/store';
import { backdatedNameFaults } from './backdated-names';
import { checkInBatches, type BatchChecker } from './case-batches';
import { caseFaults, caseName } from './case-faults';
import { blankingFaults, presentNameFaults } from './erasures';
import { LeafCheck, type LeafFindings } from './leaf-check';
import { LedgerCheck } from './ledger-check';
import { numberingFaults, orphanFaults } from './missing-cases';
import { entriesBesideCases, withRecords } from './records';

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
  onErasure(erasure: string): void;
  onProgress(checked: number, total: number): void;
}

/**
 * Checks the whole record, a batch of cases at a time, or with a checkpoint the record of its organisation.
 * `db` must be a snapshot, as the owner, and the checkers must read the same one.
 */
export async function verifyAll(
  db: Db,
  checkers: BatchChecker[],
  observer: Observer,
  checkpoint?: Checkpoint,
): Promise<AuditCounts> {
  const counts: AuditCounts = { cases: 0, events: 0, photos: 0, entries: 0, faults: 0 };
  const all = await db.selectFrom('organisations').selectAll().orderBy('name').execute();
  const organisations = all.filter(({ id }) => !checkpoint || id === checkpoint.org_id);
  const total = await caseCount(db, organisations);
  function report(faults: string[]): void {
    counts.faults += faults.length;
    for (const fault of faults) observer.onFault(fault);
  }

  async function verifyOrganisation(organisation: Organisation): Promise<void> {
    const ledger = await LedgerCheck.open(db, organisation);
    function add(leaves: LeafFindings): void {
      ledger.add(leaves);
      for (const erasure of leaves.erasures) observer.onErasure(erasure);
    }

    for await (const findings of checkInBatches(db, checkers, { organisation, checkpoint })) {
      add(findings.leaves);
      report(findings.faults);
      for (const counted of ['cases', 'events', 'photos'] as const) counts[counted] += findings[counted];
      observer.onProgress(counts.cases, total);
    }
    const besideCases = await LeafCheck.open(db, organisation.id, sql`kind <> 'event'`, checkpoint);
    for await (const { entry, stored } of entriesBesideCases(db, organisation.id)) {
      const fault = besideCases.fault(entry, stored, organisation.name);
      if (fault) report([fault]);
    }
    add(besideCases.findings);
    for (const faults of [numberingFaults, blankingFaults, presentNameFaults]) {
      report(await faults(db, organisation));
    }
    if (checkpoint) report(await backdatedNameFaults(db, organisation, checkpoint, ledger.newestCovered));
    const { holds } = await ledger.finish((fault) => report([fault]), checkpoint);
    if (checkpoint && !holds) report([checkpointFault(checkpoint, organisation, ledger.size)]);
    counts.entries += ledger.size + ledger.waiting;
  }

  for (const organisation of organisations) await verifyOrganisation(organisation);
  if (!checkpoint) report(await orphanFaults(db));
  else if (organisations.length === 0) report([`No organisation has the id ${checkpoint.org_id}.`]);
  return counts;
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
  const name = caseName(record.row, organisation);
  return {
    caseName: name,
    seq: event.seq,
    lastSeq: record.row.last_seq,
    erasedSeq: lastErasedSeq(record.events),
    faults: await caseFaults(name, record, store),
  };
}

async function caseCount(db: Db, organisations: Organisation[]): Promise<number> {
  const counters = await db.selectFrom('case_counters').selectAll().execute();
  return counters
    .filter(({ org_id }) => organisations.some(({ id }) => id === org_id))
    .reduce((sum, { last_number }) => sum + last_number, 0);
}
