import type { Photo, PhotoKind } from '@vehicle-cases/domain';
import { path, type Transport } from './transport';

// 1.5 MB within the ordinary 15 s would need 0.8 Mbit/s, which a roadside link often lacks.
const PHOTO_TIMEOUT_MS = 120_000;

type PhotoAddress = Pick<Photo, 'id' | 'case_id'>;

export interface PhotoCalls {
  /** Sending the same `clientId` again gives the same photo. On a phone, `file` is an expo-file-system `File`. */
  upload(caseId: string, clientId: string, file: Blob, kind?: PhotoKind): Promise<Photo>;
  download(photo: PhotoAddress): Promise<ArrayBuffer>;
  /** For an image view that fetches by itself. */
  source(photo: PhotoAddress): { uri: string; headers: Record<string, string> };
}

export function photoCalls(transport: Transport): PhotoCalls {
  return {
    upload(caseId, clientId, file, kind) {
      const form = new FormData();
      form.append('client_id', clientId);
      if (kind) form.append('kind', kind);
      form.append('file', file);
      return transport.json('POST', path`/cases/${caseId}/photos`, { form, timeoutMs: PHOTO_TIMEOUT_MS });
    },
    download: (photo) => transport.bytes(photoPath(photo), PHOTO_TIMEOUT_MS),
    source: (photo) => ({ uri: transport.url(photoPath(photo)), headers: transport.authorization() }),
  };
}

function photoPath({ case_id, id }: PhotoAddress): string {
  return path`/cases/${case_id}/photos/${id}`;
}
