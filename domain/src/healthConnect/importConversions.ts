import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { clamp, sumBy } from 'es-toolkit';
import { type DiaryEntry, diaryEntrySchema } from '../diary/diaryEntry.ts';
import { getMealForTime, MEALS } from '../diary/meal.ts';
import { selectFoodPicture } from '../foods/selectFoodPicture.ts';
import {
  KCAL_PER_GRAM,
  MACROS,
  type Nutrients,
  sumNutrients,
} from '../nutrition/nutrients.ts';
import {
  type Workout,
  WORKOUT_DURATION_MIN_RANGE,
  WORKOUT_KCAL_RANGE,
  workoutSchema,
} from '../training/workout.ts';
import { MAX_NAME_LENGTH, nameSchema } from '../validation/schemas.ts';
import {
  type DatedWeight,
  type WeightEntry,
  weightEntrySchema,
} from '../weight/weightEntry.ts';
import {
  DEFAULT_WORKOUT_TITLE,
  TITLES_BY_EXERCISE_TYPE,
} from './exerciseTypes.data.ts';
import {
  type EnergyTotals,
  type ExerciseRecord,
  MEAL_TYPES,
  type NutritionRecord,
} from './healthRecord.ts';
import { getRecordedDate, getRecordedTime } from './recordedTime.ts';

// Each conversion returns `null` for values that Sorrel's own schema does not accept.

type ImportContext = { timeZone: string; sourceApp: string | null };
type WorkoutContext = ImportContext & {
  energy: EnergyTotals;
  restingKcalPerDay: number;
};

const DEFAULT_FOOD_NAME = 'Imported food';

/** Shortens another app's text to a valid name, or returns `null` when it is not usable. */
function parseName(text: string | null): string | null {
  // Cutting can separate a surrogate pair.
  const shortText = text
    ?.slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');
  return nameSchema.safeParse(shortText).data ?? null;
}

export function convertToWeightEntry(
  weight: DatedWeight,
  sourceApp: string | null,
): WeightEntry | null {
  const entry = {
    ...weight,
    origin: 'health_connect',
    sourceApp: parseName(sourceApp),
  };
  return weightEntrySchema.safeParse(entry).data ?? null;
}

/** The daily target already includes resting energy, so a total counts net of it. */
function calculateActiveKcal(
  durationMs: number,
  { energy, restingKcalPerDay }: WorkoutContext,
): number {
  if (energy.activeKcal !== null && energy.activeKcal > 0) {
    return energy.activeKcal;
  }
  return (
    (energy.totalKcal ?? 0) -
    (restingKcalPerDay * durationMs) / millisecondsInDay
  );
}

export function convertToWorkout(
  exercise: ExerciseRecord,
  context: WorkoutContext,
): Workout | null {
  const durationMs = exercise.endMs - exercise.startMs;
  const workout = {
    state: 'done',
    date: getRecordedDate(exercise, context.timeZone),
    title:
      parseName(exercise.title) ??
      TITLES_BY_EXERCISE_TYPE[exercise.exerciseType] ??
      DEFAULT_WORKOUT_TITLE,
    exercises: [],
    durationMin: clamp(
      Math.round(durationMs / millisecondsInMinute),
      WORKOUT_DURATION_MIN_RANGE.min,
      WORKOUT_DURATION_MIN_RANGE.max,
    ),
    kcalBurned: Math.max(
      Math.round(calculateActiveKcal(durationMs, context)),
      WORKOUT_KCAL_RANGE.min,
    ),
    origin: 'health_connect',
    startedAt: new Date(exercise.startMs).toISOString(),
    sourceApp: parseName(context.sourceApp),
  };
  return workoutSchema.safeParse(workout).data ?? null;
}

function getNutrients(nutrition: NutritionRecord): Nutrients {
  const macros = {
    protein: nutrition.proteinG ?? 0,
    carbs: Math.max((nutrition.totalCarbsG ?? 0) - (nutrition.fiberG ?? 0), 0),
    fat: nutrition.fatG ?? 0,
  };
  return {
    ...macros,
    kcal:
      nutrition.kcal ??
      sumBy(MACROS, macro => macros[macro] * KCAL_PER_GRAM[macro]),
  };
}

/** `servings` share one import id: they are the same food, logged once or more at the same time. */
export function convertToDiaryEntry(
  servings: readonly NutritionRecord[],
  { timeZone, sourceApp }: ImportContext,
): DiaryEntry | null {
  const [nutrition] = servings;
  const nutrients = sumNutrients(servings.map(getNutrients));
  // Supplement and caffeine trackers write records with neither energy nor macros.
  if (!nutrition || (nutrition.kcal === null && nutrients.kcal === 0)) {
    return null;
  }
  const name = parseName(nutrition.name) ?? DEFAULT_FOOD_NAME;
  const entry = {
    ...nutrients,
    date: getRecordedDate(nutrition, timeZone),
    meal:
      MEALS.find(meal => MEAL_TYPES[meal] === nutrition.mealType) ??
      getMealForTime(getRecordedTime(nutrition, timeZone)),
    origin: 'health_connect',
    createdAt: new Date(nutrition.startMs).toISOString(),
    name,
    picture: selectFoodPicture(name),
    sourceApp: parseName(sourceApp),
  };
  return diaryEntrySchema.safeParse(entry).data ?? null;
}
