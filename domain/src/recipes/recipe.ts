import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createUserFood } from '../customFoods/userFood.ts';
import {
  type Food,
  foodDetailsSchema,
  foodSourceSchema,
} from '../foods/food.ts';
import { AMOUNT_RANGE, nutrientsPer100Schema } from '../nutrition/nutrients.ts';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  nameSchema,
} from '../validation/schemas.ts';

export const RECIPE_SERVINGS_RANGE = { min: 1, max: 100 };
export const COOKED_WEIGHT_G_RANGE = { min: 1, max: 50_000 };
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STEP_COUNT = 100;
export const MAX_STEP_LENGTH = 2000;

const ingredientSchema = z.object({
  foodId: makeOptional(idSchema),
  foodSource: makeOptional(foodSourceSchema),
  /** The name of an ingredient that was typed in. */
  customName: makeOptional(nameSchema),
  /** The name that the food of `foodId` had when it was added. */
  name: makeOptional(nameSchema),
  /** In `unit`. One ml counts as one g in the recipe's raw weight. */
  grams: createRangeSchema(AMOUNT_RANGE),
  unit: foodDetailsSchema.shape.unit,
  picture: makeOptional(idSchema),
  ...nutrientsPer100Schema.shape,
});

export const recipeSchema = z.object({
  name: nameSchema,
  servings: createRangeSchema(RECIPE_SERVINGS_RANGE).int(),
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT),
  steps: z
    .array(
      z.object({
        order: z.int().min(0),
        text: createTextSchema(MAX_STEP_LENGTH),
      }),
    )
    .max(MAX_STEP_COUNT),
  cookedWeightG: makeOptional(createRangeSchema(COOKED_WEIGHT_G_RANGE)),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

/** The food id of an ingredient that was typed in. */
export const CUSTOM_INGREDIENT_ID = 'custom-ingredient';

export function createIngredient(food: Food, amount: number): Ingredient {
  const { id, name } = food;
  return ingredientSchema.parse({
    ...food,
    ...(id === CUSTOM_INGREDIENT_ID
      ? { customName: name || null, name: null }
      : { foodId: id, foodSource: food.source, name: name || null }),
    grams: amount,
  });
}

export function getIngredientFood(ingredient: Ingredient): Food {
  const {
    foodId,
    foodSource,
    customName,
    name,
    grams,
    unit,
    picture,
    ...per100
  } = ingredient;
  return {
    ...createUserFood(
      foodId ?? CUSTOM_INGREDIENT_ID,
      customName ?? name ?? '',
      per100,
    ),
    source: foodSource ?? 'user',
    unit,
    picture,
  };
}

export function listStepTexts({ steps }: Recipe): string[] {
  return sortBy(steps, ['order']).map(step => step.text);
}
