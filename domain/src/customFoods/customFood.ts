import { z } from 'zod';
import { foodDetailsSchema } from '../foods/food.ts';
import { idSchema, makeOptional } from '../validation/schemas.ts';

export const customFoodSchema = foodDetailsSchema.extend({
  /** The catalog food that this private correction replaces. */
  correctedFoodId: makeOptional(idSchema),
  /** Whether the editor shows the values per serving, as they were typed. They are stored per 100. */
  isPerServing: z.boolean().default(false),
});

export type CustomFood = z.infer<typeof customFoodSchema>;
