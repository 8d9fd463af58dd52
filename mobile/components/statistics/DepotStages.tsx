import { missedCount, type CaseFilters, type DepotGroups } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useRowText } from '@/lib/statistics/use-row-text';
import { DepotCard } from './DepotCard';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  depots: DepotGroups[];
  /** Its row is outlined. */
  depotId?: string;
  onOpen: (filters: CaseFilters) => void;
}

/** For each depot, the four stages of its missed cases as one bar, in the colours of their statuses. */
export function DepotStages({ depots, depotId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useRowText();
  return (
    <ShowMoreList items={depots} first={3}>
      {({ id, name, groups }) => (
        <DepotCard
          key={id}
          name={name}
          cases={t('statistics.missed', { count: missedCount(groups) })}
          parts={text.stages(groups)}
          highlighted={id === depotId}
          onPress={() => onOpen({ depot: id, deadline: 'missed' })}
        />
      )}
    </ShowMoreList>
  );
}
