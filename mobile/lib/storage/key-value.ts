/** Synchronous storage of strings, in the shape that zustand's `createJSONStorage` takes. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  keys(): string[];
}

/** Null for a value that is missing or damaged. */
export function readJson<Value>(storage: KeyValueStorage, key: string): Value | null {
  const text = storage.getItem(key);
  try {
    return text === null ? null : (JSON.parse(text) as Value);
  } catch {
    return null;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setItem(key, JSON.stringify(value));
}
