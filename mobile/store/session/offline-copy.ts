import type { Me } from '@vehicle-cases/domain';
import { throttle } from '@/lib/common/throttle';
import { deleteOfflineCopy, readOfflineCopy, writeOfflineCopy } from '@/lib/session/offline-copy';
import { readToken, writeToken } from '@/lib/session/token';
import { cacheStorage } from '@/lib/storage/stores';
import { checkConnection } from '../api/connection';
import { queryClient } from '../query/query-client';
import { currentToken, followStoredSession, useSession } from './index';
import { useSignIn } from './sign-in';

const WRITE_GAP_MS = 500;
/** The server refuses it, so a tab that runs on the copy goes to Sign-in as soon as it has a connection. */
const OFFLINE_TOKEN = 'offline';
/** Who reports, the pickers and the stopped vehicles. The browser's next user must find no token and no case. */
const COPIED_KEYS = /^(me$|query:\["(pickers|vehicles)")/;

/**
 * In a browser each tab has its own session, and signing in needs the server. So that a driver can still report from
 * a new tab, what the form needs is copied, and a tab that opens without a connection runs on that copy.
 */
export function watchOfflineCopy(): () => void {
  if (currentToken() === null && useSignIn.getState().step === 'idle') void openCopyIfOffline();
  const write = throttle(writeIfReporter, WRITE_GAP_MS);
  const stops = [
    write.stop,
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
        write.request();
    }),
    useSession.subscribe((now, before) => {
      // A moment's signal must not take the copy from a driver who cannot finish signing in.
      if (before.token === null || (before.token === OFFLINE_TOKEN && now.lost)) return;
      if (now.token !== before.token || (isReporter(before.me) && !isReporter(now.me))) deleteOfflineCopy();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

async function openCopyIfOffline(): Promise<void> {
  if (await checkConnection()) return;
  // A browser that will not store it is left at Sign-in.
  await restoreCopy().then(followStoredSession, () => undefined);
}

async function restoreCopy(): Promise<void> {
  const entries = await readOfflineCopy();
  if (!entries || readToken() !== null) return;
  for (const [key, value] of entries) cacheStorage.setItem(key, value);
  writeToken(OFFLINE_TOKEN);
}

async function writeIfReporter(): Promise<void> {
  const { token, me } = useSession.getState();
  if (token === OFFLINE_TOKEN || !isReporter(me)) return;
  await writeOfflineCopy(COPIED_KEYS);
}

function isReporter(me: Me | null): boolean {
  return me?.membership?.role === 'reporter';
}
