import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuePlaces } from '@/store/cases/glances';
import { useCaseList } from '@/store/cases/list';
import { useMembership } from '@/store/session';
import { CaseRows } from '../cases/CaseRows';
import { ScreenFrame } from '../frame/ScreenFrame';
import { DraftList } from '../report/DraftList';
import { useHasDrafts } from '../report/use-has-drafts';

export function ReporterHome(): ReactElement {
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
