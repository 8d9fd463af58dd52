import type { CaseFilters, Stats, StatsQuery } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { EmptyCard } from '@/components/common/EmptyCard';
import { BarList } from '@/components/statistics/BarList';
import { DepotComparison } from '@/components/statistics/DepotComparison';
import { FigureSection, Subheading } from '@/components/statistics/FigureSection';
import { KeyFigures } from '@/components/statistics/KeyFigures';
import { SlaShareFlags } from '@/components/statistics/SlaShareFlags';
import { WeeklyCases } from '@/components/statistics/WeeklyCases';
import { compareNames } from '@/lib/i18n';
import { sum } from '@/lib/statistics/sum';
import { useFairness } from '@/store/statistics/queries';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { Loaded } from '../frame/Loaded';
import { caseFiltersFor } from './selection';

export function Figures({ query, stats }: { query: StatsQuery; stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const openList = useOpenCaseList();
  const open = (filters: CaseFilters = {}): void =>
    openList({ ...caseFiltersFor(query, stats), sort: 'newest', ...filters });
  const reported = sum(stats.per_week, ({ count }) => count);
  const byCount = [...stats.by_category].sort((a, b) => b.count - a.count || compareNames(a.name, b.name));
  const categories = byCount.map(({ category_id: category, name, kind, count }) => ({
    key: category,
    label: name,
    detail: t(`common.kind.${kind}`),
    count,
    onPress: () => open({ category }),
  }));
  const vehicles = stats.top_vehicles.map(({ vehicle_id: vehicle, registration, count }) => ({
    key: vehicle,
    label: registration,
    count,
    onPress: () => open({ vehicle }),
  }));
  return (
    <>
      <KeyFigures
        stats={stats}
        reported={reported}
        onOpenReported={open}
        onOpenResolved={() => open({ status: ['resolved'], date: 'closed' })}
      />
      {reported === 0 ? (
        <EmptyCard icon="chart-bar" title={t('statistics.empty.title')} hint={t('statistics.empty.hint')} />
      ) : (
        <>
          <EqualTreatment query={query} slaPercent={stats.within_sla_percent} onOpen={open} />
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
      )}
    </>
  );
}

interface Props {
  query: StatsQuery;
  slaPercent: number | null;
  onOpen: (filters: CaseFilters) => void;
}

function EqualTreatment({ query, slaPercent, onOpen }: Props): ReactElement {
  const fairness = useFairness(query);
  const depotId = query.level === 'depot' ? query.id : undefined;
  return (
    <FigureSection figure="fairness">
      <Loaded figures query={fairness} skeletonRows={3}>
        {({ groups, flags }) => (
          <>
            <DepotComparison
              groups={groups}
              judged={query.level !== 'vehicle'}
              depotId={depotId}
              onOpen={onOpen}
            />
            <Subheading figure="flags" />
            <SlaShareFlags percent={slaPercent} flags={flags} onOpen={(flag) => onOpen({ flag })} />
          </>
        )}
      </Loaded>
    </FigureSection>
  );
}
