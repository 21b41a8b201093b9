import { type HealthDataType, RECORD_TYPES_BY_DATA_TYPE } from '@sorrel/domain';
import type { SqlDatabase } from '../../types/device.type';
import { runInTransaction } from '../runInTransaction';

/**
 * - `sending`: a write started, and its outcome is unknown.
 * - `exported`: Health Connect has this version.
 * - `rejected`: Health Connect refused this version, and may have an earlier one.
 * - `deferred`: the record ends in the future, and Health Connect does not have it.
 * - `absent`: the record is deleted, imported or unfinished, and Health Connect does not have it.
 */
export type ExportState =
  'sending' | 'exported' | 'rejected' | 'deferred' | 'absent';

export type ExportCandidate = {
  id: string;
  updatedAt: number;
  /** `null` for a record that no export has processed. */
  previousState: ExportState | null;
};

/** Which version of each record of one data type was last processed for export. */
export class HealthExportStore {
  constructor(
    private readonly database: SqlDatabase,
    private readonly dataType: HealthDataType,
  ) {}

  /** Records and tombstones that need processing, sorted by id. */
  listCandidates(afterId: string, limit: number): ExportCandidate[] {
    return this.database.execute<ExportCandidate>(
      `SELECT records.id, records.updated_at AS updatedAt, exports.state AS previousState
       FROM records
       LEFT JOIN health_exports AS exports ON exports.data_type = ? AND exports.record_id = records.id
       WHERE records.type = ? AND records.id > ?
         AND (exports.updated_at IS NOT records.updated_at OR exports.state IN ('sending', 'deferred'))
       ORDER BY records.id LIMIT ?`,
      [this.dataType, RECORD_TYPES_BY_DATA_TYPE[this.dataType], afterId, limit],
    );
  }

  saveState(candidates: readonly ExportCandidate[], state: ExportState): void {
    runInTransaction(this.database, () => {
      for (const { id, updatedAt } of candidates) {
        this.database.execute(
          'INSERT OR REPLACE INTO health_exports (data_type, record_id, updated_at, state) VALUES (?, ?, ?, ?)',
          [this.dataType, id, updatedAt, state],
        );
      }
    });
  }
}

export function countRejectedExports(database: SqlDatabase): number {
  const [row] = database.execute<{ count: number }>(
    "SELECT count(*) AS count FROM health_exports WHERE state = 'rejected'",
  );
  return row?.count ?? 0;
}
