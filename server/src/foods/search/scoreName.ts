import { splitSearchWords } from '@sorrel/domain';
import { sum, sumBy, uniq } from 'es-toolkit';
import {
  type ParsedQuery,
  type SearchTerm,
  STOP_WORDS,
} from './searchTerms.ts';
import { GROUP_WORD_TEXT, NEUTRAL_WORD_TEXT } from './vocabulary.data.ts';

const NEUTRAL_WORDS = new Set([
  ...STOP_WORDS,
  ...splitSearchWords(NEUTRAL_WORD_TEXT),
]);
const GROUP_WORDS = new Set(splitSearchWords(GROUP_WORD_TEXT));

/** Points that a name loses for each term that it does not match exactly. */
const TERM_PENALTIES = { prefix: 16, correction: 12, edit: 6 };
/**
 * Points that a name loses for each word that no term matches. For the query "apple":
 * "Apple, raw" is neutral, "Snacks, apple" a group, "Apple, dried" a qualifier,
 * "Toffee apple" a modifier and "Apple jam" another noun.
 */
const WORD_PENALTIES = {
  neutral: 0.3,
  group: 1.5,
  qualifier: 4,
  modifier: 7,
  noun: 14,
};
/** "Milk chocolate" is not "chocolate milk", but "Milk, chocolate" is. */
const REVERSED_HEAD_PENALTY = 12;
const REWRITTEN_QUERY_PENALTY = 3;
/** Past three qualifiers, more say little: USDA describes one cut of beef with ten. */
const QUALIFIER_DAMPING = { threshold: 12, factor: 0.25 };

function dampenPenalty(penalty: number): number {
  const { threshold, factor } = QUALIFIER_DAMPING;
  return Math.min(penalty, threshold + (penalty - threshold) * factor);
}

function getTermPenalty(term: SearchTerm, word: string): number {
  if (word.startsWith(term.word)) {
    // A trailing "on" is the start of "onion" rather than a word.
    return word === term.word && !STOP_WORDS.has(word)
      ? 0
      : TERM_PENALTIES.prefix;
  }
  const correction = term.corrections.find(
    candidate => candidate.word === word,
  );
  return (
    TERM_PENALTIES.correction +
    (correction?.editCount ?? Infinity) * TERM_PENALTIES.edit
  );
}

function getWordPenalty(
  word: string,
  role: 'qualifier' | 'modifier' | 'noun',
): number {
  if (NEUTRAL_WORDS.has(word)) {
    return WORD_PENALTIES.neutral;
  }
  return WORD_PENALTIES[GROUP_WORDS.has(word) ? 'group' : role];
}

type NameWords = {
  /** Before the first comma or bracket. They say what the food is. */
  headWords: string[];
  qualifierWords: string[];
  brandWords: string[];
};

function calculatePenalty(
  terms: SearchTerm[],
  { headWords, qualifierWords, brandWords }: NameWords,
): number {
  const words = [...headWords, ...qualifierWords, ...brandWords];
  const termPenalty = sumBy(terms, term =>
    Math.min(...words.map(word => getTermPenalty(term, word))),
  );
  if (termPenalty === Infinity) {
    return Infinity;
  }

  const findTermIndex = (word: string): number =>
    terms.findIndex(term => getTermPenalty(term, word) < Infinity);
  const isMatched = (word: string): boolean =>
    findTermIndex(word) !== -1 || brandWords.includes(word);

  const lastMatchIndex = headWords.findLastIndex(isMatched);
  const headPenalties = headWords.map((word, index) =>
    isMatched(word)
      ? 0
      : getWordPenalty(
          word,
          index === lastMatchIndex + 1 ? 'noun' : 'modifier',
        ),
  );
  const qualifierPenalties = qualifierWords.map(word =>
    isMatched(word) ? 0 : getWordPenalty(word, 'qualifier'),
  );
  const isHeadReversed = headWords
    .filter(word => !brandWords.includes(word) && !NEUTRAL_WORDS.has(word))
    .map(findTermIndex)
    .filter(termIndex => termIndex !== -1)
    .some(
      (termIndex, index, termIndexes) =>
        termIndex < (termIndexes[index - 1] ?? 0),
    );

  return (
    termPenalty +
    sum(headPenalties) +
    dampenPenalty(sum(qualifierPenalties)) +
    (isHeadReversed ? REVERSED_HEAD_PENALTY : 0)
  );
}

/** Returns 0 for a name that says exactly what `query` says, less the more it differs, and -Infinity for no match. */
export function scoreName(
  query: ParsedQuery,
  name: string,
  brandWords: string[],
): number {
  const [head = '', ...qualifiers] = name.split(/[,(]/);
  const nameWords = {
    headWords: splitSearchWords(head),
    qualifierWords: splitSearchWords(qualifiers.join(' ')),
    brandWords,
  };
  return -Math.min(
    ...query.map(
      (terms, index) =>
        calculatePenalty(terms, nameWords) +
        (index === 0 ? 0 : REWRITTEN_QUERY_PENALTY),
    ),
  );
}

/** The words that distinguish `name` from other names, sorted. */
export function listSignificantWords(name: string): string[] {
  return uniq(splitSearchWords(name))
    .filter(word => !NEUTRAL_WORDS.has(word) && !GROUP_WORDS.has(word))
    .sort();
}
