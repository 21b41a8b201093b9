import { normalizeSearchText, splitSearchWords } from '@sorrel/domain';
import { range } from 'es-toolkit';
import { ENGLISH_BY_GERMAN_WORD } from './germanWords.data.ts';

const MIN_PART_LENGTH = 2;
const MIN_ENGLISH_PART_LENGTH = 3;
const LEADING_QUANTITY_PATTERN =
  /^\s*\d[\d.,/]*\s*(?:g|ml|oz|x)?\s+(?=\p{L})/iu;

const ENGLISH_WORDS_BY_GERMAN_STEM = new Map(
  Object.entries(ENGLISH_BY_GERMAN_WORD).flatMap(([german, english]) =>
    // Stemming keeps the German plural ending -e, as in "Pilze".
    [german, `${german}e`].map(
      form => [normalizeSearchText(form), splitSearchWords(english)] as const,
    ),
  ),
);

/** "2 eggs" and "100 g rice" ask for eggs and rice. */
export function removeLeadingQuantity(query: string): string {
  return query.replace(LEADING_QUANTITY_PATTERN, '');
}

/** Every way to read `word` as two stems. Stemming also removes the linking letter of a German compound. */
function listSplits(word: string): string[][] {
  return range(MIN_PART_LENGTH, word.length - MIN_PART_LENGTH + 1).map(index =>
    [word.slice(0, index), word.slice(index)].map(normalizeSearchText),
  );
}

function translateGermanWord(word: string): string[] | undefined {
  return [[word], ...listSplits(word)]
    .find(parts => parts.every(part => ENGLISH_WORDS_BY_GERMAN_STEM.has(part)))
    ?.flatMap(part => ENGLISH_WORDS_BY_GERMAN_STEM.get(part) ?? []);
}

function splitCompound(
  word: string,
  knownWords: ReadonlySet<string>,
): string[] | undefined {
  return [[word], ...listSplits(word)].find(parts =>
    parts.every(
      part => part.length >= MIN_ENGLISH_PART_LENGTH && knownWords.has(part),
    ),
  );
}

function listJoinedPairs(words: string[]): string[] {
  return words
    .slice(1)
    .map((word, index) => normalizeSearchText(`${words[index]}${word}`));
}

/** The words that `rewriteWords` looks up in `knownWords`. */
export function listRewriteCandidates(words: string[]): string[] {
  return [
    ...words,
    ...words.flatMap(listSplits).flat(),
    ...listJoinedPairs(words),
  ];
}

/** Spells `words` as the catalog would: joins "oat meal", splits "icecream" and translates "Kürbissuppe". */
export function rewriteWords(
  words: string[],
  knownWords: ReadonlySet<string>,
): string[] {
  for (const [index, joinedWord] of listJoinedPairs(words).entries()) {
    if (knownWords.has(joinedWord)) {
      return words.toSpliced(index, 2, joinedWord);
    }
  }
  return words.flatMap(
    word =>
      translateGermanWord(word) ?? splitCompound(word, knownWords) ?? [word],
  );
}
