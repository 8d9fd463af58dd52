import type { FairnessGroup, Severity } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { Tabs } from '@/components/common/Tabs';
import { useMarks } from '@/lib/marks';
import { compareDepots, SEVERITY_GROUPS, standouts } from './depot-comparison';
import { DepotRow } from './DepotRow';
import { Instalments } from './Instalments';

interface Props {
  groups: FairnessGroup[];
  /** Goes first, and is outlined. */
  depotId?: string;
  onOpen: (group: FairnessGroup) => void;
}

/** The depots of one severity at a time. It opens on the severity where one stands out. */
export function DepotsBySeverity({ groups, depotId, onOpen }: Props): ReactElement {
  const marks = useMarks();
  const [chosen, setChosen] = useState<Severity | 'none' | null>(null);
  const present = SEVERITY_GROUPS.filter((severity) => groups.some((group) => group.severity === severity));
  const found = standouts(groups, depotId).map(({ severity }) => severity);
  const shown = chosen ?? [...found, ...present][0] ?? 'none';
  const options = present.map((severity) => ({
    value: severity ?? ('none' as const),
    label: marks.severity(severity).label,
  }));
  const depots = compareDepots(groups, shown === 'none' ? null : shown).sort(
    (a, b) => Number(b.depot_id === depotId) - Number(a.depot_id === depotId),
  );
  return (
    <>
      <Tabs options={options} value={shown} onChange={setChosen} />
      <Instalments key={shown} items={depots} first={5}>
        {(depot) => (
          <DepotRow
            key={depot.depot_id}
            depot={depot}
            highlighted={depot.depot_id === depotId}
            onPress={() => onOpen(depot)}
          />
        )}
      </Instalments>
    </>
  );
}
