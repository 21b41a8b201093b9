import { z } from 'zod';
import { DAYS_PER_WEEK } from '../dates/localDate.ts';
import { workoutSchema } from '../training/workout.ts';
import {
  localDateSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

export const MAX_PROGRAM_WEEK_COUNT = 52;

const programDaySchema = z.object({
  week: z.int().min(1).max(MAX_PROGRAM_WEEK_COUNT),
  /** Day 1 falls on the weekday of the program's `startDate`. */
  day: z.int().min(1).max(DAYS_PER_WEEK),
  template: workoutSchema.pick({
    title: true,
    exercises: true,
    durationMin: true,
  }),
});

export const programSchema = z.object({
  name: nameSchema,
  weeks: z.int().min(1).max(MAX_PROGRAM_WEEK_COUNT),
  days: z.array(programDaySchema).max(MAX_PROGRAM_WEEK_COUNT * DAYS_PER_WEEK),
  /** Set while the user follows the program. */
  startDate: makeOptional(localDateSchema),
  /** How often the program has been followed. It keeps each run's workout ids distinct. */
  runCount: z.int32().min(0).default(0),
});

export type Program = z.infer<typeof programSchema>;
export type ProgramRecord = Program & { id: string };
export type ProgramDay = z.infer<typeof programDaySchema>;
export type ProgramSlot = Pick<ProgramDay, 'week' | 'day'>;
export type WorkoutTemplate = ProgramDay['template'];

export function isSameSlot(first: ProgramSlot, second: ProgramSlot): boolean {
  return first.week === second.week && first.day === second.day;
}
