import { expect, it } from 'vitest';
import { buildDiaryEntry, buildFood } from '../../test/builders.ts';
import { sumOptionalNutrient } from './sumOptionalNutrient.ts';

it('sums the entries that have a value and counts them', () => {
  const entries = [
    buildDiaryEntry({ grams: 50, per100: buildFood({ fiberPer100: 10 }) }),
    buildDiaryEntry(),
  ];

  expect(sumOptionalNutrient(entries, 'fiber')).toEqual({
    totalG: 5,
    knownEntryCount: 1,
  });
});

it('reports an unknown total as null, not zero', () => {
  expect(sumOptionalNutrient([buildDiaryEntry()], 'salt').totalG).toBeNull();
});
