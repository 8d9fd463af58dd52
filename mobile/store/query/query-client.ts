import { QueryClient } from '@tanstack/react-query';
import { mirrorToStorage } from './saved-queries';

// By default a call made offline is paused and fires later, and a failed one is retried unseen.
// Here each call is tried once, at once, and its failure is shown.
const ONCE_AND_AT_ONCE = { networkMode: 'always', retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...ONCE_AND_AT_ONCE, refetchOnWindowFocus: false, refetchOnReconnect: false },
    mutations: { ...ONCE_AND_AT_ONCE, gcTime: 0 },
  },
});

queryClient.getQueryCache().subscribe(mirrorToStorage);
