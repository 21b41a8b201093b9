import { v5 as deriveUuid } from 'uuid';
import type { HealthRecord } from './healthRecord.ts';
import { getRecordedDate } from './recordedTime.ts';

/** The data origin of our own exports. */
export const OWN_DATA_ORIGIN = 'eu.sorrel.app';

const IMPORT_ID_NAMESPACE = '6f0c3b0e-52a7-4d3b-9c59-1b7e4a8d2f61';
/** Generated writes count `updatedAt` up from 1, while a user's write sets it to epoch milliseconds. */
const MAX_GENERATED_UPDATED_AT = 1_000_000_000;

/** Returns the id of the record that `healthRecord` is imported as, which is the same on every phone. */
export function deriveImportId(
  healthRecord: HealthRecord,
  timeZone: string,
): string {
  if (healthRecord.type === 'weight') {
    return getRecordedDate(healthRecord, timeZone);
  }
  const { type, dataOrigin, clientRecordId, startMs } = healthRecord;
  // Food apps give all foods of a meal, or of a day, the same start time.
  const foodKey =
    healthRecord.type === 'nutrition'
      ? [healthRecord.mealType, healthRecord.name]
      : [];
  const key = clientRecordId ? [clientRecordId] : [startMs, ...foodKey];
  return deriveUuid(
    JSON.stringify([type, dataOrigin, ...key]),
    IMPORT_ID_NAMESPACE,
  );
}

/** Whether the user has ever saved or deleted the record, on any phone. */
export function isWrittenByUser(updatedAt: number | null): boolean {
  return updatedAt !== null && updatedAt > MAX_GENERATED_UPDATED_AT;
}

/**
 * Whether `healthRecord` may change the record or tombstone that has `updatedAt`.
 * The user's edit or deletion is final, except against a weight measured after it.
 */
export function canImportOverwrite(
  healthRecord: HealthRecord,
  updatedAt: number | null,
): boolean {
  return healthRecord.type === 'weight'
    ? healthRecord.startMs > (updatedAt ?? 0)
    : !isWrittenByUser(updatedAt);
}
