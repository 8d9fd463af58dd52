/** A phone app has no single-key shortcuts. */
export const HAS_KEYS: boolean = false;

export function onKey(_listener: (key: string) => void): () => void {
  return () => undefined;
}
