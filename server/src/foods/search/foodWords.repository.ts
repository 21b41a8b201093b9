import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { type Correction, listTranspositions } from './searchTerms.ts';

const MAX_CORRECTION_COUNT = 6;

/** Reads the dictionary of the words in generic foods and popular products. */
@Injectable()
export class FoodWordsRepository {
  constructor(private readonly database: Database) {}

  /** The `words` that a generic food has. Products do not count, because their names have typos too. */
  async listKnownWords(words: string[]): Promise<string[]> {
    const rows = await this.database.query<{ word: string }>(
      'SELECT word FROM food_words WHERE word = ANY ($1) AND is_generic',
      [words],
    );
    return rows.map(row => row.word);
  }

  /** The `prefixes` with which no word of a generic food starts. */
  async listUnknownPrefixes(prefixes: string[]): Promise<string[]> {
    const rows = await this.database.query<{ prefix: string }>(
      `SELECT prefix FROM unnest($1::text[]) AS prefix
       WHERE starts_with((SELECT min(word) FROM food_words WHERE word >= prefix AND is_generic), prefix) IS NOT TRUE`,
      [prefixes],
    );
    return rows.map(row => row.prefix);
  }

  /** Swapping adjacent letters counts as one edit, where `levenshtein` counts two. */
  listSimilarWords(word: string, maxEditCount: number): Promise<Correction[]> {
    return this.database.query(
      `WITH similar_words AS MATERIALIZED (
         SELECT word, food_count, is_generic, least(
                  levenshtein(word, $1),
                  1 + (SELECT min(levenshtein(word, transposition)) FROM unnest($3::text[]) AS transposition)
                ) AS edit_count
         FROM food_words
         WHERE CASE WHEN abs(length(word) - length($1)) <= $2
                    THEN levenshtein_less_equal(word, $1, $2 + 1) <= $2 + 1 END
       )
       SELECT word, edit_count FROM similar_words
       WHERE edit_count BETWEEN 1 AND $2
       ORDER BY edit_count, is_generic DESC, food_count DESC, word
       LIMIT ${MAX_CORRECTION_COUNT}`,
      [word, maxEditCount, listTranspositions(word)],
    );
  }

  /** Words of common foods that start with `prefix` but for one typo. Completing the word counts as a second edit. */
  listCommonCompletions(prefix: string): Promise<Correction[]> {
    return this.database.query(
      `SELECT word, 2 AS edit_count FROM food_words
       WHERE is_common AND levenshtein(left(word, length($1)), $1) = 1
       ORDER BY food_count DESC, word
       LIMIT ${MAX_CORRECTION_COUNT}`,
      [prefix],
    );
  }

  /** Words of common foods that are one edit from a known word. Replacing a known word counts as a second edit. */
  listCommonSpellings(word: string): Promise<Correction[]> {
    return this.database.query(
      'SELECT word, 2 AS edit_count FROM food_words WHERE is_common AND levenshtein(word, $1) = 1',
      [word],
    );
  }
}
