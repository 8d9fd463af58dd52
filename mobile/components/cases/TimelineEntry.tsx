import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { PlainView } from '@/components/common/Plain';
import { erasureMark, eventChanges, eventLook, eventSentence, eventText } from '@/lib/cases/event-table';
import type { HoldLine } from '@/lib/cases/hold-sentences';
import { authorOf, type TimelineItem } from '@/lib/cases/timeline';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, radius, space, useToneStyles } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { Audience } from './Audience';

interface Props {
  entry: TimelineItem;
  hold?: HoldLine;
  now: Date;
  isNew?: boolean;
  showsFlags?: boolean;
  /** Draws the line down to the next entry. */
  continues: boolean;
  onErase?: () => void;
}

export function TimelineEntry({
  entry,
  hold,
  now,
  isNew,
  showsFlags,
  continues,
  onErase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const marks = useMarks();
  const { icon, tone } = eventLook(entry, marks);
  const { tint } = useToneStyles(tone);
  const language = useLanguage();
  const sentence = eventSentence(entry, language, (time) => format.moment(time, now));
  const author = authorOf(entry, t);
  const erased = erasureMark(entry, t);
  const text = eventText(entry);
  const flags = (showsFlags && entry.type !== 'note' && entry.details.flags) || [];
  return (
    <View role="listitem" style={styles.entry}>
      <PlainView style={styles.rail}>
        <PlainView style={[styles.badge, tint]}>
          <AppIcon plain name={icon} size={16} tone={tone} />
        </PlainView>
        {continues && <PlainView style={styles.line} />}
      </PlainView>
      <PlainView style={[styles.words, continues && styles.aboveNext]}>
        <AppText>
          <AppText bold>{author.name}</AppText> {sentence}
        </AppText>
        <AppText variant="bodySmall" muted>
          {`${marks.role(author.role).label} · ${format.moment(entry.created_at, now)}`}
          {isNew && (
            <AppText variant="bodySmall" tone="amber" bold>{` · ${t('handling.timeline.isNew')}`}</AppText>
          )}
        </AppText>
        {eventChanges(entry, language).map((change) => (
          <AppText key={change} selectable>
            {change}
          </AppText>
        ))}
        {hold && (
          <AppText bold tone={hold.stops ? 'red' : undefined}>
            {hold.text}
          </AppText>
        )}
        {flags.length > 0 && (
          <AppText variant="bodySmall" tone="violet">
            {t('handling.flagged', { flags: flags.map((flag) => marks.flag(flag).label).join(', ') })}
          </AppText>
        )}
        {text !== null && (
          <View
            style={entry.type === 'comment' || entry.type === 'note' ? [styles.message, tint] : styles.reason}
          >
            <AppText selectable>{text}</AppText>
            {entry.type === 'note' && <Audience readers="onlyStaff" />}
          </View>
        )}
        {erased && (
          <AppText muted style={styles.reason}>
            {erased}
          </AppText>
        )}
        {onErase && (
          <Button
            mode="outlined"
            danger
            icon="eraser"
            label={t('erasure.action')}
            spokenLabel={t('erasure.eraseEntry', { entry: `${author.name} ${sentence}` })}
            onPress={onErase}
            style={styles.erase}
          />
        )}
      </PlainView>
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
  message: {
    gap: space.xs,
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderTopLeftRadius: 2,
  },
  erase: { alignSelf: 'flex-start', marginTop: space.sm },
  reason: { marginTop: space.xs, paddingLeft: space.sm, borderLeftWidth: 2, borderColor: colors.outline },
}));
