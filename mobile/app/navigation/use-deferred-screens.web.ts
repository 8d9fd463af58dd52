import { useEffect } from 'react';
import { create } from 'zustand';
import { queryClient } from '@/store/query/query-client';
import type { DeferredScreensState } from './use-deferred-screens';

/** No call has been under way for this long, so the first screen has been drawn. */
const QUIET_MS = 300;

const useFetched = create<DeferredScreensState>(() => ({}));

export function useDeferredScreens(): DeferredScreensState {
  useEffect(fetchScreens, []);
  return useFetched();
}

/** Fetches them whenever the app has been quiet for a moment, until that succeeds. */
export function useDeferredScreensPrefetch(): void {
  const isFetched = useFetched(({ screens }) => screens !== undefined);
  useEffect(() => {
    if (isFetched) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== 'updated') return;
      clearTimeout(timer);
      if (queryClient.isFetching() === 0) timer = setTimeout(fetchScreens, QUIET_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isFetched]);
}

function fetchScreens(): void {
  if (useFetched.getState().screens) return;
  useFetched.setState({ retry: undefined });
  import('./deferred-screens').then(
    (screens) => useFetched.setState({ screens }),
    () => useFetched.setState({ retry: fetchScreens }),
  );
}
