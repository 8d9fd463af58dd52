import type { FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { api } from '@/store/api';
import { useOffline } from '@/store/api/connection';
import { unsentPhotoCount, useDrafts } from '@/store/report/drafts';

/** A case's photos, and a word about those that this device has yet to send. */
export function CasePhotos({ item }: { item: Pick<FullCase, 'id' | 'photos'> }): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const unsent = useDrafts((outbox) => unsentPhotoCount(outbox, item.id));
  const pictures = item.photos.map((photo) => {
    const { uri, headers } = api.photos.source(photo);
    return { id: photo.id, uri, authorization: headers.Authorization, offline };
  });
  return (
    <>
      {unsent > 0 && (
        <Notice tone="amber" icon="cloud-upload" message={t('report.photos.toSend', { count: unsent })} />
      )}
      {(pictures.length > 0 || unsent === 0) && <PhotoStrip pictures={pictures} />}
    </>
  );
}
