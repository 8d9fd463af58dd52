import type { Language } from '@vehicle-cases/domain';

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

type Texts<English> = { en: English } & Record<Exclude<Language, 'en'>, NoInfer<Translation<English>>>;

/** One topic's texts. English sets the keys, and a key that another language lacks does not compile. */
export function defineTexts<const English>(texts: Texts<English>): Texts<English> {
  return texts;
}
