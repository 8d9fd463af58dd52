import { useEffect } from 'react';
import type { FilterParams } from '@/lib/cases/filter-params';
import { followInterruptedWorkPicks } from '@/store/cases/work-photos';
import { useMembership } from '@/store/session';
import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';
import { CaseListScreen } from './CaseListScreen';
import { FilteredCasesScreen } from './FilteredCasesScreen';
import { HistoryScreen } from './HistoryScreen';

export type CasesParams = {
  CaseDetail: { id: string };
  /** `to` is chosen beforehand. */
  CaseAction: { id: string; action: string; to?: string };
  FilteredCases: FilterParams | undefined;
};

export const casesTopic: Topic = {
  tabs: [
    {
      name: 'Cases',
      path: 'cases',
      icon: 'clipboard-list',
      permission: 'see_all_cases',
      component: CaseListScreen,
    },
    { name: 'History', path: 'history', icon: 'history', component: HistoryScreen },
  ],
  screens: [
    { name: 'CaseDetail', path: 'cases/:id', component: deferredScreen('CaseDetailScreen') },
    { name: 'CaseAction', path: 'cases/:id/:action', component: deferredScreen('CaseActionScreen') },
    { name: 'FilteredCases', path: 'case-list', component: FilteredCasesScreen },
  ],
  Service: CasesService,
};

function CasesService(): null {
  const { id } = useMembership();
  useEffect(() => followInterruptedWorkPicks(id), [id]);
  return null;
}
