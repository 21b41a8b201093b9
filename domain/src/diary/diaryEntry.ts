import { z } from 'zod';
import { foodSourceSchema, portionSchema } from '../foods/food.ts';
import {
  AMOUNT_RANGE,
  nutrientsPer100Schema,
  nutrientsSchema,
} from '../nutrition/nutrients.ts';
import {
  createRangeSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';
import { MEALS } from './meal.ts';

/** Carries its own name and values, so later changes to its food never affect it. */
export const diaryEntrySchema = z
  .object({
    date: localDateSchema,
    meal: z.enum(MEALS),
    foodId: makeOptional(idSchema),
    recipeId: makeOptional(idSchema),
    grams: makeOptional(createRangeSchema(AMOUNT_RANGE)),
    ml: makeOptional(createRangeSchema(AMOUNT_RANGE)),
    ...nutrientsSchema.shape,
    origin: z.enum([
      'photo',
      'barcode',
      'search',
      'recipe',
      'manual',
      'health_connect',
    ]),
    aiConfidence: makeOptional(z.number().min(0).max(1)),
    createdAt: instantSchema,
    name: makeOptional(nameSchema),
    brand: makeOptional(nameSchema),
    picture: makeOptional(idSchema),
    foodSource: makeOptional(foodSourceSchema),
    per100: makeOptional(nutrientsPer100Schema),
    /** Set when the amount was entered as `count` named portions. */
    portion: makeOptional(
      portionSchema.extend({ count: z.number().positive() }),
    ),
    /** Display name of the app that wrote an imported record. */
    sourceApp: makeOptional(nameSchema),
  })
  .refine(entry => entry.grams === null || entry.ml === null, {
    path: ['ml'],
    message: 'must be null when grams is set',
  });

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
