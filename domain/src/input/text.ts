// Zero-width and direction marks, fillers, the blank Braille cell, and control characters that are no white
// space. NUL is left in, so that it is refused.
const INVISIBLE_SET = String.raw`\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffb\x01-\x08\x0e-\x1f\x7f-\x9f`;
const INVISIBLE = new RegExp(`[${INVISIBLE_SET}]`, 'gu');
const FIRST_TO_LAST_VISIBLE = new RegExp(`[^\\s${INVISIBLE_SET}](?:[^]*[^\\s${INVISIBLE_SET}])?`, 'u');

const SINGLE_QUOTES = /[`´ʹʻʼ‘’‚‛′‹›]/g;
const DOUBLE_QUOTES = /[“”„‟«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Small letters that Unicode does not take apart into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŧ: 't',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Drops the white space and invisible characters around a text, and keeps those within it. */
export function trimToVisible(text: string): string {
  return FIRST_TO_LAST_VISIBLE.exec(text)?.[0] ?? '';
}

export function withPlainHyphens(text: string): string {
  return text.replace(DASHES, '-');
}

/** The length of a text as a greatest length counts it: trimmed, in code points. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** The length of a text as a least length counts it: what can be seen, and the spaces between. */
export function visibleLength(text: string): number {
  return textLength(withoutInvisible(text));
}

/**
 * A text as a search compares it: in small letters, without accents or invisible characters, with straight
 * quotes and hyphens, and one space between its words.
 */
export function foldText(text: string): string {
  // Quotes come first, since NFKD makes a space and a mark of "´", and last, since it makes "ʼn" of "ŉ".
  const plain = withoutInvisible(text).replace(SINGLE_QUOTES, "'").normalize('NFKD').toLowerCase();
  return withPlainHyphens(plain)
    .replace(/\p{Mn}/gu, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * How a list of names is searched: a text matches when it holds every word of the search, in any order.
 * Hyphens are ignored, so that "abc123" finds ABC-123. A blank search matches every text.
 */
export function searchMatcher(search = ''): (text: string) => boolean {
  if (foldText(search) === '') return () => true;
  const words = searchedWords(search);
  return (text) => {
    const held = searchedForm(text);
    return words.length > 0 && words.every((word) => held.includes(word));
  };
}

/** The words that `searchMatcher` looks for, each of them anywhere in a text's `searchedForm`. */
export function searchedWords(search: string): string[] {
  return searchedForm(search).split(' ').filter(Boolean);
}

export function searchedForm(text: string): string {
  return foldText(text).replace(/-/g, '');
}

/** The start of a text, with an ellipsis if anything was cut. */
export function excerpt(text: string, mostCharacters: number, mostLines: number): string {
  const start = [...text].slice(0, mostCharacters).join('').split('\n').slice(0, mostLines).join('\n');
  return start === text ? text : `${start.trimEnd()}…`;
}
