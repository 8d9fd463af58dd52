import type { Me } from '@vehicle-cases/domain';
import { throttle } from '@/lib/common/throttle';
import {
  announceSessionEnd,
  forgetKeptSession,
  isResumedSession,
  keepSession,
  onSessionEndElsewhere,
  restoreKeptSession,
} from '@/lib/session/kept-session';
import { checkConnection } from '../api/connection';
import { queryClient } from '../query/query-client';
import { signOut } from './account';
import { currentToken, endSession, followStoredSession, useSession } from './index';
import { useSignIn } from './sign-in';

const KEEP_GAP_MS = 500;

/**
 * In a browser each tab has its own session, and signing in needs the server. So that a driver can still report from
 * a new tab, a reporter's session is kept, and a tab that opens without a connection goes on with it.
 */
export function watchKeptSession(): () => void {
  if (currentToken() === null && useSignIn.getState().step === 'idle') void resumeIfOffline();
  const keep = throttle(keepIfReporter, KEEP_GAP_MS);
  const stops = [
    keep.stop,
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) keep.request();
    }),
    useSession.subscribe((now, before) => {
      if (before.token === null) return;
      if (now.token !== before.token) {
        forgetKeptSession();
        if (onlyReports(before.me) && now.lost === false) announceSessionEnd(before.token);
      } else if (onlyReports(before.me) && !onlyReports(now.me)) {
        // Whoever opened this tab has not signed in, and must not gain what the reporter has been given since.
        if (isResumedSession()) void signOut();
        else forgetKeptSession();
      }
    }),
    // Without a connection, no 401 would tell this tab that another has signed out.
    onSessionEndElsewhere((token) => token === currentToken() && endSession({ lost: 'ended' })),
  ];
  return () => stops.forEach((stop) => stop());
}

async function resumeIfOffline(): Promise<void> {
  if (await checkConnection()) return;
  // A browser that will not store it is left at Sign-in.
  await restoreKeptSession().then(followStoredSession, () => undefined);
}

async function keepIfReporter(): Promise<void> {
  const { token, me } = useSession.getState();
  if (token !== null && onlyReports(me)) await keepSession(token);
}

/** Every membership counts, since a session can switch to any of them. */
function onlyReports(me: Me | null): boolean {
  return me?.membership?.role === 'reporter' && me.memberships.every(({ role }) => role === 'reporter');
}
