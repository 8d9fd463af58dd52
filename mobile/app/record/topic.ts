import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';
import { CheckpointSaver } from './CheckpointWarning';

export type RecordParams = { CheckRecord: { id: string } };

export const recordTopic: Topic = {
  screens: [
    { name: 'CheckRecord', path: 'check-record/:id', component: deferredScreen('CheckRecordScreen') },
  ],
  Service: CheckpointSaver,
};
