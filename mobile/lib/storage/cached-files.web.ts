/** A browser keeps its own cache, out of reach. */
export function clearCachedFiles(): void {}

/** The server lets no browser store a photo. */
export function clearCachedCopies(): void {}

export async function removeOriginal(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
