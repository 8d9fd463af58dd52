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

/** Spreads photos over 256 folders, so that none grows too large to list or back up. */
export function photoKey(photoId: string, extension: string): string {
  return `${photoId.slice(0, 2)}/${photoId}.${extension}`;
}
