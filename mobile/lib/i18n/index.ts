// Hermes has no Intl.PluralRules, and i18next must find it when it starts.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@vehicle-cases/domain';
import { createInstance, type TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { translated } from '../common/names';
import { deviceLanguageCodes } from '../device/languages';
import { textsIn, type EnglishTexts } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTexts };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  initAsync: false,
  // Nothing is escaped, since no text becomes HTML. This is where every value on its way into a sentence passes.
  interpolation: { escape: (value: string): string => translated(value, i18n.t) },
});

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}

const TRANSLATORS: Record<Language, TFunction> = { en: i18n.getFixedT('en'), sv: i18n.getFixedT('sv') };

/** Nearly every component calls it, and react-i18next's copies the whole i18next instance each time it mounts. */
export function useTranslation(): { t: TFunction } {
  return { t: TRANSLATORS[useLanguage()] };
}

export function currentLanguage(): Language {
  return i18n.language as Language;
}

/** Orders names by the alphabet of the app's language, which need not be the device's. */
export function compareNames(a: string, b: string): number {
  return a.localeCompare(b, currentLanguage());
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function deviceLanguage(): Language {
  const spoken = deviceLanguageCodes().flatMap((code) => LANGUAGES.filter((known) => known === code));
  return spoken[0] ?? 'en';
}
