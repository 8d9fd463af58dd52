import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { KeyFigures } from '@/components/statistics/KeyFigures';
import { useTranslation } from '@/lib/i18n';
import { useStats } from '@/store/statistics/queries';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { Loaded } from '../frame/Loaded';
import { caseFiltersFor } from '../statistics/selection';

export function VehicleFigures({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openList = useOpenCaseList();
  const query = { level: 'vehicle', id, period: '90d' } as const;
  const all = (
    <Button
      mode="text"
      label={t('vehicles.screen.allStatistics')}
      onPress={() => navigation.navigate('Statistics', query)}
    />
  );
  return (
    <Section title={t('vehicles.screen.statistics')} action={all}>
      <Loaded figures query={useStats(query)} skeletonRows={1}>
        {(stats) => (
          <KeyFigures
            stats={stats}
            onOpen={(filters) => openList({ ...caseFiltersFor(query, stats), sort: 'newest', ...filters })}
          />
        )}
      </Loaded>
    </Section>
  );
}
