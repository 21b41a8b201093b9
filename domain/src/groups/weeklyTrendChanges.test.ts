import { expect, it } from 'vitest';
import { listWeeklyTrendChanges } from './weeklyTrendChanges.ts';

const entries = [
  { date: '2027-01-02', kg: 80 },
  { date: '2027-01-03', kg: 70 },
  { date: '2027-01-04', kg: 74 },
  { date: '2027-01-06', kg: 76.5 },
];

it('sums the change in trend from Monday to Sunday', () => {
  expect(listWeeklyTrendChanges(entries, '2027-01-01')).toEqual([
    { weekStart: '2026-12-28', date: '2027-01-03', changeKg: -1 },
    { weekStart: '2027-01-04', date: '2027-01-06', changeKg: -0.7 },
  ]);
});

it('excludes the change made by entries before start', () => {
  expect(listWeeklyTrendChanges(entries, '2027-01-05')).toMatchObject([
    { changeKg: -0.2 },
  ]);
});

it('returns no change for a single entry', () => {
  expect(listWeeklyTrendChanges(entries.slice(0, 1), '2027-01-01')).toEqual([]);
});
