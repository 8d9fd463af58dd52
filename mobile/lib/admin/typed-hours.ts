import {
  WEEKDAYS,
  withoutInvisible,
  type OpeningHours,
  type Span,
  type Weekday,
} from '@vehicle-cases/domain';

/** Each day's spans as they are typed. An empty text is a closed day. */
export type TypedWeek = Record<Weekday, string>;

const TIME = String.raw`(\d{1,2})(?:[:.]?(\d\d))?`;
const SPAN = new RegExp(String.raw`${TIME}\s*[-\u2010-\u2015\u2212]\s*${TIME}`, 'g');
const BETWEEN_SPANS = /^[\s,;]*$/;
const CLOSED = /^(closed|stängt|[-–])$/i;

/** Reads `07:00–16:00`, `7-16`, `0700-1600` and `7.30-12, 13-16`. Null for a text that is none of those. */
export function typedSpans(typed: string): Span[] | null {
  const text = withoutInvisible(typed).trim().replace(CLOSED, '');
  const clock = (hours = '', minutes = '00'): string => `${hours.padStart(2, '0')}:${minutes}`;
  const found = [...text.matchAll(SPAN)];
  const touching = found.some(({ index }) => /\d/.test(text[index - 1] ?? ''));
  if (touching || !BETWEEN_SPANS.test(text.replace(SPAN, ''))) return null;
  return found.map((parts) => [clock(parts[1], parts[2]), clock(parts[3], parts[4])]);
}

export function spansText(spans: Span[] = []): string {
  return spans.map((span) => span.join('–')).join(', ');
}

export function toTypedWeek(week: OpeningHours): TypedWeek {
  return byWeekday((day) => spansText(week[day]));
}

/** A day that cannot be read is null, which the depot's schema refuses. */
export function fromTypedWeek(week: TypedWeek): Record<Weekday, Span[] | null> {
  return byWeekday((day) => typedSpans(week[day]));
}

function byWeekday<Value>(valueOf: (day: Weekday) => Value): Record<Weekday, Value> {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, valueOf(day)])) as Record<Weekday, Value>;
}
