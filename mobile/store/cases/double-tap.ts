import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

/** Whether a tap now would be the second of a double tap. */
export const useJustTapped = create(() => false);

/** The first tap can put another action under the finger, on this screen or the next, so the second does nothing. */
export function firstTapOnly(act: () => void): () => void {
  return () => {
    if (useJustTapped.getState()) return;
    useJustTapped.setState(true);
    setTimeout(() => useJustTapped.setState(false), DOUBLE_TAP_MS);
    act();
  };
}
