import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, radius } from '@/lib/theme';

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('alerts.unread')} style={styles.dot} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
}));
