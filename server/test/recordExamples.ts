import { RECORD_SCHEMAS } from '@sorrel/domain';
import {
  buildDiaryEntry,
  buildFood,
  buildProfile,
  buildTargets,
  buildWaterLog,
  buildWeightEntry,
  buildWorkout,
  TEST_DATE,
  TEST_INSTANT,
} from '@sorrel/domain/test';
import { mapValues } from 'es-toolkit';

const portion = { name: 'bowl', amount: 40 };
const food = buildFood({ portions: [portion], searchTerms: ['porridge'] });
const workout = buildWorkout({
  exercises: [{ name: 'Squat', sets: [{ reps: 5, loadKg: 43.75 }] }],
});
const toggles = { weight: true, workouts: false, nutrition: true };

const NATURAL_KEYS = {
  profile: 'profile',
  targets: TEST_DATE,
  weight_entry: TEST_DATE,
};
const RECORD_INPUTS = {
  profile: buildProfile(),
  targets: buildTargets(),
  diary_entry: buildDiaryEntry({
    name: `Bob's "crêpe" 🥞; --`,
    portion: { ...portion, count: 2.5 },
  }),
  water_log: buildWaterLog(),
  weight_entry: buildWeightEntry({ kg: 84.82177319 }),
  custom_food: food,
  favorite_food: { food },
  recipe: {
    name: 'Porridge',
    servings: 2,
    ingredients: [{ ...food, customName: 'Oats', grams: 80 }],
    steps: [{ order: 0, text: 'Stir.' }],
  },
  workout,
  program: {
    name: 'Strength',
    weeks: 4,
    days: [{ week: 1, day: 1, template: workout }],
  },
  custom_exercise: { name: 'Sled push', primaryMuscles: ['chest'] },
  health_sync: {
    enabled: true,
    read: toggles,
    write: toggles,
    lastSyncAt: TEST_INSTANT,
  },
};

/** A valid record of each type. `id` is set only where the type has a natural key. */
export const RECORD_EXAMPLES = mapValues(RECORD_SCHEMAS, (schema, type) => ({
  id: NATURAL_KEYS[type],
  data: schema.parse(RECORD_INPUTS[type]),
}));
