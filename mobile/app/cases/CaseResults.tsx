import type { CaseFilters } from '@vehicle-cases/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useCaseList } from '@/store/cases/list';
import { useExactCase, useOtherSideMatches } from '@/store/cases/search';
import type { Selecting } from '../bulk/use-selecting';
import { CaseRows } from './CaseRows';
import { useOpenCaseList } from './use-open-case-list';

interface Props {
  filters: CaseFilters;
  empty: EmptyCardProps;
  header: ReactNode;
  selecting: Selecting;
}

/** Mounted afresh for each set of filters, so that a new list starts at its top. */
export function CaseResults({ filters, empty, ...parts }: Props): ReactElement {
  const { t } = useTranslation();
  const openList = useOpenCaseList();
  const list = useCaseList(filters);
  // A selection holds only what the filters match.
  const exact = useExactCase(parts.selecting.selection ? undefined : filters.q);
  const rows = useMemo(
    () => (exact && list.rows ? [exact, ...list.rows.filter(({ id }) => id !== exact.id)] : list.rows),
    [exact, list.rows],
  );
  const elsewhere = useOtherSideMatches(filters, rows?.length === 0);
  const side = elsewhere?.status?.[0] === 'open' ? 'open' : 'closed';
  const noMatchHere = elsewhere && {
    ...empty,
    hint: t(`cases.list.matchesElsewhere.${side}`),
    action: { label: t(`cases.list.showMatches.${side}`), onPress: () => openList(elsewhere) },
  };
  return <CaseRows {...parts} list={{ ...list, rows }} empty={noMatchHere ?? empty} />;
}
