import {
  type HealthDataType,
  type HealthRecord,
  RECORD_TYPES_BY_DATA_TYPE,
} from '@sorrel/domain';
import type { SqlDatabase } from '../../types/device.type';
import { runInTransaction } from '../runInTransaction';

export type HealthCursor = { readStartMs: number; changesToken: string | null };

/** A Health Connect record that a Sorrel record is, or was, imported from. */
export type ImportSource = { healthRecord: HealthRecord; isDeleted: boolean };

/** A copy of what Health Connect reported for one data type. A deletion carries only an id, which this resolves. */
export class HealthImportStore {
  constructor(
    private readonly database: SqlDatabase,
    private readonly dataType: HealthDataType,
  ) {}

  getCursor(): HealthCursor | null {
    const [cursor] = this.database.execute<HealthCursor>(
      'SELECT read_start_ms AS readStartMs, changes_token AS changesToken FROM health_cursors WHERE data_type = ?',
      [this.dataType],
    );
    return cursor ?? null;
  }

  saveCursor({ readStartMs, changesToken }: HealthCursor): void {
    this.database.execute(
      'INSERT OR REPLACE INTO health_cursors (data_type, read_start_ms, changes_token) VALUES (?, ?, ?)',
      [this.dataType, readStartMs, changesToken],
    );
  }

  findRecordId(healthRecordId: string): string | null {
    const [row] = this.database.execute<{ recordId: string }>(
      'SELECT record_id AS recordId FROM health_imports WHERE data_type = ? AND health_record_id = ? AND NOT is_deleted',
      [this.dataType, healthRecordId],
    );
    return row?.recordId ?? null;
  }

  /** An edit can move `healthRecord` to another `recordId`, which deletes it from the previous one. */
  saveSource(recordId: string, healthRecord: HealthRecord): void {
    this.markSourceDeleted(healthRecord.id);
    this.database.execute(
      `INSERT OR REPLACE INTO health_imports (data_type, record_id, health_record_id, health_record, is_deleted, is_pending)
       VALUES (?, ?, ?, ?, 0, 1)`,
      [this.dataType, recordId, healthRecord.id, JSON.stringify(healthRecord)],
    );
  }

  markSourceDeleted(healthRecordId: string): void {
    this.database.execute(
      'UPDATE health_imports SET is_deleted = 1, is_pending = 1 WHERE data_type = ? AND health_record_id = ? AND NOT is_deleted',
      [this.dataType, healthRecordId],
    );
  }

  /** Prepares a full read. Keeps only unapplied deletions, so a source that the read omits changes nothing. */
  clearSources(): void {
    this.database.execute(
      'DELETE FROM health_imports WHERE data_type = ? AND NOT (is_deleted AND is_pending)',
      [this.dataType],
    );
  }

  listSources(recordId: string): ImportSource[] {
    return this.database
      .execute<{ json: string; isDeleted: number }>(
        'SELECT health_record AS json, is_deleted AS isDeleted FROM health_imports WHERE data_type = ? AND record_id = ?',
        [this.dataType, recordId],
      )
      .map(({ json, isDeleted }) => ({
        healthRecord: JSON.parse(json),
        isDeleted: isDeleted === 1,
      }));
  }

  /** Newest first, so that a rate limit postpones only old records. */
  listPendingRecordIds(): string[] {
    return this.database
      .execute<{ recordId: string }>(
        `SELECT record_id AS recordId FROM health_imports WHERE data_type = ? AND is_pending
         GROUP BY record_id ORDER BY max(json_extract(health_record, '$.startMs')) DESC`,
        [this.dataType],
      )
      .map(row => row.recordId);
  }

  markApplied(recordId: string): void {
    this.database.execute(
      'UPDATE health_imports SET is_pending = 0 WHERE data_type = ? AND record_id = ?',
      [this.dataType, recordId],
    );
  }

  /** Includes the imports of the user's other phones. */
  countImportedRecords(): number {
    const [row] = this.database.execute<{ count: number }>(
      "SELECT count(*) AS count FROM records WHERE type = ? AND json_extract(data, '$.origin') = 'health_connect'",
      [RECORD_TYPES_BY_DATA_TYPE[this.dataType]],
    );
    return row?.count ?? 0;
  }
}

/** For signing out, because the copies hold health data. The next sync reads everything again. */
export function clearHealthImports(database: SqlDatabase): void {
  runInTransaction(database, () => {
    database.execute('DELETE FROM health_imports');
    database.execute('UPDATE health_cursors SET changes_token = NULL');
  });
}
