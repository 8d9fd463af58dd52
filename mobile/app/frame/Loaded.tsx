import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { errorText } from '@/store/api/errors';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
}

/** A query's data if there is any, saved data included; otherwise its error with Retry, or a skeleton. */
export function Loaded<Data>({ query, skeletonRows, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorCard message={errorText(query.error)} onRetry={query.refetch} />;
  return <Skeleton rows={skeletonRows} />;
}
