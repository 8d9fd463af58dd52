import { useEffect } from 'react';

const holds = new Set<object>();

/** Keeps the web app from reloading for a new release, until the function that it gives is called. */
export function holdReload(): () => void {
  const hold = {};
  holds.add(hold);
  return () => void holds.delete(hold);
}

export function useHoldsReload(when: boolean): void {
  useEffect(() => (when ? holdReload() : undefined), [when]);
}

export function isReloadHeld(): boolean {
  return holds.size > 0;
}
