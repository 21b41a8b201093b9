import {
  convertFromMetric,
  KCAL_PER_GRAM,
  type NutrientsPer100,
  nutrientsPer100Schema,
  roundTo,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import type { ParsedFood, SkipReason } from './parsedFood.ts';

/** Rounded values can add up to slightly over 100 g, and 100 ml of syrup weighs 140 g. */
const MAX_TOTAL_GRAMS = { g: 105, ml: 145 };
const NEGLIGIBLE_KCAL = 5;
const LABEL_TOLERANCE_KCAL = 60;
/** What the strongest spirits supply; labels need not list alcohol. */
const MAX_ALCOHOL_KCAL_PER_GRAM = 3.5;
const KILOJOULE_TOLERANCE = 0.08;
/** Below this, the alcohol of a wine or beer alone can multiply the energy by four. */
const MIN_KCAL_FOR_KILOJOULE_CHECK = 30;

function calculateMacroKcal({
  proteinPer100,
  carbsPer100,
  fatPer100,
}: NutrientsPer100): number {
  return (
    proteinPer100 * KCAL_PER_GRAM.protein +
    carbsPer100 * KCAL_PER_GRAM.carbs +
    fatPer100 * KCAL_PER_GRAM.fat
  );
}

function calculateMacroGrams({
  proteinPer100,
  carbsPer100,
  fatPer100,
}: NutrientsPer100): number {
  return proteinPer100 + carbsPer100 + fatPer100;
}

function isLabelEnergyPossible(nutrients: NutrientsPer100): boolean {
  const { kcalPer100 } = nutrients;
  const macroKcal = calculateMacroKcal(nutrients);
  // Carbohydrate sets no minimum, because it may be polyols without energy.
  const minKcal =
    calculateMacroKcal({ ...nutrients, carbsPer100: 0 }) * 0.8 -
    NEGLIGIBLE_KCAL;
  const maxKcal =
    macroKcal +
    Math.max(0, 100 - calculateMacroGrams(nutrients)) *
      MAX_ALCOHOL_KCAL_PER_GRAM +
    LABEL_TOLERANCE_KCAL;
  const isInKilojoules =
    macroKcal >= MIN_KCAL_FOR_KILOJOULE_CHECK &&
    Math.abs(kcalPer100 / convertFromMetric(macroKcal, 'kj') - 1) <
      KILOJOULE_TOLERANCE;
  return kcalPer100 >= minKcal && kcalPer100 <= maxKcal && !isInKilojoules;
}

export function validateNutrients({
  nutrients: values,
  kind,
  unit = 'g',
}: ParsedFood): NutrientsPer100 | SkipReason {
  if (values.kcalPer100 === undefined) {
    return 'no energy';
  }
  const { proteinPer100 = 0, carbsPer100 = 0, fatPer100 = 0 } = values;
  const { data: nutrients } = nutrientsPer100Schema.safeParse(
    mapValues(
      { ...values, proteinPer100, carbsPer100, fatPer100 },
      value => value && roundTo(value, 2),
    ),
  );
  if (!nutrients || calculateMacroGrams(nutrients) > MAX_TOTAL_GRAMS[unit]) {
    return 'impossible values';
  }

  // An unknown macronutrient is zero only when the known ones account for all the energy.
  const hasUnknownMacro = [
    values.proteinPer100,
    values.carbsPer100,
    values.fatPer100,
  ].includes(undefined);
  if (
    hasUnknownMacro &&
    nutrients.kcalPer100 - calculateMacroKcal(nutrients) > NEGLIGIBLE_KCAL
  ) {
    return 'missing macronutrient';
  }
  return kind === 'product' && !isLabelEnergyPossible(nutrients)
    ? 'energy contradicts macronutrients'
    : nutrients;
}
