import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';
import { JoinScreen } from '../session/JoinScreen';

export type ProfileParams = { Devices: undefined };

export const profileTopic: Topic = {
  tabs: [
    { name: 'Profile', path: 'profile', icon: 'account-circle', component: deferredScreen('ProfileScreen') },
  ],
  screens: [
    { name: 'Join', path: 'join', component: JoinScreen },
    { name: 'Devices', path: 'profile/devices', component: deferredScreen('DevicesScreen') },
  ],
};
