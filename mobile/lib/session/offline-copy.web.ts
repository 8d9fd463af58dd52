import { createStore, del, get, set } from 'idb-keyval';

const KEY = 'copy';

// Not in localStorage, where a large fleet would take the room that drafts need.
const store = createStore('offline-copy', 'copy');

/** Stores entries of this tab's cache where they outlive it. The browser holds one such copy. */
export function writeOfflineCopy(entries: [key: string, value: string][]): Promise<void> {
  return set(KEY, entries, store);
}

export function readOfflineCopy(): Promise<[key: string, value: string][] | undefined> {
  return get(KEY, store);
}

/** Removes the copy, whoever's it is. */
export function deleteOfflineCopy(): void {
  // A browser that refuses this has stored none.
  del(KEY, store).catch(() => undefined);
}
