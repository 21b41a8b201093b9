import { expect, it } from 'vitest';
import { getComingMeal, getMealForTime } from './meal.ts';

it.each([
  ['07:30', 'breakfast'],
  ['12:00', 'lunch'],
  ['16:20', 'snacks'],
  ['19:00', 'dinner'],
  ['01:00', 'snacks'],
])('preselects at %s the meal %s', (time, expectedMeal) => {
  expect(getMealForTime(time)).toBe(expectedMeal);
});

it('treats dinner as the coming meal in the afternoon', () => {
  expect(getComingMeal('16:20')).toBe('dinner');
});
