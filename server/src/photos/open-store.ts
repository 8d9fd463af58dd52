import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { PhotoSettings } from '../platform/settings';
import { bucketStore } from './bucket-store';
import { folderStore } from './folder-store';
import { PhotoStoreError, storeFailure, type PhotoStore } from './store';

const MARKER_TEXT =
  'This store holds the photos of the vehicle-cases database that this file is named after.\n';

/**
 * Opens the store of this database. The first server to start marks its store, and every other store is refused
 * from then on, so a wrong setting or a disk that is not mounted cannot start a second, partial store.
 */
export async function openPhotoStore(location: PhotoSettings, database: Database): Promise<PhotoStore> {
  const marker = (await claimedMarker(database)) ?? (await claim(location, database));
  const store = await storeMarked(marker, location, database);
  async function checkMarker(): Promise<void> {
    if (!(await store.get(marker))) throw storeFailure(placeOf(location), `its marker ${marker} is gone`);
  }
  return {
    ...store,
    put: (key, bytes) => checkMarker().then(() => store.put(key, bytes)),
    // Removing from a disk that is not mounted would seem to succeed.
    remove: (key) => checkMarker().then(() => store.remove(key)),
  };
}

/** For a command that only reads, and so must not be the one to choose the store. */
export async function openStoreToRead(location: PhotoSettings, database: Database): Promise<PhotoStore> {
  const marker = await claimedMarker(database);
  return marker === null ? storeAt(location) : storeMarked(marker, location, database);
}

/** The name of the file that marks this database's store. Null until a server has started. */
export async function claimedMarker(database: Database): Promise<string | null> {
  const { marker, claimed } = await database.withoutTransaction((db) =>
    db.selectFrom('photo_store').selectAll().executeTakeFirstOrThrow(),
  );
  return claimed ? markerKey(marker) : null;
}

async function storeMarked(marker: string, location: PhotoSettings, database: Database): Promise<PhotoStore> {
  const store = storeAt(location);
  if (await store.get(marker)) return store;
  const hasPhotos = await database.withoutTransaction((db) =>
    db.selectFrom('photos').select('id').limit(1).executeTakeFirst(),
  );
  const advice = hasPhotos
    ? 'Name the store that holds its photos, or restore that store from a backup.'
    : 'Name the store that its first server used. To change store, make an empty file of that name in the new one.';
  throw new PhotoStoreError(
    `${'folder' in location ? 'PHOTO_DIR' : 'S3_BUCKET_URL'}: ${placeOf(location)} is not the photo store of ` +
      `this database, as it lacks the marker ${marker}. ${advice}`,
  );
}

/** Of servers that start together each writes a marker of its own, and the database takes the first. */
async function claim(location: PhotoSettings, database: Database): Promise<string> {
  if ('folder' in location) {
    await mkdir(location.folder, { recursive: true }).catch((cause: unknown) => {
      throw storeFailure(location.folder, cause);
    });
  }
  const store = storeAt(location);
  const marker = randomUUID();
  await store.put(markerKey(marker), Buffer.from(MARKER_TEXT));
  const winner = await database.withoutTransaction((db) =>
    db
      .updateTable('photo_store')
      .set({ marker: sql`case when claimed then marker else ${marker} end`, claimed: true })
      .returning('marker')
      .executeTakeFirstOrThrow(),
  );
  if (winner.marker !== marker) await store.remove(markerKey(marker));
  return markerKey(winner.marker);
}

function markerKey(marker: string): string {
  return `database-${marker}.txt`;
}

function storeAt(location: PhotoSettings): PhotoStore {
  return 'folder' in location ? folderStore(location.folder) : bucketStore(location);
}

function placeOf(location: PhotoSettings): string {
  return 'folder' in location ? location.folder : location.bucketUrl;
}
