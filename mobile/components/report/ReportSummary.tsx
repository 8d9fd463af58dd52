import { typedOdometerField } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useLanguage, useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import type { ReportForm } from '@/lib/report/form';
import { formatOdometer, formatPosition } from '@/lib/report/format';
import { useMarks } from '@/lib/theme/marks';
import { vehicleName } from '@/lib/vehicles/name';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { StopLine } from '../vehicles/StopLine';
import { PhotoStrip } from '../photos/PhotoStrip';

export type ReportPart = 'subject' | 'details' | 'photos';

interface Props {
  form: ReportForm;
  pictures: Picture[];
  /** Without it, the pencils are switched off. */
  onEdit?: (part: ReportPart) => void;
}

export function ReportSummary({ form, pictures, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const language = useLanguage();
  const { vehicle, category, position } = form;
  const place = form.location_text.trim() || null;
  const km = typedOdometerField.safeParse(form.odometer).data;
  const pencil = (label: string, part: ReportPart): ReactElement => (
    <IconButton icon="pencil" tone="blue" label={label} disabled={!onEdit} onPress={() => onEdit?.(part)} />
  );
  return (
    <>
      <Section title={t('report.steps.subject')} action={pencil(t('report.editSubject'), 'subject')}>
        <Card>
          <Fact label={t('report.vehicle')}>{vehicle && vehicleName(vehicle)}</Fact>
          {vehicle && <StopLine id={vehicle.id} />}
          <Fact label={t('report.category')}>
            {category && `${marks.kind(category.kind).label} · ${category.name}`}
          </Fact>
        </Card>
      </Section>
      <Section title={t('report.details')} action={pencil(t('report.editDetails'), 'details')}>
        <Card>
          <AppText variant="bodyLarge">{form.description.trim()}</AppText>
          <Fact label={t('report.drivable')}>
            {form.drivable ? t('common.yes') : <Pill {...marks.notDrivable} />}
          </Fact>
          <Fact label={t('report.odometer')}>{km == null ? null : formatOdometer(km, language)}</Fact>
          {(place || !position) && <Fact label={t('report.location.label')}>{place}</Fact>}
          {position && <Fact label={t('report.location.position')}>{formatPosition(position)}</Fact>}
        </Card>
      </Section>
      <Section title={t('report.photos.title')} action={pencil(t('report.editPhotos'), 'photos')}>
        <PhotoStrip pictures={pictures} />
      </Section>
    </>
  );
}
