import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';

/** Numbers that could not be renewed must not pass for current. Offline, the banner says so already. */
export function OutdatedNotice({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const offline = useOffline();
  if (!query.isRefetchError || offline) return null;
  const retry = { label: t('common.retry'), onPress: query.refetch };
  return (
    <Notice tone="amber" title={t('overview.outdated')} message={errorText(query.error)} action={retry} />
  );
}
