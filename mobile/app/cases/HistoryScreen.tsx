import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { STARTING_FILTERS, useTabFilters } from '@/store/cases/filters';
import { CaseBrowser } from './CaseBrowser';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useTabFilters('history');
  return (
    <CaseBrowser
      closedOnly
      title={t('cases.list.history')}
      filters={filters}
      onChange={setFilters}
      starting={STARTING_FILTERS.history}
      empty={{ icon: 'history', title: t('cases.list.noClosed'), hint: t('cases.list.noClosedHint') }}
    />
  );
}
