import type { Topic } from '../navigation/routes';

export type StatisticsParams = { Statistics: undefined };

export const statisticsTopic: Topic = { screens: [] };
