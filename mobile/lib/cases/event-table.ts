import { isLowerSeverity, type Language, type Severity, type TimelineEvent } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { i18n } from '../i18n';
import type { Mark, Marks } from '../theme/marks';

type FormatTime = (time: string) => string;
type EventType = TimelineEvent['type'];
type EventOf<Type extends EventType> = TimelineEvent & { type: Type };
type EventLook = Pick<Mark, 'icon' | 'tone'>;

interface EventSpec<Event> {
  look(event: Event, marks: Marks): EventLook;
  sentence(event: Event, t: TFunction, formatTime: FormatTime): string;
}

/** How the timeline and the PDF show each type of event. A type that has no entry does not compile. */
const EVENTS: { [Type in EventType]: EventSpec<EventOf<Type>> } = {
  created: {
    look: (_, marks) => marks.status('new'),
    sentence: (_, t) => t('cases.event.created'),
  },
  assigned: {
    look: (_, marks) => ({ ...marks.status('assigned'), icon: 'account-arrow-right' }),
    sentence(event, t) {
      const count = event.details.passed_over ?? 0;
      const sentence = assignment(event, t);
      return count > 0 ? t('cases.event.outOfTurn', { sentence, count }) : sentence;
    },
  },
  severity_set: {
    look: ({ to_value }, marks) => marks.severity(to_value),
    sentence: rating,
  },
  status_changed: {
    look: ({ to_value }, marks) => marks.status(to_value),
    sentence: ({ from_value, to_value }, t) =>
      from_value === 'waiting' && to_value === 'in_progress'
        ? t('cases.event.resumed')
        : t([`cases.event.movedTo.${to_value}`, 'cases.event.unknown']),
  },
  reopened: {
    look: (_, marks) => marks.flag('reopened'),
    sentence: (_, t) => t('cases.event.reopened'),
  },
  comment: {
    look: () => ({ icon: 'comment-text', tone: 'blue' }),
    sentence: (_, t) => t('cases.event.comment'),
  },
  photo_added: {
    look: () => ({ icon: 'camera', tone: 'neutral' }),
    sentence: (_, t) => t('cases.event.photo_added'),
  },
  off_road_set: {
    look: ({ details }, marks) =>
      details.hold === 'placed' ? marks.notDrivable : marks.flag('released_unrepaired'),
    sentence: ({ details }, t) =>
      t(details.hold === 'placed' ? 'cases.event.stopped' : 'cases.event.released'),
  },
  corrected: {
    look: () => ({ icon: 'pencil', tone: 'neutral' }),
    sentence: (_, t) => t('cases.event.corrected'),
  },
  handed_back: {
    look: (_, marks) => marks.flag('needs_owner'),
    sentence: (_, t) => t('cases.event.handed_back'),
  },
  duplicate_added: {
    look: () => ({ icon: 'call-merge', tone: 'neutral' }),
    sentence: (_, t) => t('cases.event.duplicate_added'),
  },
  duplicate_moved: {
    look: () => ({ icon: 'call-merge', tone: 'neutral' }),
    sentence: (_, t) => t('cases.event.duplicate_moved'),
  },
  main_case_changed: {
    look: ({ to_value }, marks) =>
      to_value === 'reopened' ? marks.flag('reopened') : marks.status(to_value),
    sentence: ({ to_value }, t) => t(`cases.event.mainCase.${to_value}`),
  },
};

/** For a type from a server that is newer than this app. */
const UNKNOWN_EVENT: EventSpec<TimelineEvent> = {
  look: () => ({ icon: 'information-outline', tone: 'neutral' }),
  sentence: (_, t) => t('cases.event.unknown'),
};

export function eventLook(event: TimelineEvent, marks: Marks): EventLook {
  return specOf(event).look(event, marks);
}

/** What an event's actor did, to follow their name: "raised severity from medium to high; now due Tue 14:00". */
export function eventSentence(event: TimelineEvent, language: Language, formatTime: FormatTime): string {
  return specOf(event).sentence(event, i18n.getFixedT(language), formatTime);
}

function specOf({ type }: TimelineEvent): EventSpec<TimelineEvent> {
  return (EVENTS[type] as EventSpec<TimelineEvent> | undefined) ?? UNKNOWN_EVENT;
}

function assignment(event: EventOf<'assigned'>, t: TFunction): string {
  const names = { from: event.from_name ?? '', to: event.to_name ?? '' };
  const toSelf = event.to_value === event.actor_id;
  if (event.from_value === null) return toSelf ? t('cases.event.took') : t('cases.event.assigned', names);
  return toSelf ? t('cases.event.tookOver', names) : t('cases.event.reassigned', names);
}

function rating(event: EventOf<'severity_set'>, t: TFunction, formatTime: FormatTime): string {
  const word = (severity: Severity): string => t(`common.severity.${severity}`).toLowerCase();
  const time = (at?: string | null): string => (at ? formatTime(at) : '–');
  const { suggested, from_due_at, to_due_at } = event.details;
  const from = event.from_value;
  const to = event.to_value;
  const result = { to: word(to), due: time(to_due_at) };
  if (from !== null) {
    const change = { ...result, from: word(from), was: time(from_due_at) };
    return t(isLowerSeverity(to, from) ? 'cases.event.lowered' : 'cases.event.raised', change);
  }
  return suggested
    ? t('cases.event.ratedOtherwise', { ...result, suggested: word(suggested) })
    : t('cases.event.rated', result);
}
