/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
};

/**
 * Applied in order. A stem need not be a word: singular and plural only have to
 * reach the same one.
 */
const PLURAL_RULES: [pattern: RegExp, replacement: string][] = [
  [/^(lea|loa|hal)ves$/, '$1f'],
  [/(..[^s])s$/, '$1'], // eggs
  [/(.(?:ea|o)u)x$/, '$1'], // poireaux, choux
  [/(...[^e]e[lr]?)n$/, '$1'], // Tomaten, Kartoffeln
  [/eier$/, 'ei'], // Spiegeleier
  [/(..[^aeiou])(?:y|ie)$/, '$1i'], // berry, berries, cookie
  [/(..(?:ch|sh|ss|x|o))e$/, '$1'], // peaches, tomatoes
];

function stemWord(word: string): string {
  return PLURAL_RULES.reduce(
    (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
    word,
  );
}

/** The words of `text` without case, accents, punctuation or plural endings. */
export function splitSearchWords(text: string): string[] {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b/g, '')
    .replace(/[ßæœøłı]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.map(stemWord) ?? [];
}

/** Apply it to both the query and the names. The result is not for display. */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join(' ');
}
