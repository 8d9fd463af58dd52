/** Expo's version also works out each language's number formats, which delays the first screen. */
export function deviceLanguageCodes(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, '').toLowerCase());
}
