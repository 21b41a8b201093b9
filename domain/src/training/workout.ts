import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

const workoutSetSchema = z.object({
  reps: makeOptional(z.int().min(0).max(1000)),
  loadKg: makeOptional(z.number().min(0).max(1000)),
  seconds: makeOptional(z.int().min(0).max(86_400)),
});

const workoutExerciseSchema = z.object({
  name: nameSchema,
  sets: z.array(workoutSetSchema).max(50),
});

export const workoutSchema = z.object({
  state: z.enum(['planned', 'in_progress', 'done', 'skipped']),
  date: localDateSchema,
  title: nameSchema,
  exercises: z.array(workoutExerciseSchema).max(50),
  durationMin: z.int().min(0).max(1440),
  kcalBurned: z.int().min(0).max(20_000),
  programId: makeOptional(idSchema),
  origin: z.enum(['manual', 'coach', 'program', 'health_connect']),
  startedAt: makeOptional(instantSchema),
  /** Display name of the app that wrote an imported record. */
  sourceApp: makeOptional(nameSchema),
});

export type Workout = z.infer<typeof workoutSchema>;
