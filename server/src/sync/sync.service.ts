import { Injectable } from '@nestjs/common';
import {
  type RecordType,
  type RejectedChange,
  SYNC_PAGE_SIZE,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
  validateChange,
  type ValidChange,
} from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import { Database } from '../database/database.ts';
import { type LedgerEntry, LedgerRepository } from './ledger.repository.ts';
import { RecordDataRepository } from './recordData.repository.ts';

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

@Injectable()
export class SyncService {
  constructor(
    private readonly ledgerRepository: LedgerRepository,
    private readonly recordDataRepository: RecordDataRepository,
    private readonly database: Database,
  ) {}

  syncRecords(userId: string, request: SyncRequest): Promise<SyncResponse> {
    const { validChanges, rejected } = partitionChanges(request.changes);

    return this.database.runInTransaction(async () => {
      const { version, epoch } = await this.ledgerRepository.lockLedger(userId);
      if (validChanges.length > 0) {
        await this.storeNewerChanges(userId, validChanges, version);
      }

      // A cursor from another epoch refers to versions that this database never issued.
      const cursor = (request.epoch ?? epoch) === epoch ? request.cursor : 0;
      const entries = await this.ledgerRepository.listEntriesAfter(
        userId,
        cursor,
        SYNC_PAGE_SIZE + 1,
      );
      const page = entries.slice(0, SYNC_PAGE_SIZE);
      return {
        records: await this.loadRecords(userId, page),
        rejected,
        cursor: page.at(-1)?.version ?? cursor,
        epoch,
        hasMore: entries.length > page.length,
      };
    });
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
