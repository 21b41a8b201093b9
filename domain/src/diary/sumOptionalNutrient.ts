import { sumBy } from 'es-toolkit';
import {
  calculateOptionalNutrient,
  type OptionalNutrient,
} from '../nutrition/per100.ts';
import type { DiaryEntry } from './diaryEntry.ts';

type NutrientTotal = {
  /** `null` when no entry has a value. */
  totalG: number | null;
  knownEntryCount: number;
};

export function sumOptionalNutrient(
  entries: readonly DiaryEntry[],
  nutrient: OptionalNutrient,
): NutrientTotal {
  const knownValues = entries
    .map(({ per100, grams, ml }) => {
      const amount = grams ?? ml;
      return per100 && amount !== null
        ? calculateOptionalNutrient(per100, nutrient, amount)
        : null;
    })
    .filter(value => value !== null);
  return {
    totalG:
      knownValues.length === 0 ? null : sumBy(knownValues, value => value),
    knownEntryCount: knownValues.length,
  };
}
