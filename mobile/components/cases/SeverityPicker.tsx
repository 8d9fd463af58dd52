import {
  isOverdue,
  plainDeadline,
  SEVERITIES,
  type FullCase,
  type Severity,
  type Sla,
} from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Pill, PillRow } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, radius, space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  item: FullCase;
  sla: Sla;
  now: Date;
  value: Severity | null;
  onChange: (severity: Severity) => void;
}

/** The scale, with what each level means and the deadline that it would give this case. */
export function SeverityPicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('rating.label')} style={styles.scale}>
      {SEVERITIES.map((severity) => (
        <Level key={severity} {...props} severity={severity} />
      ))}
    </View>
  );
}

function Level({ item, sla, now, value, onChange, severity }: Props & { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const marks = useMarks();
  const chosen = severity === value;
  const current = severity === item.severity;
  // Choosing the present level changes nothing, even if its hours have been changed since.
  const due_at = (current ? item.due_at : null) ?? item.deadlines?.[severity] ?? null;
  const late = isOverdue({ status: item.status, due_at }, now);
  // Only a depot's opening hours put a deadline later than its plain hours.
  const inOpeningHours =
    sla.opening_hours_for.includes(severity) &&
    due_at !== plainDeadline(item.created_at, sla[severity]).due_at;
  const hours = t(inOpeningHours ? 'rating.openingHours' : 'common.time.hours', { value: sla[severity] });
  const terms = { hours, time: due_at ? format.moment(due_at, now) : '' };
  const note = current
    ? 'current'
    : item.severity === null && severity === item.suggested_severity && 'suggested';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(severity)}
      style={[styles.level, chosen && styles.chosen]}
    >
      <View style={styles.words}>
        <PillRow>
          <Pill {...marks.severity(severity)} />
          {note && (
            <AppText variant="labelMedium" tone="blue" bold>
              {t(`rating.${note}`)}
            </AppText>
          )}
        </PillRow>
        <AppText>{t(`rating.means.${severity}`)}</AppText>
        {due_at && (
          <AppText variant="bodySmall" tone={late ? 'red' : 'neutral'} bold={late}>
            {current ? t('rating.standing', terms) : t(late ? 'rating.overdueAtOnce' : 'rating.due', terms)}
          </AppText>
        )}
      </View>
      <AppIcon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        tone={chosen ? 'blue' : 'neutral'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  scale: { gap: space.sm },
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  words: { flex: 1, gap: 2 },
}));
