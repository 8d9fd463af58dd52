import type { Topic } from '../navigation/routes';
import { JoinScreen } from '../session/JoinScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileTopic: Topic = {
  tabs: [{ name: 'Profile', path: 'profile', icon: 'account-circle', component: ProfileScreen }],
  screens: [{ name: 'Join', path: 'join', component: JoinScreen }],
};
