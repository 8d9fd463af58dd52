import { randomUUID } from 'node:crypto';
import {
  addPhoto,
  photoAccessRefusal,
  photoLimitRefusal,
  refusal,
  type CaseState,
  type Photo,
  type PhotoKind,
} from '@vehicle-cases/domain';
import { timeAfterEvents } from '../cases/event-time';
import { eventContext, lockCase, saveChange } from '../cases/store';
import type { Db } from '../db/database';
import { refuse, Refused } from '../platform/errors';
import { sha256 } from '../platform/hash';
import type { Services } from '../platform/routes';
import type { Caller } from '../platform/sessions';
import { prepareImage } from './image';
import { scheduleRemoval } from './removals';
import { photoKey, type PhotoStore } from './store';

const ATTACHED_WITHIN_MS = 3_600_000;

type PhotoServices = Services & { photoStore: PhotoStore };

interface Upload {
  caller: Caller;
  caseId: string;
  clientId: string;
  kind: PhotoKind;
  file: Buffer;
  /** Refuses if the caller has gone. */
  dropIfAbandoned(): void;
  /** Refuses if the caller's access has ended. */
  confirmAccess(): Promise<void>;
}

interface Outcome {
  photo: Photo;
  isNew: boolean;
}

type StoredFile = Pick<Photo, 'id' | 'storage_path' | 'width' | 'height'> & { sha256: string };

/** The bytes are stored between two short transactions, so a row never names a file that is not there. */
export async function uploadPhoto(services: PhotoServices, upload: Upload): Promise<Outcome> {
  const { database, photoStore } = services;
  const { earlier } = await database.asMember(upload.caller, (db) => admit(db, upload));
  if (earlier) return { photo: earlier, isNew: false };

  const file = await storeFile(services, upload);
  // The worker removes a file that no row names, so failing to remove it changes no answer.
  const discard = (): Promise<unknown> => photoStore.remove(file.storage_path).catch(() => null);
  try {
    await upload.confirmAccess();
    const outcome = await attach(services, upload, file);
    if (!outcome.isNew) await discard();
    return outcome;
  } catch (error) {
    // After any other error the commit may have gone through, and then the file is needed.
    if (error instanceof Refused) await discard();
    throw error;
  }
}

/** Locks the case, and refuses unless the upload is a retry or the case can take it. */
async function admit(
  db: Db,
  { caller, caseId, clientId, kind }: Upload,
): Promise<{ state: CaseState; earlier: Photo | undefined }> {
  const state = await lockCase(db, caller, caseId);
  const earlier = await db
    .selectFrom('photos')
    .selectAll()
    .where('case_id', '=', caseId)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  const refused =
    photoAccessRefusal(state, kind, caller) ?? (earlier ? null : photoLimitRefusal(state, kind));
  if (refused) refuse(refused);
  return earlier && earlier.kind !== kind ? refuse(refusal('client_id_reused')) : { state, earlier };
}

async function storeFile(
  services: PhotoServices,
  { caller, file, dropIfAbandoned }: Upload,
): Promise<StoredFile> {
  const image = await prepareImage(file, caller.org_id, dropIfAbandoned);
  if ('refusal' in image) refuse(image.refusal);
  const id = randomUUID();
  const storage_path = photoKey(id, image.extension);
  // Else a crash from here on would leave a copy that no erasure could find.
  const dueAt = new Date(services.clock().getTime() + ATTACHED_WITHIN_MS);
  await services.database.asMember(caller, async (db) =>
    scheduleRemoval(db, { id, org_id: caller.org_id, storage_path }, dueAt),
  );
  await services.photoStore.put(storage_path, image.bytes);
  return { id, storage_path, width: image.width, height: image.height, sha256: sha256(image.bytes) };
}

async function attach(services: Services, upload: Upload, file: StoredFile): Promise<Outcome> {
  const { caller, caseId: case_id, clientId: client_id, kind } = upload;
  const { id, storage_path, width, height } = file;
  return services.database.asMember(caller, async (db) => {
    const { state, earlier } = await admit(db, upload);
    if (earlier) return { photo: earlier, isNew: false };
    const now = await timeAfterEvents(services, db, [state]);
    const added = addPhoto(
      state,
      { id, sha256: file.sha256, width, height },
      kind,
      eventContext(caller, now),
    );
    const row = { id, case_id, kind, storage_path, width, height, created_at: now.toISOString() };
    await db
      .insertInto('photos')
      .values({ ...row, org_id: caller.org_id, client_id })
      .execute();
    saveChange(db, services.feed, added);
    return { photo: row, isNew: true };
  });
}
