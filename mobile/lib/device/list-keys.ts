import type { View } from 'react-native';

/** Spread on each row of a list, so that the keys find it. */
export const LIST_ROW: object = {};

export function onListKeys(_screen: View): () => void {
  return () => undefined;
}
