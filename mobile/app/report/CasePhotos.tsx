import type { FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { useTranslation } from '@/lib/i18n';
import { api } from '@/store/api';
import { useOffline } from '@/store/api/connection';
import { unsentPhotoCount, useDrafts } from '@/store/report/drafts';

/** A case's photos, and a word about those that this device has yet to send. */
export function CasePhotos({ item }: { item: Pick<FullCase, 'id' | 'photos'> }): ReactElement {
  const { t } = useTranslation();
  const unsent = useDrafts((outbox) => unsentPhotoCount(outbox, item.id));
  return (
    <>
      {unsent > 0 && (
        <Notice tone="amber" icon="cloud-upload" message={t('report.photos.toSend', { count: unsent })} />
      )}
      <StoredPhotos photos={item.photos} />
    </>
  );
}

export function StoredPhotos({ photos }: Pick<FullCase, 'photos'>): ReactElement | null {
  const offline = useOffline();
  const pictures = photos.map((photo) => {
    const { uri, headers } = api.photos.source(photo);
    return { id: photo.id, uri, authorization: headers.Authorization, offline };
  });
  return pictures.length > 0 ? <PhotoStrip pictures={pictures} /> : null;
}
