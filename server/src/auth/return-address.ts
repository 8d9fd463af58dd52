/** Android knows the way back by its prefix, so the address is extended as text and never parsed and rewritten. */
export function returnAddress(
  returnUrl: string,
  state: string | null,
  outcome: Record<string, string>,
): string {
  const query = new URLSearchParams(state === null ? outcome : { ...outcome, state });
  return `${returnUrl}${returnUrl.includes('?') ? '&' : '?'}${query}`;
}
