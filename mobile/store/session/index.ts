import { replaceEqualDeep } from '@tanstack/react-query';
import { can, type Me, type Membership, type Permission } from '@vehicle-cases/domain';
import { create } from 'zustand';
import { onTokenMayHaveChanged, readToken, writeToken } from '@/lib/session/token';
import { clearCachedFiles } from '@/lib/storage/cached-files';
import { readJson, writeJson } from '@/lib/storage/key-value';
import { cacheStorage } from '@/lib/storage/stores';
import { forgetErased } from '../query/forget-erased';
import { queryClient } from '../query/query-client';
import { upgradeSavedMe } from '../query/saved-rows';
import {
  readInterrupted,
  resumeInterrupted,
  storeInterrupted,
  whatIsOnScreen,
  type Interrupted,
} from './interrupted';

const ME = 'me';

interface Session {
  token: string | null;
  /** Null until the server has said whose the token is. */
  me: Me | null;
  /** Why the server ended the last session. False when the user did. */
  lost: 'ended' | 'deactivated' | false;
  /** The role has changed, and the user has yet to say that they have seen it. */
  newRole: boolean;
}

const SIGNED_OUT: Session = { token: null, me: null, lost: false, newRole: false };

export const useSession = create(() => SIGNED_OUT);

const wipeListeners = new Set<() => void>();

/** For screens and services that exist only while someone is signed in to an organisation. */
export function useMembership(): Membership {
  const membership = useSession((session) => session.me?.membership);
  if (!membership) throw new Error('There is no membership');
  return membership;
}

export function useCan(permission: Permission): boolean {
  return can(useMembership().role, permission);
}

export function currentToken(): string | null {
  return useSession.getState().token;
}

export function currentMembership(): Membership | null {
  return useSession.getState().me?.membership ?? null;
}

/** Calls back whenever what was cached must go: at sign-out, a 401, a switch or a change of role. */
export function onCacheWipe(listener: () => void): void {
  wipeListeners.add(listener);
}

export function restoreSession(): void {
  const token = readToken();
  const me = token === null ? null : readJson<Me>(cacheStorage, ME);
  useSession.setState({ ...SIGNED_OUT, token, me: me && upgradeSavedMe(me) });
}

export function watchStoredSession(): () => void {
  return onTokenMayHaveChanged(followStoredSession);
}

/** Drops a session that is no longer the stored one. The stored caches are its successor's, and stay. */
export function followStoredSession(): void {
  if (readToken() === currentToken()) return;
  wipeMemory();
  restoreSession();
}

export function beginSession(token: string): void {
  replaceSession({ ...SIGNED_OUT, token }, readInterrupted());
}

export function endSession({ lost }: Pick<Session, 'lost'>): void {
  const { me } = useSession.getState();
  replaceSession({ ...SIGNED_OUT, lost }, lost === 'ended' && me ? whatIsOnScreen(accessKey(me)) : null);
}

export function setMe(me: Me): void {
  const known = useSession.getState().me;
  if (replaceEqualDeep(known, me) === known) return;
  const accessChanged = known !== null && accessKey(known) !== accessKey(me);
  if (accessChanged) wipeCaches();
  else if (known && known.erasures !== me.erasures) forgetErased();
  if (known === null || accessChanged) resumeInterrupted(accessKey(me));
  writeJson(cacheStorage, ME, me);
  useSession.setState(accessChanged && known.membership ? { me, newRole: true } : { me });
}

export function acknowledgeRole(): void {
  useSession.setState({ newRole: false });
}

/** Changes exactly when what the user may see does. */
export function accessKey({ membership }: Me): string {
  return membership ? `${membership.id}:${membership.role}` : 'no-membership';
}

function replaceSession(session: Session, interrupted: Interrupted | null): void {
  wipeCaches();
  writeToken(session.token);
  useSession.setState(session);
  storeInterrupted(interrupted);
}

function wipeCaches(): void {
  for (const key of cacheStorage.keys()) cacheStorage.removeItem(key);
  clearCachedFiles();
  wipeMemory();
}

function wipeMemory(): void {
  queryClient.clear();
  for (const listener of wipeListeners) listener();
}
