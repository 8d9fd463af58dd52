import { z } from 'zod';
import { says } from '../input/check';
import { withoutInvisible, withPlainHyphens } from '../input/text';

const REGISTRATION = /^(?=.*[\p{L}\p{Nd}])[\p{L}\p{M}\p{Nd}-]{2,10}$/u;

export const registrationField = z
  .string()
  .overwrite(normaliseRegistration)
  .refine((text) => !/\s/.test(text), says('registration_spaces'))
  .refine((text) => REGISTRATION.test(text), says('registration_form'));

/** What a form sends for a typed registration: "ab 123" becomes "AB-123". */
export function typedRegistration(typed: string): string {
  return normaliseRegistration(typed).replace(/[\s-]+/g, '-');
}

/** The registration without spaces and hyphens. */
export function registrationKey(text: string): string {
  return normaliseRegistration(text).replace(/[\s-]/g, '');
}

function normaliseRegistration(text: string): string {
  return withPlainHyphens(withoutInvisible(text)).trim().toUpperCase().normalize('NFC');
}
