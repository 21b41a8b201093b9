import {
  AMOUNT_RANGE,
  GRAMS_PER_100_RANGE,
  KCAL_PER_100_RANGE,
  nameSchema,
  type NumberRange,
} from '@sorrel/domain';
import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

const MAX_ITEM_COUNT = 12;
const MAX_ALTERNATIVE_COUNT = 2;

function createIntegerSchema({ min, max }: NumberRange): z.ZodInt {
  return z.int().min(min).max(max);
}

/**
 * Without `pattern` a model can generate invalid UTF-8, for which llama-server responds
 * with 500. It is not validated, so a server that ignores it may return "Shepherd’s pie".
 */
const foodNameSchema = z
  .string()
  .trim()
  .refine(name => nameSchema.safeParse(name).success)
  .overwrite(upperFirst)
  .meta({ pattern: "^[A-Za-zÀ-ÿ0-9][A-Za-zÀ-ÿ0-9 ,.'()%&-]{1,59}$" });

export const recognizedMealSchema = z.object({
  items: z
    .array(
      z.object({
        name: foodNameSchema,
        alternatives: z.array(foodNameSchema).max(MAX_ALTERNATIVE_COUNT),
        grams: createIntegerSchema(AMOUNT_RANGE),
        confidencePercent: createIntegerSchema({ min: 0, max: 100 }),
        kcalPer100: createIntegerSchema(KCAL_PER_100_RANGE),
        proteinPer100: createIntegerSchema(GRAMS_PER_100_RANGE),
        carbsPer100: createIntegerSchema(GRAMS_PER_100_RANGE),
        fatPer100: createIntegerSchema(GRAMS_PER_100_RANGE),
      }),
    )
    .max(MAX_ITEM_COUNT),
});

export type RecognizedItem = z.infer<
  typeof recognizedMealSchema
>['items'][number];

export type RecognitionRequest = {
  jpeg: Buffer;
  /** The user's note on the meal, or an empty string. */
  hint: string;
  signal: AbortSignal;
};

export type MealRecognizer = {
  /** Resolves to no items when the photo shows no food, and rejects when `signal` aborts. */
  recognizeMeal: (request: RecognitionRequest) => Promise<RecognizedItem[]>;
};

export const MEAL_RECOGNIZER = Symbol('MealRecognizer');
