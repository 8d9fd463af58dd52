import { z } from 'zod';
import { says } from '../input/check';
import { dateField } from '../input/fields';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const MAX_SPANS_A_DAY = 6;
const MAX_CLOSED_DATES = 1000;

const opensField = z
  .string(says('bad_clock_time'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, says('bad_clock_time'));
const closesField = z
  .string(says('bad_clock_time'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, says('bad_clock_time'));

/** When it opens and when it closes. A span that closes before it opens runs past midnight. */
const spanField = z
  .tuple([opensField, closesField], says('bad_span'))
  .refine(([opens, closes]) => opens !== closes, says('empty_span'));
export type Span = z.infer<typeof spanField>;

export const spansField = z.array(spanField, says('bad_span')).max(MAX_SPANS_A_DAY, says('too_many_spans'));

/** A day that is left out is closed. */
export const openingHoursField = z
  .partialRecord(z.enum(WEEKDAYS), spansField, says('bad_weekday'))
  .refine((week) => Object.values(week).flat().length > 0, says('never_open'))
  .overwrite((week) =>
    Object.fromEntries(WEEKDAYS.filter((day) => week[day]).map((day) => [day, week[day]])),
  );
export type OpeningHours = z.infer<typeof openingHoursField>;

const closedDatesField = z
  .array(dateField)
  .max(MAX_CLOSED_DATES, says('too_many_closed_dates'))
  .overwrite((dates) => [...new Set(dates)].sort());

export const scheduleSchema = z.object({
  opening_hours: openingHoursField.nullable().meta({ description: 'Null for always open' }),
  closed_dates: closedDatesField.meta({ description: 'Each cancels the spans that start on it' }),
});
/** When a depot is open, by the clock in the organisation's zone. */
export type Schedule = z.infer<typeof scheduleSchema>;

export const ALWAYS_OPEN: Schedule = { opening_hours: null, closed_dates: [] };

export function isAlwaysOpen({ opening_hours, closed_dates }: Schedule): boolean {
  return opening_hours === null && closed_dates.length === 0;
}
