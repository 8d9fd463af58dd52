import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { STARTING_FILTERS, useTabFilters } from '@/store/cases/filters';
import { CaseBrowser } from './CaseBrowser';

export function CaseListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useTabFilters('cases');
  return (
    <CaseBrowser
      title={t('cases.list.title')}
      filters={filters}
      onChange={setFilters}
      starting={STARTING_FILTERS.cases}
      empty={{ icon: 'check-all', title: t('cases.list.noOpen'), hint: t('cases.list.noOpenHint') }}
    />
  );
}
