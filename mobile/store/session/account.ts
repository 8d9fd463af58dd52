import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiUnreachable, createHttpCaseApi } from '@vehicle-cases/client';
import type { Me } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import { SERVER_URL } from '@/lib/device/addresses';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { readToken } from '@/lib/session/token';
import { api, refreshMembership, sessionKeys } from '../api';
import { isRefusal } from '../api/lost-answer';
import { forgetReadableVehicles } from '../report/recent-vehicles';
import { beginSession, currentMembership, currentToken, endSession, setMe, useSession } from './index';
import { retireSession } from './retired-sessions';

const RECHECK_MS = 60_000;
/** The first answer has the app mounted afresh, which need not ask again. */
const FRESH_MS = 5000;

let early: { token: string; answer: Promise<Me | null> } | null = null;

/**
 * Asks before anything is drawn, since the first screen may wait for the answer. Nothing follows the session yet, so
 * the answer waits for `fetchMe`, and after a refusal or a failure that asks again.
 */
export function prefetchMe(): void {
  const token = readToken();
  if (token === null) return;
  const { auth } = createHttpCaseApi({ baseUrl: SERVER_URL, token: () => token });
  early = { token, answer: auth.me().catch(() => null) };
}

/** Keeps the session's idea of who is signed in, and in what role, up to date. */
export function useMeQuery(): UseQueryResult<Me> {
  useEffect(() => onResumeOrNetworkChange(refreshMembership), []);
  return useQuery({
    queryKey: sessionKeys.me,
    queryFn: fetchMe,
    staleTime: FRESH_MS,
    // A member has a stream, which ends when their access changes.
    refetchInterval: ({ state }) => !state.data?.membership && RECHECK_MS,
  });
}

/** Gives a function that joins with a code. It is safe to call again after a lost answer. */
export function newJoinAttempt(): (code: string) => Promise<void> {
  const known = useSession.getState().me?.memberships.map(({ org_id }) => org_id) ?? [];
  const isFirst = currentMembership() === null;

  async function joinedUnanswered(error: unknown): Promise<{ org_id: string }> {
    const mayHaveJoined = error instanceof ApiUnreachable || isRefusal(error, 'already_member');
    const me = mayHaveJoined ? await api.auth.me().catch(() => null) : null;
    const joined = me?.memberships.find(({ org_id }) => !known.includes(org_id));
    if (joined) return joined;
    refreshMembership();
    throw error;
  }

  return async (code) => {
    const { org_id } = await api.auth.redeem(code).catch(joinedUnanswered);
    await (isFirst ? fetchMe() : switchOrganisation(org_id));
  };
}

export async function switchOrganisation(orgId: string): Promise<void> {
  const { token } = await api.auth.switchTo(orgId);
  const left = currentToken();
  beginSession(token);
  void retireSession(left);
}

/** The member is gone from the device at once, so this works offline. It settles when the server has been tried. */
export async function signOut(): Promise<void> {
  const left = currentToken();
  forgetReadableVehicles();
  endSession({ lost: false });
  await retireSession(left);
}

async function fetchMe(): Promise<Me> {
  const token = currentToken();
  const prefetched = early?.token === token ? early.answer : null;
  early = null;
  const me = (prefetched && (await prefetched)) ?? (await api.auth.me());
  if (token !== currentToken()) return me;
  // A session that began with no membership is not given one by a reactivation, or by joining on another device.
  const [waiting] = me.membership ? [] : me.memberships;
  if (waiting) await switchOrganisation(waiting.org_id);
  else setMe(me);
  return me;
}
