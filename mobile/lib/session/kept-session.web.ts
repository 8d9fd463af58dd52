import { createStore, del, get, set } from 'idb-keyval';
import { cacheStorage } from '../storage/stores.web';
import { readToken, writeToken } from './token.web';

const KEY = 'kept';

interface KeptSession {
  token: string;
  cache: [key: string, value: string][];
}

// Not in localStorage, where a large fleet would take the room that drafts need.
const store = createStore('kept-session', 'session');
const otherTabs = new BroadcastChannel('session-ended');

/** Copies this tab's session and saved lists to where they outlive it. The browser holds one such copy. */
export function keepSession(token: string): Promise<void> {
  const cache = cacheStorage.keys().map((key): [string, string] => [key, cacheStorage.getItem(key)!]);
  return set(KEY, { token, cache } satisfies KeptSession, store);
}

/** Makes the copy this tab's stored session, unless it has one. */
export async function restoreKeptSession(): Promise<void> {
  const kept = await get<KeptSession>(KEY, store);
  if (!kept || readToken() !== null) return;
  for (const [key, value] of kept.cache) cacheStorage.setItem(key, value);
  writeToken(kept.token);
}

/** Removes the copy, whoever's it is. */
export function forgetKeptSession(): void {
  // A browser that refuses this has stored none.
  del(KEY, store).catch(() => undefined);
}

/** For the other tabs that have this token. */
export function announceSessionEnd(token: string): void {
  otherTabs.postMessage(token);
}

export function onSessionEndElsewhere(listener: (token: string) => void): () => void {
  const handle = ({ data }: MessageEvent<string>): void => listener(data);
  otherTabs.addEventListener('message', handle);
  return () => otherTabs.removeEventListener('message', handle);
}
