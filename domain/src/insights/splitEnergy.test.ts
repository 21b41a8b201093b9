import { sum } from 'es-toolkit';
import { expect, it } from 'vitest';
import { splitEnergy } from './splitEnergy.ts';

const macros = { protein: 100, carbs: 200, fat: 50 };

it('splits energy by 4/4/9', () => {
  expect(splitEnergy({ kcal: 1650, ...macros })).toEqual({
    protein: 400,
    carbs: 800,
    fat: 450,
    other: 0,
  });
});

it.each([1500, 1700, 2400])('adds up to a declared %d kcal', kcal => {
  expect(sum(Object.values(splitEnergy({ kcal, ...macros })))).toBeCloseTo(
    kcal,
  );
});

it('reports energy without macros as other', () => {
  expect(splitEnergy({ kcal: 230, protein: 0, carbs: 0, fat: 0 })).toEqual({
    protein: 0,
    carbs: 0,
    fat: 0,
    other: 230,
  });
});
