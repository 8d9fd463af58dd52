import { verifyAll, verifyFingerprint } from '../audit/verify';
import type { Db } from '../db/database';
import { openStoreToRead } from '../photos/open-store';
import type { PhotoStore } from '../photos/store';
import { readPhotoSettings } from '../platform/settings';
import { withDatabase } from './with-database';

const PROGRESS_EVERY_MS = 2000;

export async function verifyAudit({ fingerprint }: { fingerprint?: string }): Promise<void> {
  const hash = fingerprint === undefined ? null : asHash(fingerprint);
  const photoSettings = readPhotoSettings(process.env);
  const sound = await withDatabase(async (database) => {
    const store = await openStoreToRead(photoSettings, database);
    return database.asOwner((db) => (hash ? checkFingerprint(db, store, hash) : checkAll(db, store)), {
      snapshot: true,
      patient: true,
    });
  });
  if (!sound) process.exitCode = 1;
}

/** A fingerprint on paper is set in groups. */
function asHash(fingerprint: string): string {
  const hash = fingerprint.replace(/[\s-]/g, '').toLowerCase();
  if (!/^[\da-f]{64}$/.test(hash))
    throw new Error('--fingerprint must be all 64 digits and letters of a fingerprint.');
  return hash;
}

async function checkAll(db: Db, store: PhotoStore): Promise<boolean> {
  let shownAt = performance.now();
  const { cases, events, photos, faults } = await verifyAll(db, store, {
    onFault: console.log,
    onProgress(checked, total) {
      if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = performance.now();
      console.error(`${checked} of ${total} cases (${Math.floor((100 * checked) / total)} %)`);
    },
  });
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
  const { caseName, seq, lastSeq, faults } = finding;
  for (const fault of faults) console.log(fault);
  const verdict = faults.length === 0 ? 'Its chain is sound' : 'Its record has been altered';
  console.log(`${caseName}: this is the fingerprint at event ${seq} of ${lastSeq}. ${verdict}.`);
  return faults.length === 0;
}

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
