import { expect, it } from 'vitest';
import {
  calculateWeightTrend,
  TREND_WARM_UP_ENTRY_COUNT,
} from './weightTrend.ts';

function listTrendKg(weightsKg) {
  return calculateWeightTrend(weightsKg.map(kg => ({ kg }))).map(
    entry => entry.trendKg,
  );
}

it('smooths 80, 81, 79 to 80, 80.1, 79.99', () => {
  expect(listTrendKg([80, 81, 79])).toEqual([
    80,
    expect.closeTo(80.1, 10),
    expect.closeTo(79.99, 10),
  ]);
});

it('returns no trend for no entries', () => {
  expect(listTrendKg([])).toEqual([]);
});

it('takes one step per entry, whatever the gap between dates', () => {
  const entries = [
    { date: '2026-01-01', kg: 80 },
    { date: '2027-01-01', kg: 70 },
  ];

  expect(calculateWeightTrend(entries)[1].trendKg).toBe(79);
});

it('changes by less than 0.1 g when entries before the warm-up are omitted', () => {
  const warmUpKg = Array(TREND_WARM_UP_ENTRY_COUNT).fill(25);

  expect(listTrendKg([350, ...warmUpKg]).at(-1) - 25).toBeLessThan(0.0001);
});
