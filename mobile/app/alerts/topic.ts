import { useMailLanguage } from '@/store/alerts/mail';
import { useNewestAlerts } from '@/store/alerts/queries';
import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export type AlertsParams = { Alerts: undefined };

export const alertsTopic: Topic = {
  screens: [{ name: 'Alerts', path: 'alerts', component: deferredScreen('AlertsScreen') }],
  Service: AlertsService,
};

function AlertsService(): null {
  useNewestAlerts();
  useMailLanguage();
  return null;
}
