import { notableReportTime, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { formatOdometer, formatPosition } from '@/lib/report/format';

export function ReportFacts({ item }: { item: FullCase }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { lat, lng, odometer_km } = item;
  const place = [item.location_text, lat !== null && lng !== null && formatPosition({ lat, lng })].filter(
    Boolean,
  );
  const writtenAt = notableReportTime(item);
  return (
    <Card>
      <Fact label={t('handling.field.depot')}>{item.depot_name}</Fact>
      <Fact label={t('report.drivable')}>{t(item.drivable ? 'common.yes' : 'common.no')}</Fact>
      {odometer_km !== null && (
        <Fact label={t('report.odometer')}>{formatOdometer(odometer_km, language)}</Fact>
      )}
      {place.length > 0 && <Fact label={t('report.location.label')}>{place.join('\n')}</Fact>}
      <Fact label={t('handling.field.reporter')}>{item.reporter_name}</Fact>
      <Fact label={t('handling.field.received')}>{format.dateTime(item.created_at)}</Fact>
      {writtenAt !== null && <Fact label={t('handling.field.written')}>{format.dateTime(writtenAt)}</Fact>}
    </Card>
  );
}
