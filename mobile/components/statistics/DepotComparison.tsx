import {
  SEVERITIES,
  type CaseFilters,
  type FairnessGroup,
  type Finding,
  type Severity,
} from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Tabs } from '@/components/common/Tabs';
import { firstSeverity, latestFirst } from '@/lib/statistics/depot-rows';
import { useMarks } from '@/lib/theme/marks';
import { DepotRow } from './DepotRow';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  groups: FairnessGroup[];
  /** Its row goes first, and is outlined. */
  depotId?: string;
  /** The finding whose severity shows first. */
  lead?: Finding;
  onOpen: (filters: CaseFilters) => void;
}

/** The depots of one severity at a time. */
export function DepotComparison({ groups, depotId, lead, onOpen }: Props): ReactElement {
  const marks = useMarks();
  const [chosen, setChosen] = useState<Severity | 'none' | null>(null);
  const tab = chosen ?? firstSeverity(groups, depotId, lead) ?? 'none';
  const options = [...SEVERITIES, null]
    .filter((severity) => groups.some((group) => group.severity === severity))
    .map((severity) => ({ value: severity ?? ('none' as const), label: marks.severity(severity).label }));
  const rows = groups.filter(({ severity }) => (severity ?? 'none') === tab);
  return (
    <>
      <Tabs options={options} value={tab} onChange={setChosen} />
      <ShowMoreList key={tab} items={latestFirst(rows, depotId)} first={5}>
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
