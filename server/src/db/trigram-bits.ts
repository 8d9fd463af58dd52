const BIT_COUNT = 128;
const HASH_FACTOR = 0x9e3779b1;

/**
 * A Bloom filter of the three-letter runs within a folded text's words, as PostgreSQL's `bit(128)` reads it. A text
 * that holds a word has all of that word's bits, so a search can pass over most cases without reading their texts.
 *
 * `cases.trigram_bits` stores it. A change here needs a migration, or searches would miss the older cases.
 */
export function trigramBits(folded: string): string {
  const bits = new Array<number>(BIT_COUNT).fill(0);
  for (const word of folded.split(' ')) {
    for (let at = 0; at + 3 <= word.length; at++) {
      const trigram = (word.charCodeAt(at) << 16) ^ (word.charCodeAt(at + 1) << 8) ^ word.charCodeAt(at + 2);
      bits[Math.imul(trigram, HASH_FACTOR) >>> (32 - Math.log2(BIT_COUNT))] = 1;
    }
  }
  return bits.join('');
}
