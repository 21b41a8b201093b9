import { z } from 'zod';
import type { LocalDate } from '../dates/localDate.ts';
import { EQUIPMENT_TYPES, TRAINING_LEVELS } from '../training/exercise.ts';
import { type Workout, workoutSchema } from '../training/workout.ts';
import type { Units } from '../units/units.ts';
import { createRangeSchema, createTextSchema } from '../validation/schemas.ts';

export const COACH_GOALS = [
  'strength',
  'muscle',
  'fat_loss',
  'endurance',
  'mobility',
] as const;
export const COACH_MINUTES_RANGE = { min: 10, max: 120 };
const MAX_COACH_REASON_LENGTH = 300;

export const coachReasonSchema = createTextSchema(MAX_COACH_REASON_LENGTH).min(
  1,
);

export const coachRequestSchema = z.object({
  goal: z.enum(COACH_GOALS),
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).max(EQUIPMENT_TYPES.length),
  minutes: createRangeSchema(COACH_MINUTES_RANGE).int(),
  level: z.enum(TRAINING_LEVELS),
});

export const coachDraftSchema = workoutSchema.extend({
  reason: coachReasonSchema,
  /** True when the rules alone built the session, which then uses no quota. */
  isStandard: z.boolean(),
});

export type CoachGoal = (typeof COACH_GOALS)[number];
export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachDraft = z.infer<typeof coachDraftSchema>;

export type CoachContext = {
  request: CoachRequest;
  today: LocalDate;
  /** Done workouts, newest first. */
  history: readonly Pick<Workout, 'date' | 'exercises'>[];
  weightUnit: Units['weight'];
};
