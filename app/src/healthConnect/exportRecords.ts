import {
  buildNutritionInputs,
  buildWeightInputs,
  buildWorkoutInputs,
  type HealthDataType,
  type HealthRecordInput,
  type HealthRecordType,
} from '@sorrel/domain';
import { partition } from 'es-toolkit';
import {
  type ExportCandidate,
  type ExportState,
  HealthExportStore,
} from '../storage/healthConnect/HealthExportStore';
import { bisectBatch } from './bisectBatch';
import { hasErrorCode } from './healthConnectError';
import type { SyncContext } from './syncContext';

type ExportContext = SyncContext & {
  dataType: HealthDataType;
  exportStore: HealthExportStore;
};
type PlannedExport = ExportCandidate & { inputs: HealthRecordInput[] };

/** A workout is two records, and Health Connect takes 1,000 per call. */
const BATCH_SIZE = 200;

const HEALTH_RECORD_TYPES: Record<HealthDataType, HealthRecordType[]> = {
  weight: ['weight'],
  workouts: ['exercise', 'activeEnergy'],
  nutrition: ['nutrition'],
};

/** In these states Health Connect may have a copy of the record. */
const WRITTEN_STATES = new Set<ExportState | null>([
  'sending',
  'exported',
  'rejected',
]);

/** A weight's id is only a date, so `userId` separates the accounts that share a phone. */
function getClientRecordId({ userId }: SyncContext, id: string): string {
  return `${userId}:${id}`;
}

function buildInputs(
  context: ExportContext,
  { id, updatedAt }: ExportCandidate,
): HealthRecordInput[] {
  const { records } = context.storage;
  const metadata = {
    clientRecordId: getClientRecordId(context, id),
    clientRecordVersion: updatedAt,
    timeZone: context.profile.timeZone,
  };
  switch (context.dataType) {
    case 'weight': {
      const entry = records.getRecord('weight_entry', id);
      return entry ? buildWeightInputs(entry, metadata) : [];
    }
    case 'workouts': {
      const workout = records.getRecord('workout', id);
      return workout ? buildWorkoutInputs(workout, metadata) : [];
    }
    case 'nutrition': {
      const entry = records.getRecord('diary_entry', id);
      return entry ? buildNutritionInputs(entry, metadata) : [];
    }
  }
}

async function upsertCopies(
  { callClient, exportStore }: ExportContext,
  plannedExports: PlannedExport[],
): Promise<void> {
  // Saved first, so that a later deletion is still sent when the process dies during the call.
  exportStore.saveState(plannedExports, 'sending');
  await bisectBatch(plannedExports, {
    async sendItems(batch) {
      await callClient(client =>
        client.upsertRecords(batch.flatMap(({ inputs }) => inputs)),
      );
      exportStore.saveState(batch, 'exported');
    },
    isItemError: error => hasErrorCode(error, 'invalid_argument'),
    handleFailedItem: plannedExport =>
      exportStore.saveState([plannedExport], 'rejected'),
  });
}

async function deleteCopies(
  context: ExportContext,
  candidates: ExportCandidate[],
): Promise<void> {
  const clientRecordIds = candidates.map(({ id }) =>
    getClientRecordId(context, id),
  );
  for (const recordType of HEALTH_RECORD_TYPES[context.dataType]) {
    await bisectBatch(clientRecordIds, {
      sendItems: batch =>
        context.callClient(client => client.deleteRecords(recordType, batch)),
      isItemError: error =>
        hasErrorCode(error, 'remote_failure', 'invalid_argument'),
      // An id that is already deleted fails like an unreachable service. Only the latter also fails this call.
      async handleFailedItem() {
        await context.callClient(client => client.getGrantedPermissions());
      },
    });
  }
}

async function exportBatch(
  context: ExportContext,
  candidates: ExportCandidate[],
): Promise<number> {
  const [absentExports, presentExports] = partition(
    candidates.map(candidate => ({
      ...candidate,
      inputs: buildInputs(context, candidate),
    })),
    ({ inputs }) => inputs.length === 0,
  );
  const [deferredExports, dueExports] = partition(
    presentExports,
    ({ inputs }) => inputs.some(({ endMs }) => endMs > context.nowMs),
  );
  const obsoleteExports = [...absentExports, ...deferredExports].filter(
    ({ previousState }) => WRITTEN_STATES.has(previousState),
  );

  await deleteCopies(context, obsoleteExports);
  context.exportStore.saveState(absentExports, 'absent');
  context.exportStore.saveState(deferredExports, 'deferred');
  await upsertCopies(context, dueExports);
  return obsoleteExports.length + dueExports.length;
}

/** Carries creations, edits and deletions to Health Connect and returns their number. */
export async function exportRecords(
  syncContext: SyncContext,
  dataType: HealthDataType,
): Promise<number> {
  const exportStore = new HealthExportStore(
    syncContext.storage.database,
    dataType,
  );
  let changeCount = 0;
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const candidates = exportStore.listCandidates(lastId, BATCH_SIZE);
    changeCount += await exportBatch(
      { ...syncContext, dataType, exportStore },
      candidates,
    );
    lastId = candidates[BATCH_SIZE - 1]?.id;
  }
  return changeCount;
}
