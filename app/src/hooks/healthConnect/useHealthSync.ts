import {
  type HealthDataType,
  type HealthSync,
  type HealthToggle,
  RECORD_TYPES_BY_DATA_TYPE,
} from '@sorrel/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useHealthSyncEngine } from '../../context/HealthConnectContext';
import { useUser } from '../../context/SessionContext';
import type { HealthSyncStatus } from '../../healthConnect/HealthSyncEngine';
import { HealthImportStore } from '../../storage/healthConnect/HealthImportStore';
import {
  DENIED_HEALTH_TOGGLES,
  getHealthSync,
} from '../../storage/healthConnect/healthSettings';
import { useStorageQuery } from '../useRecords';
import { useSetting } from '../useSetting';

/** This phone's master switch and toggles. */
export function useHealthSync(): HealthSync {
  return useStorageQuery(['health_sync'], getHealthSync);
}

export function useHealthSyncStatus(): HealthSyncStatus {
  const engine = useHealthSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

export function useDeniedToggles(): HealthToggle[] {
  const [deniedToggles] = useSetting(
    useUser().storage.settings,
    DENIED_HEALTH_TOGGLES,
  );
  return deniedToggles;
}

export function useImportedCount(dataType: HealthDataType): number {
  return useStorageQuery(
    [RECORD_TYPES_BY_DATA_TYPE[dataType]],
    useCallback(
      ({ database }) =>
        new HealthImportStore(database, dataType).countImportedRecords(),
      [dataType],
    ),
  );
}
