import type { Food, FoodSource } from '../foods/food.ts';
import { getRecipeId } from '../recipes/recipeFood.ts';

const ESTIMATE_ID_PREFIX = 'estimate:';

/** The id of a food that is stored only in its entries, such as an estimate from a photo. */
export function getEstimateId(key: string): string {
  return `${ESTIMATE_ID_PREFIX}${key}`;
}

/** The food's source, where `user` is only a custom food. */
export function getFoodKind({
  id,
  source,
}: Pick<Food, 'id' | 'source'>): FoodSource | 'recipe' | 'estimate' {
  if (id.startsWith(ESTIMATE_ID_PREFIX)) {
    return 'estimate';
  }
  return getRecipeId(id) ? 'recipe' : source;
}
