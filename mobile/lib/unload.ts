/** A phone app has no page to reload or tab to close. */
export function questionUnload(): () => void {
  return () => undefined;
}
