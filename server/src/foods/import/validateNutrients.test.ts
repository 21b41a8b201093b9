import { expect, it } from 'vitest';
import { validateNutrients } from './validateNutrients.ts';

function validateLabel([kcalPer100, proteinPer100, carbsPer100, fatPer100]) {
  return validateNutrients({
    kind: 'product',
    nutrients: { kcalPer100, proteinPer100, carbsPer100, fatPer100 },
  });
}

it.each([
  ['water', [0, 0, 0, 0]],
  ['a spirit without macronutrients', [230, 0, 0, 0]],
  ['a sweetener without energy', [0, 0, 100, 0]],
  ['oats, whose energy is not 4/4/9', [372, 13.5, 58.7, 7]],
])('keeps the declared energy of %s', (_, values) => {
  expect(validateLabel(values)).toMatchObject({ kcalPer100: values[0] });
});

it.each([
  ['no energy', [undefined, 5, 20, 3], 'no energy'],
  ['12,300 kcal', [12_300, 5, 20, 3], 'impossible values'],
  ['negative fat', [100, 5, 20, -3], 'impossible values'],
  ['130 g of macronutrients', [670, 40, 60, 30], 'impossible values'],
  ['kilojoules as kcal', [531, 5, 20, 3], 'energy contradicts macronutrients'],
  [
    'zero energy and 20 g of fat',
    [0, 5, 20, 20],
    'energy contradicts macronutrients',
  ],
  [
    'more energy than its mass can hold',
    [800, 5, 80, 3],
    'energy contradicts macronutrients',
  ],
  ['unknown carbohydrate', [200, 5, undefined, 3], 'missing macronutrient'],
])('skips a label with %s', (_, values, expectedReason) => {
  expect(validateLabel(values)).toBe(expectedReason);
});

it('takes a missing macronutrient as zero when the others supply all the energy', () => {
  expect(validateLabel([900, undefined, undefined, 100])).toMatchObject({
    proteinPer100: 0,
    carbsPer100: 0,
  });
});

it('rounds floating-point noise', () => {
  expect(validateLabel([112.50000000000001, 17, 3.6, 3.3])).toMatchObject({
    kcalPer100: 112.5,
  });
});
