import { mkdir } from 'node:fs/promises';
import type { Db } from '../db/database';
import type { PhotoSettings } from '../platform/settings';
import { bucketStore } from './bucket-store';
import { folderStore } from './folder-store';
import { PhotoStoreError, storeFailure, type PhotoStore } from './store';

const MARKER_TEXT =
  'This store holds the photos of the vehicle-cases database that this file is named after.\n';

/**
 * Opens the store of this database. A store is marked as its own only while the database has no photos,
 * so a wrong setting or a disk that is not mounted cannot start a second, partial store.
 */
export async function openPhotoStore(location: PhotoSettings, db: Db): Promise<PhotoStore> {
  const inFolder = 'folder' in location;
  const place = inFolder ? location.folder : location.bucketUrl;
  const store = inFolder ? folderStore(location.folder) : bucketStore(location);
  const { id } = await db.selectFrom('photo_store').select('marker as id').executeTakeFirstOrThrow();
  const marker = `database-${id}.txt`;

  if (!(await store.get(marker))) {
    if (await db.selectFrom('photos').select('id').limit(1).executeTakeFirst()) {
      const setting = inFolder ? 'PHOTO_DIR' : 'S3_BUCKET_URL';
      throw new PhotoStoreError(
        `${setting}: ${place} is not the photo store of this database, as it lacks the marker ${marker}. ` +
          'Name the store that holds its photos, or restore that store from a backup.',
      );
    }
    if (inFolder)
      await mkdir(place, { recursive: true }).catch((cause) => Promise.reject(storeFailure(place, cause)));
    await store.put(marker, Buffer.from(MARKER_TEXT));
  }

  return {
    ...store,
    async put(key, bytes) {
      if (!(await store.get(marker))) throw storeFailure(place, `its marker ${marker} is gone`);
      await store.put(key, bytes);
    },
  };
}
