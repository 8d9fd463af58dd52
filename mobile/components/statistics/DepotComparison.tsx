import { SEVERITIES, type CaseFilters, type FairnessGroup, type Severity } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Tabs } from '@/components/common/Tabs';
import { latestFirst } from '@/lib/statistics/depot-rows';
import { useMarks } from '@/lib/theme/marks';
import { DepotRow } from './DepotRow';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  groups: FairnessGroup[];
  /** Its row goes first, and is outlined. */
  depotId?: string;
  /** The depot whose worst severity shows first. */
  focusId?: string;
  onOpen: (filters: CaseFilters) => void;
}

/** The depots of one severity at a time. */
export function DepotComparison({ groups, depotId, focusId, onOpen }: Props): ReactElement {
  const marks = useMarks();
  const [chosen, setChosen] = useState<Severity | 'none' | null>(null);
  const trouble = (group: FairnessGroup): number => group.missed_count + group.needs_triage_count;
  const focused = groups.filter(({ depot_id }) => depot_id === focusId);
  const [worst] = [...(focused.length > 0 ? focused : groups)].sort((a, b) => trouble(b) - trouble(a));
  const tab = chosen ?? worst?.severity ?? 'none';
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
