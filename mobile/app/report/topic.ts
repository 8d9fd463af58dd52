import type { Topic } from '../navigation/routes';

export type ReportParams = { Report: undefined };

export const reportTopic: Topic = { screens: [] };
