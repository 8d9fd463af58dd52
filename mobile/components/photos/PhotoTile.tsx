import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import { makeStyles, radius } from '@/lib/theme';
import { Touchable } from '../common/Touchable';
import { PhotoImage } from './PhotoImage';

interface Props {
  picture: Picture;
  number: number;
  total: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ picture, number, total, onPress, style }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('report.photos.numbered', { number, total });
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.tile, style]}>
      <PhotoImage picture={picture} label={label} fit="cover" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
}));
