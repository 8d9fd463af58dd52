import type { Topic } from '../navigation/routes';
import { ReportScreen } from './ReportScreen';
import { ReportService } from './ReportService';

export type ReportParams = { Report: { submitted: string } | undefined };

export const reportTopic: Topic = {
  screens: [{ name: 'Report', path: 'report', permission: 'report', component: ReportScreen }],
  Service: ReportService,
};
