// Dates in an organisation's time zone. A separate entry point, kept out of the app: Hermes throws on named zones.
import { Temporal } from 'temporal-polyfill';
import { fieldRefusal, type Refusal } from './messages/refusal';
import type { StatsPeriod, StatsQuery } from './statistics/statistics';

const MAX_PERIOD_YEARS = 10;

const PERIOD_LENGTH: Record<StatsPeriod, Temporal.DurationLike> = {
  '30d': { days: 30 },
  '90d': { days: 90 },
  '12m': { months: 12 },
};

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
  return inZone(time, zone).toPlainDate().toString();
}

export function utcOffsetMinutes(time: Date, zone: string): number {
  return Math.round(inZone(time, zone).offsetNanoseconds / 60e9);
}

/** The first instant of a local date. */
export function dayStart(date: string, zone: string): string {
  return new Date(Temporal.PlainDate.from(date).toZonedDateTime(zone).epochMilliseconds).toISOString();
}

/** The first instant after a local date. */
export function dayEnd(date: string, zone: string): string {
  return dayStart(Temporal.PlainDate.from(date).add({ days: 1 }).toString(), zone);
}

export function periodEndingOn(to: string, period: StatsPeriod): Period {
  return {
    from: Temporal.PlainDate.from(to).subtract(PERIOD_LENGTH[period]).add({ days: 1 }).toString(),
    to,
  };
}

export function statsPeriod(query: StatsQuery, now: Date, zone: string): Period | { refusal: Refusal } {
  const to = query.to ?? localDate(now, zone);
  const from = query.from ?? periodEndingOn(to, query.period ?? '30d').from;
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

function inZone(time: Date, zone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(zone);
}
