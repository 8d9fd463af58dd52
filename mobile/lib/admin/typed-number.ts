import { withoutInvisible } from '@vehicle-cases/domain';

/** Digits become a number. Anything else stays text, which the field's schema then refuses in its own words. */
export function typedNumber(typed: string): number | string {
  const digits = withoutInvisible(typed).replace(/\s/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : typed;
}
