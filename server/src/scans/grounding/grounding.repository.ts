import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import type { CatalogFood } from '../../foods/catalogFood.ts';
import { FOOD_COLUMNS } from '../../foods/foods.repository.ts';

const MAX_FOOD_COUNT = 80;

@Injectable()
export class GroundingRepository {
  constructor(private readonly database: Database) {}

  /**
   * Generic foods that have any of `headWords`, preferring those with more of `words`,
   * common foods and short names. Search words hold only letters and digits, so need no escaping.
   */
  listOverlappingFoods(
    headWords: string[],
    words: string[],
  ): Promise<CatalogFood[]> {
    return this.database.query(
      `SELECT ${FOOD_COLUMNS} FROM foods
       WHERE search_tier = 'generic' AND search_words @@ $1::tsquery
       ORDER BY length(search_words) - length(ts_delete(search_words, $2::text[]))
                  + (kind = 'common')::integer DESC,
                length(name), id
       LIMIT ${MAX_FOOD_COUNT}`,
      [headWords.join(' | '), words],
    );
  }
}
