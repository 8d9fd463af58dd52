import { readCheckpoint, readFingerprint, type Checkpoint } from '@vehicle-cases/domain';
import { verifyAll, verifyFingerprint, type Observer } from '../audit/verify';
import type { Db } from '../db/database';
import { openStoreToRead } from '../photos/open-store';
import type { PhotoStore } from '../photos/store';
import { readPhotoSettings } from '../platform/settings';
import { withAuditProcesses } from './audit-processes';
import { withDatabase } from './with-database';

const PROGRESS_EVERY_MS = 2000;

export async function verifyAudit(options: { fingerprint?: string; checkpoint?: string }): Promise<void> {
  const hash = options.fingerprint === undefined ? undefined : readFingerprint(options.fingerprint);
  const checkpoint = options.checkpoint === undefined ? undefined : readCheckpoint(options.checkpoint);
  if (hash === null) throw new Error('--fingerprint must be all 64 digits and letters of a fingerprint.');
  if (checkpoint === null) throw new Error('--checkpoint must be a whole checkpoint, as ORG_ID:SIZE:ROOT.');
  const photoSettings = readPhotoSettings(process.env);
  const sound = await withDatabase(async (database) => {
    const store = await openStoreToRead(photoSettings, database);
    return database.asOwner((db) => (hash ? checkFingerprint(db, store, hash) : checkAll(db, checkpoint)), {
      snapshot: true,
      patient: true,
    });
  });
  if (!sound) process.exitCode = 1;
}

async function checkAll(db: Db, checkpoint?: Checkpoint): Promise<boolean> {
  let shownAt = performance.now();
  let erasures = 0;
  const observer: Observer = {
    onFault: console.log,
    onErasure(erasure) {
      erasures += 1;
      console.log(erasure);
    },
    onProgress(checked, total) {
      if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = performance.now();
      console.error(`${checked} of ${total} cases (${Math.floor((100 * checked) / total)} %)`);
    },
  };
  const { cases, events, photos, entries, faults } = await withAuditProcesses(db, (checkers) =>
    verifyAll(db, checkers, observer, checkpoint),
  );
  if (checkpoint) {
    if (faults === 0) console.log(`The checkpoint holds. Entries since: ${entries - checkpoint.size}.`);
    console.log(`Erasures since the checkpoint: ${erasures}.`);
  }
  const verdict = faults === 0 ? 'The record is sound.' : `Found ${counted(faults, 'fault')}.`;
  console.log(
    `Checked ${counted(cases, 'case')}, ${counted(events, 'event')} and ${counted(photos, 'photo')}. ${verdict}`,
  );
  return faults === 0;
}

async function checkFingerprint(db: Db, store: PhotoStore, hash: string): Promise<boolean> {
  const finding = await verifyFingerprint(db, store, hash);
  if (!finding) {
    console.log('No case has this fingerprint. If it was copied correctly, the record has been altered.');
    return false;
  }
  const { caseName, seq, lastSeq, erasedSeq, faults } = finding;
  for (const fault of faults) console.log(fault);
  const verdict = faults.length === 0 ? 'Its chain is sound' : 'Its record has been altered';
  console.log(`${caseName}: this is the fingerprint at event ${seq} of ${lastSeq}. ${verdict}.`);
  if (erasedSeq)
    console.log(`Event ${erasedSeq} was erased, so only a checkpoint vouches for the events up to it.`);
  return faults.length === 0;
}

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
