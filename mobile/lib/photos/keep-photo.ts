import { MAX_PHOTO_BYTES } from '@vehicle-cases/domain';
import { newId } from '../common/ids';
import { withLock } from '../common/lock';
import type { PhotoFile } from '../report/draft';
import { removeOriginal } from '../storage/cached-files';
import { writeDraftFile } from './draft-files';
import { jpegBytes } from './jpeg';
import { UPLOAD_FITS } from './jpeg-fit';

/** Replaces a taken or picked image with a JPEG that the server accepts. One at a time, to spare memory. */
export function keepPhoto(uri: string): Promise<PhotoFile> {
  return withLock('encode-photo', async () => {
    const id = newId();
    const file = `${id}.jpg`;
    await writeDraftFile(file, await smallEnough(uri).finally(() => removeOriginal(uri)));
    return { id, file };
  });
}

async function smallEnough(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  for (const fit of UPLOAD_FITS) {
    const jpeg = await jpegBytes(uri, fit);
    if (jpeg.byteLength <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error('The photo cannot be made small enough');
}
