import { z } from 'zod';
import { says } from '../input/check';
import { withoutInvisible } from '../input/text';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];
const MAX_EMAIL_DOMAINS = 50;

/** An address as people type or paste it: in any case, also as `Name <address>` or a mailto link. */
export const emailField = z
  .string()
  .max(500, { abort: true, ...says('bad_email') })
  .overwrite((typed) => tidy(typed).replace(/^[^<@]*<(.*)>$|^mailto:(.*)$/, '$1$2'))
  .refine((email) => email.length <= 254 && z.regexes.email.test(email), says('bad_email'));

const domainField = z
  .string()
  .max(253, { abort: true, ...says('bad_domain') })
  .overwrite((typed) => tidy(typed).replace(/^@/, ''))
  .regex(z.regexes.domain, says('bad_domain'))
  .refine((domain) => !GMAIL_DOMAINS.includes(domain), says('gmail_domain'));

export const emailDomainsField = z
  .array(domainField)
  .max(MAX_EMAIL_DOMAINS, says('too_many_domains'))
  .overwrite((domains) => [...new Set(domains)]);

/** Case makes no difference, and at Gmail dots make none. */
export function isSameAddress(one: string, other: string): boolean {
  return mailbox(one) === mailbox(other);
}

function mailbox(address: string): string {
  // Only A to Z: toLowerCase would turn the Kelvin sign into a k.
  const lowered = address.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const domain = GMAIL_DOMAINS.find((name) => lowered.endsWith(`@${name}`));
  return domain ? `${lowered.slice(0, -domain.length).replace(/\./g, '')}gmail.com` : lowered;
}

function tidy(typed: string): string {
  return withoutInvisible(typed).trim().toLowerCase();
}
