import type { QueryKey } from '@tanstack/react-query';
import { clearCachedCopies } from '@/lib/storage/cached-files';
import { queryClient } from './query-client';
import { dropSavedQueries } from './saved-queries';

/** The device cannot tell which of its copies held what was erased, so it drops all that could have. */
export function forgetErased(): void {
  dropSavedQueries(mayHoldErased);
  clearCachedCopies();
  const predicate = ({ queryKey }: { queryKey: QueryKey }): boolean => mayHoldErased(queryKey);
  void queryClient.resetQueries({ predicate, type: 'inactive' });
  void queryClient.invalidateQueries({ predicate });
}

/** The fleet stays, since reporting offline needs it. */
function mayHoldErased([topic, name]: QueryKey): boolean {
  if (topic === 'pickers') return name === 'staff';
  return topic !== 'me' && topic !== 'vehicles';
}
