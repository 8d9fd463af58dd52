import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import { IconButton } from '../common/IconButton';
import { FULL_SCREEN_COLORS, FullScreenFrame } from './FullScreenFrame';
import { PhotoImage } from './PhotoImage';

interface Props {
  pictures: Picture[];
  /** Null while the viewer is closed. */
  place: number | null;
  onMove: (place: number | null) => void;
}

export function PhotoViewer({ pictures, place, onMove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const picture = place === null ? undefined : pictures[place];
  if (place === null || !picture) return null;
  const total = pictures.length;
  const title = t('report.photos.numbered', { number: place + 1, total });
  const controls = total > 1 && (
    <>
      <IconButton
        repeatable
        icon="chevron-left"
        color={FULL_SCREEN_COLORS.foreground}
        label={t('report.photos.previous')}
        onPress={() => onMove((place + total - 1) % total)}
      />
      <IconButton
        repeatable
        icon="chevron-right"
        color={FULL_SCREEN_COLORS.foreground}
        label={t('report.photos.next')}
        onPress={() => onMove((place + 1) % total)}
      />
    </>
  );
  return (
    <FullScreenFrame title={title} onClose={() => onMove(null)} controls={controls}>
      <PhotoImage key={picture.id} picture={picture} label={title} fit="contain" />
    </FullScreenFrame>
  );
}
