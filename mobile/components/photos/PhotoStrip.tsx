import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import { space } from '@/lib/theme';
import { AppText } from '../common/AppText';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

export function PhotoStrip({ pictures }: { pictures: Picture[] }): ReactElement {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState<number | null>(null);
  if (pictures.length === 0) return <AppText muted>{t('report.photos.none')}</AppText>;
  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {pictures.map((picture, place) => (
          <PhotoTile
            key={picture.id}
            picture={picture}
            number={place + 1}
            total={pictures.length}
            onPress={() => setViewing(place)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
      <PhotoViewer pictures={pictures} place={viewing} onMove={setViewing} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  // A third tile is cut by a phone's edge, which shows that the strip scrolls.
  tile: { width: 132, height: 112 },
});
