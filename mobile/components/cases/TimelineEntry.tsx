import type { TimelineEvent } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { eventLook, eventSentence } from '@/lib/cases/event-table';
import type { HoldLine } from '@/lib/cases/hold-sentences';
import { useLanguage } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, radius, space, useToneStyles } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  event: TimelineEvent;
  hold?: HoldLine;
  now: Date;
  isNew?: boolean;
  /** Draws the line down to the next entry. */
  continues: boolean;
}

export function TimelineEntry({ event, hold, now, isNew, continues }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const marks = useMarks();
  const { icon, tone } = eventLook(event, marks);
  const { tint } = useToneStyles(tone);
  const sentence = eventSentence(event, useLanguage(), (time) => format.moment(time, now));
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.badge, tint]}>
          <AppIcon name={icon} size={16} tone={tone} />
        </View>
        {continues && <View style={styles.line} />}
      </View>
      <View style={[styles.words, continues && styles.aboveNext]}>
        <AppText>
          <AppText bold>{event.actor_name}</AppText> {sentence}
        </AppText>
        <AppText variant="bodySmall" muted>
          {`${marks.role(event.actor_role).label} · ${format.moment(event.created_at, now)}`}
          {isNew && (
            <AppText variant="bodySmall" tone="amber" bold>{` · ${t('handling.timeline.isNew')}`}</AppText>
          )}
        </AppText>
        {hold && (
          <AppText bold tone={hold.stops ? 'red' : undefined}>
            {hold.text}
          </AppText>
        )}
        {event.text !== null && (
          <View style={event.type === 'comment' ? styles.comment : styles.reason}>
            <AppText selectable>{event.text}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { flex: 1 },
  aboveNext: { paddingBottom: space.md },
  comment: {
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderTopLeftRadius: 2,
    backgroundColor: colors.tones.blue.tint,
  },
  reason: { marginTop: space.xs, paddingLeft: space.sm, borderLeftWidth: 2, borderColor: colors.outline },
}));
