import type { CaseFilters, Stats, StatsQuery } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EmptyCard } from '@/components/common/EmptyCard';
import { BarList } from '@/components/statistics/BarList';
import { FigureSection } from '@/components/statistics/FigureSection';
import { KeyFigures } from '@/components/statistics/KeyFigures';
import { WeeklyCases } from '@/components/statistics/WeeklyCases';
import { useTranslation } from '@/lib/i18n';
import { commonestFirst, reportedCount } from '@/lib/statistics/key-figures';
import { useStats } from '@/store/statistics/queries';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { EqualTreatment } from './EqualTreatment';
import { caseFiltersFor } from './selection';
import { StaffFigures } from './StaffFigures';

export function Figures({ query, stats }: { query: StatsQuery; stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const openList = useOpenCaseList();
  const open = (filters: CaseFilters = {}): void =>
    openList({ ...caseFiltersFor(query, stats), sort: 'newest', ...filters });
  const previous = useStats({ level: query.level, id: query.id, ...stats.previous });
  const categories = commonestFirst(stats.by_category).map(
    ({ category_id: category, name, kind, count }) => ({
      key: category,
      label: name,
      detail: t(`common.kind.${kind}`),
      count,
      onPress: () => open({ category }),
    }),
  );
  const vehicles = stats.top_vehicles.map(({ vehicle_id: vehicle, registration, count }) => ({
    key: vehicle,
    label: registration,
    count,
    onPress: () => open({ vehicle }),
  }));
  const hasCases = reportedCount(stats) > 0;
  const charts = (
    <>
      <FigureSection figure="weeks">
        <WeeklyCases stats={stats} onOpen={open} />
      </FigureSection>
      <FigureSection figure="categories">
        <Card>
          <BarList rows={categories} />
        </Card>
      </FigureSection>
      {query.level !== 'vehicle' && (
        <FigureSection figure="vehicles">
          <Card>
            <BarList rows={vehicles} />
          </Card>
        </FigureSection>
      )}
    </>
  );
  return (
    <Columns
      first={
        <>
          <KeyFigures stats={stats} previous={previous.data ?? null} onOpen={open} />
          {hasCases ? (
            <EqualTreatment query={query} slaPercent={stats.within_sla_percent} onOpen={open} />
          ) : (
            <EmptyCard
              icon="chart-bar"
              title={t('statistics.empty.title')}
              hint={t('statistics.empty.hint')}
            />
          )}
        </>
      }
      second={
        <>
          {hasCases && charts}
          <StaffFigures query={query} />
        </>
      }
    />
  );
}
