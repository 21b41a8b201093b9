import { z } from 'zod';
import { AMOUNT_RANGE, nutrientsPer100Schema } from '../nutrition/nutrients.ts';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

const ingredientSchema = z.object({
  foodId: makeOptional(idSchema),
  customName: makeOptional(nameSchema),
  grams: createRangeSchema(AMOUNT_RANGE),
  ...nutrientsPer100Schema.shape,
});

export const recipeSchema = z.object({
  name: nameSchema,
  servings: z.int().min(1).max(100),
  ingredients: z.array(ingredientSchema).max(100),
  steps: z
    .array(z.object({ order: z.int().min(0), text: createTextSchema(2000) }))
    .max(100),
  cookedWeightG: makeOptional(z.number().min(1).max(50_000)),
});

export type Recipe = z.infer<typeof recipeSchema>;
