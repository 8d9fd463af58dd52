import type { KeyValueStorage } from './key-value';

export const deviceStorage = within(localStorage, 'device:');

/** Each tab is its own user, so each has its own cache. */
export const cacheStorage = within(sessionStorage, 'cache:');

export const draftStorage = within(localStorage, 'drafts:');

export const STORAGE_IS_ENCRYPTED = false;

function within(storage: Storage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    keys: () =>
      Object.keys(storage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
