/** A phone app's files are installed with it, and its store replaces them. */
export function followReleases(_canReload: () => boolean): () => void {
  return () => undefined;
}

export function lookForRelease(): void {}
