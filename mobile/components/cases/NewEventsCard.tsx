import type { TimelineEvent } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/lib/theme';
import { Timeline } from './Timeline';

interface Props {
  newEvents: TimelineEvent[];
  now: Date;
  onDismiss: () => void;
}

/** Who changed what since the version that the reader had before. */
export function NewEventsCard({ newEvents, now, onDismiss }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (newEvents.length === 0) return null;
  const title = t('handling.changes.title');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="titleMedium" tone="amber" bold>
          {title}
        </AppText>
        <IconButton icon="close" label={t('handling.changes.dismiss')} onPress={onDismiss} />
      </View>
      <Timeline label={title} events={newEvents} now={now} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, paddingTop: 0, borderWidth: 2, borderColor: colors.tones.amber.foreground },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -10 },
}));
