import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, radius, space } from '@/lib/theme';
import { Card } from './Card';
import { PlainView } from './Plain';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.card}>
          <PlainView style={[styles.line, styles.title]} />
          <PlainView style={styles.line} />
          <PlainView style={[styles.line, styles.short]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.sm },
  card: { gap: space.md, padding: space.lg },
  line: { height: 12, borderRadius: radius.round, backgroundColor: colors.tones.neutral.tint },
  title: { width: '45%', height: 16 },
  short: { width: '70%' },
}));
