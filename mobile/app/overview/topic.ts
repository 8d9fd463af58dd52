import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export const overviewTopic: Topic = {
  tabs: [
    {
      name: 'Overview',
      path: 'overview',
      icon: 'view-dashboard',
      permission: 'see_statistics',
      component: deferredScreen('OverviewScreen'),
    },
  ],
};
