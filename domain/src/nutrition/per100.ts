import { roundTo } from '../units/roundTo.ts';
import type { Nutrients, NutrientsPer100 } from './nutrients.ts';

export const OPTIONAL_NUTRIENTS = [
  'fiber',
  'sugars',
  'saturatedFat',
  'salt',
] as const;

export type OptionalNutrient = (typeof OPTIONAL_NUTRIENTS)[number];

/** The values of some amount of a food. A missing or `null` value is unknown. */
export type DetailedNutrients = Nutrients &
  Partial<Record<OptionalNutrient, number | null>>;

/** In grams, or `null` when unknown. */
export function calculateOptionalNutrient(
  per100: NutrientsPer100,
  nutrient: OptionalNutrient,
  amount: number,
): number | null {
  const gramsPer100 = per100[`${nutrient}Per100`];
  return gramsPer100 === null ? null : (gramsPer100 * amount) / 100;
}

/** The per-100 values of a food of which `amount` g or ml contain `nutrients`. */
export function derivePer100(
  nutrients: DetailedNutrients,
  amount: number,
): NutrientsPer100 {
  // Rounding removes the floating-point error that would take pure fat above 100 g per 100 g.
  const scaleValue = (value: number): number =>
    roundTo((value * 100) / amount, 9);
  const scaleOptional = (value: number | null = null): number | null =>
    value === null ? null : scaleValue(value);
  return {
    kcalPer100: scaleValue(nutrients.kcal),
    proteinPer100: scaleValue(nutrients.protein),
    carbsPer100: scaleValue(nutrients.carbs),
    fatPer100: scaleValue(nutrients.fat),
    fiberPer100: scaleOptional(nutrients.fiber),
    sugarsPer100: scaleOptional(nutrients.sugars),
    saturatedFatPer100: scaleOptional(nutrients.saturatedFat),
    saltPer100: scaleOptional(nutrients.salt),
  };
}

/** The inverse of `derivePer100`, without the rounding that `calculateNutrients` applies. */
export function calculateDetailedNutrients(
  per100: NutrientsPer100,
  amount: number,
): DetailedNutrients {
  return {
    kcal: (per100.kcalPer100 * amount) / 100,
    protein: (per100.proteinPer100 * amount) / 100,
    carbs: (per100.carbsPer100 * amount) / 100,
    fat: (per100.fatPer100 * amount) / 100,
    fiber: calculateOptionalNutrient(per100, 'fiber', amount),
    sugars: calculateOptionalNutrient(per100, 'sugars', amount),
    saturatedFat: calculateOptionalNutrient(per100, 'saturatedFat', amount),
    salt: calculateOptionalNutrient(per100, 'salt', amount),
  };
}
