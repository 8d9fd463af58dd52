import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useCaseList } from '@/store/cases/list';
import { useQueuePlaces } from '@/store/cases/queries';
import { useVehicles } from '@/store/common/pickers';
import { useCan, useMembership } from '@/store/session';
import { CaseRows } from '../cases/CaseRows';
import { ScreenFrame } from '../frame/ScreenFrame';
import { DraftList, useHasDrafts } from '../report/DraftList';
import { StaffHome } from './StaffHome';

export function HomeScreen(): ReactElement {
  const handles = useCan('handle_cases');
  const administers = useCan('administer');
  const { data: vehicles } = useVehicles();
  if (administers && vehicles?.length === 0) return <SetUpHome />;
  return handles ? <StaffHome /> : <ReporterHome />;
}

function ReporterHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const list = useCaseList({ sort: 'newest' });
  const queuePlaces = useQueuePlaces(list.rows);
  const nothing = useHasDrafts() ? 'noneSent' : 'noCases';
  return (
    <ScreenFrame title={t('home.myCases')} subtitle={org_name} scroll={false}>
      <CaseRows
        list={list}
        queuePlaces={queuePlaces}
        header={<DraftList />}
        empty={{ icon: 'car-wrench', title: t(`home.${nothing}`), hint: t(`home.${nothing}Hint`) }}
        add={{ label: t('report.title'), onPress: () => navigation.navigate('Report') }}
      />
    </ScreenFrame>
  );
}

/** An organisation without vehicles can have no cases, so its admin has one thing to do. */
function SetUpHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const openAdmin = (): void => navigation.navigate('Admin');
  return (
    <ScreenFrame
      title={t('common.tabs.Home')}
      subtitle={org_name}
      footer={<Button icon="cog" label={t('admin.title')} onPress={openAdmin} />}
    >
      <EmptyCard
        icon="car-multiple"
        title={t('admin.setup.vehicle.title')}
        hint={t('home.setUpHint')}
        action={{ label: t('home.setUpAction'), onPress: openAdmin }}
      />
    </ScreenFrame>
  );
}
