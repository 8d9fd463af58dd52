import { useMailLanguage } from '@/store/alerts/mail';
import { useNewestAlerts } from '@/store/alerts/queries';
import type { Topic } from '../navigation/routes';
import { AlertsScreen } from './AlertsScreen';

export type AlertsParams = { Alerts: undefined };

export const alertsTopic: Topic = {
  screens: [{ name: 'Alerts', path: 'alerts', component: AlertsScreen }],
  Service: AlertsService,
};

function AlertsService(): null {
  useNewestAlerts();
  useMailLanguage();
  return null;
}
