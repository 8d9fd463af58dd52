import type { CaseFilters, FairnessGroup, StatsQuery } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { DepotsBySeverity } from '@/components/statistics/DepotsBySeverity';
import { FigureSection, Subheading } from '@/components/statistics/FigureSection';
import { SlaShareFlags } from '@/components/statistics/SlaShareFlags';
import { Standouts } from '@/components/statistics/Standouts';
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
  const openGroup = ({ depot_id, severity }: FairnessGroup): void =>
    onOpen({ depot: depot_id, severity: [severity ?? 'none'] });
  return (
    <FigureSection figure="fairness">
      <Loaded query={fairness} skeletonRows={3}>
        {({ groups, flags }) => (
          <>
            {query.level !== 'vehicle' && <Standouts groups={groups} depotId={depotId} onOpen={openGroup} />}
            <Subheading figure="depots" />
            <DepotsBySeverity groups={groups} depotId={depotId} onOpen={openGroup} />
            <Subheading figure="flags" />
            <SlaShareFlags percent={slaPercent} flags={flags} onOpen={(flag) => onOpen({ flag })} />
          </>
        )}
      </Loaded>
    </FigureSection>
  );
}
