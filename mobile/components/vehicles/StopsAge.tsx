import { use, type ReactNode } from 'react';
import { NowContext } from '@/lib/common/now';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { StopsContext } from '@/lib/vehicles/state';
import { AppText } from '../common/AppText';

/** In a picker, where a vehicle without a mark would otherwise seem to have no stop now. */
export function StopsAge(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = use(NowContext);
  const { savedAt, offRoad } = use(StopsContext);
  const text = savedAt
    ? t('vehicles.stopsAsOf', { time: format.moment(savedAt, now), age: format.ago(savedAt, now) })
    : offRoad === null && t('vehicles.unknownHint');
  return text && <AppText tone="amber">{text}</AppText>;
}
