import type { Topic } from '../navigation/routes';
import { OverviewScreen } from './OverviewScreen';

export const overviewTopic: Topic = {
  tabs: [
    {
      name: 'Overview',
      path: 'overview',
      icon: 'view-dashboard',
      permission: 'see_statistics',
      component: OverviewScreen,
    },
  ],
};
