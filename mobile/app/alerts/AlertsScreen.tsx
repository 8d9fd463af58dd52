import type { Alert } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { useTranslation } from '@/lib/i18n';
import { useAlertList, useMarkRead, useUnreadCount } from '@/store/alerts/queries';
import { useNow } from '@/store/api/clock';
import { errorText } from '@/store/api/errors';
import { useCan } from '@/store/session';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const list = useAlertList();
  const unread = useUnreadCount();
  const { mutate, isPending, error } = useMarkRead();
  const hint = t(useCan('handle_cases') ? 'alerts.empty.staff' : 'alerts.empty.reporter');
  const open = ({ case_id }: Alert): void => navigation.push('CaseDetail', { id: case_id });
  const markAll = (
    <>
      <Notice message={error && errorText(error)} />
      <Button
        mode="outlined"
        icon="check-all"
        label={t('alerts.markAll')}
        busy={isPending}
        onPress={() => mutate(undefined)}
      />
    </>
  );
  return (
    <ScreenFrame
      title={t('alerts.title')}
      subtitle={unread > 0 ? t('alerts.unreadCount', { count: unread }) : undefined}
      scroll={false}
      footer={unread > 0 ? markAll : null}
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderRow={(alert) => <AlertRow alert={alert} now={now} onPress={open} />}
        empty={{ icon: 'bell-outline', title: t('alerts.empty.title'), hint }}
      />
    </ScreenFrame>
  );
}
