// Deadlines, which may count only opening hours. A separate entry point, kept out of the app as the calendar is.
import { Temporal } from 'temporal-polyfill';
import { SEVERITIES, type Severity } from './cases/severity';
import { plainDeadline, type Deadline } from './cases/sla';
import type { Sla, SlaExample } from './cases/sla-settings';
import { isAlwaysOpen, WEEKDAYS, type OpeningHours, type Schedule, type Span } from './fleet/opening-hours';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WHOLE_DAY: Span[] = [['00:00', '24:00']];
/** Five years. It bounds the work of finding a deadline. */
const MAX_DEADLINE_WEEKS = 260;
const EXAMPLE_REPORT = { dayOfWeek: 5, time: '15:00' };

/** The organisation's settings. */
interface Settings {
  sla: Sla;
  time_zone: string;
}

/** In milliseconds. The end is not included. */
type Interval = [from: number, to: number];

/** A `Schedule` in numbers: each weekday's spans from its midnight, Monday first, and the closed days since 1970. */
interface Timetable {
  week: Interval[][];
  closedDays: Set<number>;
}

export function deadlineFor(
  createdAt: string,
  severity: Severity,
  { sla, time_zone }: Settings,
  depot: Schedule,
): Deadline {
  if (!sla.opening_hours_for.includes(severity) || isAlwaysOpen(depot))
    return plainDeadline(createdAt, sla[severity]);
  const start = Date.parse(createdAt);
  const allowedMs = sla[severity] * HOUR_MS;
  const amounts = [allowedMs / 2, (allowedMs * 3) / 4, allowedMs];
  const [half_time_at, due_soon_at, due_at] = whenReached(
    amounts,
    openIntervals(start, timetableOf(depot), time_zone),
  );
  return { due_at: due_at!, half_time_at, due_soon_at };
}

/** The `due_at` that each severity would give. */
export function deadlinesBySeverity(
  createdAt: string,
  settings: Settings,
  depot: Schedule,
): Record<Severity, string> {
  const entries = SEVERITIES.map((level) => [level, deadlineFor(createdAt, level, settings, depot).due_at]);
  return Object.fromEntries(entries);
}

/** The deadlines of a case that is reported on Friday afternoon this week, or next week once that has gone. */
export function exampleDeadlines(now: Date, settings: Settings, depot: Schedule): SlaExample {
  const local = (time: string): Temporal.PlainDateTime =>
    Temporal.Instant.from(time).toZonedDateTimeISO(settings.time_zone).toPlainDateTime();
  const today = local(now.toISOString()).toPlainDate();
  const reported = today
    .add({ days: (EXAMPLE_REPORT.dayOfWeek - today.dayOfWeek + 7) % 7 })
    .toPlainDateTime(EXAMPLE_REPORT.time);
  const createdAt = reported.toZonedDateTime(settings.time_zone).toInstant().toString();
  const deadlines = Object.entries(deadlinesBySeverity(createdAt, settings, depot));
  return {
    reported: reported.toString(),
    due: Object.fromEntries(
      deadlines.map(([level, at]) => [level, local(at).toString()]),
    ) as SlaExample['due'],
  };
}

/** The first severity whose hours would take more than five years of such weeks. Settings that have one are refused. */
export function unreachableSeverity(sla: Sla, opening_hours: OpeningHours | null): Severity | undefined {
  const week = [...openIntervalsWithin([0, 7 * DAY_MS], 0, timetableOf({ opening_hours, closed_dates: [] }))];
  const weekMs = week.reduce((sum, [from, to]) => sum + to - from, 0);
  return sla.opening_hours_for.find((severity) => sla[severity] * HOUR_MS > weekMs * MAX_DEADLINE_WEEKS);
}

/** When the intervals add up to each of these rising amounts. An amount that is reached at a closing time gets that time. */
function whenReached(amounts: number[], intervals: Iterable<Interval>): string[] {
  const times: string[] = [];
  let counted = 0;
  for (const [from, to] of intervals) {
    counted += to - from;
    for (const amount of amounts.slice(times.length).filter((wanted) => wanted <= counted)) {
      times.push(new Date(to - (counted - amount)).toISOString());
    }
    if (times.length === amounts.length) break;
  }
  return times;
}

/** The depot is open while the local clock shows an opening time, so a repeated hour counts twice and a skipped one never. */
function* openIntervals(start: number, timetable: Timetable, zone: string): Generator<Interval> {
  let from: Temporal.ZonedDateTime | null =
    Temporal.Instant.fromEpochMilliseconds(start).toZonedDateTimeISO(zone);
  while (from) {
    const clockChange: Temporal.ZonedDateTime | null = from.getTimeZoneTransition('next');
    const untilChange: Interval = [from.epochMilliseconds, clockChange?.epochMilliseconds ?? Infinity];
    yield* openIntervalsWithin(untilChange, from.offsetNanoseconds / 1e6, timetable);
    from = clockChange;
  }
}

/** In order and without overlap, for a time in which the local clock is always `offsetMs` ahead of UTC. */
function* openIntervalsWithin(
  [start, end]: Interval,
  offsetMs: number,
  { week, closedDays }: Timetable,
): Generator<Interval> {
  let countedTo = start;
  // Days are counted from Thursday 1 January 1970. The day before the start may have a span that runs past midnight.
  for (let day = Math.floor((start + offsetMs) / DAY_MS) - 1; day * DAY_MS - offsetMs < end; day++) {
    if (closedDays.has(day)) continue;
    const midnight = day * DAY_MS - offsetMs;
    for (const [opens, closes] of week.at((day + 3) % 7)!) {
      const [from, to] = [Math.max(midnight + opens, countedTo), Math.min(midnight + closes, end)];
      if (from >= to) continue;
      yield [from, to];
      countedTo = to;
    }
  }
}

function timetableOf({ opening_hours, closed_dates }: Schedule): Timetable {
  return {
    week: WEEKDAYS.map((day) => sinceMidnight(opening_hours ? opening_hours[day] : WHOLE_DAY)),
    closedDays: new Set(closed_dates.map((date) => Date.parse(date) / DAY_MS)),
  };
}

function sinceMidnight(spans: Span[] = []): Interval[] {
  const ms = (time: string): number => Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
  return spans
    .map(([opens, closes]): Interval => [ms(opens), ms(closes) + (closes < opens ? DAY_MS : 0)])
    .sort(([a], [b]) => a - b);
}
