import type { z } from 'zod';
import { foodDetailsSchema } from '../foods/food.ts';
import { idSchema, makeOptional } from '../validation/schemas.ts';

export const customFoodSchema = foodDetailsSchema.extend({
  /** The catalog food that this private correction replaces. */
  correctedFoodId: makeOptional(idSchema),
});

export type CustomFood = z.infer<typeof customFoodSchema>;
