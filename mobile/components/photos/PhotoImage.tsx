import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import type { Picture } from '@/lib/photos/picture';
import { makeStyles, space } from '@/lib/theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

const RETRY_MS = { first: 3000, longest: 60_000 };

interface Props {
  picture: Picture;
  label: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent with a photo, or says that it cannot and keeps trying, less and less often. */
export function PhotoImage({
  picture: { uri, authorization, offline = false },
  label,
  fit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failure, setFailure] = useState<{ offline: boolean } | null>(null);
  if (failure && failure.offline !== offline) setFailure(null);
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (!failure || offline) return undefined;
    const timer = setTimeout(
      () => {
        setRetries(retries + 1);
        setFailure(null);
      },
      Math.min(RETRY_MS.first * 2 ** retries, RETRY_MS.longest),
    );
    return () => clearTimeout(timer);
  }, [failure, offline, retries]);
  // In a browser, each new source object fetches the image again.
  const source = useMemo(
    () => (uri ? { uri, headers: authorization ? { Authorization: authorization } : undefined } : null),
    [uri, authorization],
  );

  if (failure || uri === null) {
    return (
      <View style={styles.missing}>
        <AppIcon name="image-off" size={28} />
        <AppText variant="bodySmall" muted centred>
          {t('report.photos.unavailable')}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      onError={() => setFailure({ offline })}
      style={styles.image}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  image: { flex: 1 },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.card,
  },
}));
