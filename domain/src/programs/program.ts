import { z } from 'zod';
import { workoutSchema } from '../training/workout.ts';
import {
  localDateSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

const programDaySchema = z.object({
  week: z.int().min(1).max(52),
  day: z.int().min(1).max(7),
  template: workoutSchema.pick({
    title: true,
    exercises: true,
    durationMin: true,
  }),
});

export const programSchema = z.object({
  name: nameSchema,
  weeks: z.int().min(1).max(52),
  days: z.array(programDaySchema).max(364),
  startDate: makeOptional(localDateSchema),
});

export type Program = z.infer<typeof programSchema>;
