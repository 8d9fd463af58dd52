import type { Topic } from '../navigation/routes';

export const overviewTopic: Topic = { tabs: [] };
