import { customFoodSchema } from '../src/customFoods/customFood.ts';
import {
  createConsent,
  createSets,
  createWorkoutExercise,
  diaryEntrySchema,
  foodSchema,
  getCatalogExercise,
  profileSchema,
  targetsSchema,
  waterLogSchema,
  weightEntrySchema,
  workoutSchema,
} from '../src/index.ts';
import { recipeSchema } from '../src/recipes/recipe.ts';

/** A Friday. */
export const TEST_DATE = '2027-01-08';
/** 16:20 in the test profile's time zone. */
export const TEST_INSTANT = '2027-01-08T15:20:00.000Z';

export function buildProfile(overrides = {}) {
  return profileSchema.parse({
    sex: 'male',
    birthDate: '1996-06-15',
    heightCm: 180,
    goal: 'keep',
    weeklyRateKg: 0,
    activityLevel: 'sedentary',
    timeZone: 'Europe/Berlin',
    displayName: 'Alex',
    consent: createConsent(Date.parse(TEST_INSTANT)),
    ...overrides,
  });
}

export function buildTargets(overrides = {}) {
  return targetsSchema.parse({
    kcal: 2136,
    proteinG: 144,
    carbsG: 257,
    fatG: 59,
    waterMl: 2000,
    adjustForActivity: true,
    ...overrides,
  });
}

export function buildFood(overrides = {}) {
  return foodSchema.parse({
    id: 'f1',
    source: 'eu_official',
    sourceRef: '1',
    publisher: 'ciqual',
    name: 'Oats',
    kcalPer100: 372,
    proteinPer100: 13.5,
    carbsPer100: 58.7,
    fatPer100: 7,
    servingG: 40,
    ...overrides,
  });
}

export function buildDiaryEntry(overrides = {}) {
  return diaryEntrySchema.parse({
    date: TEST_DATE,
    meal: 'breakfast',
    foodId: 'f1',
    name: 'Oats',
    grams: 100,
    kcal: 372,
    protein: 13.5,
    carbs: 58.7,
    fat: 7,
    per100: buildFood(),
    origin: 'search',
    createdAt: TEST_INSTANT,
    ...overrides,
  });
}

export function buildCustomFood(overrides = {}) {
  return customFoodSchema.parse({
    ...buildFood(),
    name: 'Granola',
    ...overrides,
  });
}

export function buildRecipe(overrides = {}) {
  return recipeSchema.parse({
    name: 'Porridge',
    servings: 2,
    ingredients: [{ ...buildFood(), foodId: 'f1', grams: 100 }],
    steps: [],
    ...overrides,
  });
}

export function buildWaterLog(overrides = {}) {
  return waterLogSchema.parse({
    date: TEST_DATE,
    ml: 250,
    at: TEST_INSTANT,
    ...overrides,
  });
}

export function buildWeightEntry(overrides = {}) {
  return weightEntrySchema.parse({
    date: TEST_DATE,
    kg: 80,
    origin: 'manual',
    ...overrides,
  });
}

export function buildWorkout(overrides = {}) {
  return workoutSchema.parse({
    state: 'planned',
    date: TEST_DATE,
    title: 'Upper body',
    exercises: [],
    durationMin: 45,
    kcalBurned: 0,
    origin: 'manual',
    ...overrides,
  });
}

/** A catalog exercise with one set for each of `setValues`. */
export function buildWorkoutExercise(exerciseId, setValues) {
  return createWorkoutExercise(
    getCatalogExercise(exerciseId),
    setValues.flatMap(values => createSets(1, values)),
  );
}

export function buildScanItem(overrides = {}) {
  return {
    name: 'White rice',
    per100: {
      kcalPer100: 130,
      proteinPer100: 3,
      carbsPer100: 28,
      fatPer100: 0.5,
      fiberPer100: null,
      sugarsPer100: null,
      saturatedFatPer100: null,
      saltPer100: null,
    },
    food: {
      id: 'f2',
      name: 'White rice, cooked',
      source: 'eu_official',
      picture: 'rice',
    },
    grams: 200,
    kcal: 260,
    protein: 6,
    carbs: 56,
    fat: 1,
    confidence: 0.9,
    alternatives: [],
    ...overrides,
  };
}
