import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { upgradeSavedQuery } from './saved-rows';

/** Raise it when the saved form changes by more than an added field. 0.1.0 saved the bare data, as version 1. */
const SAVED_VERSION = 2;

interface SavedQuery {
  saved_version: number;
  data: unknown;
}

/** How many of each kind stay on the device. The oldest makes room, and none expires. */
const CAPACITY = { picker: Infinity, list: 16, case: 12 };
type Kind = keyof typeof CAPACITY;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keep?: Kind };
  }
}

const lastSaved = new WeakMap<Query, unknown>();

/** Keeps every query that has `meta.keep` on the device, and fills it from there when it is next asked for. */
export function mirrorToStorage(event: QueryCacheNotifyEvent): void {
  const query = event.query as Query;
  if (event.type === 'added') restore(query);
  if (event.type === 'updated' && event.action.type === 'success' && query.meta?.keep) {
    save(query, query.meta.keep);
  }
}

export function dropSavedQueries(isDropped: (queryKey: QueryKey) => boolean): void {
  const saved = cacheStorage.keys().filter((key) => key.startsWith('query:'));
  const dropped = saved.filter((key) => isDropped(JSON.parse(key.slice('query:'.length)) as QueryKey));
  for (const key of dropped) cacheStorage.removeItem(key);
  for (const kind of Object.keys(CAPACITY)) {
    const kept = readJson<string[]>(cacheStorage, `kept:${kind}`) ?? [];
    writeJson(
      cacheStorage,
      `kept:${kind}`,
      kept.filter((key) => !dropped.includes(key)),
    );
  }
}

function restore(query: Query): void {
  const saved = readSaved(query);
  if (saved === null) return;
  lastSaved.set(query, savedPart(saved));
  query.setData(saved, { updatedAt: 0, manual: true });
}

/** Null also for a copy that is damaged, or that a later version of the app has saved. */
function readSaved({ queryKey, queryHash }: Query): unknown {
  const stored = readJson(cacheStorage, `query:${queryHash}`);
  if (stored === null) return null;
  const { saved_version, data } = isVersioned(stored) ? stored : { saved_version: 1, data: stored };
  try {
    return saved_version > SAVED_VERSION ? null : upgradeSavedQuery(queryKey, data);
  } catch {
    return null;
  }
}

function isVersioned(stored: unknown): stored is SavedQuery {
  return typeof stored === 'object' && stored !== null && 'saved_version' in stored;
}

function save(query: Query, kind: Kind): void {
  const { data } = query.state;
  const key = `query:${query.queryHash}`;
  const kept = readJson<string[]>(cacheStorage, `kept:${kind}`) ?? [];
  const others = kept.filter((other) => other !== key);
  const newestFirst = [key, ...others];
  for (const dropped of newestFirst.slice(CAPACITY[kind])) cacheStorage.removeItem(dropped);
  try {
    writeJson(cacheStorage, `kept:${kind}`, newestFirst.slice(0, CAPACITY[kind]));
    if (kept.includes(key) && lastSaved.get(query) === savedPart(data)) return;
    const saved: SavedQuery = { saved_version: SAVED_VERSION, data: isPaged(data) ? firstPage(data) : data };
    writeJson(cacheStorage, key, saved);
    lastSaved.set(query, savedPart(data));
  } catch {
    // Full storage costs only the offline copy, and an outdated one should not stand in for it.
    cacheStorage.removeItem(key);
  }
}

/** Of a list only the first page is saved, so a further page is no reason to save it again. */
function savedPart(data: unknown): unknown {
  return isPaged(data) ? data.pages[0] : data;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPage({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
