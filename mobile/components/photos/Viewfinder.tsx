import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { capture } from '@/lib/photos/camera';
import { radius, space } from '@/lib/theme';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { FULL_SCREEN_COLORS, FullScreenFrame } from './FullScreenFrame';

interface Props {
  onTaken: (uri: string) => void;
  /** The camera could not be started. */
  onUnavailable: () => void;
  onClose: () => void;
}

/** Mount it only while it is in use: the camera runs for as long as it exists. */
export function Viewfinder({ onTaken, onUnavailable, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'failed'>('starting');

  function take(): void {
    if (!camera.current) return;
    setState('taking');
    capture(camera.current).then(onTaken, () => setState('failed'));
  }

  const shutter = (
    <Touchable
      aria-label={t('report.photos.shutter')}
      disabled={state === 'starting' || state === 'taking'}
      onPress={take}
      style={styles.shutter}
    >
      <View style={styles.shutterFace} />
    </Touchable>
  );
  return (
    <FullScreenFrame title={t('report.photos.camera')} onClose={onClose} controls={shutter}>
      <CameraView
        ref={camera}
        facing="back"
        flash="auto"
        // Otherwise an iPhone with its rotation locked stores a landscape photo sideways.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setState('ready')}
        onMountError={onUnavailable}
        style={styles.preview}
      />
      <View style={styles.failure}>
        <Notice message={state === 'failed' ? t('report.photos.shutterFailed') : null} />
      </View>
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  failure: { position: 'absolute', right: space.lg, bottom: space.lg, left: space.lg },
  shutter: {
    padding: space.xs,
    borderWidth: 3,
    borderColor: FULL_SCREEN_COLORS.foreground,
    borderRadius: radius.round,
  },
  shutterFace: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    backgroundColor: FULL_SCREEN_COLORS.foreground,
  },
});
