import { z } from 'zod';
import { nameSchema } from '../validation/schemas.ts';
import {
  EQUIPMENT_TYPES,
  type Exercise,
  EXERCISE_CATEGORIES,
  EXERCISE_MEASURES,
  type ExerciseCategory,
  MUSCLES,
} from './exercise.ts';

export const DEFAULT_METS: Record<ExerciseCategory, number> = {
  strength: 5,
  cardio: 7,
  mobility: 2.3,
};

export const customExerciseSchema = z.object({
  name: nameSchema,
  category: z.enum(EXERCISE_CATEGORIES).default('strength'),
  measure: z.enum(EXERCISE_MEASURES).default('load_reps'),
  primaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length).default([]),
  equipment: z
    .array(z.enum(EQUIPMENT_TYPES))
    .max(EQUIPMENT_TYPES.length)
    .default([]),
});

export type CustomExercise = z.infer<typeof customExerciseSchema>;

export function convertCustomExercise({
  id,
  name,
  category,
  measure,
  primaryMuscles,
  equipment,
}: CustomExercise & { id: string }): Exercise {
  return {
    id,
    name,
    category,
    measure,
    primaryMuscles,
    secondaryMuscles: [],
    equipment,
    met: DEFAULT_METS[category],
    cues: [],
  };
}
