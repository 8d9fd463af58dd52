/**
 * `JSON.stringify` writes keys in their order, so with them sorted it writes RFC 8785, several times as fast as the
 * general way. That needs keys that are not numbers, which JavaScript puts first, and an event has none.
 */
export function withSortedKeys(value: unknown): unknown {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(withSortedKeys);
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = withSortedKeys(value[key as keyof object]);
  return sorted;
}
