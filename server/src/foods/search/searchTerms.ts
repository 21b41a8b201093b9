import { splitSearchWords } from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import { STOP_WORD_TEXT } from './vocabulary.data.ts';

export const STOP_WORDS = new Set(splitSearchWords(STOP_WORD_TEXT));

const MAX_TERM_COUNT = 8;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

export type Correction = { word: string; editCount: number };

/** One word of a query. It matches words that start with it, and its corrections. */
export type SearchTerm = { word: string; corrections: Correction[] };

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
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) {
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

/** A tsquery that requires every term. Search words hold only letters and digits, so need no escaping. */
export function formatTsQuery(terms: SearchTerm[]): string {
  return terms
    .map(({ word, corrections }) =>
      [`${word}:*`, ...corrections.map(correction => correction.word)].join(
        ' | ',
      ),
    )
    .map(alternatives => `(${alternatives})`)
    .join(' & ');
}

/** A tsquery that requires every term as a whole word. */
export function formatExactTsQuery(terms: SearchTerm[]): string {
  return terms.map(term => term.word).join(' & ');
}
