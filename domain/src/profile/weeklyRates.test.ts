import { expect, it } from 'vitest';
import { convertFromMetric } from '../units/units.ts';
import { getDefaultWeeklyRateKg, listWeeklyRatesKg } from './weeklyRates.ts';

const CASES = [
  ['lose', 'kg', [0.25, 0.5, 0.75, 1]],
  ['gain', 'kg', [0.25, 0.5]],
  ['lose', 'lb', [0.5, 1, 1.5, 2]],
  ['gain', 'lb', [0.5, 1]],
];

it.each(CASES)(
  'offers round rates to %s in %s',
  (goal, unit, expectedRates) => {
    expect(
      listWeeklyRatesKg(goal, unit).map(rateKg =>
        convertFromMetric(rateKg, unit),
      ),
    ).toEqual(expectedRates.map(rate => expect.closeTo(rate, 9)));
  },
);

it.each(CASES)('defaults to an offered rate to %s in %s', (goal, unit) => {
  expect(listWeeklyRatesKg(goal, unit)).toContain(
    getDefaultWeeklyRateKg(goal, unit),
  );
});
