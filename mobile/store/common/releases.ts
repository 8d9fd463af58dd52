import { isReloadHeld } from '@/lib/common/reload-holds';
import { onResumeOrNetworkChange } from '@/lib/device/app-state';
import { followReleases, lookForRelease } from '@/lib/device/releases';
import { readRetiredTokens } from '@/lib/session/token';
import { onReconnect } from '../api/connection';
import { queryClient } from '../query/query-client';
import { useDrafts } from '../report/drafts';
import { useSignIn } from '../session/sign-in';
import { useSnackbar } from './snackbar';

const IDLE_CHECK_MS = 1000;

/** Begins once the first screen has its answers, so that fetching the rest of the app does not slow it. */
export function watchReleases(): () => void {
  let stops: (() => void)[] = [];
  const waiting = setInterval(() => {
    if (queryClient.isFetching() > 0) return;
    clearInterval(waiting);
    // An upgrade takes the server away for a moment.
    stops = [followReleases(canReload), onReconnect(lookForRelease), onResumeOrNetworkChange(lookForRelease)];
  }, IDLE_CHECK_MS);
  return () => {
    clearInterval(waiting);
    for (const stop of stops) stop();
  };
}

/** A report that only waits in the outbox is stored, and holds nothing up. */
function canReload(): boolean {
  return (
    !isReloadHeld() &&
    queryClient.isMutating() === 0 &&
    useDrafts.getState().sending.length === 0 &&
    useSnackbar.getState().message === null &&
    useSignIn.getState().step === 'idle' &&
    // A browser has these only in memory.
    readRetiredTokens().length === 0
  );
}
