import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me } from '@vehicle-cases/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { onWakeCue } from '@/lib/wake-cues';
import { api, apiFor, ME_KEY, refreshMembership } from './api';
import { adoptMe, beginSession, currentMembership, currentToken, endSession } from './session';

const RECHECK_MS = 60_000;

/** The present member's unsent reports. The outbox keeps the count, and sign-out warns about it. */
export const useUnsentReports = create(() => ({ count: 0 }));

/** Keeps the session's idea of who is signed in, and in what role, up to date. */
export function useMeQuery(): UseQueryResult<Me> {
  useEffect(() => onWakeCue(refreshMembership), []);
  return useQuery({ queryKey: ME_KEY, queryFn: fetchMe, refetchInterval: RECHECK_MS });
}

export async function joinOrganisation(code: string): Promise<void> {
  const isFirst = currentMembership() === null;
  const { org_id } = await api.auth.redeem(code);
  await (isFirst ? fetchMe() : switchOrganisation(org_id));
}

export async function switchOrganisation(orgId: string): Promise<void> {
  const { token } = await api.auth.switchTo(orgId);
  void retire(currentToken());
  beginSession(token);
}

/** The device forgets the session at once, so this works offline. It settles when the server has been tried. */
export async function signOut(): Promise<void> {
  const told = retire(currentToken());
  endSession({ lost: false });
  await told;
}

async function retire(token: string | null): Promise<void> {
  if (token === null) return;
  // A token that the device has forgotten, and the server has not, ends by itself after 30 days.
  await apiFor(token)
    .auth.signOut()
    .catch(() => null);
}

async function fetchMe(): Promise<Me> {
  const token = currentToken();
  const me = await api.auth.me();
  if (token === currentToken()) adoptMe(me);
  return me;
}
