import { z } from 'zod';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

export const MAX_EXERCISE_COUNT = 50;
export const MAX_SET_COUNT = 50;
export const MAX_WORKOUT_NOTES_LENGTH = 1000;
export const WORKOUT_DURATION_MIN_RANGE = { min: 1, max: 1440 };
export const WORKOUT_KCAL_RANGE = { min: 0, max: 20_000 };
export const SET_FIELD_RANGES = {
  loadKg: { min: 0, max: 1000 },
  reps: { min: 0, max: 1000 },
  seconds: { min: 0, max: 86_400 },
};

const notesSchema = makeOptional(createTextSchema(MAX_WORKOUT_NOTES_LENGTH));

const workoutSetSchema = z.object({
  reps: makeOptional(createRangeSchema(SET_FIELD_RANGES.reps).int()),
  loadKg: makeOptional(createRangeSchema(SET_FIELD_RANGES.loadKg)),
  seconds: makeOptional(createRangeSchema(SET_FIELD_RANGES.seconds).int()),
  /** Read only while the workout is in progress: every set of a done workout counts. */
  isDone: z.boolean().default(false),
  /** Excludes the set from volume and personal records. */
  isWarmUp: z.boolean().default(false),
});

const workoutExerciseSchema = z.object({
  name: nameSchema,
  sets: z.array(workoutSetSchema).max(MAX_SET_COUNT),
  /** The id of a catalog exercise or of a `custom_exercise` record. */
  exerciseId: makeOptional(idSchema),
  restSeconds: makeOptional(z.int().min(0).max(3600)),
  notes: notesSchema,
});

const exercisesSchema = z.array(workoutExerciseSchema).max(MAX_EXERCISE_COUNT);

export const workoutSchema = z.object({
  state: z.enum(['planned', 'in_progress', 'done', 'skipped']),
  date: localDateSchema,
  title: nameSchema,
  exercises: exercisesSchema,
  durationMin: z.int().min(0).max(WORKOUT_DURATION_MIN_RANGE.max),
  kcalBurned: createRangeSchema(WORKOUT_KCAL_RANGE).int(),
  programId: makeOptional(idSchema),
  origin: z.enum(['manual', 'coach', 'program', 'health_connect']),
  startedAt: makeOptional(instantSchema),
  /** Display name of the app that wrote an imported record. */
  sourceApp: makeOptional(nameSchema),
  /** What a workout in progress was before it started; discarding restores it. */
  plan: makeOptional(
    z.object({ date: localDateSchema, exercises: exercisesSchema }),
  ),
  notes: notesSchema,
});

export type Workout = z.infer<typeof workoutSchema>;
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;
export type WorkoutSet = z.infer<typeof workoutSetSchema>;
export type SetField = keyof typeof SET_FIELD_RANGES;
