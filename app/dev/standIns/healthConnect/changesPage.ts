import type { HealthRecord } from '@sorrel/domain';
import { uniq } from 'es-toolkit';
import type { HealthChangesPage } from '../../../src/types/healthConnect.type';
import { type FakeHealthDatastore, isReadable } from './FakeHealthDatastore';
import { FakeHealthConnectError, TOKEN_LIFETIME_MS } from './platformRules';

export type ChangesToken = {
  recordType: HealthRecord['type'];
  logIndex: number;
  createdMs: number;
};

const EXPIRED_PAGE: HealthChangesPage = {
  records: [],
  deletedRecordIds: [],
  nextChangesToken: '',
  hasMore: false,
  isTokenExpired: true,
};

export function serializeToken(token: ChangesToken): string {
  return JSON.stringify(token);
}

export function readChangesPage(
  { changeLog, recordsById }: FakeHealthDatastore,
  { recordType, logIndex, createdMs }: ChangesToken,
  { pageSize, nowMs }: { pageSize: number; nowMs: number },
): HealthChangesPage {
  if (logIndex > changeLog.length) {
    throw new FakeHealthConnectError(
      'invalid_argument',
      'changesToken is unknown',
    );
  }
  if (nowMs - createdMs > TOKEN_LIFETIME_MS) {
    return EXPIRED_PAGE;
  }
  const endIndex = Math.min(logIndex + pageSize, changeLog.length);
  const changes = changeLog
    .slice(logIndex, endIndex)
    .filter(change => change.type === recordType);
  const listIds = (isDeletion: boolean): string[] =>
    uniq(
      changes
        .filter(change => change.isDeletion === isDeletion)
        .map(change => change.id),
    );

  return {
    records: listIds(false)
      .map(id => recordsById[id])
      .filter(isReadable),
    deletedRecordIds: listIds(true),
    nextChangesToken: serializeToken({
      recordType,
      logIndex: endIndex,
      createdMs: nowMs,
    }),
    hasMore: endIndex < changeLog.length,
    isTokenExpired: false,
  };
}
