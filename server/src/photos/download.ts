import { canSeeCase, refusal } from '@vehicle-cases/domain';
import type { MemberDoor } from '../db/database';
import { refuse } from '../platform/errors';
import type { Caller } from '../platform/sessions';
import { PhotoStoreError, type PhotoStore } from './store';

export async function downloadPhoto(
  { database, photoStore }: { database: MemberDoor; photoStore: PhotoStore },
  caller: Caller,
  { id, photo_id }: { id: string; photo_id: string },
): Promise<{ bytes: Buffer; mediaType: string }> {
  const photo = await database.asMember(caller, (db) =>
    db
      .selectFrom('photos')
      .innerJoin('cases', 'cases.id', 'photos.case_id')
      .select(['photos.storage_path', 'cases.reporter_id'])
      .where('photos.id', '=', photo_id)
      .where('cases.id', '=', id)
      .where('cases.org_id', '=', caller.org_id)
      .executeTakeFirst(),
  );
  if (!photo || !canSeeCase(caller, photo)) refuse(refusal('not_found'));

  const bytes = await photoStore.get(photo.storage_path);
  if (!bytes) throw new PhotoStoreError(`The photo store has lost ${photo.storage_path}`);
  return { bytes, mediaType: photo.storage_path.endsWith('.png') ? 'image/png' : 'image/jpeg' };
}
