import type { Catalogue } from './language';

export const serviceMessages = {
  not_found: { en: 'This was not found.', sv: 'Det här hittades inte.' },
  malformed_body: {
    en: 'Send the body as valid JSON in UTF-8, labelled application/json.',
    sv: 'Skicka innehållet som giltig JSON i UTF-8, märkt application/json.',
  },
  bad_count: { en: 'Give a whole number, 0 or more.', sv: 'Ange ett heltal, 0 eller mer.' },
  sizes_order: {
    en: 'This is larger than the later size.',
    sv: 'Det här är större än den senare storleken.',
  },
  beyond_ledger: { en: 'The ledger has fewer entries than this.', sv: 'Liggaren har färre poster än så.' },
  too_large: { en: 'The request is too large.', sv: 'Anropet är för stort.' },
  rate_limited: {
    en: 'Too many attempts. Wait a while and try again.',
    sv: 'För många försök. Vänta en stund och försök igen.',
  },
  too_many_streams: {
    en: 'This session has too many live connections open.',
    sv: 'Sessionen har för många direktanslutningar öppna.',
  },
  queue_full: {
    en: 'Your organisation has too many requests waiting. Try again in a moment.',
    sv: 'Din organisation har för många anrop som väntar. Försök igen om en stund.',
  },
  spool_failed: {
    en: 'The server cannot take in files just now. Try again in a moment.',
    sv: 'Servern kan inte ta emot filer just nu. Försök igen om en stund.',
  },
  unavailable: {
    en: 'The server cannot reach its database. Try again in a moment.',
    sv: 'Servern når inte sin databas. Försök igen om en stund.',
  },
  internal: {
    en: 'Something went wrong on the server. Try again.',
    sv: 'Något gick fel på servern. Försök igen.',
  },
} satisfies Catalogue;
