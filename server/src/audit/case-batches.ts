import type { CaseState, Checkpoint, Organisation } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { runPlanned } from '../db/prepared';
import type { PhotoStore } from '../photos/store';
import { caseFaults, caseName } from './case-faults';
import { LeafCheck, type LeafFindings } from './leaf-check';
import { withRecords } from './records';

export const CASES_PER_BATCH = 200;

/** An organisation's cases from one number to another. */
export interface CaseBatch {
  organisation: Pick<Organisation, 'id' | 'name'>;
  first: number;
  last: number;
  checkpoint?: Checkpoint;
}

export interface BatchFindings {
  cases: number;
  events: number;
  photos: number;
  faults: string[];
  leaves: LeafFindings;
}

/** Runs `checkBatch`, here or in another process. It is given one batch at a time. */
export type BatchChecker = (batch: CaseBatch) => Promise<BatchFindings>;

/** Shares an organisation's cases among the checkers, and gives their findings in the order of the numbers. */
export async function* checkInBatches(
  db: Db,
  checkers: BatchChecker[],
  common: Omit<CaseBatch, 'first' | 'last'>,
): AsyncGenerator<BatchFindings> {
  const batches = await runPlanned(
    db,
    sql<Pick<CaseBatch, 'first' | 'last'>>`
      select min(number) as first, max(number) as last from (
        select number, (row_number() over (order by number) - 1) / ${sql.lit(CASES_PER_BATCH)} as batch
        from cases where org_id = ${common.organisation.id}
      ) numbers group by batch order by batch`,
  );
  const running: Promise<BatchFindings>[] = [];
  for (const [place, batch] of batches.entries()) {
    if (running.length === checkers.length) yield await running.shift()!;
    const findings = checkers[place % checkers.length]!({ ...common, ...batch });
    // A failure is reported in its turn. Until then it must not count as unhandled.
    findings.catch(() => null);
    running.push(findings);
  }
  yield* running;
}

export async function checkBatch(db: Db, store: PhotoStore, batch: CaseBatch): Promise<BatchFindings> {
  const { organisation, first, last, checkpoint } = batch;
  const rows = await runPlanned(
    db,
    sql<CaseState>`select * from cases
      where org_id = ${organisation.id} and number between ${first} and ${last} order by number`,
  );
  const ofTheseCases = sql`kind = 'note' or case_id = any(${rows.map(({ id }) => id)}::uuid[])`;
  const [records, leafCheck] = await Promise.all([
    withRecords(db, organisation.id, rows),
    LeafCheck.open(db, organisation.id, ofTheseCases, checkpoint),
  ]);
  const findings: BatchFindings = { cases: 0, events: 0, photos: 0, faults: [], leaves: leafCheck.findings };
  for (const record of records) {
    const { row, events, notes, photos, leaves } = record;
    const name = caseName(row, organisation);
    // One changed event changes every hash after it, so the first is all that is said.
    const leafFault = [
      ...events.map((event) =>
        leafCheck.fault({ kind: 'event', row: event }, leaves.get(event.seq), name, row.number),
      ),
      ...notes.map((note) => leafCheck.fault({ kind: 'note', row: note }, leaves.get(note.id), name)),
    ].find((fault) => fault !== null);
    findings.faults.push(...(await caseFaults(name, record, store)));
    if (leafFault) findings.faults.push(leafFault);
    findings.cases += 1;
    findings.events += events.length;
    findings.photos += photos.length;
  }
  return findings;
}
