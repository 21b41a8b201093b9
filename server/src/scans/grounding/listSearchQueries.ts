import { splitSearchWords } from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import {
  COOKING_WORD_TEXT,
  NEGATION_WORD_TEXT,
  PRESENTATION_WORD_TEXT,
} from './descriptiveWords.data.ts';

const PRESENTATION_WORDS = new Set(splitSearchWords(PRESENTATION_WORD_TEXT));
const COOKING_WORDS = new Set(splitSearchWords(COOKING_WORD_TEXT));
const NEGATION_WORDS = new Set(splitSearchWords(NEGATION_WORD_TEXT));
const CLAUSE_SEPARATOR = /[,;()]|\s(?:with|on)\s|\s(?=without\s)/i;

function hasAnyWord(text: string, words: ReadonlySet<string>): boolean {
  return splitSearchWords(text).some(word => words.has(word));
}

function removeWords(text: string, words: ReadonlySet<string>): string {
  return text
    .split(/\s+/)
    .filter(token => token !== '' && !hasAnyWord(token, words))
    .join(' ');
}

/** Queries for `name`, from the complete name to the most general. */
export function listSearchQueries(name: string): string[] {
  const clauses = name
    .split(CLAUSE_SEPARATOR)
    .filter(
      (clause, index) => index === 0 || !hasAnyWord(clause, NEGATION_WORDS),
    )
    .map(clause => removeWords(clause, PRESENTATION_WORDS))
    .filter(clause => clause !== '');
  const leadingClauseQueries = clauses.map((_clause, index) =>
    clauses.slice(0, clauses.length - index).join(' '),
  );
  return uniq([
    name,
    ...leadingClauseQueries,
    removeWords(clauses[0] ?? '', COOKING_WORDS),
  ]).filter(query => query !== '');
}
