import {
  type DateRange,
  type RecordData,
  type RecordType,
  type RecordWrite,
  type SyncRecord,
  validateChange,
} from '@sorrel/domain';
import { createEmitter } from '../helpers/emitter.helper';
import type { SqlDatabase, SqlValue } from '../types/device.type';
import { runAfterCommit, runInTransaction } from './runInTransaction';

export type SyncState = 'local' | 'synced' | 'conflict';
export type StoredRecord<Type extends RecordType> = RecordData<Type> & {
  id: string;
  updatedAt: number;
  syncState: SyncState;
};
export type RecordsChange = { types: ReadonlySet<string>; isLocal: boolean };

type RecordRow = {
  id: string;
  updatedAt: number;
  syncState: SyncState;
  data: string;
};

export type ListOptions<Type extends RecordType> = {
  range?: DateRange;
  /** Top-level text or number fields that must equal the given values. */
  where?: {
    [Field in keyof RecordData<Type>]?: RecordData<Type>[Field] &
      (string | number);
  };
  isNewestFirst?: boolean;
  limit?: number;
};

const SELECT_RECORDS = `SELECT id, updated_at AS updatedAt, sync_state AS syncState, data
  FROM records WHERE type = ? AND data IS NOT NULL`;

function parseRow<Type extends RecordType>({
  data,
  ...metadata
}: RecordRow): StoredRecord<Type> {
  return { ...JSON.parse(data), ...metadata };
}

/** One user's synced records. Reads and writes never wait for a network. */
export class RecordStore {
  readonly changes = createEmitter<RecordsChange>();
  private changeCount = 0;

  constructor(
    private readonly database: SqlDatabase,
    private readonly getNowMs: () => number,
  ) {
    this.changes.subscribe(() => {
      this.changeCount += 1;
    });
  }

  readonly getChangeCount = (): number => this.changeCount;

  getRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): StoredRecord<Type> | null {
    const [row] = this.database.execute<RecordRow>(
      `${SELECT_RECORDS} AND id = ?`,
      [type, id],
    );
    return row ? parseRow<Type>(row) : null;
  }

  /** Sorted by date, then id. */
  listRecords<Type extends RecordType>(
    type: Type,
    { range, where = {}, isNewestFirst, limit = -1 }: ListOptions<Type> = {},
  ): StoredRecord<Type>[] {
    const clauses = [SELECT_RECORDS];
    const values: SqlValue[] = [type];
    if (range) {
      clauses.push('AND date BETWEEN ? AND ?');
      values.push(range.start, range.end);
    }
    for (const [field, value] of Object.entries<SqlValue | undefined>(where)) {
      clauses.push('AND json_extract(data, ?) = ?');
      values.push(`$.${field}`, value ?? null);
    }
    clauses.push(
      isNewestFirst ? 'ORDER BY date DESC, id DESC' : 'ORDER BY date, id',
      'LIMIT ?',
    );
    return this.database
      .execute<RecordRow>(clauses.join(' '), [...values, limit])
      .map(row => parseRow(row));
  }

  /** Also covers deleted records; `null` means that this phone has never had the id. */
  getUpdatedAt(type: string, id: string): number | null {
    const [row] = this.database.execute<{ updatedAt: number }>(
      'SELECT updated_at AS updatedAt FROM records WHERE type = ? AND id = ?',
      [type, id],
    );
    return row?.updatedAt ?? null;
  }

  /** Stores the user's edits, all or none. Throws when one is invalid or SQLite fails. */
  writeRecords(writes: readonly RecordWrite[]): void {
    this.applyWrites(writes, this.getNowMs());
  }

  /** Stores writes that the app made by itself, which lose to any edit that this phone has not pulled yet. */
  writeGeneratedRecords(writes: readonly RecordWrite[]): void {
    this.applyWrites(writes, 1);
  }

  /** Stores a row as given, without validation or notification. */
  replaceRow(
    { type, id, updatedAt, data }: SyncRecord,
    syncState: SyncState,
  ): void {
    const json = data === null ? null : JSON.stringify(data);
    this.database.execute(
      `INSERT OR REPLACE INTO records (type, id, updated_at, sync_state, data, date)
       VALUES (?1, ?2, ?3, ?4, ?5, json_extract(?5, '$.date'))`,
      [type, id, updatedAt, syncState, json],
    );
  }

  private applyWrites(
    writes: readonly RecordWrite[],
    minUpdatedAt: number,
  ): void {
    if (writes.length === 0) {
      return;
    }
    runInTransaction(this.database, () => {
      for (const write of writes) {
        const updatedAt = Math.max(
          minUpdatedAt,
          (this.getUpdatedAt(write.type, write.id) ?? 0) + 1,
        );
        const validation = validateChange({ ...write, updatedAt });
        if (!validation.isValid) {
          throw new Error(`invalid ${write.type} record: ${validation.reason}`);
        }
        this.replaceRow(validation.change, 'local');
      }
    });
    // Screens must not show writes that an enclosing transaction rolls back.
    runAfterCommit(this.database, () =>
      this.changes.emit({
        types: new Set(writes.map(write => write.type)),
        isLocal: true,
      }),
    );
  }
}
