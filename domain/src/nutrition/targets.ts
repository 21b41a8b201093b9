import { z } from 'zod';
import type { LocalDate } from '../dates/localDate.ts';
import { createRangeSchema } from '../validation/schemas.ts';

export const TARGET_KCAL_RANGE = { min: 1200, max: 10_000 };
export const TARGET_MACRO_G_RANGE = { min: 0, max: 2000 };
export const TARGET_WATER_ML_RANGE = { min: 500, max: 10_000 };
export const DEFAULT_TARGET_WATER_ML = 2000;

/** Its id is the date from which it applies. */
export const targetsSchema = z.object({
  kcal: createRangeSchema(TARGET_KCAL_RANGE).int(),
  proteinG: createRangeSchema(TARGET_MACRO_G_RANGE).int(),
  carbsG: createRangeSchema(TARGET_MACRO_G_RANGE).int(),
  fatG: createRangeSchema(TARGET_MACRO_G_RANGE).int(),
  waterMl: createRangeSchema(TARGET_WATER_ML_RANGE).int(),
  adjustForActivity: z.boolean(),
});

export type Targets = z.infer<typeof targetsSchema>;

/** `history` is sorted by id. Dates before its first record use that record. */
export function findTargetsForDate(
  history: readonly (Targets & { id: LocalDate })[],
  date: LocalDate,
): Targets | undefined {
  return history.filter(targets => targets.id <= date).at(-1) ?? history[0];
}
