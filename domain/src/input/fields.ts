import { z } from 'zod';
import type { MessageKey } from '../messages/messages';
import { says } from './check';
import { textLength, trimToVisible, visibleLength } from './text';

// With the `u` flag, the surrogate range matches only a half that has lost its pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const PLAUSIBLE_YEAR = /^(19|2\d)\d\d-/;

/** A text in which nothing can be seen becomes empty. */
export function textField(min: number, max: number, problem: MessageKey): z.ZodString {
  return z
    .string()
    .overwrite((text) => (visibleLength(text) === 0 ? '' : text.trim()))
    .refine((text) => !UNSTORABLE.test(text), says('bad_characters'))
    .refine((text) => visibleLength(text) >= min && textLength(text) <= max, says(problem))
    .meta({ minLength: min, maxLength: max });
}

export function wholeNumberField(min: number, max: number, problem: MessageKey): z.ZodInt {
  return z.int(says(problem)).min(min, says(problem)).max(max, says(problem));
}

export const idField = z.guid(says('bad_id')).toLowerCase();
/** Sent again under the same `client_id`, a call that creates something makes no second one. */
export type WithClientId<Values> = Values & { client_id?: string | null };

export const nameField = textField(1, 100, 'name_length');
export const searchField = textField(0, 200, 'search_length').overwrite(trimToVisible);
export const cursorField = textField(0, 1000, 'bad_cursor');
export const dateField = z.iso.date(says('bad_date')).regex(PLAUSIBLE_YEAR, says('bad_date'));

/** Any ISO 8601 time with a zone, given back in UTC with milliseconds. */
export const timeField = z.iso
  .datetime({ offset: true, ...says('bad_time') })
  .regex(PLAUSIBLE_YEAR, says('bad_time'))
  .transform((time) => new Date(time).toISOString());

export const booleanParameter = z.enum(['true', 'false']).transform((text) => text === 'true');

/** A query parameter, where an empty value is the same as none. */
export function parameter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  const blankToNone = (value: unknown): unknown =>
    typeof value === 'string' && visibleLength(value) === 0 ? undefined : value;
  return z.preprocess(blankToNone, schema.optional()).optional();
}
