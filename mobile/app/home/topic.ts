import type { Topic } from '../navigation/routes';
import { HomeScreen } from './HomeScreen';

export const homeTopic: Topic = {
  tabs: [{ name: 'Home', path: 'home', icon: 'home', component: HomeScreen }],
};
