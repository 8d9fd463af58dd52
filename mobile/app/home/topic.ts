import type { Topic } from '../navigation/routes';

export const homeTopic: Topic = { tabs: [] };
