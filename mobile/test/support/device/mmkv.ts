// Stands in for react-native-mmkv. A store's contents outlive the app, as its file would.
import type { Configuration, MMKV } from 'react-native-mmkv';

export const stores = new Map<string, { configuration: Configuration; values: Map<string, string> }>();

export function createMMKV(
  configuration: Configuration,
): Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'> {
  const values = stores.get(configuration.id)?.values ?? new Map<string, string>();
  stores.set(configuration.id, { configuration, values });
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, String(value)),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function deleteMMKV(id: string): void {
  stores.get(id)?.values.clear();
}
