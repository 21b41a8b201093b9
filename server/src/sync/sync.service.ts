import { Injectable } from '@nestjs/common';
import {
  MAX_SYNC_JSON_LENGTH,
  type RecordType,
  type RejectedChange,
  SYNC_PAGE_SIZE,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
  validateChange,
  type ValidChange,
} from '@sorrel/domain';
import { takeWhile, uniq } from 'es-toolkit';
import { Database } from '../database/database.ts';
import { isInvalidDataError } from '../database/databaseErrors.ts';
import { type LedgerEntry, LedgerRepository } from './ledger.repository.ts';
import { RecordDataRepository } from './recordData.repository.ts';

type Checkpoint = Omit<SyncRequest, 'changes'>;
type SyncPage = Omit<SyncResponse, 'rejected'>;

/** Of several valid changes to one record, only the newest is returned. */
function partitionChanges(changes: SyncRecord[]): {
  validChanges: ValidChange[];
  rejected: RejectedChange[];
} {
  const changesByKey = new Map<string, ValidChange>();
  const rejected: RejectedChange[] = [];
  for (const change of changes) {
    const { type, id, updatedAt } = change;
    const key = `${type}/${id}`;
    const validation = validateChange(change);
    if (!validation.isValid) {
      rejected.push({ type, id, updatedAt, reason: validation.reason });
    } else if (updatedAt > (changesByKey.get(key)?.updatedAt ?? 0)) {
      changesByKey.set(key, validation.change);
    }
  }
  return { validChanges: [...changesByKey.values()], rejected };
}

/** Bounds a page by record count and by size. It always holds the first entry. */
function selectPageEntries(entries: LedgerEntry[]): LedgerEntry[] {
  let jsonLength = 0;
  return takeWhile(entries.slice(0, SYNC_PAGE_SIZE), (entry, index) => {
    jsonLength += entry.jsonLength;
    return index === 0 || jsonLength <= MAX_SYNC_JSON_LENGTH;
  });
}

/** The server's side of the sync protocol; see docs/sync.md. */
@Injectable()
export class SyncService {
  constructor(
    private readonly ledgerRepository: LedgerRepository,
    private readonly recordDataRepository: RecordDataRepository,
    private readonly database: Database,
  ) {}

  getEpoch(): Promise<string> {
    return this.ledgerRepository.getEpoch();
  }

  async syncRecords(
    userId: string,
    { changes, ...checkpoint }: SyncRequest,
  ): Promise<SyncResponse> {
    const { validChanges, rejected } = partitionChanges(changes);
    if (validChanges.length === 0) {
      return { ...(await this.pullPage(userId, checkpoint)), rejected };
    }
    try {
      return {
        ...(await this.exchangeRecords(userId, checkpoint, validChanges)),
        rejected,
      };
    } catch (error) {
      if (!isInvalidDataError(error)) {
        throw error;
      }
      rejected.push(
        ...(await this.storeChangesSeparately(userId, validChanges)),
      );
      return { ...(await this.pullPage(userId, checkpoint)), rejected };
    }
  }

  /** Most requests are polls that find nothing new, which take one query and no lock. */
  private async pullPage(
    userId: string,
    checkpoint: Checkpoint,
  ): Promise<SyncPage> {
    const { version, epoch } =
      await this.ledgerRepository.getLedgerState(userId);
    if (checkpoint.epoch === epoch && checkpoint.cursor === version) {
      return { records: [], cursor: version, epoch, hasMore: false };
    }
    return this.exchangeRecords(userId, checkpoint, []);
  }

  private exchangeRecords(
    userId: string,
    checkpoint: Checkpoint,
    changes: ValidChange[],
  ): Promise<SyncPage> {
    return this.database.runInTransaction(async () => {
      const { version, epoch } = await this.ledgerRepository.lockLedger(userId);
      if (changes.length > 0) {
        await this.storeNewerChanges(userId, changes, version);
      }

      // A cursor from another epoch refers to versions that this database never issued.
      const cursor =
        (checkpoint.epoch ?? epoch) === epoch ? checkpoint.cursor : 0;
      if (cursor > version) {
        // The database lost commits within one epoch. A lower cursor tells the phone so.
        return { records: [], cursor: version, epoch, hasMore: false };
      }
      const entries = await this.ledgerRepository.listEntriesAfter(
        userId,
        cursor,
        SYNC_PAGE_SIZE + 1,
      );
      const pageEntries = selectPageEntries(entries);
      return {
        records: await this.loadRecords(userId, pageEntries),
        cursor: pageEntries.at(-1)?.version ?? cursor,
        epoch,
        hasMore: entries.length > pageEntries.length,
      };
    });
  }

  /** Isolates the changes that pass validation but that PostgreSQL refuses, so that they block no other. */
  private async storeChangesSeparately(
    userId: string,
    changes: ValidChange[],
  ): Promise<RejectedChange[]> {
    const rejected: RejectedChange[] = [];
    for (const change of changes) {
      try {
        await this.database.runInTransaction(async () => {
          const { version } = await this.ledgerRepository.lockLedger(userId);
          await this.storeNewerChanges(userId, [change], version);
        });
      } catch (error) {
        if (!isInvalidDataError(error)) {
          throw error;
        }
        const { type, id, updatedAt } = change;
        rejected.push({
          type,
          id,
          updatedAt,
          reason: `the database refused data with SQLSTATE ${error.code}`,
        });
      }
    }
    return rejected;
  }

  private async storeNewerChanges(
    userId: string,
    changes: ValidChange[],
    lastVersion: number,
  ): Promise<void> {
    const newerChanges = await this.ledgerRepository.recordNewerChanges(
      userId,
      changes,
      lastVersion,
    );
    for (const type of uniq(newerChanges.map(change => change.type))) {
      await this.recordDataRepository.replaceRows(
        userId,
        type,
        newerChanges.filter(change => change.type === type),
      );
    }
  }

  private async loadRecords(
    userId: string,
    entries: LedgerEntry[],
  ): Promise<SyncRecord[]> {
    const dataByType = new Map<RecordType, Map<string, object>>();
    for (const type of uniq(entries.map(entry => entry.type))) {
      const ids = entries
        .filter(entry => entry.type === type)
        .map(entry => entry.id);
      dataByType.set(
        type,
        await this.recordDataRepository.getDataById(userId, type, ids),
      );
    }
    return entries.map(({ type, id, updatedAt, isDeleted }) => ({
      type,
      id,
      updatedAt,
      data: isDeleted ? null : dataByType.get(type)?.get(id),
    }));
  }
}
