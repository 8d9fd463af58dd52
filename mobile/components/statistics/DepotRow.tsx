import type { FairnessGroup } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useRowText } from '@/lib/statistics/use-row-text';
import { DepotCard } from './DepotCard';

interface Props {
  group: FairnessGroup;
  highlighted: boolean;
  onPress: () => void;
}

/** One depot's figures for one severity. */
export function DepotRow({ group, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useRowText();
  return (
    <DepotCard
      {...card}
      name={group.depot_name}
      cases={t('statistics.cases', { count: group.count })}
      parts={text.outcomes(group)}
      cells={text.measures(group)}
    />
  );
}
