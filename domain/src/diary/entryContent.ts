import { z } from 'zod';
import { createUserFood } from '../customFoods/userFood.ts';
import {
  calculateNutrients,
  nutrientsPer100Schema,
} from '../nutrition/nutrients.ts';
import { derivePer100 } from '../nutrition/per100.ts';
import { getRecipeFoodId, getRecipeId } from '../recipes/recipeFood.ts';
import { type DiaryEntry, diaryEntrySchema } from './diaryEntry.ts';
import { getTotalAmount, type MeasuredFood } from './foodAmount.ts';
import { getEstimateId } from './foodKind.ts';

/** What was eaten, without when. */
export type EntryContent = Omit<
  z.input<typeof diaryEntrySchema>,
  'date' | 'meal' | 'createdAt'
>;

export type IdentifiedEntry = DiaryEntry & { id: string };

/** The fields of an entry that follow from its food's values and its amount. */
export function calculateEntryValues({
  food,
  amount,
}: MeasuredFood): Omit<EntryContent, 'origin'> {
  const totalAmount = getTotalAmount(amount);
  return {
    ...calculateNutrients(food, totalAmount),
    name: food.name || null,
    grams: food.unit === 'g' ? totalAmount : null,
    ml: food.unit === 'ml' ? totalAmount : null,
    portion: amount.portion && { ...amount.portion, count: amount.count },
    // Values derived from another client's entry or recipe can exceed the per-100 ranges.
    per100: nutrientsPer100Schema.safeParse(food).data ?? null,
  };
}

export function createEntryContent(
  measuredFood: MeasuredFood,
  origin: 'search' | 'barcode' = 'search',
): EntryContent {
  const { id, brand, picture, source } = measuredFood.food;
  const recipeId = getRecipeId(id);
  return {
    ...calculateEntryValues(measuredFood),
    ...(recipeId ? { recipeId, origin: 'recipe' } : { foodId: id, origin }),
    brand,
    picture,
    foodSource: source,
  };
}

/** The copy of an imported entry is the user's own. */
export function copyEntryContent(entry: DiaryEntry): EntryContent {
  return entry.origin === 'health_connect'
    ? { ...entry, origin: 'manual', sourceApp: null }
    : entry;
}

/** An entry without a food or a recipe, such as one from a photo, counts as a food of its own. */
export function getEntryFoodId({
  id,
  foodId,
  recipeId,
}: IdentifiedEntry): string {
  return recipeId ? getRecipeFoodId(recipeId) : (foodId ?? getEstimateId(id));
}

/** The food as it was when logged, or `null` for an entry without an amount. */
export function getLoggedFood(entry: IdentifiedEntry): MeasuredFood | null {
  const totalAmount = entry.grams ?? entry.ml;
  if (totalAmount === null) {
    return null;
  }
  const portion = entry.portion && {
    name: entry.portion.name,
    amount: entry.portion.amount,
  };
  return {
    food: {
      ...createUserFood(
        getEntryFoodId(entry),
        entry.name ?? '',
        entry.per100 ?? derivePer100(entry, totalAmount),
      ),
      source: entry.foodSource ?? 'user',
      brand: entry.brand,
      picture: entry.picture,
      unit: entry.ml === null ? 'g' : 'ml',
      portions: portion ? [portion] : [],
    },
    amount: { count: entry.portion?.count ?? totalAmount, portion },
  };
}
