import { expect, it } from 'vitest';
import { buildFood, buildRecipe } from '../../test/builders.ts';
import {
  calculateMeasuredNutrients,
  getDefaultAmount,
} from '../diary/foodAmount.ts';
import { calculateNutrients } from '../nutrition/nutrients.ts';
import { createIngredient } from './recipe.ts';
import {
  calculateServingNutrients,
  convertRecipeToFood,
  getCookedWeightRange,
} from './recipeFood.ts';

function buildIngredient(grams, overrides) {
  return createIngredient(buildFood(overrides), grams);
}

const stew = buildRecipe({
  servings: 4,
  ingredients: [buildIngredient(1000, { kcalPer100: 90 })],
});

it('divides the totals by the servings', () => {
  expect(calculateServingNutrients(stew).kcal).toBe(225);
});

it('logs grams of the cooked weight', () => {
  const food = convertRecipeToFood('r1', { ...stew, cookedWeightG: 750 });

  expect(calculateNutrients(food, 250).kcal).toBe(300);
});

it('logs grams of the raw weight when there is no cooked weight', () => {
  expect(calculateNutrients(convertRecipeToFood('r1', stew), 250).kcal).toBe(
    225,
  );
});

it('logs one serving with the same values whatever the cooked weight', () => {
  const food = convertRecipeToFood('r1', { ...stew, cookedWeightG: 877 });

  expect(
    calculateMeasuredNutrients({ food, amount: getDefaultAmount(food) }).kcal,
  ).toBe(225);
});

it('leaves fiber unknown when one ingredient lacks it', () => {
  const ingredients = [
    buildIngredient(100, { fiberPer100: 10 }),
    buildIngredient(100),
  ];

  expect(
    convertRecipeToFood('r1', { ...stew, ingredients }).fiberPer100,
  ).toBeNull();
});

it('converts a recipe without ingredients to a food without energy', () => {
  expect(convertRecipeToFood('r1', { ...stew, ingredients: [] })).toMatchObject(
    { kcalPer100: 0, servingG: null },
  );
});

it('requires a cooked weight of at least the macronutrients', () => {
  expect(getCookedWeightRange([buildIngredient(100)]).min).toBe(80);
});
