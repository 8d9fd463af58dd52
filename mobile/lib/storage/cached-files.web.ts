/** A browser keeps its own cache, out of reach. */
export function clearCachedFiles(): void {}

export async function removeOriginal(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
