import type { Topic } from '../navigation/routes';
import { BulkActionScreen } from './BulkActionScreen';

export type BulkParams = { BulkAction: { action: string } };

export const bulkTopic: Topic = {
  screens: [
    { name: 'BulkAction', path: 'selected/:action', permission: 'handle_cases', component: BulkActionScreen },
  ],
};
