import type { Topic } from '../navigation/routes';
import { TriageScreen } from './TriageScreen';

export type TriageParams = { Triage: undefined };

export const triageTopic: Topic = {
  screens: [{ name: 'Triage', path: 'triage', permission: 'handle_cases', component: TriageScreen }],
};
