import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { Notice } from '../common/Notice';

/** On a report of a vehicle that is not drivable, until the server has confirmed it. */
export function UntoldNotice({ mayHaveArrived = false }: { mayHaveArrived?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="phone-alert"
      title={t(mayHaveArrived ? 'vehicles.untold.unconfirmedTitle' : 'vehicles.untold.title')}
      message={t('vehicles.untold.message')}
    />
  );
}
