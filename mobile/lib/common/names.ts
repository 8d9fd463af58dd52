import { ERASED_TEXT, FORMER_MEMBER } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';

/** The server's placeholders for an erased name or text are in English, and are shown in the reader's language. */
export function translated<Text extends string | null>(text: Text, t: TFunction): Text | string {
  if (text === FORMER_MEMBER) return t('erasure.formerMember');
  return text === ERASED_TEXT ? t('erasure.erasedText') : text;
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
