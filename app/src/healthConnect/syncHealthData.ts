import { type HealthToggle, listActiveToggles } from '@sorrel/domain';
import { getHealthSync } from '../storage/healthConnect/healthSettings';
import { applyImports } from './applyImports';
import { exportRecords } from './exportRecords';
import { fetchHealthRecords } from './fetchHealthRecords';
import { hasErrorCode } from './healthConnectError';
import { disableRevokedToggles } from './healthPermissions';
import { SyncAbortedError, type SyncContext } from './syncContext';

export type SyncFailure = HealthToggle & { isRateLimited: boolean };
type SyncResult = { changeCount: number; failures: SyncFailure[] };

/** Rethrows an abort, which is not a failure. */
function convertToFailure(toggle: HealthToggle, error: unknown): SyncFailure {
  if (error instanceof SyncAbortedError) {
    throw error;
  }
  return { ...toggle, isRateLimited: hasErrorCode(error, 'rate_limited') };
}

async function syncToggle(
  context: SyncContext,
  { dataType, direction }: HealthToggle,
): Promise<number> {
  if (direction === 'write') {
    return exportRecords(context, dataType);
  }
  await fetchHealthRecords(context, dataType);
  return applyImports(context, dataType);
}

/** Runs each active toggle on its own, so that one failure stops no other. Rejects only when aborted. */
export async function syncHealthData(
  context: SyncContext,
): Promise<SyncResult> {
  const { storage, callClient } = context;
  const requestedToggles = listActiveToggles(getHealthSync(storage));
  try {
    disableRevokedToggles(
      storage,
      await callClient(client => client.getGrantedPermissions()),
    );
  } catch (error) {
    return {
      changeCount: 0,
      failures: requestedToggles.map(toggle => convertToFailure(toggle, error)),
    };
  }

  const result: SyncResult = { changeCount: 0, failures: [] };
  for (const toggle of listActiveToggles(getHealthSync(storage))) {
    try {
      result.changeCount += await syncToggle(context, toggle);
    } catch (error) {
      result.failures.push(convertToFailure(toggle, error));
    }
  }
  return result;
}
