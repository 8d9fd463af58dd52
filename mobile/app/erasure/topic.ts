import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

/** `entry` is an event's `seq`, or a note's id. */
export type ErasureParams = { Erase: { id: string; entry: string } };

export const erasureTopic: Topic = {
  screens: [
    {
      name: 'Erase',
      path: 'erase/:id/:entry',
      permission: 'administer',
      component: deferredScreen('EraseScreen'),
    },
  ],
};
