import type { CaseState, Organisation } from '@vehicle-cases/domain';
import type { Db } from '../db/database';
import type { PhotoStore } from '../photos/store';
import { caseFaults } from './case-faults';
import { numberingFaults, orphanFaults } from './missing-cases';
import { caseBatches, withRecords } from './records';

export interface Tally {
  cases: number;
  events: number;
  photos: number;
  faults: number;
}

export interface Observer {
  /** A sentence that names the case. */
  onFault(fault: string): void;
  onProgress(checked: number, total: number): void;
}

/** Checks the whole record, a batch of cases at a time. `db` must be a snapshot, as the owner. */
export async function verifyAll(db: Db, store: PhotoStore, observer: Observer): Promise<Tally> {
  const tally: Tally = { cases: 0, events: 0, photos: 0, faults: 0 };
  const total = await caseCount(db);
  function report(faults: string[]): void {
    tally.faults += faults.length;
    for (const fault of faults) observer.onFault(fault);
  }

  for (const organisation of await db.selectFrom('organisations').selectAll().orderBy('name').execute()) {
    for await (const batch of caseBatches(db, organisation.id)) {
      for (const record of batch) {
        report(named(await caseFaults(record, store), record.row, organisation));
        tally.cases += 1;
        tally.events += record.events.length;
        tally.photos += record.photos.length;
      }
      observer.onProgress(tally.cases, total);
    }
    report(await numberingFaults(db, organisation));
  }
  report(await orphanFaults(db));
  return tally;
}

export interface FingerprintFinding {
  caseName: string;
  seq: number;
  lastSeq: number;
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
    faults: named(await caseFaults(record, store), record.row, organisation),
  };
}

async function caseCount(db: Db): Promise<number> {
  const counted = db.selectFrom('cases').select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

function named(faults: string[], row: CaseState, organisation: Organisation): string[] {
  return faults.map((fault) => `${caseName(row, organisation)}: ${fault}.`);
}

function caseName({ number, id }: CaseState, { name }: Organisation): string {
  return `Case #${number} of ${name} (${id})`;
}
