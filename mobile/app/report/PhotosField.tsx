import { MAX_PHOTOS } from '@vehicle-cases/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Viewfinder } from '@/components/photos/Viewfinder';
import { visitSettings, type Denial } from '@/lib/device/permission';
import { askForCamera } from '@/lib/photos/camera';
import type { PhotoFile } from '@/lib/report/draft';
import { space } from '@/lib/theme';
import { withdrawUndo } from '@/store/common/snackbar';
import {
  addFromGallery,
  addPhotos,
  removePhoto,
  useDraftPictures,
  usePhotoImport,
  useRoomForPhotos,
} from '@/store/report/photos';

export function PhotosField({ photos }: { photos: PhotoFile[] }): ReactElement {
  const { t } = useTranslation();
  const pictures = useDraftPictures(photos);
  const { picking, preparing, unreadable, tooMany, galleryFailed } = usePhotoImport();
  const [camera, setCamera] = useState<'closed' | 'open' | 'unavailable' | Denial>('closed');
  const room = useRoomForPhotos();
  const button = { mode: 'tonal', disabled: picking || room <= 0, style: styles.button } as const;
  const settings = { label: t('report.openSettings'), onPress: () => void visitSettings().then(openCamera) };

  useEffect(() => withdrawUndo, []);

  function openCamera(): void {
    askForCamera().then(
      (denial) => setCamera(denial ?? 'open'),
      () => setCamera('unavailable'),
    );
  }

  function openGallery(): void {
    setCamera('closed');
    void addFromGallery(room);
  }

  function keep(uri: string): void {
    setCamera('closed');
    void addPhotos([uri]);
  }

  return (
    <Field
      label={t('report.photos.field')}
      count={t('report.photos.count', { total: photos.length, max: MAX_PHOTOS })}
    >
      <View style={styles.parts}>
        <View style={styles.buttons}>
          <Button {...button} icon="camera" label={t('report.photos.camera')} onPress={openCamera} />
          <Button
            {...button}
            icon="image-multiple"
            label={t('report.photos.gallery')}
            onPress={openGallery}
          />
        </View>
        {camera !== 'closed' && camera !== 'open' && (
          <Notice
            tone="amber"
            message={t(camera === 'unavailable' ? 'report.photos.noCamera' : 'report.photos.denied')}
            action={camera === 'blocked' ? settings : undefined}
          />
        )}
        {galleryFailed && <Notice message={t('report.photos.galleryFailed')} />}
        {tooMany && <Notice tone="amber" message={t('report.photos.tooMany', { max: MAX_PHOTOS })} />}
        {unreadable > 0 && <Notice message={t('report.photos.unreadable', { count: unreadable })} />}
        <PhotoGrid pictures={pictures} preparing={preparing + Number(picking)} onRemove={removePhoto} />
      </View>
      {camera === 'open' && (
        <Viewfinder
          onTaken={keep}
          onUnavailable={() => setCamera('unavailable')}
          onClose={() => setCamera('closed')}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
