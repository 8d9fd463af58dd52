import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeletonRows?: number;
  /** The notice of a failed refresh then speaks of numbers. */
  figures?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's data if there is any, saved data included; otherwise its error with Retry, or a skeleton. */
export function Loaded<Data>({ query, skeletonRows, figures, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <OutdatedNotice query={query} figures={figures} />
        {children(query.data)}
      </>
    );
  }
  if (query.error) return <ErrorCard message={errorText(query.error)} onRetry={query.refetch} />;
  return <Skeleton rows={skeletonRows} />;
}

/** What could not be renewed must not pass for current. Offline, the banner says so already. */
export function OutdatedNotice({
  query,
  figures,
}: Pick<Props<unknown>, 'query' | 'figures'>): ReactElement | null {
  const { t } = useTranslation();
  const offline = useOffline();
  if (!query.error || offline) return null;
  return (
    <Notice
      tone="amber"
      title={t(figures ? 'overview.outdated' : 'overview.outdatedDetails')}
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
