import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { groupBy, maxBy } from 'es-toolkit';
import {
  getInstantMs,
  getLocalDate,
  getLocalTime,
  type LocalTime,
} from '../dates/timeZone.ts';
import type { DiaryEntry } from '../diary/diaryEntry.ts';
import { getMealForTime, type Meal } from '../diary/meal.ts';
import { findCatalogExercise } from '../training/exerciseFinder.ts';
import {
  type Workout,
  WORKOUT_DURATION_MIN_RANGE,
  type WorkoutExercise,
} from '../training/workout.ts';
import { estimateDurationSeconds } from '../training/workoutEstimates.ts';
import type { WeightEntry } from '../weight/weightEntry.ts';
import {
  EXERCISE_TYPES_BY_CATEGORY,
  EXERCISE_TYPES_BY_ID,
  OTHER_EXERCISE_TYPE,
} from './exerciseTypes.data.ts';
import {
  type HealthRecordInput,
  MEAL_TYPES,
  type WriteMetadata,
} from './healthRecord.ts';

// Each builder returns no input for a record that does not belong in Health Connect.
// `clientRecordVersion` is the record's `updatedAt`.

const SALT_G_PER_SODIUM_G = 2.5;
const DEFAULT_WEIGHT_TIME = '08:00';
const DEFAULT_WORKOUT_TIME = '12:00';
const DEFAULT_MEAL_TIMES: Record<Meal, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '19:00',
  snacks: '16:00',
};

export function buildWeightInputs(
  entry: WeightEntry,
  metadata: WriteMetadata,
): HealthRecordInput[] {
  if (entry.origin === 'health_connect') {
    return [];
  }
  const { clientRecordVersion: savedMs, timeZone } = metadata;
  const startMs =
    getLocalDate(savedMs, timeZone) === entry.date
      ? savedMs
      : getInstantMs(entry.date, DEFAULT_WEIGHT_TIME, timeZone);
  return [
    { ...metadata, type: 'weight', startMs, endMs: startMs, kg: entry.kg },
  ];
}

function getExerciseType(exercise: WorkoutExercise): number {
  const catalogExercise = findCatalogExercise(exercise);
  if (!catalogExercise) {
    return OTHER_EXERCISE_TYPE;
  }
  return (
    EXERCISE_TYPES_BY_ID[catalogExercise.id] ??
    EXERCISE_TYPES_BY_CATEGORY[catalogExercise.category]
  );
}

/** Selects the type that takes the most time. */
function selectExerciseType(exercises: readonly WorkoutExercise[]): number {
  const [exercise] =
    maxBy(
      Object.values(groupBy(exercises, getExerciseType)),
      estimateDurationSeconds,
    ) ?? [];
  return exercise ? getExerciseType(exercise) : OTHER_EXERCISE_TYPE;
}

/** An exercise session has no energy field, so a second record carries it. */
export function buildWorkoutInputs(
  workout: Workout,
  metadata: WriteMetadata,
): HealthRecordInput[] {
  if (workout.origin === 'health_connect' || workout.state !== 'done') {
    return [];
  }
  const startMs =
    workout.startedAt === null
      ? getInstantMs(workout.date, DEFAULT_WORKOUT_TIME, metadata.timeZone)
      : Date.parse(workout.startedAt);
  const durationMin = Math.max(
    workout.durationMin,
    WORKOUT_DURATION_MIN_RANGE.min,
  );
  const session = {
    ...metadata,
    startMs,
    endMs: startMs + durationMin * millisecondsInMinute,
  };
  return [
    {
      ...session,
      type: 'exercise',
      exerciseType: selectExerciseType(workout.exercises),
      title: workout.title,
    },
    { ...session, type: 'activeEnergy', kcal: workout.kcalBurned },
  ];
}

/** An entry that was logged late or for another day takes its meal's usual time. */
function estimateEatenMs(entry: DiaryEntry, timeZone: string): number {
  const createdMs = Date.parse(entry.createdAt);
  const isLoggedOnDate = getLocalDate(createdMs, timeZone) === entry.date;
  if (
    isLoggedOnDate &&
    getMealForTime(getLocalTime(createdMs, timeZone)) === entry.meal
  ) {
    return createdMs;
  }
  const usualMs = getInstantMs(
    entry.date,
    DEFAULT_MEAL_TIMES[entry.meal],
    timeZone,
  );
  return isLoggedOnDate ? Math.min(createdMs, usualMs) : usualMs;
}

export function buildNutritionInputs(
  entry: DiaryEntry,
  metadata: WriteMetadata,
): HealthRecordInput[] {
  if (entry.origin === 'health_connect') {
    return [];
  }
  const amount = entry.grams ?? entry.ml;
  const scaleToAmount = (gramsPer100: number | null = null): number | null =>
    amount === null || gramsPer100 === null
      ? null
      : (gramsPer100 * amount) / 100;
  const fiberG = scaleToAmount(entry.per100?.fiberPer100);
  const saltG = scaleToAmount(entry.per100?.saltPer100);
  const startMs = estimateEatenMs(entry, metadata.timeZone);

  return [
    {
      ...metadata,
      type: 'nutrition',
      startMs,
      // Health Connect requires an end after the start.
      endMs: startMs + millisecondsInSecond,
      name: entry.name,
      mealType: MEAL_TYPES[entry.meal],
      kcal: entry.kcal,
      proteinG: entry.protein,
      totalCarbsG: entry.carbs + (fiberG ?? 0),
      fatG: entry.fat,
      fiberG,
      sugarsG: scaleToAmount(entry.per100?.sugarsPer100),
      saturatedFatG: scaleToAmount(entry.per100?.saturatedFatPer100),
      sodiumG: saltG === null ? null : saltG / SALT_G_PER_SODIUM_G,
    },
  ];
}
