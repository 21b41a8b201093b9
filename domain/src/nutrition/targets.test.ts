import { expect, it } from 'vitest';
import { buildTargets } from '../../test/builders.ts';
import { findTargetsForDate } from './targets.ts';

const history = [
  { id: '2027-01-01', ...buildTargets({ kcal: 2136 }) },
  { id: '2027-01-08', ...buildTargets({ kcal: 1800 }) },
];

it.each([
  ['2026-12-01', 2136],
  ['2027-01-07', 2136],
  ['2027-01-08', 1800],
  ['2027-02-01', 1800],
])('finds the targets in effect on %s', (date, expectedKcal) => {
  expect(findTargetsForDate(history, date).kcal).toBe(expectedKcal);
});
