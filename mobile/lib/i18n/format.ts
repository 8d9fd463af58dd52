import type { Language } from '@vehicle-cases/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import { i18n, useLanguage } from './index';

const LOCALES = { en: enGB, sv };
const NUMBER_SIGNS = {
  en: { thousands: ',', point: '.', minus: '-' },
  sv: { thousands: '\u00a0', point: ',', minus: '\u2212' },
};
const MINUTE_MS = 60_000;

/** An ISO time, a date as `YYYY-MM-DD`, or a Date. It is shown in the device's time zone. */
type When = string | Date;

export interface Formats {
  /** 6 Jan 2027 */
  date(when: When): string;
  /** 6 Jan */
  dayAndMonth(when: When): string;
  /** Jan 2027 */
  monthAndYear(when: When): string;
  /** 6 Jan 2027 14:00 */
  dateTime(when: When): string;
  /** Wed 6 Jan 2027 14:00 */
  weekdayAndTime(when: When): string;
  /** The shortest form that is clear today: Tue 14:00, 6 Jan 14:00 or 6 Jan 2026 14:00. */
  moment(when: When, now: Date): string;
  /** 45 min, 3 h 20 min or 2 d 4 h. The sign is dropped. */
  duration(milliseconds: number): string;
  /** 3 h ago */
  ago(when: When, now: Date): string;
  number(value: number): string;
  /** From a value between 0 and 100: 75 % */
  percent(value: number): string;
}

const FORMATS: Record<Language, Formats> = { en: makeFormats('en'), sv: makeFormats('sv') };

export function useFormat(): Formats {
  return formatsFor(useLanguage());
}

export function formatsFor(language: Language): Formats {
  return FORMATS[language];
}

function makeFormats(language: Language): Formats {
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  const show = (when: When, pattern: string): string => format(asDate(when), pattern, { locale });
  const number = (value: number): string => numberText(value, NUMBER_SIGNS[language]);

  function durationParts(milliseconds: number): string[] {
    const total = Math.max(1, Math.round(Math.abs(milliseconds) / MINUTE_MS));
    const amounts = {
      days: Math.floor(total / 1440),
      hours: Math.floor(total / 60) % 24,
      minutes: total % 60,
    };
    const units = amounts.days > 0 ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
    return units
      .filter((unit) => amounts[unit] > 0)
      .map((unit) => t(`common.time.${unit}`, { value: amounts[unit] }));
  }

  return {
    date: (when) => show(when, 'd MMM yyyy'),
    dayAndMonth: (when) => show(when, 'd MMM'),
    monthAndYear: (when) => show(when, 'MMM yyyy'),
    dateTime: (when) => show(when, 'd MMM yyyy HH:mm'),
    weekdayAndTime: (when) => show(when, 'EEE d MMM yyyy HH:mm'),
    moment: (when, now) => show(when, momentPattern(asDate(when), now)),
    duration: (milliseconds) => durationParts(milliseconds).join(' '),
    ago(when, now) {
      const elapsed = now.getTime() - asDate(when).getTime();
      if (elapsed < MINUTE_MS) return t('common.time.justNow');
      return t('common.time.ago', { duration: durationParts(elapsed)[0] ?? '' });
    },
    number,
    percent: (value) => `${number(value)}\u00a0%`,
  };
}

/** With at most one decimal. `toLocaleString` first loads its locales, which holds up the screen that asks. */
function numberText(value: number, { thousands, point, minus }: (typeof NUMBER_SIGNS)[Language]): string {
  const digits = String(Math.round(Math.abs(value) * 10) / 10).replace('.', point);
  return (value < 0 ? minus : '') + digits.replace(/\B(?=(\d{3})+\b)/g, thousands);
}

/** The device's calendar date, as `YYYY-MM-DD`. */
export function isoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function asDate(when: When): Date {
  if (typeof when !== 'string') return when;
  // The server's times need no parser. A bare date does, since `Date` would take its midnight in UTC.
  return when.endsWith('Z') ? new Date(when) : parseISO(when);
}

// Within three days either way, a weekday can mean only one date.
function momentPattern(date: Date, now: Date): string {
  if (Math.abs(differenceInCalendarDays(date, now)) <= 3) return 'EEE HH:mm';
  return date.getFullYear() === now.getFullYear() ? 'd MMM HH:mm' : 'd MMM yyyy HH:mm';
}
