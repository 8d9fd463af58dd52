/** Whether the keys are worth a mention: a mouse usually comes with a keyboard. */
export const HAS_KEYS = matchMedia('(pointer: fine)').matches;

/** Tells of each key, in lower case, unless it is held down, combined, typed in a field or meant for a dialog. */
export function onKey(listener: (key: string) => void): () => void {
  function handle({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
    const isTaken = document.querySelector('[aria-modal="true"], input:focus, textarea:focus, select:focus');
    if (!repeat && !ctrlKey && !metaKey && !altKey && !isTaken) listener(key.toLowerCase());
  }
  addEventListener('keydown', handle);
  return () => removeEventListener('keydown', handle);
}
