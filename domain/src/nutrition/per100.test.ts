import { expect, it } from 'vitest';
import { derivePer100 } from './per100.ts';

const serving = { kcal: 120, protein: 3, carbs: 18, fat: 4.5 };

it('converts 120 kcal per 30 g to 400 per 100 g', () => {
  expect(derivePer100(serving, 30).kcalPer100).toBe(400);
});

it('keeps an unknown nutrient unknown', () => {
  expect(derivePer100({ ...serving, salt: 0 }, 30)).toMatchObject({
    saltPer100: 0,
    fiberPer100: null,
  });
});

it('keeps pure fat at 100 g per 100 g', () => {
  expect(derivePer100({ ...serving, fat: 8.13 }, 8.13).fatPer100).toBe(100);
});
