import { type Food, isCommonFood } from '@sorrel/domain';
import type { SqlDatabase, SqlValue } from '../../types/device.type';
import { runInTransaction } from '../runInTransaction';
import { FoodIndex, type FoodMatch } from './FoodIndex';

export const MAX_CACHED_FOOD_COUNT = 2000;

/** Catalog foods on this phone: all common foods, and the others that were used most recently. */
export class FoodCache {
  /** Built at the first search and then kept in step with the table. */
  private index?: FoodIndex;

  constructor(
    private readonly database: SqlDatabase,
    private readonly getNowMs: () => number,
  ) {}

  getFood(id: string): Food | null {
    return this.selectFoods('WHERE id = ?', [id])[0] ?? null;
  }

  /** The server lists the most popular common foods first. */
  listPopularFoods(limit: number): Food[] {
    return this.selectFoods('WHERE is_common ORDER BY rowid LIMIT ?', [limit]);
  }

  findByBarcode(gtin: string): Food | null {
    return (
      this.selectFoods(
        "WHERE json_extract(data, '$.barcode') = ? ORDER BY used_at DESC LIMIT 1",
        [gtin],
      )[0] ?? null
    );
  }

  findMatches(query: string): FoodMatch[] {
    this.index ??= new FoodIndex(this.selectFoods('ORDER BY rowid'));
    return this.index.findMatches(query);
  }

  storeFoods(foods: readonly Food[]): void {
    const evictedIds = runInTransaction(this.database, () => {
      this.upsertFoods(foods);
      return this.evictFoods();
    });
    this.index?.removeFoods([...evictedIds, ...foods.map(food => food.id)]);
    this.index?.addFoods(foods);
  }

  replaceCommonFoods(foods: readonly Food[]): void {
    runInTransaction(this.database, () => {
      this.database.execute('DELETE FROM cached_foods WHERE is_common');
      this.upsertFoods(foods);
    });
    this.index = undefined;
  }

  private selectFoods(clauses: string, values: SqlValue[] = []): Food[] {
    return this.database
      .execute<{ data: string }>(
        `SELECT data FROM cached_foods ${clauses}`,
        values,
      )
      .map(row => JSON.parse(row.data));
  }

  private upsertFoods(foods: readonly Food[]): void {
    for (const food of foods) {
      this.database.execute(
        `INSERT INTO cached_foods (id, is_common, used_at, data) VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET used_at = excluded.used_at, data = excluded.data`,
        [
          food.id,
          Number(isCommonFood(food)),
          this.getNowMs(),
          JSON.stringify(food),
        ],
      );
    }
  }

  private evictFoods(): string[] {
    return this.database
      .execute<{ id: string }>(
        `DELETE FROM cached_foods
         WHERE id IN (SELECT id FROM cached_foods ORDER BY is_common DESC, used_at DESC LIMIT -1 OFFSET ?)
         RETURNING id`,
        [MAX_CACHED_FOOD_COUNT],
      )
      .map(row => row.id);
  }
}
