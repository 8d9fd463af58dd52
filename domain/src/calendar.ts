// Dates in an organisation's time zone. A separate entry point, kept out of the app: Hermes throws on named zones.
import { Temporal } from 'temporal-polyfill';
import { fieldRefusal, type Refusal } from './messages/refusal';
import type { StatsPeriod, StatsQuery } from './statistics/statistics';

const MAX_PERIOD_YEARS = 10;
const DAY_MS = 86_400_000;

const ROLLING_LENGTH = { '30d': { days: 30 }, '90d': { days: 90 }, '12m': { months: 12 } };

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** Dates as `YYYY-MM-DD`, both included. */
export interface Period {
  from: string;
  to: string;
}

/** The zone's proper spelling, or null when no zone has this name. Bare offsets are no zones. */
export function canonicalTimeZone(name: string): string | null {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    return null;
  }
}

export function localDate(time: Date, zone: string): string {
  return new Date(time.getTime() + utcOffsetMinutes(time, zone) * 60_000).toISOString().split('T')[0]!;
}

/** Without Temporal, which takes many times as long, since every answer with a case needs it. */
export function utcOffsetMinutes(time: Date, zone: string): number {
  if (!offsetFormats.has(zone)) {
    offsetFormats.set(zone, new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' }));
  }
  // Such as "1/6/2027, GMT+05:30". With no offset it ends at "GMT".
  const offset = /GMT([+-])(\d+):(\d+)/.exec(offsetFormats.get(zone)!.format(time));
  if (!offset) return 0;
  const [, sign, hours, minutes] = offset;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Gives what the zone's clocks show at a time, as a UTC time. It asks the zone once a day where that is enough. */
export function wallClock(zone: string): (time: Date) => Date {
  const offsets = new Map<number, number>();
  function offsetAtStartOf(day: number): number {
    if (!offsets.has(day)) offsets.set(day, utcOffsetMinutes(new Date(day * DAY_MS), zone));
    return offsets.get(day)!;
  }
  return (time) => {
    const day = Math.floor(time.getTime() / DAY_MS);
    const offset = offsetAtStartOf(day);
    const minutes = offset === offsetAtStartOf(day + 1) ? offset : utcOffsetMinutes(time, zone);
    return new Date(time.getTime() + minutes * 60_000);
  };
}

/** The first instant of a local date. */
export function dayStart(date: string, zone: string): string {
  const midnight = Date.parse(date);
  const [before, after] = [-DAY_MS, DAY_MS].map((ms) => utcOffsetMinutes(new Date(midnight + ms), zone));
  // Temporal is slow, and only needed when the clocks change.
  const start =
    before === after
      ? midnight - before! * 60_000
      : Temporal.PlainDate.from(date).toZonedDateTime(zone).epochMilliseconds;
  return new Date(start).toISOString();
}

/** The first instant after a local date. */
export function dayEnd(date: string, zone: string): string {
  return dayStart(Temporal.PlainDate.from(date).add({ days: 1 }).toString(), zone);
}

/** The named period as it is on this date. Only last month ends before it. */
export function periodEndingOn(date: string, period: StatsPeriod): Period {
  const day = Temporal.PlainDate.from(date);
  const firstOfMonth = day.with({ day: 1 });
  if (period === 'this_month') return between(firstOfMonth, day);
  if (period === 'last_month')
    return between(firstOfMonth.subtract({ months: 1 }), firstOfMonth.subtract({ days: 1 }));
  return between(day.subtract(ROLLING_LENGTH[period]).add({ days: 1 }), day);
}

/** As many days just before it. A month so far is set beside the same days of the month before. */
export function previousPeriod(query: StatsQuery, { from, to }: Period): Period {
  const [first, last] = [Temporal.PlainDate.from(from), Temporal.PlainDate.from(to)];
  const dayBefore = first.subtract({ days: 1 });
  const named = query.from ? undefined : query.period;
  if (named === 'last_month') return periodEndingOn(from, named);
  if (named === 'this_month') return periodEndingOn(last.subtract({ months: 1 }).toString(), named);
  return between(dayBefore.subtract(first.until(last)), dayBefore);
}

export function statsPeriod(query: StatsQuery, now: Date, zone: string): Period | { refusal: Refusal } {
  const date = query.to ?? localDate(now, zone);
  const { from, to } = query.from
    ? { from: query.from, to: date }
    : periodEndingOn(date, query.period ?? '30d');
  if (from > to) return { refusal: fieldRefusal({ to: 'period_order' }) };
  const limit = Temporal.PlainDate.from(from).add({ years: MAX_PERIOD_YEARS }).toString();
  return to > limit ? { refusal: fieldRefusal({ to: 'period_length' }) } : { from, to };
}

/** The Monday of every week that the period touches. */
export function weekStarts({ from, to }: Period): string[] {
  const first = Temporal.PlainDate.from(from);
  const monday = first.subtract({ days: first.dayOfWeek - 1 });
  const count = Math.floor(monday.until(to).days / 7) + 1;
  return Array.from({ length: count }, (_, weeks) => monday.add({ weeks }).toString());
}

function between(first: Temporal.PlainDate, last: Temporal.PlainDate): Period {
  return { from: first.toString(), to: last.toString() };
}
