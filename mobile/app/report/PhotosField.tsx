import { MAX_PHOTOS } from '@vehicle-cases/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoSources } from '@/components/photos/PhotoSources';
import { useTranslation } from '@/lib/i18n';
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
  const { picking, preparing, tooMany, ...problems } = usePhotoImport();
  const room = useRoomForPhotos();

  useEffect(() => withdrawUndo, []);

  return (
    <Field
      label={t('report.photos.field')}
      count={t('report.photos.count', { total: photos.length, max: MAX_PHOTOS })}
    >
      <View style={styles.parts}>
        <PhotoSources
          disabled={picking || room <= 0}
          problems={problems}
          onTaken={(uri) => void addPhotos([uri])}
          onGallery={() => void addFromGallery(room)}
        />
        {tooMany && <Notice tone="amber" message={t('report.photos.tooMany', { max: MAX_PHOTOS })} />}
        <PhotoGrid pictures={pictures} preparing={preparing + Number(picking)} onRemove={removePhoto} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
