import type { FairnessGroup } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { canCompare, MIN_CASES_TO_COMPARE, standouts } from './depot-comparison';
import { Finding } from './Finding';
import { Instalments } from './Instalments';

interface Props {
  groups: FairnessGroup[];
  /** Speaks of this depot only. */
  depotId?: string;
  onOpen: (group: FairnessGroup) => void;
}

/** Says in words which depot treats which cases worse than the others do, and at which step. */
export function Standouts({ groups, depotId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const found = standouts(groups, depotId);
  if (!canCompare(groups, depotId)) {
    return <Notice tone="neutral" message={t('statistics.tooFew', { minimum: MIN_CASES_TO_COMPARE })} />;
  }
  if (found.length === 0) {
    return (
      <Notice tone="green" message={t(depotId ? 'statistics.even.depot' : 'statistics.even.organisation')} />
    );
  }
  return (
    <Instalments items={found} first={2}>
      {(depot) => <Finding key={depot.depot_id} depot={depot} onPress={() => onOpen(depot)} />}
    </Instalments>
  );
}
