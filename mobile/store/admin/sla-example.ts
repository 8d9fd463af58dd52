import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { ApiRefusal } from '@vehicle-cases/client';
import type { SlaExample, SlaExampleRequest } from '@vehicle-cases/domain';
import { useDebounced } from '@/lib/common/use-debounced';
import { api } from '../api';
import { errorText } from '../api/errors';
import { adminKeys } from './sources';

/** Follows a form as it is typed in. Without a request there is no example. */
export function useSlaExample(request: SlaExampleRequest | undefined): {
  example?: SlaExample;
  problem?: string;
} {
  const settled = useDebounced(request ? JSON.stringify(request) : '');
  const { data, error } = useQuery({
    queryKey: adminKeys.slaExample(settled),
    queryFn: settled ? () => api.sla.example(JSON.parse(settled)) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!request) return {};
  if (!error) return { example: data };
  return { problem: (error instanceof ApiRefusal && Object.values(error.fields)[0]) || errorText(error) };
}
