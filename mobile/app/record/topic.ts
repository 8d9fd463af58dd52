import type { Topic } from '../navigation/routes';
import { CheckpointSaver } from './CheckpointWarning';
import { CheckRecordScreen } from './CheckRecordScreen';

export type RecordParams = { CheckRecord: { id: string } };

export const recordTopic: Topic = {
  screens: [{ name: 'CheckRecord', path: 'check-record/:id', component: CheckRecordScreen }],
  Service: CheckpointSaver,
};
