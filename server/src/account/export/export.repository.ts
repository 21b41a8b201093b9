import { Injectable } from '@nestjs/common';
import type { CsvExportName } from '@sorrel/domain';
import { camelCase } from 'es-toolkit';
import { Database } from '../../database/database.ts';
import { RECORD_TABLES } from '../../sync/recordData.repository.ts';

/** `$1` is the user id. */
type ExportQuery = { sql: string };
type JsonSection = ExportQuery & { key: string };
type CsvTable = ExportQuery & { columns: string[] };

const BATCH_ROW_COUNT = 1000;

/** Tables whose rows hold nothing secret and nothing about another user. */
const FULLY_EXPORTED_TABLES = [
  ...Object.values(RECORD_TABLES),
  'photo_scans',
  'quota_reservations',
  'sync_records',
];

export const JSON_SECTIONS: JsonSection[] = [
  {
    key: 'sessions',
    sql: 'SELECT id, created_at, last_used_at FROM sessions WHERE user_id = $1',
  },
  {
    key: 'passkeys',
    sql: `SELECT id, credential_id, encode(public_key, 'hex') AS public_key, signature_count,
                 aaguid, created_at, last_used_at
          FROM passkeys WHERE user_id = $1`,
  },
  {
    key: 'playPurchases',
    sql: `SELECT state, product_id, base_plan_id, expires_at, is_auto_renewing, created_at
          FROM play_purchases WHERE user_id = $1`,
  },
  ...FULLY_EXPORTED_TABLES.map(table => ({
    key: camelCase(table),
    sql: `SELECT * FROM ${table} WHERE user_id = $1`,
  })),
];

export const CSV_TABLES: Record<CsvExportName, CsvTable> = {
  diary: {
    columns: [
      'date',
      'meal',
      'name',
      'brand',
      'grams',
      'ml',
      'kcal',
      'proteinG',
      'carbsG',
      'fatG',
      'origin',
    ],
    sql: `SELECT date, meal, name, brand, grams, ml, kcal,
                 protein AS protein_g, carbs AS carbs_g, fat AS fat_g, origin
          FROM diary_entries WHERE user_id = $1
          ORDER BY date, created_at, id`,
  },
  weight: {
    columns: ['date', 'kg', 'origin'],
    sql: 'SELECT date, kg, origin FROM weight_entries WHERE user_id = $1 ORDER BY date',
  },
  // One row per set. A workout's totals stand in its first row only, so that their columns can be summed.
  workouts: {
    columns: [
      'date',
      'title',
      'state',
      'durationMin',
      'kcalBurned',
      'exercise',
      'setNumber',
      'reps',
      'loadKg',
      'seconds',
      'isWarmUp',
      'origin',
    ],
    sql: `SELECT date, title, state, origin,
                 CASE WHEN row_number() OVER workout_rows = 1 THEN duration_min END AS duration_min,
                 CASE WHEN row_number() OVER workout_rows = 1 THEN kcal_burned END AS kcal_burned,
                 exercise -> 'name' AS exercise, set_number,
                 workout_set -> 'reps' AS reps,
                 workout_set -> 'loadKg' AS load_kg,
                 workout_set -> 'seconds' AS seconds,
                 workout_set -> 'isWarmUp' AS is_warm_up
          FROM workouts
          LEFT JOIN jsonb_array_elements(exercises)
            WITH ORDINALITY AS workout_exercises (exercise, exercise_number) ON true
          LEFT JOIN jsonb_array_elements(exercise -> 'sets')
            WITH ORDINALITY AS workout_sets (workout_set, set_number) ON true
          WHERE user_id = $1
          WINDOW workout_rows AS (PARTITION BY date, started_at, id ORDER BY exercise_number, set_number)
          ORDER BY date, started_at, id, exercise_number, set_number`,
  },
};

@Injectable()
export class ExportRepository {
  constructor(private readonly database: Database) {}

  /** Every query inside `operation` sees the database as it was at the first one. */
  runInSnapshot(operation: () => Promise<void>): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.database.query(
        'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
      );
      await operation();
    });
  }

  /** Reads through a cursor, so memory holds one batch at a time. Requires `runInSnapshot`. */
  async *readBatches(
    { sql }: ExportQuery,
    userId: string,
  ): AsyncGenerator<object[]> {
    await this.database.query(
      `DECLARE export_rows NO SCROLL CURSOR FOR ${sql}`,
      [userId],
    );
    let rows = await this.fetchBatch();
    while (rows.length > 0) {
      yield rows.map(({ userId: _userId, ...fields }) => fields);
      rows = await this.fetchBatch();
    }
    await this.database.query('CLOSE export_rows');
  }

  private fetchBatch(): Promise<{ userId?: string }[]> {
    return this.database.query(`FETCH ${BATCH_ROW_COUNT} FROM export_rows`);
  }
}
