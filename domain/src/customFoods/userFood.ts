import { type Food, foodSchema } from '../foods/food.ts';
import type { NutrientsPer100 } from '../nutrition/nutrients.ts';
import type { CustomFood } from './customFood.ts';

/** A food in grams that has only a name and values. */
export function createUserFood(
  id: string,
  name: string,
  per100: NutrientsPer100,
): Food {
  return {
    ...per100,
    id,
    name,
    source: 'user',
    sourceRef: id,
    publisher: null,
    brand: null,
    barcode: null,
    unit: 'g',
    servingG: null,
    portions: [],
    picture: null,
    searchTerms: [],
  };
}

export function convertCustomFood(id: string, customFood: CustomFood): Food {
  return foodSchema.parse({ ...customFood, id, source: 'user', sourceRef: id });
}
