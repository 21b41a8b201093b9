import { randomUUID } from 'node:crypto';
import {
  convertRecipeToFood,
  createEntryContent,
  createIngredient,
  type Food,
  type FoodAmount,
  getDefaultAmount,
  getInstantMs,
  type LocalDate,
  type Meal,
  MEALS,
  type Recipe,
  type RecordWrite,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import { DEMO_MEALS, DEMO_RECIPES } from './demoMeals.data.ts';
import { getPseudorandom, type SeedContext } from './seedContext.ts';
import { getSeededFood } from './seedFoods.ts';
import { storeRecords } from './storeRecords.ts';

const PHOTO_CONFIDENCES = [0.92, 0.71, 0.86];

const RECIPES = mapValues(
  DEMO_RECIPES,
  ({ ingredients, steps, ...details }): Recipe => ({
    ...details,
    ingredients: Object.entries(ingredients).map(([slug, amount]) =>
      createIngredient(getSeededFood(slug), amount),
    ),
    steps: steps.map((text, order) => ({ order, text })),
  }),
);

function getFood(key: string): Food {
  const recipe = RECIPES[key];
  return recipe ? convertRecipeToFood(key, recipe) : getSeededFood(key);
}

/** Counts the usual portion where the amount is a whole number of them. */
function getFoodAmount(food: Food, totalAmount: number): FoodAmount {
  const { portion } = getDefaultAmount(food);
  return portion && totalAmount % portion.amount === 0
    ? { count: totalAmount / portion.amount, portion }
    : { count: totalAmount, portion: null };
}

function buildMealEntries(
  date: LocalDate,
  meal: Meal,
  timeZone: string,
  seed: number,
): RecordWrite[] {
  const { time, menus } = DEMO_MEALS[meal];
  const eatenAtMs = getInstantMs(date, time, timeZone);
  const menu = menus[Math.floor(getPseudorandom(seed) * menus.length)];
  if (!menu || eatenAtMs > Date.now()) {
    return [];
  }
  return Object.entries(menu).map(([key, totalAmount], index) => {
    const food = getFood(key);
    return {
      type: 'diary_entry',
      id: randomUUID(),
      data: {
        ...createEntryContent({
          food,
          amount: getFoodAmount(food, totalAmount),
        }),
        ...(meal === 'lunch' && {
          origin: 'photo',
          aiConfidence: PHOTO_CONFIDENCES[index],
        }),
        date,
        meal,
        createdAt: new Date(eatenAtMs + index).toISOString(),
      },
    };
  });
}

export async function seedDiary({
  app,
  userId,
  timeZone,
  dates,
}: SeedContext): Promise<void> {
  await storeRecords(
    app,
    userId,
    Object.entries(RECIPES).map(([id, data]) => ({ type: 'recipe', id, data })),
  );
  for (const [mealIndex, meal] of MEALS.entries()) {
    const records = dates.flatMap((date, dayIndex) =>
      buildMealEntries(
        date,
        meal,
        timeZone,
        dayIndex * MEALS.length + mealIndex,
      ),
    );
    await storeRecords(app, userId, records);
  }
}
