import { expect, it } from 'vitest';
import { buildDiaryEntry, buildFood } from '../../test/builders.ts';
import { calculateNutrients, sumNutrients } from './nutrients.ts';

it('scales per-100 values to an amount, rounded to one decimal', () => {
  expect(calculateNutrients(buildFood(), 45)).toEqual({
    kcal: 167.4,
    protein: 6.1,
    carbs: 26.4,
    fat: 3.2,
  });
});

it('uses declared energy for a food without macros', () => {
  const spirit = buildFood({
    kcalPer100: 230,
    proteinPer100: 0,
    carbsPer100: 0,
    fatPer100: 0,
  });

  expect(calculateNutrients(spirit, 100).kcal).toBe(230);
});

it('sums entries without floating-point error', () => {
  expect(
    sumNutrients([buildDiaryEntry({ fat: 0.1 }), buildDiaryEntry({ fat: 0.2 })])
      .fat,
  ).toBe(0.3);
});
