import { splitSearchWords } from '@sorrel/domain';
import { sum, sumBy } from 'es-toolkit';
import { type SearchTerm, STOP_WORDS } from './searchTerms.ts';
import { GROUP_WORD_TEXT, NEUTRAL_WORD_TEXT } from './vocabulary.data.ts';

const NEUTRAL_WORDS = new Set(splitSearchWords(NEUTRAL_WORD_TEXT));
const GROUP_WORDS = new Set(splitSearchWords(GROUP_WORD_TEXT));

/** Points that a name loses for each term that it does not match exactly. */
const TERM_PENALTIES = { prefix: 14, edit: 16 };
/** Points that a name loses for each of its words that no term matches. */
const WORD_PENALTIES = { neutral: 0.3, group: 1.5, qualifier: 4, head: 10 };
const WORD_ORDER_PENALTY = 1;

function getTermPenalty(term: SearchTerm, word: string): number {
  if (word.startsWith(term.word)) {
    return word === term.word ? 0 : TERM_PENALTIES.prefix;
  }
  const correction = term.corrections.find(
    candidate => candidate.word === word,
  );
  return (correction?.editCount ?? Infinity) * TERM_PENALTIES.edit;
}

function getWordPenalty(word: string, isInHead: boolean): number {
  if (STOP_WORDS.has(word) || NEUTRAL_WORDS.has(word)) {
    return WORD_PENALTIES.neutral;
  }
  if (GROUP_WORDS.has(word)) {
    return WORD_PENALTIES.group;
  }
  return isInHead ? WORD_PENALTIES.head : WORD_PENALTIES.qualifier;
}

/** The words that distinguish `name` from other names, sorted. */
export function listSignificantWords(name: string): string[] {
  return splitSearchWords(name)
    .filter(word => getWordPenalty(word, false) === WORD_PENALTIES.qualifier)
    .sort();
}

/**
 * Returns 0 for a name that says exactly what `terms` say, less the more it differs,
 * and -Infinity when a term matches neither it nor `brandWords`. The head, before
 * the first comma, says what the food is: "Apple jam" is further from "apple" than
 * "Apple, dried" is.
 */
export function scoreName(
  terms: SearchTerm[],
  name: string,
  brandWords: string[],
): number {
  const words = splitSearchWords(name);
  const termPenalty = sumBy(terms, term =>
    Math.min(
      ...[...words, ...brandWords].map(word => getTermPenalty(term, word)),
    ),
  );
  if (termPenalty === Infinity) {
    return -Infinity;
  }

  const headWordCount = splitSearchWords(name.replace(/[,(].*/, '')).length;
  const termIndexes = words.map(word =>
    terms.findIndex(term => getTermPenalty(term, word) < Infinity),
  );
  const wordPenalty = sum(
    words.map((word, index) =>
      termIndexes[index] === -1 && !brandWords.includes(word)
        ? getWordPenalty(word, index < headWordCount)
        : 0,
    ),
  );
  return -(
    termPenalty +
    wordPenalty +
    (termIndexes[0] === 0 ? 0 : WORD_ORDER_PENALTY)
  );
}
