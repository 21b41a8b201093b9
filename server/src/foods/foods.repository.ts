import { Injectable } from '@nestjs/common';
import { type CustomFood, splitSearchWords } from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import { Database } from '../database/database.ts';
import type { CatalogFood } from './catalogFood.ts';

const DETAIL_COLUMNS = `name, brand, barcode, unit, kcal_per_100, protein_per_100, carbs_per_100, fat_per_100,
  fiber_per_100, sugars_per_100, saturated_fat_per_100, salt_per_100, serving_g, portions, picture`;
export const FOOD_COLUMNS = `id, kind, publisher, source_ref, localized_names, synonyms, popularity, ${DETAIL_COLUMNS}`;
const WRITTEN_COLUMNS = `${FOOD_COLUMNS}, search_words`;

export type CustomFoodRow = CustomFood & { id: string };
export type UpsertCounts = { addedCount: number; updatedCount: number };

function qualifyWrittenColumns(table: string): string {
  return WRITTEN_COLUMNS.replace(/\w+/g, `${table}.$&`);
}

function formatSearchWords({
  name,
  brand,
  synonyms,
  localizedNames,
}: CatalogFood): string {
  const text = [
    name,
    brand,
    ...synonyms,
    ...Object.values(localizedNames),
  ].join(' ');
  return uniq(splitSearchWords(text)).join(' ');
}

@Injectable()
export class FoodsRepository {
  constructor(private readonly database: Database) {}

  /** In the order of `ids`. */
  listFoods(ids: string[]): Promise<CatalogFood[]> {
    return this.database.query(
      `SELECT ${FOOD_COLUMNS} FROM unnest($1::text[]) WITH ORDINALITY AS ids (id, position)
       JOIN foods USING (id) ORDER BY position`,
      [ids],
    );
  }

  /** USDA's values come from the manufacturer, so they win over crowdsourced ones. */
  findProduct(barcode: string): Promise<CatalogFood | undefined> {
    return this.database.queryOptional(
      `SELECT ${FOOD_COLUMNS} FROM foods WHERE barcode = $1 ORDER BY publisher <> 'usda' LIMIT 1`,
      [barcode],
    );
  }

  listCustomFoods(userId: string): Promise<CustomFoodRow[]> {
    return this.database.query(
      `SELECT id, corrected_food_id, is_per_serving, ${DETAIL_COLUMNS} FROM custom_foods WHERE user_id = $1 ORDER BY id`,
      [userId],
    );
  }

  /** `foods` must have distinct ids. A row that would not change is not rewritten. */
  upsertFoods(foods: CatalogFood[]): Promise<UpsertCounts> {
    const rows = foods.map(food => ({
      ...food,
      searchWords: formatSearchWords(food),
    }));
    return this.database.queryOne(
      `WITH written AS (
         INSERT INTO foods (${WRITTEN_COLUMNS})
         SELECT * FROM json_to_recordset($1) AS food (
           id text, kind text, publisher text, "sourceRef" text, "localizedNames" jsonb, synonyms jsonb,
           popularity integer, name text, brand text, barcode text, unit text,
           "kcalPer100" float8, "proteinPer100" float8, "carbsPer100" float8, "fatPer100" float8,
           "fiberPer100" float8, "sugarsPer100" float8, "saturatedFatPer100" float8, "saltPer100" float8,
           "servingG" float8, portions jsonb, picture text, "searchWords" tsvector
         )
         ON CONFLICT (id) DO UPDATE SET (${WRITTEN_COLUMNS}) = (${qualifyWrittenColumns('excluded')})
         WHERE (${qualifyWrittenColumns('foods')}) IS DISTINCT FROM (${qualifyWrittenColumns('excluded')})
         RETURNING xmax = 0 AS is_added
       )
       SELECT count(*) FILTER (WHERE is_added) AS added_count,
              count(*) FILTER (WHERE NOT is_added) AS updated_count
       FROM written`,
      [JSON.stringify(rows)],
    );
  }

  /** Updates planner statistics and merges the search indexes' pending entries. Not valid in a transaction. */
  async vacuumFoods(): Promise<void> {
    await this.database.query('VACUUM (ANALYZE) foods, food_words');
  }

  async refreshWords(): Promise<void> {
    await this.database.query(
      'REFRESH MATERIALIZED VIEW CONCURRENTLY food_words',
    );
  }
}
