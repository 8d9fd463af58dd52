import { ERASED_ID } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { Database, Db } from '../db/database';
import type { Clock } from '../platform/clock';
import type { TimedJob } from '../platform/loop';
import type { PhotoStore } from './store';

const BATCH_SIZE = 500;
const BEHIND_AFTER_MS = 10 * 60_000;

const IS_IN_USE = sql<boolean>`exists (
  select from photos join case_events event using (case_id)
  where photos.id = photo_id and to_value = photo_id::text and event.id <> ${ERASED_ID})`;

interface RemovalServices {
  database: Pick<Database, 'withoutTransaction'>;
  photoStore: PhotoStore;
  clock: Clock;
}

/** From that time the file leaves the store, unless a case then shows it. */
export function scheduleRemoval(
  db: Db,
  { id, org_id, storage_path }: { id: string; org_id: string; storage_path: string },
  dueAt: Date,
): void {
  db.enqueue(sql`insert into photo_removals (org_id, photo_id, storage_path, due_at)
    values (${org_id}, ${id}, ${storage_path}, ${dueAt.toISOString()})`);
}

/** The file first, so that a crash in between leaves the row for another try. */
export async function removePhotoFile({ database, photoStore }: RemovalServices, key: string): Promise<void> {
  await photoStore.remove(key);
  await database.withoutTransaction((db) =>
    db.deleteFrom('photo_removals').where('storage_path', '=', key).execute(),
  );
}

/** Removes erased photos that are still in the store, and the files of uploads that never reached their case. */
export function photoRemovalJob(services: RemovalServices): TimedJob {
  const { database, clock } = services;
  return {
    name: 'photo_removal',
    everyMs: 5000,
    async run() {
      const due = await database.withoutTransaction(async (db) => {
        await db
          .deleteFrom('photo_removals')
          .where('due_at', '<=', clock().toISOString())
          .where(IS_IN_USE)
          .execute();
        return filesDue(db, clock(), BATCH_SIZE);
      });
      const failures: unknown[] = [];
      for (const { storage_path } of due) {
        await removePhotoFile(services, storage_path).catch((error: unknown) => failures.push(error));
      }
      if (failures.length > 0) throw failures[0];
      return due.length === BATCH_SIZE;
    },
    async isBehind() {
      const longAgo = new Date(clock().getTime() - BEHIND_AFTER_MS);
      return (await database.withoutTransaction((db) => filesDue(db, longAgo, 1))).length > 0;
    },
  };
}

function filesDue(db: Db, time: Date, limit: number): Promise<{ storage_path: string }[]> {
  return db
    .selectFrom('photo_removals')
    .select('storage_path')
    .where('due_at', '<=', time.toISOString())
    .where((is) => is.not(IS_IN_USE))
    .limit(limit)
    .execute();
}
