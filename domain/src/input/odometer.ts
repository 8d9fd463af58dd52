import { z } from 'zod';
import { says } from './check';
import { withoutInvisible } from './text';

const MAX_ODOMETER_KM = 2_000_000;
const PLAIN = /^\d+$/;
const GROUPED_IN_THOUSANDS = /^[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3})*$/;

export const odometerField = z
  .int(says('odometer_whole'))
  .min(0, says('odometer_range'))
  .max(MAX_ODOMETER_KM, says('odometer_range'));

/**
 * An odometer reading as people type it ("123 456", "123.456", "123456 km"); empty is null.
 * A separator counts only between groups of three, so "1234,5" is refused and never read as 12345.
 */
export const typedOdometerField = z
  .string()
  .transform((typed) =>
    withoutInvisible(typed)
      .normalize('NFKC')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/ ?km\.?$/i, ''),
  )
  .refine(
    (text) => text === '' || PLAIN.test(text) || GROUPED_IN_THOUSANDS.test(text),
    says('odometer_whole'),
  )
  .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))))
  .pipe(odometerField.nullable());
