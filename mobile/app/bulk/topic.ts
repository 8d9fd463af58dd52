import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export type BulkParams = { BulkAction: { action: string } };

export const bulkTopic: Topic = {
  screens: [
    {
      name: 'BulkAction',
      path: 'selected/:action',
      permission: 'handle_cases',
      component: deferredScreen('BulkActionScreen'),
    },
  ],
};
