import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../db/database';
import { claimedMarker } from './open-store';
import { explainStoreFailure, PhotoStoreError, type PhotoStore } from './store';

// The app takes a slow answer from /health for a lost connection, and all but photos would still work.
const ANSWER_LIMIT_MS = 3000;

/** Refuses unless the database and the store answer, and the store still has the database's marker. */
export async function checkPhotoStore(store: PhotoStore, database: Database): Promise<void> {
  const marker = await claimedMarker(database);
  if (marker === null) return;
  const answered = new AbortController();
  const tooSlow = pause(ANSWER_LIMIT_MS, null, { signal: answered.signal });
  const found = await Promise.race([store.get(marker), tooSlow])
    .catch(explainStoreFailure)
    .finally(() => answered.abort());
  if (!found) explainStoreFailure(new PhotoStoreError(`The photo store did not give its marker ${marker}`));
}
