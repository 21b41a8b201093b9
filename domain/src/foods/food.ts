import { z } from 'zod';
import { barcodeSchema } from '../barcodes/barcode.ts';
import { AMOUNT_RANGE, nutrientsPer100Schema } from '../nutrition/nutrients.ts';
import { idSchema, makeOptional, nameSchema } from '../validation/schemas.ts';

export const MAX_PORTION_COUNT = 20;
export const FOOD_PUBLISHERS = [
  'ciqual',
  'fineli',
  'usda',
  'fndds',
  'openfoodfacts',
] as const;

export const foodSourceSchema = z.enum([
  'eu_official',
  'us',
  'user',
  'product',
]);
const portionAmountSchema = z.number().positive().max(AMOUNT_RANGE.max);

export const portionSchema = z.object({
  /** Singular and without a count, such as `medium` or `slice`. */
  name: nameSchema,
  /** In the food's unit. */
  amount: portionAmountSchema,
});

/** What catalog foods and custom foods have in common. */
export const foodDetailsSchema = z.object({
  name: nameSchema,
  brand: makeOptional(nameSchema),
  barcode: makeOptional(barcodeSchema),
  /** The unit of the per-100 values, of portions and of `servingG`. */
  unit: z.enum(['g', 'ml']).default('g'),
  ...nutrientsPer100Schema.shape,
  /** The usual amount. */
  servingG: makeOptional(portionAmountSchema),
  portions: z.array(portionSchema).max(MAX_PORTION_COUNT).default([]),
  /** One of `FOOD_PICTURES`; a string so that older apps accept newer pictures. */
  picture: makeOptional(idSchema),
});

export const foodSchema = z.object({
  id: idSchema,
  source: foodSourceSchema,
  sourceRef: z.string(),
  publisher: makeOptional(z.enum(FOOD_PUBLISHERS)),
  ...foodDetailsSchema.shape,
  /** Synonyms and names in other languages, for offline search. */
  searchTerms: z.array(z.string()).default([]),
});

export type Food = z.infer<typeof foodSchema>;
export type FoodSource = Food['source'];
export type FoodUnit = Food['unit'];
export type FoodPublisher = (typeof FOOD_PUBLISHERS)[number];
export type Portion = z.infer<typeof portionSchema>;
