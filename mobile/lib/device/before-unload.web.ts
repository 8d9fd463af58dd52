/** Has the browser ask before a reload or a closed tab, until the function that it gives is called. */
export function confirmBeforeUnload(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
