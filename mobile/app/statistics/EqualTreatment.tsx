import type { CaseFilters, Fairness, StatsQuery } from '@vehicle-cases/domain';
import { useMemo, type ReactElement } from 'react';
import { DepotComparison } from '@/components/statistics/DepotComparison';
import { DepotStages } from '@/components/statistics/DepotStages';
import { FigureSection, Subheading } from '@/components/statistics/FigureSection';
import { Findings } from '@/components/statistics/Findings';
import { SlaShareFlags } from '@/components/statistics/SlaShareFlags';
import { depotsWithMissed } from '@/lib/statistics/depot-rows';
import { verdictOn } from '@/lib/statistics/verdict';
import { useFairness } from '@/store/statistics/queries';
import { Loaded } from '../frame/Loaded';

interface Props {
  query: StatsQuery;
  slaPercent: number | null;
  onOpen: (filters: CaseFilters) => void;
}

export function EqualTreatment(props: Props): ReactElement {
  return (
    <FigureSection figure="fairness">
      <Loaded figures query={useFairness(props.query)} skeletonRows={3}>
        {(fairness) => <Comparison {...props} {...fairness} />}
      </Loaded>
    </FigureSection>
  );
}

function Comparison({ query, slaPercent, onOpen, groups, flags }: Props & Fairness): ReactElement {
  const level = query.level ?? 'organisation';
  const depotId = level === 'depot' ? query.id : undefined;
  const verdict = useMemo(() => verdictOn(groups, depotId), [groups, depotId]);
  const late = depotsWithMissed(groups, depotId);
  return (
    <>
      {/* One vehicle's cases say nothing about a depot. */}
      {level !== 'vehicle' && <Findings verdict={verdict} level={level} onOpen={onOpen} />}
      {late.length > 0 && (
        <>
          <Subheading figure="stages" />
          <DepotStages depots={late} depotId={depotId} onOpen={onOpen} />
        </>
      )}
      <Subheading figure="depots" />
      <DepotComparison
        groups={groups}
        depotId={depotId}
        lead={level === 'vehicle' ? undefined : verdict.findings[0]}
        onOpen={onOpen}
      />
      <Subheading figure="flags" />
      <SlaShareFlags percent={slaPercent} flags={flags} onOpen={(flag) => onOpen({ flag })} />
    </>
  );
}
