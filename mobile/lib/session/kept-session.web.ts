import { createStore, del, get, set } from 'idb-keyval';
import { cacheStorage } from '../storage/stores.web';
import { readToken, writeToken } from './token.web';

const KEY = 'kept';
const ENDED = 'session-ended';
const RESUMED = 'session-resumed';

interface KeptSession {
  token: string;
  cache: [key: string, value: string][];
}

// Not in localStorage, where a large fleet would take the room that drafts need.
const store = createStore('kept-session', 'session');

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
  sessionStorage.setItem(RESUMED, 'true');
  writeToken(kept.token);
}

/** Whether this tab's session came from the copy. */
export function isResumedSession(): boolean {
  return sessionStorage.getItem(RESUMED) !== null;
}

/** Removes the copy, whoever's it is. */
export function forgetKeptSession(): void {
  sessionStorage.removeItem(RESUMED);
  // A browser that refuses this has stored none.
  del(KEY, store).catch(() => undefined);
}

/** For the other tabs that have this token. A BroadcastChannel would throw pages out of the cache that Back uses. */
export function announceSessionEnd(token: string): void {
  try {
    localStorage.setItem(ENDED, token);
    localStorage.removeItem(ENDED);
  } catch {
    // Full storage must not stop a sign-out. The others then learn of it from the server.
  }
}

export function onSessionEndElsewhere(listener: (token: string) => void): () => void {
  function handle({ key, newValue }: StorageEvent): void {
    if (key === ENDED && newValue) listener(newValue);
  }
  addEventListener('storage', handle);
  return () => removeEventListener('storage', handle);
}
