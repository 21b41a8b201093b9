import type { z } from 'zod';
import { customFoodSchema } from '../customFoods/customFood.ts';
import { diaryEntrySchema } from '../diary/diaryEntry.ts';
import { favoriteFoodSchema } from '../diary/favoriteFood.ts';
import { healthSyncSchema } from '../healthConnect/healthSync.ts';
import { targetsSchema } from '../nutrition/targets.ts';
import { profileSchema } from '../profile/profile.ts';
import { programSchema } from '../programs/program.ts';
import { recipeSchema } from '../recipes/recipe.ts';
import { customExerciseSchema } from '../training/customExercise.ts';
import { workoutSchema } from '../training/workout.ts';
import { waterLogSchema } from '../water/waterLog.ts';
import { weightEntrySchema } from '../weight/weightEntry.ts';

export const RECORD_SCHEMAS = {
  profile: profileSchema,
  targets: targetsSchema,
  diary_entry: diaryEntrySchema,
  water_log: waterLogSchema,
  weight_entry: weightEntrySchema,
  custom_food: customFoodSchema,
  favorite_food: favoriteFoodSchema,
  recipe: recipeSchema,
  workout: workoutSchema,
  program: programSchema,
  custom_exercise: customExerciseSchema,
  health_sync: healthSyncSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
/** A record's data as stored, with every optional field present. */
export type RecordData<Type extends RecordType> = z.output<
  (typeof RECORD_SCHEMAS)[Type]
>;
/** A record's data as written, where optional fields may be omitted. */
export type RecordInput<Type extends RecordType> = z.input<
  (typeof RECORD_SCHEMAS)[Type]
>;

/** One write of any record type; `data: null` deletes the record. */
export type RecordWrite = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    data: RecordInput<Type> | null;
  };
}[RecordType];

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}
