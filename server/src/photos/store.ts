import { refusal } from '@vehicle-cases/domain';
import { refuse } from '../platform/errors';

const STORE_RETRY_SECONDS = 30;

/** Where the bytes of photos are kept. A key is a file name, with at most one folder before it. */
export interface PhotoStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** Gives null when the store holds nothing under the key. */
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
}

/** The store is full, gone, out of reach or the wrong one. The message is for its operator. */
export class PhotoStoreError extends Error {}

export function storeFailure(place: string, cause: unknown): PhotoStoreError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new PhotoStoreError(`The photo store at ${place} cannot be used: ${reason}`, { cause });
}

export function explainStoreFailure(cause: unknown): never {
  if (!(cause instanceof PhotoStoreError)) throw cause;
  refuse(refusal('photo_store_unavailable'), { cause, retryAfterSeconds: STORE_RETRY_SECONDS });
}

/** Spreads photos over 256 folders, so that none grows too large to list or back up. */
export function photoKey(photoId: string, extension: string): string {
  return `${photoId.slice(0, 2)}/${photoId}.${extension}`;
}
