import {
  CORRECTABLE_FIELDS,
  DUPLICATE_REASON,
  isLowerSeverity,
  type Correction,
  type Language,
  type Severity,
} from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import { nameThen } from '../common/names';
import { i18n } from '../i18n';
import { formatsFor } from '../i18n/format';
import { formatOdometer } from '../report/format';
import type { Mark, Marks } from '../theme/marks';
import { wasErased, type TimelineItem } from './timeline';

type FormatTime = (time: string) => string;
type EventType = TimelineItem['type'];
type EventOf<Type extends EventType> = TimelineItem & { type: Type };
type EventLook = Pick<Mark, 'icon' | 'tone'>;

interface EventSpec<Event> {
  look(event: Event, marks: Marks): EventLook;
  sentence(event: Event, t: TFunction, formatTime: FormatTime, language: Language): string;
  /** Lines beneath the sentence. */
  changes?(event: Event, t: TFunction, language: Language): string[];
}

const ERASURE_LOOK: EventLook = { icon: 'eraser', tone: 'neutral' };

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
    look: ({ to_value, details }, marks) =>
      details.duplicate_of ? marks.duplicate('open') : marks.status(to_value),
    sentence: (event, t, _, language) => statusChange(event, t, language),
  },
  reopened: {
    look: (_, marks) => marks.flag('reopened'),
    sentence: (_, t) => t('cases.event.reopened'),
  },
  comment: {
    look: () => ({ icon: 'comment-text', tone: 'blue' }),
    sentence: (_, t) => t('cases.event.comment'),
  },
  note: {
    look: ({ erases }) => (erases ? { ...ERASURE_LOOK, tone: 'violet' } : { icon: 'lock', tone: 'violet' }),
    sentence: ({ erases }, t) => t(erases ? 'erasure.event.note' : 'handling.note.added'),
  },
  photo_added: {
    look: () => ({ icon: 'camera', tone: 'neutral' }),
    sentence: ({ details }, t) =>
      t(details.kind === 'work' ? 'handling.photo.event' : 'cases.event.photo_added'),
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
    changes: corrections,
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
  erased: {
    look: () => ERASURE_LOOK,
    sentence: ({ details }, t) => t(`erasure.event.${details.part}`),
  },
};

/** For a type from a server that is newer than this app. */
const UNKNOWN_EVENT: EventSpec<TimelineItem> = {
  look: () => ({ icon: 'information-outline', tone: 'neutral' }),
  sentence: (_, t) => t('cases.event.unknown'),
};

export function eventLook(event: TimelineItem, marks: Marks): EventLook {
  return specOf(event).look(event, marks);
}

/** What an event's actor did, to follow their name: "raised severity from medium to high; now due Tue 14:00". */
export function eventSentence(event: TimelineItem, language: Language, formatTime: FormatTime): string {
  return specOf(event).sentence(event, i18n.getFixedT(language), formatTime, language);
}

/** Each value that the event changed, before and after. */
export function eventChanges(event: TimelineItem, language: Language): string[] {
  return specOf(event).changes?.(event, i18n.getFixedT(language), language) ?? [];
}

/** What its actor wrote. The server's own reason for a duplicate only repeats the sentence. */
export function eventText(event: TimelineItem): string | null {
  const isDuplicate = event.type === 'status_changed' && event.details.duplicate_of !== undefined;
  return wasErased(event) || (isDuplicate && event.text === DUPLICATE_REASON) ? null : event.text;
}

/** What stands in place of erased content. */
export function erasureMark(event: TimelineItem, t: TFunction): string | null {
  if (!wasErased(event)) return null;
  if (event.type === 'created') return t('erasure.gone.report');
  return t(event.type === 'photo_added' ? 'erasure.gone.photo' : 'erasure.gone.text');
}

function specOf({ type }: TimelineItem): EventSpec<TimelineItem> {
  return (EVENTS[type] as EventSpec<TimelineItem> | undefined) ?? UNKNOWN_EVENT;
}

function statusChange(event: EventOf<'status_changed'>, t: TFunction, language: Language): string {
  const { from_value, to_value, details } = event;
  if (details.duplicate_of) return t('handling.duplicate.event');
  if (details.until) return t('handling.wait.event', { date: formatsFor(language).date(details.until) });
  if (from_value === 'waiting' && to_value === 'in_progress') return t('cases.event.resumed');
  return t([`cases.event.movedTo.${to_value}`, 'cases.event.unknown']);
}

function corrections(event: EventOf<'corrected'>, t: TFunction, language: Language): string[] {
  const { details, names, names_then } = event;
  const labels = {
    vehicle_id: t('report.vehicle'),
    category_id: t('report.category'),
    depot_id: t('handling.field.depot'),
    odometer_km: t('report.odometer'),
  };
  const shown = (value: Correction[keyof Correction]): string =>
    typeof value === 'number'
      ? formatOdometer(value, language)
      : nameThen(names_then?.[value ?? ''], names?.[value ?? ''], t);
  return CORRECTABLE_FIELDS.filter((name) => name in details.after).map((name) =>
    t('handling.correct.change', {
      field: labels[name],
      before: shown(details.before[name]),
      after: shown(details.after[name]),
    }),
  );
}

function assignment(event: EventOf<'assigned'>, t: TFunction): string {
  const names = {
    from: nameThen(event.from_name_then, event.from_name, t),
    to: nameThen(event.to_name_then, event.to_name, t),
  };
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
