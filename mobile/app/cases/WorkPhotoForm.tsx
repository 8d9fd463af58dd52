import { MAX_WORK_PHOTOS } from '@vehicle-cases/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Audience } from '@/components/cases/Audience';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { useQuestion } from '@/components/common/use-question';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoSources } from '@/components/photos/PhotoSources';
import { useTranslation } from '@/lib/i18n';
import { caseTitle } from '@/lib/vehicles/name';
import { useOffline } from '@/store/api/connection';
import { actionFailureText } from '@/store/cases/actions';
import { useWorkPhotos } from '@/store/cases/work-photos';
import { withdrawUndo } from '@/store/common/snackbar';
import { useDraftPictures } from '@/store/report/photos';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ActionFormProps } from './use-action-form';

export function WorkPhotoForm({ open, onLeave }: Pick<ActionFormProps, 'open' | 'onLeave'>): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const { latest: item } = open;
  const work = useWorkPhotos(item, onLeave);
  const { photos, preparing, room, sending } = work;
  const pictures = useDraftPictures(photos);
  const { ask, dialog } = useQuestion();
  const [refused, setRefused] = useState(false);
  const isFull = room <= 0 && !sending;

  useEffect(() => withdrawUndo, []);

  async function cancel(): Promise<void> {
    const question = t('handling.photo.discard', { returnObjects: true });
    if (photos.length > 0 && !(await ask({ ...question, danger: true }))) return;
    work.discard();
    onLeave();
  }

  function send(): void {
    setRefused(photos.length === 0);
    if (photos.length > 0) work.send();
  }

  const problem = refused && photos.length === 0 ? t('handling.photo.choose') : actionFailureText(work.error);
  return (
    <ScreenFrame
      title={t('handling.photo.action')}
      subtitle={`${caseTitle(item)} · ${item.category_name}`}
      footer={
        <>
          <Notice message={problem} />
          <ButtonPair
            secondary={{
              label: t('common.cancel'),
              disabled: sending || preparing > 0,
              onPress: () => void cancel(),
            }}
            primary={{
              label: t('handling.photo.confirm'),
              busy: sending,
              disabled: offline || preparing > 0,
              onPress: send,
            }}
          />
        </>
      }
    >
      <Audience readers="seenByReporter" />
      <PhotoSources
        disabled={isFull || sending}
        problems={work.problems}
        onTaken={(uri) => void work.add([uri])}
        onGallery={work.addFromGallery}
      />
      {isFull && <Notice tone="amber" message={t('handling.photo.full', { max: MAX_WORK_PHOTOS })} />}
      <PhotoGrid pictures={pictures} preparing={preparing} onRemove={work.remove} />
      {dialog}
    </ScreenFrame>
  );
}
