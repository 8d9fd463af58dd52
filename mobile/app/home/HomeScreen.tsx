import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useCaseList } from '@/store/cases/list';
import { useCan, useMembership } from '@/store/session';
import { CaseRows } from '../cases/CaseRows';
import { FleetRequired } from '../frame/FleetRequired';
import { ScreenFrame } from '../frame/ScreenFrame';
import { DraftList, useHasDrafts } from '../report/DraftList';
import { useDraftListKey } from '../report/go-to-drafts';
import { useStartReport } from '../report/use-start-report';
import { useVehicleCheck } from '../vehicles/use-vehicle-check';
import { StaffHome } from './StaffHome';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useCan('handle_cases')) return <ReporterHome />;
  return (
    <FleetRequired title={t('common.tabs.Home')}>
      <StaffHome />
    </FleetRequired>
  );
}

function ReporterHome(): ReactElement {
  const { t } = useTranslation();
  const report = useStartReport();
  const listKey = useDraftListKey();
  const { org_name } = useMembership();
  const list = useCaseList({ sort: 'newest' });
  const check = useVehicleCheck(list.rows?.[0]?.vehicle_id);
  const nothing = useHasDrafts() ? 'noneSent' : 'noCases';
  return (
    <ScreenFrame title={t('home.myCases')} subtitle={org_name} scroll={false} layout="list">
      <CaseRows
        key={listKey}
        list={list}
        header={
          <>
            <DraftList />
            {check.card}
          </>
        }
        empty={{ icon: 'car-wrench', title: t(`home.${nothing}`), hint: t(`home.${nothing}Hint`) }}
        add={report.button}
      />
      {report.dialog}
      {check.chooser}
    </ScreenFrame>
  );
}
