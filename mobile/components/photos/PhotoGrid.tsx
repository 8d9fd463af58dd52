import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import { makeStyles, radius, space, useColors } from '@/lib/theme';
import { IconButton } from '../common/IconButton';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  pictures: Picture[];
  /** How many more are on their way in. */
  preparing: number;
  onRemove: (id: string) => void;
}

export function PhotoGrid({ pictures, preparing, onRemove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [viewing, setViewing] = useState<number | null>(null);
  if (pictures.length + preparing === 0) return null;
  return (
    <View style={styles.grid}>
      {pictures.map((picture, place) => (
        <View key={picture.id} style={styles.cell}>
          <PhotoTile
            picture={picture}
            number={place + 1}
            total={pictures.length}
            onPress={() => setViewing(place)}
            style={styles.tile}
          />
          <View style={styles.remove}>
            <IconButton
              icon="delete"
              tone="red"
              label={t('report.photos.remove', { number: place + 1 })}
              onPress={() => onRemove(picture.id)}
            />
          </View>
        </View>
      ))}
      {Array.from({ length: preparing }, (_, place) => (
        <View key={place} style={styles.cell}>
          <View style={[styles.tile, styles.preparing]}>
            <ActivityIndicator aria-label={t('report.photos.preparing')} color={colors.primary} />
          </View>
        </View>
      ))}
      <PhotoViewer pictures={pictures} place={viewing} onMove={setViewing} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  tile: { aspectRatio: 4 / 3 },
  preparing: { justifyContent: 'center', borderRadius: radius.card, backgroundColor: colors.card },
  remove: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
