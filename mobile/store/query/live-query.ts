import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useInForeground } from '@/lib/device/app-state';
import { useIsShowing } from '@/lib/layout/panes';

/**
 * A query that follows changes to cases, like all whose key starts with "cases", but only while its
 * screen is showing. A covered screen catches up when it comes back.
 */
export function useLiveQuery<Data, Key extends QueryKey>(
  options: Omit<UseQueryOptions<Data, Error, Data, Key>, 'enabled'> & { enabled?: boolean },
): UseQueryResult<Data> {
  const showing = useIsShowing();
  // The library knows only of a browser's hidden tab, and would go on asking from a phone's background.
  const paused = !useInForeground() && options.refetchInterval !== undefined;
  return useQuery({ ...options, enabled: showing && !paused && options.enabled !== false });
}
