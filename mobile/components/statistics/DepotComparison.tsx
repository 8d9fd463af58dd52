import { SEVERITIES, type CaseFilters, type FairnessGroup, type Severity } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Tabs } from '@/components/common/Tabs';
import { canCompare, findOutliers, lateCount, latestFirst } from '@/lib/statistics/depot-comparison';
import { useMarks } from '@/lib/theme/marks';
import { DepotRow } from './DepotRow';
import { Subheading } from './FigureSection';
import { Finding } from './Finding';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  groups: FairnessGroup[];
  /** One vehicle's cases say nothing about a depot, so they get no verdict. */
  judged: boolean;
  /** The only depot that is judged. Its row goes first, and is outlined. */
  depotId?: string;
  onOpen: (filters: CaseFilters) => void;
}

/** Which depots stand out, then the depots of one severity at a time. */
export function DepotComparison({ groups, judged, depotId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const [chosen, setChosen] = useState<Severity | 'none' | null>(null);
  const isShown = ({ depot_id }: { depot_id: string }): boolean => (depotId ?? depot_id) === depot_id;
  const found = judged ? findOutliers(groups).filter(({ depot }) => isShown(depot)) : [];
  const [worst] = [...(found[0]?.groups ?? groups.filter(isShown))].sort(
    (a, b) => lateCount(b) - lateCount(a),
  );
  const tab = chosen ?? worst?.severity ?? 'none';
  const options = [...SEVERITIES, null]
    .filter((severity) => groups.some((group) => group.severity === severity))
    .map((severity) => ({ value: severity ?? ('none' as const), label: marks.severity(severity).label }));
  const rows = latestFirst(groups.filter(({ severity }) => (severity ?? 'none') === tab)).sort(
    (a, b) => Number(b.depot_id === depotId) - Number(a.depot_id === depotId),
  );
  const even = depotId ? 'statistics.even.depot' : 'statistics.even.organisation';
  return (
    <>
      {judged && found.length === 0 && (
        <Notice tone="neutral" message={t(canCompare(groups, depotId) ? even : 'statistics.tooFew')} />
      )}
      <ShowMoreList items={found} first={2}>
        {(one) => <Finding key={`${one.matter} ${one.depot.depot_id}`} outlier={one} onOpen={onOpen} />}
      </ShowMoreList>
      <Subheading figure="depots" />
      <Tabs options={options} value={tab} onChange={setChosen} />
      <ShowMoreList key={tab} items={rows} first={5}>
        {(group) => (
          <DepotRow
            key={group.depot_id}
            group={group}
            highlighted={group.depot_id === depotId}
            onPress={() => onOpen({ depot: group.depot_id, severity: [tab] })}
          />
        )}
      </ShowMoreList>
    </>
  );
}
