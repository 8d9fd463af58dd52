import type { Topic } from '../navigation/routes';
import { JoinScreen } from '../session/JoinScreen';
import { DevicesScreen } from './DevicesScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParams = { Devices: undefined };

export const profileTopic: Topic = {
  tabs: [{ name: 'Profile', path: 'profile', icon: 'account-circle', component: ProfileScreen }],
  screens: [
    { name: 'Join', path: 'join', component: JoinScreen },
    { name: 'Devices', path: 'profile/devices', component: DevicesScreen },
  ],
};
