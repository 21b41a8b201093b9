import { Injectable } from '@nestjs/common';
import type { RecordType, ValidChange } from '@sorrel/domain';
import { Database } from '../database/database.ts';

type LedgerState = { version: number; epoch: string };
export type LedgerEntry = {
  type: RecordType;
  id: string;
  updatedAt: number;
  version: number;
  isDeleted: boolean;
  jsonLength: number;
};

const SELECT_LEDGER_STATE =
  'SELECT sync_version AS version, (SELECT epoch FROM sync_epoch) FROM users WHERE id = $1';

@Injectable()
export class LedgerRepository {
  constructor(private readonly database: Database) {}

  async getEpoch(): Promise<string> {
    const { epoch } = await this.database.queryOne<{ epoch: string }>(
      'SELECT epoch FROM sync_epoch',
    );
    return epoch;
  }

  getLedgerState(userId: string): Promise<LedgerState> {
    return this.database.queryOne<LedgerState>(SELECT_LEDGER_STATE, [userId]);
  }

  /** Locks the user row so that sync versions are assigned in commit order. */
  lockLedger(userId: string): Promise<LedgerState> {
    return this.database.queryOne<LedgerState>(
      `${SELECT_LEDGER_STATE} FOR NO KEY UPDATE`,
      [userId],
    );
  }

  /** Gives each strictly newer change a version above `lastVersion`, and returns those changes. */
  async recordNewerChanges(
    userId: string,
    changes: ValidChange[],
    lastVersion: number,
  ): Promise<ValidChange[]> {
    const versionedChanges = changes.map((change, index) => ({
      ...change,
      version: lastVersion + index + 1,
    }));
    const rows = await this.database.query<{ version: number }>(
      `WITH recorded AS (
         INSERT INTO sync_records (user_id, type, id, updated_at, version, is_deleted, json_length)
         SELECT $1, * FROM unnest($2::text[], $3::text[], $4::bigint[], $5::bigint[], $6::boolean[], $7::integer[])
         ON CONFLICT (user_id, type, id) DO UPDATE
         SET updated_at = excluded.updated_at, version = excluded.version,
             is_deleted = excluded.is_deleted, json_length = excluded.json_length
         WHERE excluded.updated_at > sync_records.updated_at
         RETURNING version
       ), updated_user AS (
         UPDATE users SET sync_version = greatest(sync_version, (SELECT max(version) FROM recorded))
         WHERE id = $1
       )
       SELECT version FROM recorded`,
      [
        userId,
        versionedChanges.map(change => change.type),
        versionedChanges.map(change => change.id),
        versionedChanges.map(change => change.updatedAt),
        versionedChanges.map(change => change.version),
        versionedChanges.map(change => change.data === null),
        versionedChanges.map(change => JSON.stringify(change.data).length),
      ],
    );
    const recordedVersions = new Set(rows.map(row => row.version));
    return versionedChanges.filter(change =>
      recordedVersions.has(change.version),
    );
  }

  listEntriesAfter(
    userId: string,
    cursor: number,
    limit: number,
  ): Promise<LedgerEntry[]> {
    return this.database.query<LedgerEntry>(
      `SELECT type, id, updated_at, version, is_deleted, json_length FROM sync_records
       WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3`,
      [userId, cursor, limit],
    );
  }
}
