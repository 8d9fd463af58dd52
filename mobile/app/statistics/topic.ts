import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';
import type { SelectionParams } from './selection';

export type StatisticsParams = { Statistics: SelectionParams | undefined };

export const statisticsTopic: Topic = {
  screens: [
    {
      name: 'Statistics',
      path: 'statistics',
      permission: 'see_statistics',
      component: deferredScreen('StatisticsScreen'),
    },
  ],
};
