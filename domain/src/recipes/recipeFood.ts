import { clamp, sumBy } from 'es-toolkit';
import { createUserFood } from '../customFoods/userFood.ts';
import type { Food } from '../foods/food.ts';
import { selectFoodPicture } from '../foods/selectFoodPicture.ts';
import {
  AMOUNT_RANGE,
  type Nutrients,
  scaleNutrients,
} from '../nutrition/nutrients.ts';
import {
  calculateDetailedNutrients,
  derivePer100,
  type DetailedNutrients,
  type OptionalNutrient,
} from '../nutrition/per100.ts';
import type { NumberRange } from '../validation/schemas.ts';
import {
  COOKED_WEIGHT_G_RANGE,
  type Ingredient,
  type Recipe,
} from './recipe.ts';

const RECIPE_FOOD_ID_PREFIX = 'recipe:';

export function getRecipeFoodId(recipeId: string): string {
  return `${RECIPE_FOOD_ID_PREFIX}${recipeId}`;
}

/** Returns `null` when `foodId` does not stand for a recipe. */
export function getRecipeId(foodId: string): string | null {
  return foodId.startsWith(RECIPE_FOOD_ID_PREFIX)
    ? foodId.slice(RECIPE_FOOD_ID_PREFIX.length)
    : null;
}

/** Unrounded. An optional nutrient is known only when every ingredient has it. */
function sumIngredients(ingredients: readonly Ingredient[]): DetailedNutrients {
  const parts = ingredients.map(ingredient =>
    calculateDetailedNutrients(ingredient, ingredient.grams),
  );
  const sumValues = (nutrient: keyof DetailedNutrients): number =>
    sumBy(parts, part => part[nutrient] ?? 0);
  const sumOptional = (nutrient: OptionalNutrient): number | null =>
    parts.some(part => part[nutrient] === null) ? null : sumValues(nutrient);
  return {
    kcal: sumValues('kcal'),
    protein: sumValues('protein'),
    carbs: sumValues('carbs'),
    fat: sumValues('fat'),
    fiber: sumOptional('fiber'),
    sugars: sumOptional('sugars'),
    saturatedFat: sumOptional('saturatedFat'),
    salt: sumOptional('salt'),
  };
}

export function calculateServingNutrients({
  ingredients,
  servings,
}: Pick<Recipe, 'ingredients' | 'servings'>): Nutrients {
  return scaleNutrients(sumIngredients(ingredients), 1 / servings);
}

export function calculateRawWeightG(
  ingredients: readonly Ingredient[],
): number {
  return sumBy(ingredients, ingredient => ingredient.grams);
}

function calculateWeightG({ cookedWeightG, ingredients }: Recipe): number {
  return cookedWeightG ?? calculateRawWeightG(ingredients);
}

export function calculateServingWeightG(recipe: Recipe): number {
  return calculateWeightG(recipe) / recipe.servings;
}

/** Cooking removes water, so a dish weighs at least as much as its macronutrients. */
export function getCookedWeightRange(
  ingredients: readonly Ingredient[],
): NumberRange {
  const { protein, carbs, fat } = sumIngredients(ingredients);
  const { min, max } = COOKED_WEIGHT_G_RANGE;
  return { min: clamp(Math.ceil(protein + carbs + fat), min, max), max };
}

/** A recipe as a food, so that it is searched and logged like any other. */
export function convertRecipeToFood(recipeId: string, recipe: Recipe): Food {
  const servingG = calculateServingWeightG(recipe);
  // A recipe without ingredients has no weight to divide by.
  const per100 = derivePer100(
    sumIngredients(recipe.ingredients),
    Math.max(calculateWeightG(recipe), 1),
  );
  return {
    ...createUserFood(getRecipeFoodId(recipeId), recipe.name, per100),
    sourceRef: recipeId,
    servingG:
      recipe.ingredients.length > 0 && servingG <= AMOUNT_RANGE.max
        ? servingG
        : null,
    picture: selectFoodPicture(recipe.name, 'panOfFood'),
  };
}
