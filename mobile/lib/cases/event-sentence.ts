import {
  isLowerSeverity,
  type Language,
  type Severity,
  type Status,
  type TimelineEvent,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { i18n } from '@/lib/i18n';

type FormatTime = (time: string) => string;

/** What an event's actor did, to follow their name: "raised severity from medium to high; now due Tue 14:00". */
export function eventSentence(event: TimelineEvent, language: Language, formatTime: FormatTime): string {
  const t = i18n.getFixedT(language);
  switch (event.type) {
    case 'assigned': {
      const count = event.details.passed_over ?? 0;
      const sentence = assignment(event, t);
      return count > 0 ? t('cases.event.outOfTurn', { sentence, count }) : sentence;
    }
    case 'severity_set':
      return rating(event, t, formatTime);
    case 'status_changed':
      return event.from_value === 'waiting' && event.to_value === 'in_progress'
        ? t('cases.event.resumed')
        : t(`cases.event.movedTo.${event.to_value as Status}`);
    default:
      return t(`cases.event.${event.type}`);
  }
}

function assignment(event: TimelineEvent, t: TFunction): string {
  const names = { from: event.from_name ?? '', to: event.to_name ?? '' };
  const toSelf = event.to_value === event.actor_id;
  if (event.from_value === null) return toSelf ? t('cases.event.took') : t('cases.event.assigned', names);
  return toSelf ? t('cases.event.tookOver', names) : t('cases.event.reassigned', names);
}

function rating(event: TimelineEvent, t: TFunction, formatTime: FormatTime): string {
  const word = (severity: Severity): string => t(`common.severity.${severity}`).toLowerCase();
  const time = (at?: string | null): string => (at ? formatTime(at) : '–');
  const { suggested, from_due_at, to_due_at } = event.details;
  const from = event.from_value as Severity | null;
  const to = event.to_value as Severity;
  const result = { to: word(to), due: time(to_due_at) };
  if (from !== null) {
    const change = { ...result, from: word(from), was: time(from_due_at) };
    return t(isLowerSeverity(to, from) ? 'cases.event.lowered' : 'cases.event.raised', change);
  }
  return suggested
    ? t('cases.event.ratedOtherwise', { ...result, suggested: word(suggested) })
    : t('cases.event.rated', result);
}
