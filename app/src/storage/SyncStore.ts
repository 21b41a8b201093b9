import {
  MAX_SYNC_CHANGE_COUNT,
  MAX_SYNC_JSON_LENGTH,
  type LocalDate,
  type RecordType,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
} from '@sorrel/domain';
import type { SqlDatabase } from '../types/device.type';
import type { RecordStore, SyncState } from './RecordStore';
import { runInTransaction } from './runInTransaction';
import type { Setting, SettingsStore } from './SettingsStore';

type Checkpoint = { cursor: number; epoch: string | null };
type ChangeRow = Omit<SyncRecord, 'data'> & { data: string | null };

export type UnsyncedCounts = { localCount: number; conflictCount: number };

export type UnsyncedRecord = {
  type: RecordType;
  id: string;
  date: LocalDate | null;
  name: string | null;
  syncState: 'local' | 'conflict';
  isDeleted: 0 | 1;
};

const CHECKPOINT: Setting<Checkpoint> = {
  key: 'syncCheckpoint',
  defaultValue: { cursor: 0, epoch: null },
};
export const HAS_COMPLETED_PULL: Setting<boolean> = {
  key: 'hasCompletedPull',
  defaultValue: false,
};

const SELECT_CHANGES =
  'SELECT type, id, updated_at AS updatedAt, data FROM records';

function parseChange(row: ChangeRow): SyncRecord {
  return { ...row, data: row.data && JSON.parse(row.data) };
}

/** The phone's side of the sync protocol; see docs/sync.md. */
export class SyncStore {
  constructor(
    private readonly database: SqlDatabase,
    private readonly records: RecordStore,
    private readonly settings: SettingsStore,
  ) {}

  buildRequest(changes: SyncRecord[]): SyncRequest {
    return { ...this.settings.getValue(CHECKPOINT), changes };
  }

  /** Returns as many local changes as fit in one request. */
  listNextChanges(): SyncRecord[] {
    const rows = this.database.execute<ChangeRow>(
      `${SELECT_CHANGES} WHERE sync_state = 'local' LIMIT ?`,
      [MAX_SYNC_CHANGE_COUNT],
    );
    const changes: SyncRecord[] = [];
    let jsonLength = 0;
    for (const row of rows) {
      jsonLength += row.data?.length ?? 0;
      if (changes.length > 0 && jsonLength > MAX_SYNC_JSON_LENGTH) {
        break;
      }
      changes.push(parseChange(row));
    }
    return changes;
  }

  /** Returns whether the server has more records to pull. */
  applyResponse(request: SyncRequest, response: SyncResponse): boolean {
    if (this.isNewEpoch(response.epoch) || response.cursor < request.cursor) {
      this.restartSync(response.epoch);
      return true;
    }

    runInTransaction(this.database, () => {
      for (const { type, id, updatedAt } of response.rejected) {
        this.database.execute(
          "UPDATE records SET sync_state = 'conflict' WHERE type = ? AND id = ? AND updated_at = ?",
          [type, id, updatedAt],
        );
      }
      response.records.forEach(record => this.mergeRecord(record, 'synced'));
      this.settings.setValue(CHECKPOINT, {
        cursor: response.cursor,
        epoch: response.epoch,
      });
    });

    const types = new Set(
      [...response.records, ...response.rejected].map(record => record.type),
    );
    this.records.changes.emit({ types, isLocal: false });
    if (!response.hasMore && !this.settings.getValue(HAS_COMPLETED_PULL)) {
      this.settings.setValue(HAS_COMPLETED_PULL, true);
    }
    return response.hasMore;
  }

  countUnsyncedRecords(): UnsyncedCounts {
    const countRecords = (syncState: UnsyncedRecord['syncState']): number =>
      this.database.execute<{ count: number }>(
        'SELECT count(*) AS count FROM records WHERE sync_state = ?',
        [syncState],
      )[0]?.count ?? 0;
    return {
      localCount: countRecords('local'),
      conflictCount: countRecords('conflict'),
    };
  }

  /** Conflicts first, then the most recent changes. */
  listUnsyncedRecords(limit: number): UnsyncedRecord[] {
    return this.database.execute<UnsyncedRecord>(
      `SELECT type, id, date, sync_state AS syncState, data IS NULL AS isDeleted,
              coalesce(json_extract(data, '$.name'), json_extract(data, '$.title')) AS name
       FROM records WHERE sync_state IN ('conflict', 'local')
       ORDER BY sync_state, updated_at DESC LIMIT ?`,
      [limit],
    );
  }

  /** For signing out. Unsynced records stay until the same user signs in again. */
  clearSyncedRecords(): void {
    runInTransaction(this.database, () => {
      this.database.execute("DELETE FROM records WHERE sync_state = 'synced'");
      this.settings.setValue(CHECKPOINT, CHECKPOINT.defaultValue);
      this.settings.setValue(HAS_COMPLETED_PULL, false);
    });
  }

  /** Whether the server was restored from a backup since this phone's last sync. */
  isNewEpoch(serverEpoch: string): boolean {
    const { epoch } = this.settings.getValue(CHECKPOINT);
    return epoch !== null && epoch !== serverEpoch;
  }

  /** Queues every record for pushing, because the server may have lost any of them. */
  restartSync(epoch: string): void {
    runInTransaction(this.database, () => {
      this.database.execute(
        "UPDATE records SET sync_state = 'local' WHERE sync_state = 'synced'",
      );
      this.settings.setValue(CHECKPOINT, { cursor: 0, epoch });
    });
  }

  /** Queues all of `source`'s records for pushing. */
  copyRecordsFrom(source: SyncStore): void {
    const rows = source.database.execute<ChangeRow>(SELECT_CHANGES);
    runInTransaction(this.database, () =>
      rows.forEach(row => this.mergeRecord(parseChange(row), 'local')),
    );
  }

  /** Stores `record` unless this phone has a newer one. */
  private mergeRecord(record: SyncRecord, syncState: SyncState): void {
    if (
      record.updatedAt >=
      (this.records.getUpdatedAt(record.type, record.id) ?? 0)
    ) {
      this.records.replaceRow(record, syncState);
    }
  }
}
