import type {
  ExerciseRecord,
  NutritionRecord,
  WeightRecord,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FakeRecordInput } from './FakeHealthDatastore';

// Records as three other apps would write them. Each ends at `endMs`.

export const SAMPLE_APP_NAMES: Record<string, string> = {
  'com.example.scale': 'Smart Scale',
  'com.example.watch': 'Sport Watch',
  'com.example.meals': 'Meal Log',
};

const METADATA = { clientRecordId: null, zoneOffsetSeconds: null };
const RUNNING_EXERCISE_TYPE = 56;

export function buildScaleWeight(endMs: number): Omit<WeightRecord, 'id'> {
  return {
    ...METADATA,
    type: 'weight',
    dataOrigin: 'com.example.scale',
    startMs: endMs,
    endMs,
    kg: 79.4,
  };
}

export function buildWatchRun(endMs: number): Omit<ExerciseRecord, 'id'> {
  return {
    ...METADATA,
    type: 'exercise',
    dataOrigin: 'com.example.watch',
    startMs: endMs - 45 * millisecondsInMinute,
    endMs,
    exerciseType: RUNNING_EXERCISE_TYPE,
    title: null,
  };
}

export function buildWatchEnergy(endMs: number): FakeRecordInput {
  const { dataOrigin, startMs } = buildWatchRun(endMs);
  return {
    ...METADATA,
    type: 'activeEnergy',
    dataOrigin,
    startMs,
    endMs,
    kcal: 380,
  };
}

export function buildLoggedFood(endMs: number): Omit<NutritionRecord, 'id'> {
  return {
    ...METADATA,
    type: 'nutrition',
    dataOrigin: 'com.example.meals',
    startMs: endMs - millisecondsInMinute,
    endMs,
    name: 'Chicken sandwich',
    mealType: 2,
    kcal: 420,
    proteinG: 28,
    totalCarbsG: 46,
    fatG: 14,
    fiberG: 4,
  };
}

export const SAMPLE_NAMES = ['weight', 'run', 'food'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export function buildSample(
  name: SampleName,
  endMs: number,
): FakeRecordInput[] {
  return {
    weight: [buildScaleWeight(endMs)],
    run: [buildWatchRun(endMs), buildWatchEnergy(endMs)],
    food: [buildLoggedFood(endMs)],
  }[name];
}
