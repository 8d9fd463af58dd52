import { canSeeCase, refusal } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import type { MemberDatabase } from '../db/database';
import { refuse } from '../platform/errors';
import { sha256 } from '../platform/hash';
import type { Caller } from '../platform/sessions';
import { PhotoStoreError, type PhotoStore } from './store';

const RECORDED_HASH = sql<string | null>`(
  select details -> 'photo' ->> 'sha256' from case_events
  where case_id = photos.case_id and details -> 'photo' ->> 'id' = photos.id::text
  order by seq limit 1)`;

/** Gives only the bytes whose hash is in the case's record. */
export async function downloadPhoto(
  { database, photoStore }: { database: MemberDatabase; photoStore: PhotoStore },
  caller: Caller,
  { id, photo_id }: { id: string; photo_id: string },
): Promise<{ bytes: Buffer; mediaType: string }> {
  const photo = await database.asMember(caller, (db) =>
    db
      .selectFrom('photos')
      .innerJoin('cases', 'cases.id', 'photos.case_id')
      .select(['photos.storage_path', 'cases.reporter_id', RECORDED_HASH.as('sha256')])
      .where('photos.id', '=', photo_id)
      .where('cases.id', '=', id)
      .where('cases.org_id', '=', caller.org_id)
      .executeTakeFirst(),
  );
  const isErased = photo?.sha256 === '';
  if (!photo || isErased || !canSeeCase(caller, photo)) refuse(refusal('not_found'));

  const bytes = await photoStore.get(photo.storage_path);
  if (!bytes) throw new PhotoStoreError(`The photo store has lost ${photo.storage_path}`);
  if (sha256(bytes) !== photo.sha256) {
    throw new PhotoStoreError(`${photo.storage_path} has been changed in the photo store`);
  }
  return { bytes, mediaType: photo.storage_path.endsWith('.png') ? 'image/png' : 'image/jpeg' };
}
