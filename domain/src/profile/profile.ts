import { z } from 'zod';
import { METRIC_UNITS, unitsSchema } from '../units/units.ts';
import {
  createRangeSchema,
  createTextSchema,
  localDateSchema,
  makeOptional,
  timeZoneSchema,
} from '../validation/schemas.ts';
import { WEIGHT_KG_RANGE } from '../weight/weightEntry.ts';
import { consentSchema } from './consent.ts';

export const PROFILE_ID = 'profile';
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const AGE_RANGE = { min: 18, max: 100 };
export const HEIGHT_CM_RANGE = { min: 100, max: 250 };
export const MAX_WEEKLY_RATE_KG = { lose: 1, gain: 0.5 };

export const SEXES = ['female', 'male'] as const;
export const GOALS = ['lose', 'keep', 'gain'] as const;
export const ACTIVITY_LEVELS = [
  'sedentary',
  'light',
  'active',
  'very_active',
] as const;

export const profileSchema = z
  .object({
    sex: z.enum(SEXES),
    birthDate: localDateSchema,
    heightCm: createRangeSchema(HEIGHT_CM_RANGE),
    goal: z.enum(GOALS),
    /** A magnitude; `goal` gives the direction, and `keep` ignores it. */
    weeklyRateKg: z.number().min(0).max(MAX_WEEKLY_RATE_KG.lose),
    activityLevel: z.enum(ACTIVITY_LEVELS),
    timeZone: timeZoneSchema,
    displayName: makeOptional(createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1)),
    consent: makeOptional(consentSchema),
    units: unitsSchema.default(METRIC_UNITS),
    goalWeightKg: makeOptional(createRangeSchema(WEIGHT_KG_RANGE)),
    /** When the user last accepted or declined a suggested calorie target. */
    suggestionAnsweredOn: makeOptional(localDateSchema),
  })
  .refine(
    profile =>
      profile.goal !== 'gain' ||
      profile.weeklyRateKg <= MAX_WEEKLY_RATE_KG.gain,
    {
      path: ['weeklyRateKg'],
      message: `must be at most ${MAX_WEEKLY_RATE_KG.gain} when goal is gain`,
    },
  );

export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type Goal = Profile['goal'];
export type ActivityLevel = Profile['activityLevel'];
