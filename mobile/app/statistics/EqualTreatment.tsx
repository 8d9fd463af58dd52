import type { CaseFilters, StatsQuery } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { DepotComparison } from '@/components/statistics/DepotComparison';
import { FigureSection, Subheading } from '@/components/statistics/FigureSection';
import { SlaShareFlags } from '@/components/statistics/SlaShareFlags';
import { useFairness } from '@/store/statistics';
import { Loaded } from '../frame/Loaded';

interface Props {
  query: StatsQuery;
  slaPercent: number | null;
  onOpen: (filters: CaseFilters) => void;
}

export function EqualTreatment({ query, slaPercent, onOpen }: Props): ReactElement {
  const fairness = useFairness(query);
  const depotId = query.level === 'depot' ? query.id : undefined;
  return (
    <FigureSection figure="fairness">
      <Loaded query={fairness} skeletonRows={3}>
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
