import {
  deriveImportId,
  type HealthDataType,
  type HealthRecord,
  isWrittenByUser,
  OWN_DATA_ORIGIN,
  RECORD_TYPES_BY_DATA_TYPE,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { HealthImportStore } from '../storage/healthConnect/HealthImportStore';
import { runInTransaction } from '../storage/runInTransaction';
import type {
  HealthChangesPage,
  HealthRecordsPage,
} from '../types/healthConnect.type';
import { hasErrorCode } from './healthConnectError';
import type { SyncContext } from './syncContext';

type FetchContext = SyncContext & {
  dataType: HealthDataType;
  imports: HealthImportStore;
  readStartMs: number;
};

/** Health Connect shares other apps' records from 30 days before the first grant. */
const HISTORY_MS = 30 * millisecondsInDay;

const HEALTH_RECORD_TYPES: Record<HealthDataType, HealthRecord['type']> = {
  weight: 'weight',
  workouts: 'exercise',
  nutrition: 'nutrition',
};

/** An edit at the source can change the derived id. That must not duplicate an import that the user edited or deleted. */
function resolveRecordId(
  { storage, profile, dataType, imports }: FetchContext,
  healthRecord: HealthRecord,
): string {
  const previousId =
    dataType === 'weight' ? null : imports.findRecordId(healthRecord.id);
  if (
    previousId !== null &&
    isWrittenByUser(
      storage.records.getUpdatedAt(
        RECORD_TYPES_BY_DATA_TYPE[dataType],
        previousId,
      ),
    )
  ) {
    return previousId;
  }
  return deriveImportId(healthRecord, profile.timeZone);
}

function saveSources(
  context: FetchContext,
  healthRecords: HealthRecord[],
): void {
  for (const healthRecord of healthRecords) {
    if (healthRecord.dataOrigin !== OWN_DATA_ORIGIN) {
      context.imports.saveSource(
        resolveRecordId(context, healthRecord),
        healthRecord,
      );
    }
  }
}

async function fetchAllRecords(context: FetchContext): Promise<void> {
  const { storage, callClient, imports, readStartMs } = context;
  const recordType = HEALTH_RECORD_TYPES[context.dataType];
  // Requested first, so that it covers changes made during the read.
  const changesToken = await callClient(client =>
    client.getChangesToken(recordType),
  );
  imports.saveCursor({ readStartMs, changesToken: null });
  imports.clearSources();

  let pageToken: string | null = null;
  do {
    const page: HealthRecordsPage = await callClient(client =>
      client.readRecords(recordType, readStartMs, pageToken),
    );
    runInTransaction(storage.database, () =>
      saveSources(context, page.records),
    );
    pageToken = page.nextPageToken;
  } while (pageToken);

  imports.saveCursor({ readStartMs, changesToken });
}

/** Returns `null` when `changesToken` has expired, or is unknown because Health Connect was reset. */
async function fetchChangesPage(
  { callClient }: FetchContext,
  changesToken: string,
): Promise<HealthChangesPage | null> {
  try {
    const page = await callClient(client => client.getChanges(changesToken));
    return page.isTokenExpired ? null : page;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_argument')) {
      return null;
    }
    throw error;
  }
}

async function fetchChanges(
  context: FetchContext,
  changesToken: string,
): Promise<void> {
  const { storage, imports, readStartMs } = context;
  const page = await fetchChangesPage(context, changesToken);
  if (!page) {
    return fetchAllRecords(context);
  }
  runInTransaction(storage.database, () => {
    // Deletions first: an id in both lists was deleted and then written again.
    page.deletedRecordIds.forEach(id => imports.markSourceDeleted(id));
    saveSources(context, page.records);
    imports.saveCursor({ readStartMs, changesToken: page.nextChangesToken });
  });
  if (page.hasMore) {
    await fetchChanges(context, page.nextChangesToken);
  }
}

/** Copies what changed in Health Connect to the import store, for `applyImports`. */
export async function fetchHealthRecords(
  syncContext: SyncContext,
  dataType: HealthDataType,
): Promise<void> {
  const imports = new HealthImportStore(syncContext.storage.database, dataType);
  const cursor = imports.getCursor();
  const readStartMs = cursor?.readStartMs ?? syncContext.nowMs - HISTORY_MS;
  const context = { ...syncContext, dataType, imports, readStartMs };

  if (cursor?.changesToken) {
    await fetchChanges(context, cursor.changesToken);
  } else {
    await fetchAllRecords(context);
  }
}
