import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius } from '@/lib/theme';

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('alerts.unread')} style={styles.dot} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
}));
