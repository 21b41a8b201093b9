import type { ParsedQuery, SearchTerm } from './searchTerms.ts';

/** A shorter prefix matches too much of a product index to narrow the search. */
const MIN_SELECTIVE_PREFIX_LENGTH = 3;

/** Search words hold only letters and digits, so they need no escaping. */
function formatTerms(
  terms: SearchTerm[],
  match: 'prefix' | 'wholeWord',
): string {
  return terms
    .map(({ word, corrections }) => [
      match === 'prefix' ? `${word}:*` : word,
      ...corrections.map(correction => correction.word),
    ])
    .map(alternatives => `(${alternatives.join(' | ')})`)
    .join(' & ');
}

export function formatTsQuery(query: ParsedQuery): string {
  return query.map(terms => formatTerms(terms, 'prefix')).join(' | ');
}

export function formatWholeWordTsQuery(query: ParsedQuery): string {
  return query.map(terms => formatTerms(terms, 'wholeWord')).join(' | ');
}

/** Leaves out short prefixes. A query of short words only, such as "7 up", must match them whole. */
export function formatSelectiveTsQuery(query: ParsedQuery): string {
  return query
    .map(terms => {
      const longTerms = terms.filter(
        term => term.word.length >= MIN_SELECTIVE_PREFIX_LENGTH,
      );
      return longTerms.length > 0
        ? formatTerms(longTerms, 'prefix')
        : formatTerms(terms, 'wholeWord');
    })
    .join(' | ');
}
