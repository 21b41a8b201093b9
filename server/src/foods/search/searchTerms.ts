import { splitSearchWords } from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import { STOP_WORD_TEXT } from './vocabulary.data.ts';

export const STOP_WORDS = new Set(splitSearchWords(STOP_WORD_TEXT));

const MAX_TERM_COUNT = 8;
const MIN_TERM_COUNT_TO_RELAX = 2;
const MAX_CORRECTED_WORD_LENGTH = 40;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

export type Correction = { word: string; editCount: number };

/** One word of a query. It matches words that start with it, and its corrections. */
export type SearchTerm = { word: string; corrections: Correction[] };

/** Variants of one query, the likeliest first. A food must match every term of one variant. */
export type ParsedQuery = SearchTerm[][];

/** Drops stop words, except the last word, which may be the start of another. */
export function splitQueryWords(query: string): string[] {
  const words = splitSearchWords(query);
  return uniq(
    words.filter(
      (word, index) => !STOP_WORDS.has(word) || index === words.length - 1,
    ),
  ).slice(0, MAX_TERM_COUNT);
}

export function getMaxEditCount(word: string): number {
  if (
    word.length < MIN_LENGTH_FOR_ONE_TYPO ||
    word.length > MAX_CORRECTED_WORD_LENGTH ||
    /\d/.test(word)
  ) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** Every word that results from swapping two adjacent letters. */
export function listTranspositions(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(1)
    .map((letter, index) =>
      [
        ...letters.slice(0, index),
        letter,
        letters[index],
        ...letters.slice(index + 2),
      ].join(''),
    );
}

/** For a query that nothing matches: its last variant with one term left out, the first term first. */
export function relaxQuery(query: ParsedQuery): ParsedQuery {
  const terms = query.at(-1) ?? [];
  return terms.length < MIN_TERM_COUNT_TO_RELAX
    ? []
    : terms.map((_, index) => terms.toSpliced(index, 1));
}
