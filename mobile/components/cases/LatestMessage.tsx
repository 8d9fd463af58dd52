import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { authorOf, type TimelineItem } from '@/lib/cases/timeline';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import { FoldedText } from './FoldedText';

/** The last comment or note, which the timeline has far down. */
export function LatestMessage({ message, now }: { message: TimelineItem; now: Date }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNote = message.type === 'note';
  const tone = isNote ? 'violet' : 'blue';
  return (
    <Card testID="latest-message" tone={tone} style={styles.card}>
      <View style={styles.heading}>
        <AppIcon name={isNote ? 'lock' : 'comment-text'} size={16} tone={tone} />
        <AppText variant="labelLarge" tone={tone} bold>
          {t(isNote ? 'handling.note.latest' : 'handling.note.latestComment')}
        </AppText>
      </View>
      <FoldedText key={message.id} text={message.text ?? ''} />
      <AppText variant="bodySmall" muted>
        {`${authorOf(message, t).name} · ${format.ago(message.created_at, now)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
