import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, del, get, set } from 'idb-keyval';
import { cacheStorage, deviceStorage } from '../storage/stores';

const KEY = 'copy';
/** Names the page that wrote the copy, since any other tab may replace or remove it. */
const WRITER = 'offline-copy-writer';
const THIS_PAGE = String(Math.random());

// Not in localStorage, where a large fleet would take the room that drafts need.
const store = createStore('offline-copy', 'copy');

/** What this page last wrote. Most answers change none of it, and a large fleet is over a megabyte. */
let written: unknown;

/** Stores entries of this tab's cache where they outlive it. The browser holds one such copy. */
export async function writeOfflineCopy(keys: RegExp): Promise<void> {
  const entries = cacheStorage
    .keys()
    .filter((key) => keys.test(key))
    .sort()
    .map((key) => [key, cacheStorage.getItem(key)]);
  if (deviceStorage.getItem(WRITER) === THIS_PAGE && replaceEqualDeep(written, entries) === written) return;
  await set(KEY, entries, store);
  written = entries;
  deviceStorage.setItem(WRITER, THIS_PAGE);
}

export function readOfflineCopy(): Promise<[key: string, value: string][] | undefined> {
  return get(KEY, store);
}

/** Removes the copy, whoever's it is. */
export function deleteOfflineCopy(): void {
  deviceStorage.removeItem(WRITER);
  // A browser that refuses this has stored none.
  del(KEY, store).catch(() => undefined);
}
