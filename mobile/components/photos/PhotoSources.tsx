import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { visitSettings, type Denial } from '@/lib/device/permission';
import { useTranslation } from '@/lib/i18n';
import { askForCamera } from '@/lib/photos/camera';
import { space } from '@/lib/theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Viewfinder } from './Viewfinder';

interface Props {
  disabled: boolean;
  /** What went wrong with the photos last taken or picked. */
  problems: { galleryFailed: boolean; unreadable: number };
  onTaken: (uri: string) => void;
  onGallery: () => void;
}

/** The buttons for the camera and the gallery. */
export function PhotoSources({ disabled, problems, onTaken, onGallery }: Props): ReactElement {
  const { t } = useTranslation();
  const { galleryFailed, unreadable } = problems;
  const [camera, setCamera] = useState<'closed' | 'open' | 'unavailable' | Denial>('closed');
  const button = { mode: 'tonal', disabled, style: styles.button } as const;
  const settings = { label: t('report.openSettings'), onPress: () => void visitSettings().then(openCamera) };

  function openCamera(): void {
    askForCamera().then(
      (denial) => setCamera(denial ?? 'open'),
      () => setCamera('unavailable'),
    );
  }

  function openGallery(): void {
    setCamera('closed');
    onGallery();
  }

  function keep(uri: string): void {
    setCamera('closed');
    onTaken(uri);
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button {...button} icon="camera" label={t('report.photos.camera')} onPress={openCamera} />
        <Button {...button} icon="image-multiple" label={t('report.photos.gallery')} onPress={openGallery} />
      </View>
      {camera !== 'closed' && camera !== 'open' && (
        <Notice
          tone="amber"
          message={t(camera === 'unavailable' ? 'report.photos.noCamera' : 'report.photos.denied')}
          action={camera === 'blocked' ? settings : undefined}
        />
      )}
      {galleryFailed && <Notice message={t('report.photos.galleryFailed')} />}
      {unreadable > 0 && <Notice message={t('report.photos.unreadable', { count: unreadable })} />}
      {camera === 'open' && (
        <Viewfinder
          onTaken={keep}
          onUnavailable={() => setCamera('unavailable')}
          onClose={() => setCamera('closed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
