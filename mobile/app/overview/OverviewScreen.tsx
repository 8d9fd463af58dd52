import { useNavigation } from '@react-navigation/native';
import { OPEN_STATUSES, sum, type CaseFilters } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaseCard } from '@/components/cases/CaseCard';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { EmptyCard } from '@/components/common/EmptyCard';
import { Section } from '@/components/common/Section';
import { OverviewCounts } from '@/components/overview/OverviewCounts';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useDepotFilter } from '@/store/cases/filters';
import { useOverview } from '@/store/cases/queries';
import { useMembership } from '@/store/session';
import { DepotFilter } from '../cases/DepotFilter';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { FleetRequired } from '../frame/FleetRequired';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import { CheckpointWarning } from '../record/CheckpointWarning';
import { OffRoadSignal } from '../vehicles/OffRoadCount';

// Cases stall, and the 30 days move on, by the clock alone, and no stream tells of that.
const REFRESH_MS = 30_000;

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FleetRequired title={t('common.tabs.Overview')}>
      <Overview />
    </FleetRequired>
  );
}

function Overview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const { depotId } = useDepotFilter();
  const overview = useOverview(depotId, { refetchInterval: REFRESH_MS });
  const openList = useOpenCaseList();
  const open = (filters: CaseFilters): void => openList({ ...filters, depot: depotId ?? undefined });
  const openCount = sum(OPEN_STATUSES, (status) => overview.data?.counts[status] ?? 0);
  const controls = (
    <View style={styles.controls}>
      <DepotFilter />
      <Button
        mode="text"
        icon="chart-bar"
        label={t('statistics.title')}
        onPress={() => navigation.navigate('Statistics')}
      />
    </View>
  );
  return (
    <ScreenFrame title={t('common.tabs.Overview')} subtitle={org_name} layout="columns" pinned={controls}>
      <CheckpointWarning />
      <Loaded figures query={overview}>
        {(data) => (
          <Columns
            first={<OverviewCounts overview={data} onOpen={open} firstSignal={<OffRoadSignal />} />}
            second={
              <Section title={t('overview.oldest')}>
                {openCount === 0 && (
                  <EmptyCard
                    icon="check-circle-outline"
                    tone="green"
                    title={t('overview.empty.title')}
                    hint={t('overview.empty.hint')}
                  />
                )}
                {data.oldest_open.map((row) => (
                  <CaseCard
                    key={row.id}
                    row={row}
                    onPress={(id) => navigation.navigate('CaseDetail', { id })}
                  />
                ))}
                {openCount > data.oldest_open.length && (
                  <Button
                    mode="text"
                    label={t('overview.allOpen', { count: openCount })}
                    onPress={() => open({ status: ['open'], sort: 'age' })}
                  />
                )}
              </Section>
            }
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
