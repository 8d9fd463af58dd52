import type { Topic } from '../navigation/routes';
import { EraseScreen } from './EraseScreen';

/** `entry` is an event's `seq`, or a note's id. */
export type ErasureParams = { Erase: { id: string; entry: string } };

export const erasureTopic: Topic = {
  screens: [{ name: 'Erase', path: 'erase/:id/:entry', permission: 'administer', component: EraseScreen }],
};
