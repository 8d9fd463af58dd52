/** A browser keeps its own cache, out of reach. */
export function clearCachedFiles(): void {}
