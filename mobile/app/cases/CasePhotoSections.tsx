import type { FullCase, Photo, PhotoKind } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { unsentPhotoCount, useDrafts } from '@/store/report/drafts';
import { CasePhotos, StoredPhotos } from '../report/CasePhotos';

/** The report's photos, and the workshop's. A section without any takes no room. */
export function CasePhotoSections({ item }: { item: FullCase }): ReactElement {
  const { t } = useTranslation();
  const unsent = useDrafts((outbox) => unsentPhotoCount(outbox, item.id));
  const ofKind = (kind: PhotoKind): Photo[] => item.photos.filter((photo) => photo.kind === kind);
  return (
    <>
      {ofKind('report').length + unsent > 0 && (
        <Section title={t('handling.section.photos')}>
          <CasePhotos item={{ id: item.id, photos: ofKind('report') }} />
        </Section>
      )}
      {ofKind('work').length > 0 && (
        <Section title={t('handling.photo.field')}>
          <StoredPhotos photos={ofKind('work')} />
        </Section>
      )}
    </>
  );
}
