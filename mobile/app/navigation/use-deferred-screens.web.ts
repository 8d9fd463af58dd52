import { useEffect } from 'react';
import { create } from 'zustand';
import { useOffline } from '@/store/api/connection';
import type { DeferredScreensState } from './use-deferred-screens';

const useFetched = create<DeferredScreensState>(() => ({}));

export function useDeferredScreens(): DeferredScreensState {
  useEffect(fetchScreens, []);
  return useFetched();
}

/** Tries again whenever the connection comes or goes. */
export function useDeferredScreensPrefetch(): void {
  const offline = useOffline();
  useEffect(fetchScreens, [offline]);
}

function fetchScreens(): void {
  if (useFetched.getState().screens) return;
  useFetched.setState({ retry: undefined });
  import('./deferred-screens').then(
    (screens) => useFetched.setState({ screens }),
    () => useFetched.setState({ retry: fetchScreens }),
  );
}
