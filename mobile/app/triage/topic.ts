import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export type TriageParams = { Triage: undefined };

export const triageTopic: Topic = {
  screens: [
    { name: 'Triage', path: 'triage', permission: 'handle_cases', component: deferredScreen('TriageScreen') },
  ],
};
