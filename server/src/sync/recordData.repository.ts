import { Injectable } from '@nestjs/common';
import type { RecordType, ValidChange } from '@sorrel/domain';
import { memoize, snakeCase } from 'es-toolkit';
import { Database } from '../database/database.ts';

/** Each table has `user_id`, `id` and one snake_case column per field of its type's schema. */
export const RECORD_TABLES: Record<RecordType, string> = {
  profile: 'profiles',
  targets: 'targets',
  diary_entry: 'diary_entries',
  water_log: 'water_logs',
  weight_entry: 'weight_entries',
  custom_food: 'custom_foods',
  favorite_food: 'favorite_foods',
  recipe: 'recipes',
  workout: 'workouts',
  program: 'programs',
  custom_exercise: 'custom_exercises',
  health_sync: 'health_syncs',
};

const getColumnName = memoize(snakeCase);

function convertToRow(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      getColumnName(field),
      value,
    ]),
  );
}

@Injectable()
export class RecordDataRepository {
  constructor(private readonly database: Database) {}

  /** A change replaces its whole row; a tombstone only deletes it. */
  async replaceRows(
    userId: string,
    type: RecordType,
    changes: ValidChange[],
  ): Promise<void> {
    const table = RECORD_TABLES[type];
    const rows = changes.flatMap(({ id, data }) =>
      data ? [convertToRow({ ...data, userId, id })] : [],
    );
    await this.database.query(
      `DELETE FROM ${table} WHERE user_id = $1 AND id = ANY($2)`,
      [userId, changes.map(change => change.id)],
    );
    await this.database.query(
      `INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }

  async getDataById(
    userId: string,
    type: RecordType,
    ids: string[],
  ): Promise<Map<string, object>> {
    const rows = await this.database.query<{ userId: string; id: string }>(
      `SELECT * FROM ${RECORD_TABLES[type]} WHERE user_id = $1 AND id = ANY($2)`,
      [userId, ids],
    );
    return new Map(rows.map(({ userId: _userId, id, ...data }) => [id, data]));
  }
}
