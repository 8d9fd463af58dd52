import { getLocales } from 'expo-localization';

/** Such as `sv`, the preferred one first. */
export function deviceLanguageCodes(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
