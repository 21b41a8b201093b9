import { splitSearchWords } from '@sorrel/domain';
import { uniqBy } from 'es-toolkit';
import {
  CONCENTRATED_WORD_TEXT,
  COOKING_WORD_TEXT,
  IGNORED_WORD_TEXT,
  ORDINARY_WORD_TEXT,
} from './descriptiveWords.data.ts';

/**
 * In "Rice or barley, white, boiled with butter, no salt", rice is the `head`, barley an
 * `option`, white a `qualifier`, boiled `cooking`, butter an `addition` and salt `negated`.
 */
export type WordRole =
  | 'head'
  | 'option'
  | 'qualifier'
  | 'addition'
  | 'cooking'
  | 'concentrated'
  | 'ordinary'
  | 'negated';

export type NameWord = {
  word: string;
  role: WordRole;
  /** True for the last word of the first clause: "pancake syrup" is a syrup. */
  isMainNoun: boolean;
};

const IGNORED_WORDS = new Set(splitSearchWords(IGNORED_WORD_TEXT));
const NEGATION_WORDS = new Set(['no', 'not', 'without']);
const ADDITION_PREPOSITIONS = ['with', 'in', 'on'];
const ROLES_BY_WORD = new Map<string, WordRole>([
  ...splitSearchWords(COOKING_WORD_TEXT).map(
    word => [word, 'cooking'] as const,
  ),
  ...splitSearchWords(CONCENTRATED_WORD_TEXT).map(
    word => [word, 'concentrated'] as const,
  ),
  ...splitSearchWords(ORDINARY_WORD_TEXT).map(
    word => [word, 'ordinary'] as const,
  ),
]);

const CLAUSE_SEPARATOR = /[,;()]|\s(?=(?:with|without|in|on)\s)/i;
/** USDA's abbreviations for "not specified", with the rest of their clause. */
const UNSPECIFIED_PATTERN = /\bNF?S\b[^,]*/g;

function getClauseRole(words: string[], clauseIndex: number): WordRole {
  if (clauseIndex === 0) {
    return 'head';
  }
  if (words.some(word => NEGATION_WORDS.has(word))) {
    return 'negated';
  }
  return ADDITION_PREPOSITIONS.some(preposition => preposition === words[0])
    ? 'addition'
    : 'qualifier';
}

function parseClause(clause: string, clauseIndex: number): NameWord[] {
  const words = splitSearchWords(clause);
  const clauseRole = getClauseRole(words, clauseIndex);
  return words
    .map((word, index): NameWord => {
      const positionalRole = words[index - 1] === 'or' ? 'option' : clauseRole;
      return {
        word,
        role:
          clauseRole === 'negated'
            ? clauseRole
            : (ROLES_BY_WORD.get(word) ?? positionalRole),
        isMainNoun: clauseIndex === 0 && index === words.length - 1,
      };
    })
    .filter(
      ({ word }) => !IGNORED_WORDS.has(word) && !NEGATION_WORDS.has(word),
    );
}

export function isCooked(name: NameWord[]): boolean {
  return name.some(({ role }) => role === 'cooking');
}

/** The distinct search words of a food's name, each with its role. */
export function parseName(name: string): NameWord[] {
  const clauses = name.replace(UNSPECIFIED_PATTERN, '').split(CLAUSE_SEPARATOR);
  const words = uniqBy(clauses.flatMap(parseClause), ({ word }) => word);
  // Cooking rehydrates: "Lentils, dried, boiled" are not concentrated.
  return isCooked(words)
    ? words.filter(({ role }) => role !== 'concentrated')
    : words;
}
