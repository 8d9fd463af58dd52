/** A phone app has no page to reload or tab to close. */
export function confirmBeforeUnload(): () => void {
  return () => undefined;
}
