import { ERASED_TEXT, FORMER_MEMBER } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';

/** The server's placeholders for an erased name or text are in English, and are shown in the reader's language. */
export function translated<Text extends string | null>(text: Text, t: TFunction): Text | string {
  if (text === FORMER_MEMBER) return t('erasure.formerMember');
  return text === ERASED_TEXT ? t('erasure.erasedText') : text;
}

const DOT = ' · ';

export function hasPlaceholder(line: string): boolean {
  return line.includes(ERASED_TEXT) || line.includes(FORMER_MEMBER);
}

/** Translates a placeholder that stands alone or between dots. The same words in someone's sentence stay. */
export function translatedLine(line: string, t: TFunction): string {
  return line
    .split(DOT)
    .map((part) => translated(part, t))
    .join(DOT);
}

/** A name as it was at the time, with today's beside it where that differs. */
export function nameThen(
  then: string | null | undefined,
  now: string | null | undefined,
  t: TFunction,
): string {
  return then && now && then !== now
    ? t('erasure.nameNow', { then, now })
    : translated(then ?? now ?? '–', t);
}
