import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { api, refreshMembership, sessionKeys } from '../api';
import { beginSession, currentMembership, currentToken, endSession, setMe } from './index';
import { retireSession } from './retired-sessions';

const RECHECK_MS = 60_000;

/** Keeps the session's idea of who is signed in, and in what role, up to date. */
export function useMeQuery(): UseQueryResult<Me> {
  useEffect(() => onResumeOrNetworkChange(refreshMembership), []);
  return useQuery({ queryKey: sessionKeys.me, queryFn: fetchMe, refetchInterval: RECHECK_MS });
}

export async function joinOrganisation(code: string): Promise<void> {
  const isFirst = currentMembership() === null;
  try {
    const { org_id } = await api.auth.redeem(code);
    await (isFirst ? fetchMe() : switchOrganisation(org_id));
  } catch (error) {
    // The user may be a member all the same: the answer was lost, or the code is one that they have used.
    refreshMembership();
    throw error;
  }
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
  endSession({ lost: false });
  await retireSession(left);
}

async function fetchMe(): Promise<Me> {
  const token = currentToken();
  const me = await api.auth.me();
  if (token !== currentToken()) return me;
  // A session that began with no membership is not given one by a reactivation, or by joining on another device.
  const [waiting] = me.membership ? [] : me.memberships;
  if (waiting) await switchOrganisation(waiting.org_id);
  else setMe(me);
  return me;
}
