/** Whether the keys are worth a mention: a mouse usually comes with a keyboard. */
export const HAS_KEYS = matchMedia('(pointer: fine)').matches;

/** A digit acts on a case, so a second press this soon would act on one that nobody has read. */
const DOUBLE_PRESS_MS = 500;

let last = { key: '', timeStamp: 0 };

/** Tells of each key, in lower case, unless it is held down, combined, typed in a field or meant for a dialog. */
export function onKey(listener: (key: string) => void): () => void {
  function handle({ key, repeat, ctrlKey, metaKey, altKey, timeStamp }: KeyboardEvent): void {
    const isTaken = document.querySelector('[aria-modal="true"], input:focus, textarea:focus, select:focus');
    if (repeat || ctrlKey || metaKey || altKey || isTaken) return;
    // Every listener is given the same event, with the same time.
    const sinceSameKey =
      key === last.key && timeStamp > last.timeStamp ? timeStamp - last.timeStamp : Infinity;
    if (/^\d$/.test(key) && sinceSameKey < DOUBLE_PRESS_MS) return;
    last = { key, timeStamp };
    listener(key.toLowerCase());
  }
  addEventListener('keydown', handle);
  return () => removeEventListener('keydown', handle);
}
