import {
  canImportOverwrite,
  type HealthDataType,
  RECORD_TYPES_BY_DATA_TYPE,
  type RecordWrite,
} from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { chunk, compact, isEqual, memoize, omit } from 'es-toolkit';
import {
  HealthImportStore,
  type ImportSource,
} from '../storage/healthConnect/HealthImportStore';
import { runInTransaction } from '../storage/runInTransaction';
import {
  IMPORT_WRITE_BUILDERS,
  type ImportContext,
} from './importWriteBuilders';
import type { SyncContext } from './syncContext';

type PendingImport = {
  id: string;
  /** Of the stored record or tombstone, if any. */
  updatedAt: number | null;
  sources: ImportSource[];
};

const BATCH_SIZE = 100;

/** How long after its end a source is evaluated again: a watch can deliver energy hours after the session. */
const SETTLING_TIMES_MS: Record<HealthDataType, number> = {
  weight: 0,
  workouts: millisecondsInDay,
  nutrition: 0,
};

/** Returns `null` when the stored record must stay as it is. */
async function planWrite(
  context: ImportContext,
  dataType: HealthDataType,
  { id, updatedAt, sources }: PendingImport,
): Promise<RecordWrite | null> {
  const record = context.storage.records.getRecord(
    RECORD_TYPES_BY_DATA_TYPE[dataType],
    id,
  );
  const allowedSources = sources.filter(({ healthRecord }) =>
    canImportOverwrite(healthRecord, updatedAt),
  );
  if (
    allowedSources.length === 0 ||
    (record && record.origin !== 'health_connect')
  ) {
    return null;
  }

  const healthRecords = allowedSources
    .filter(source => !source.isDeleted)
    .map(source => source.healthRecord)
    .filter(({ endMs }) => endMs <= context.nowMs);
  const write = await IMPORT_WRITE_BUILDERS[dataType](
    context,
    id,
    healthRecords,
  );
  const storedData = record && omit(record, ['id', 'updatedAt', 'syncState']);
  return isEqual(write.data, storedData) ? null : write;
}

async function applyBatch(
  context: ImportContext,
  dataType: HealthDataType,
  ids: string[],
): Promise<number> {
  const { database, records } = context.storage;
  const imports = new HealthImportStore(database, dataType);
  const getUpdatedAt = (id: string): number | null =>
    records.getUpdatedAt(RECORD_TYPES_BY_DATA_TYPE[dataType], id);
  const isSettled = ({ healthRecord, isDeleted }: ImportSource): boolean =>
    isDeleted ||
    healthRecord.endMs + SETTLING_TIMES_MS[dataType] <= context.nowMs;

  const plans = [];
  for (const id of ids) {
    const pendingImport = {
      id,
      updatedAt: getUpdatedAt(id),
      sources: imports.listSources(id),
    };
    plans.push({
      ...pendingImport,
      write: await planWrite(context, dataType, pendingImport),
    });
  }

  // A record that was written during the calls above stays pending for the next run.
  const currentPlans = plans.filter(
    ({ id, updatedAt }) => getUpdatedAt(id) === updatedAt,
  );
  const writes = compact(currentPlans.map(plan => plan.write));
  records.writeGeneratedRecords(writes);
  runInTransaction(database, () =>
    currentPlans
      .filter(({ sources }) => sources.every(isSettled))
      .forEach(({ id }) => imports.markApplied(id)),
  );
  return writes.length;
}

/** Turns pending sources into Sorrel records and returns the number of records written. */
export async function applyImports(
  syncContext: SyncContext,
  dataType: HealthDataType,
): Promise<number> {
  const context = {
    ...syncContext,
    getSourceApp: memoize((dataOrigin: string) =>
      syncContext.callClient(client => client.getAppName(dataOrigin)),
    ),
  };
  const pendingIds = new HealthImportStore(
    context.storage.database,
    dataType,
  ).listPendingRecordIds();

  let writeCount = 0;
  for (const ids of chunk(pendingIds, BATCH_SIZE)) {
    writeCount += await applyBatch(context, dataType, ids);
  }
  return writeCount;
}
