import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { roundTo } from '../units/roundTo.ts';
import { createRangeSchema, makeOptional } from '../validation/schemas.ts';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

export const KCAL_PER_GRAM: Record<Macro, number> = {
  protein: 4,
  carbs: 4,
  fat: 9,
};
export const KCAL_PER_100_RANGE = { min: 0, max: 950 };
export const GRAMS_PER_100_RANGE = { min: 0, max: 100 };
/** The amount of one entry or ingredient, in g or ml. */
export const AMOUNT_RANGE = { min: 1, max: 5000 };
export const ENTRY_KCAL_RANGE = { min: 0, max: 50_000 };
export const ENTRY_MACRO_G_RANGE = { min: 0, max: 5000 };

export const nutrientsSchema = z.object({
  kcal: createRangeSchema(ENTRY_KCAL_RANGE),
  protein: createRangeSchema(ENTRY_MACRO_G_RANGE),
  carbs: createRangeSchema(ENTRY_MACRO_G_RANGE),
  fat: createRangeSchema(ENTRY_MACRO_G_RANGE),
});

const gramsPer100Schema = createRangeSchema(GRAMS_PER_100_RANGE);

/** Values per 100 g or 100 ml. Carbohydrate excludes fiber; `null` is unknown. */
export const nutrientsPer100Schema = z.object({
  kcalPer100: createRangeSchema(KCAL_PER_100_RANGE),
  proteinPer100: gramsPer100Schema,
  carbsPer100: gramsPer100Schema,
  fatPer100: gramsPer100Schema,
  fiberPer100: makeOptional(gramsPer100Schema),
  sugarsPer100: makeOptional(gramsPer100Schema),
  saturatedFatPer100: makeOptional(gramsPer100Schema),
  saltPer100: makeOptional(gramsPer100Schema),
});

export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientsPer100 = z.infer<typeof nutrientsPer100Schema>;

export function scaleNutrients(
  nutrients: Nutrients,
  factor: number,
): Nutrients {
  return {
    kcal: roundTo(nutrients.kcal * factor, 1),
    protein: roundTo(nutrients.protein * factor, 1),
    carbs: roundTo(nutrients.carbs * factor, 1),
    fat: roundTo(nutrients.fat * factor, 1),
  };
}

export function roundNutrients(nutrients: Nutrients): Nutrients {
  return scaleNutrients(nutrients, 1);
}

/** `amount` is in the unit that `per100` refers to, g or ml. */
export function calculateNutrients(
  per100: z.input<typeof nutrientsPer100Schema>,
  amount: number,
): Nutrients {
  return scaleNutrients(
    {
      kcal: per100.kcalPer100,
      protein: per100.proteinPer100,
      carbs: per100.carbsPer100,
      fat: per100.fatPer100,
    },
    amount / 100,
  );
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const sumNutrient = (nutrient: keyof Nutrients): number =>
    roundTo(
      sumBy(items, item => item[nutrient]),
      1,
    );
  return {
    kcal: sumNutrient('kcal'),
    protein: sumNutrient('protein'),
    carbs: sumNutrient('carbs'),
    fat: sumNutrient('fat'),
  };
}
