import {
  normalizeSearchText,
  parseTypedItem,
  splitSearchWords,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import { DEFAULT_LANGUAGE } from '../catalogFood.ts';
import { ENGLISH_BY_GERMAN_WORD } from './germanWords.data.ts';

const MIN_PART_LENGTH = 2;
const MIN_ENGLISH_PART_LENGTH = 3;
const ENGLISH_WORDS_BY_GERMAN_STEM = new Map(
  Object.entries(ENGLISH_BY_GERMAN_WORD).flatMap(([german, english]) =>
    // Stemming keeps the German plural ending -e, as in "Pilze".
    [german, `${german}e`].map(
      form => [normalizeSearchText(form), splitSearchWords(english)] as const,
    ),
  ),
);

/** "Two eggs", "rice 100 g" and "glass of milk" ask for eggs, rice and milk. */
export function removeAmount(query: string): string {
  const { name } = parseTypedItem(query, DEFAULT_LANGUAGE);
  return normalizeSearchText(name) === '' ? query : name;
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
