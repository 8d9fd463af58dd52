import type { AdminLogEntry } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { logDetails, logSentence, type LogWording } from '@/lib/admin/log-words';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';

interface Props extends Pick<LogWording, 'depotName'> {
  entry: AdminLogEntry;
}

export function LogEntryCard({ entry, depotName }: Props): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return (
    <Card style={styles.card}>
      <AppText variant="bodySmall" muted>
        {dateTime(entry.created_at)}
      </AppText>
      <AppText variant="bodyLarge" bold>
        {logSentence(entry, t)}
      </AppText>
      {logDetails(entry, { t, depotName, dateTime }).map((line) => (
        <AppText key={line}>{line}</AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
