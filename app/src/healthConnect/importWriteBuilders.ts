import {
  calculateRestingKcal,
  convertToDiaryEntry,
  convertToWeightEntry,
  convertToWorkout,
  FALLBACK_WEIGHT_KG,
  getLocalDate,
  type HealthDataType,
  type HealthRecord,
  isInRange,
  type RecordWrite,
  WEIGHT_KG_RANGE,
} from '@sorrel/domain';
import { maxBy } from 'es-toolkit';
import type { SyncContext } from './syncContext';

export type ImportContext = SyncContext & {
  getSourceApp: (dataOrigin: string) => Promise<string | null>;
};

type WriteBuilder = (
  context: ImportContext,
  id: string,
  healthRecords: HealthRecord[],
) => Promise<RecordWrite>;

const MIN_DATE = '1900-01-01';

/** A day keeps its latest measurement. */
const buildWeightWrite: WriteBuilder = async (
  { getSourceApp },
  id,
  healthRecords,
) => {
  const weights = healthRecords
    .filter(record => record.type === 'weight')
    .filter(({ kg }) => isInRange(kg, WEIGHT_KG_RANGE));
  const weight = maxBy(weights, ({ startMs }) => startMs);
  const data = weight
    ? convertToWeightEntry(
        { date: id, kg: weight.kg },
        await getSourceApp(weight.dataOrigin),
      )
    : null;
  return { type: 'weight_entry', id, data };
};

/** Uses the weight of that time, so that importing a past workout again gives the same energy. */
function calculateRestingKcalAt(
  { storage: { records }, profile }: SyncContext,
  instantMs: number,
): number {
  const date = getLocalDate(instantMs, profile.timeZone);
  const range = { start: MIN_DATE, end: date };
  const weightEntry =
    records.listRecords('weight_entry', {
      range,
      isNewestFirst: true,
      limit: 1,
    })[0] ?? records.listRecords('weight_entry', { limit: 1 })[0];
  return calculateRestingKcal(
    { ...profile, weightKg: weightEntry?.kg ?? FALLBACK_WEIGHT_KG },
    date,
  );
}

const buildWorkoutWrite: WriteBuilder = async (context, id, healthRecords) => {
  const exercise = maxBy(
    healthRecords.filter(record => record.type === 'exercise'),
    ({ endMs }) => endMs,
  );
  if (!exercise) {
    return { type: 'workout', id, data: null };
  }
  const { startMs, endMs, dataOrigin } = exercise;
  const data = convertToWorkout(exercise, {
    timeZone: context.profile.timeZone,
    sourceApp: await context.getSourceApp(dataOrigin),
    energy: await context.callClient(client =>
      client.aggregateEnergy(startMs, endMs, dataOrigin),
    ),
    restingKcalPerDay: calculateRestingKcalAt(context, startMs),
  });
  return { type: 'workout', id, data };
};

const buildNutritionWrite: WriteBuilder = async (
  { profile, getSourceApp },
  id,
  healthRecords,
) => {
  const servings = healthRecords.filter(record => record.type === 'nutrition');
  const data = convertToDiaryEntry(servings, {
    timeZone: profile.timeZone,
    sourceApp: servings[0] ? await getSourceApp(servings[0].dataOrigin) : null,
  });
  return { type: 'diary_entry', id, data };
};

/** Each builds the record `id` from its sources, or a tombstone when none of them is usable. */
export const IMPORT_WRITE_BUILDERS: Record<HealthDataType, WriteBuilder> = {
  weight: buildWeightWrite,
  workouts: buildWorkoutWrite,
  nutrition: buildNutritionWrite,
};
