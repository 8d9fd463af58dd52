export const LANGUAGES = ['en', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each message in every language, so that a missing translation does not compile. */
export type Catalogue = Record<string, Record<Language, string>>;
