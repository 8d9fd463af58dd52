import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

/**
 * A query that follows changes to cases, like all whose key starts with "cases", but only while its
 * screen is showing. A covered screen catches up when it comes back.
 */
export function useLiveQuery<Data, Key extends QueryKey>(
  options: Omit<UseQueryOptions<Data, Error, Data, Key>, 'enabled'> & { enabled?: boolean },
): UseQueryResult<Data> {
  const focused = useIsFocused();
  return useQuery({ ...options, enabled: focused && options.enabled !== false });
}
