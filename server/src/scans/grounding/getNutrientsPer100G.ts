import {
  GRAMS_PER_100_RANGE,
  KCAL_PER_100_RANGE,
  type NutrientsPer100,
  nutrientsPer100Schema,
  roundTo,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import type { CatalogFood } from '../../foods/catalogFood.ts';
import { COMMON_FOODS } from '../../foods/common/commonFoods.ts';

const DENSITIES_BY_FOOD_ID = new Map(
  COMMON_FOODS.map(({ details, gramsPerUnit }) => [details.id, gramsPerUnit]),
);

/** A scan's amounts are in grams, and the catalog states its common liquids per 100 ml. */
export function getNutrientsPer100G(food: CatalogFood): NutrientsPer100 {
  const per100 = nutrientsPer100Schema.parse(food);
  if (food.unit === 'g') {
    return per100;
  }
  const densityGPerMl = DENSITIES_BY_FOOD_ID.get(food.id) ?? 1;
  return nutrientsPer100Schema.parse(
    mapValues(per100, (value, nutrient) => {
      const { max } =
        nutrient === 'kcalPer100' ? KCAL_PER_100_RANGE : GRAMS_PER_100_RANGE;
      return value === null
        ? null
        : Math.min(max, roundTo(value / densityGPerMl, 2));
    }),
  );
}
