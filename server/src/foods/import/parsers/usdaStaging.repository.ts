import type { Portion } from '@sorrel/domain';
import type pg from 'pg';
import type { ParsedFood } from '../parsedFood.ts';

const INSERT_BATCH_SIZE = 5000;
const FETCH_BATCH_SIZE = 1000;

/** A row of foundation_food.csv, sr_legacy_food.csv or branded_food.csv. */
export type UsdaListing = Pick<
  ParsedFood,
  'stableKey' | 'brand' | 'barcode' | 'category' | 'unit' | 'servingG'
> & {
  isBranded: boolean;
  modifiedDate?: string;
};

export type UsdaDescription = { name: string; categoryId: string };

/** One row of one USDA file. */
export type StagedRow = {
  fdcId: number;
  listing?: UsdaListing;
  description?: UsdaDescription;
  portion?: Portion;
  nutrientId?: number;
  amount?: number;
};

export type UsdaFood = {
  fdcId: number;
  listing: UsdaListing;
  description: UsdaDescription | null;
  portions: Portion[];
  amountsByNutrientId: Record<number, number | undefined>;
};

/** Joins USDA's files in a temporary table, because Branded is too large for memory. */
export class UsdaStagingRepository {
  constructor(private readonly client: pg.Client) {}

  /** The transaction is never committed: the table disappears with the connection. */
  async createTable(): Promise<void> {
    await this.client.query(
      `BEGIN;
       CREATE TEMPORARY TABLE usda_rows (
         "fdcId" integer, listing json, description json, portion json, "nutrientId" integer, amount float8
       )`,
    );
  }

  async insertRows(rows: AsyncIterable<StagedRow>): Promise<void> {
    const batch: StagedRow[] = [];
    for await (const row of rows) {
      batch.push(row);
      if (batch.length === INSERT_BATCH_SIZE) {
        await this.insertBatch(batch.splice(0));
      }
    }
    await this.insertBatch(batch);
  }

  /** Yields the revisions of each food together, oldest first. */
  async *readFoods(): AsyncGenerator<UsdaFood> {
    await this.client.query(
      `DECLARE usda_foods NO SCROLL CURSOR FOR
       SELECT * FROM (
         SELECT "fdcId",
                json_agg(listing) FILTER (WHERE listing IS NOT NULL) -> 0 AS listing,
                json_agg(description) FILTER (WHERE description IS NOT NULL) -> 0 AS description,
                coalesce(json_agg(portion ORDER BY ctid) FILTER (WHERE portion IS NOT NULL), '[]') AS portions,
                coalesce(json_object_agg("nutrientId", amount) FILTER (WHERE amount IS NOT NULL), '{}') AS "amountsByNutrientId"
         FROM usda_rows GROUP BY "fdcId"
       ) AS foods
       WHERE listing IS NOT NULL
       ORDER BY listing ->> 'stableKey', listing ->> 'modifiedDate', "fdcId"`,
    );
    let foods: UsdaFood[];
    do {
      ({ rows: foods } = await this.client.query<UsdaFood>(
        `FETCH ${FETCH_BATCH_SIZE} FROM usda_foods`,
      ));
      yield* foods;
    } while (foods.length > 0);
  }

  private async insertBatch(rows: StagedRow[]): Promise<void> {
    await this.client.query(
      'INSERT INTO usda_rows SELECT * FROM json_populate_recordset(NULL::usda_rows, $1)',
      [JSON.stringify(rows)],
    );
  }
}
