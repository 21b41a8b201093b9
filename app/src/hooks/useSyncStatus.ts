import { isRecordType, RECORD_SCHEMAS } from '@sorrel/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useUser } from '../context/SessionContext';
import type { UnsyncedCounts, UnsyncedRecord } from '../storage/SyncStore';
import type { SyncStatus } from '../sync/SyncEngine';
import { useStorageQuery } from './useRecords';

const ALL_RECORD_TYPES = Object.keys(RECORD_SCHEMAS).filter(isRecordType);

export function useSyncStatus(): SyncStatus {
  const { syncEngine } = useUser();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

export function useUnsyncedCounts(): UnsyncedCounts {
  return useStorageQuery(
    ALL_RECORD_TYPES,
    useCallback(({ sync }) => sync.countUnsyncedRecords(), []),
  );
}

export function useUnsyncedRecords(limit: number): UnsyncedRecord[] {
  return useStorageQuery(
    ALL_RECORD_TYPES,
    useCallback(({ sync }) => sync.listUnsyncedRecords(limit), [limit]),
  );
}
