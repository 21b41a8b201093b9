import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { addDays } from '../dates/localDate.ts';
import { estimateExpenditure } from './estimateExpenditure.ts';

const START_DATE = '2027-01-04';

/** By default the formula says 2500 kcal, and the user eats 2000 kcal at a constant 80 kg. */
function estimateAfter(
  dayCount,
  { getDay = () => ({}), getKg = () => 80 } = {},
) {
  return estimateExpenditure({
    formulaKcal: 2500,
    days: range(dayCount).map(index => ({
      date: addDays(START_DATE, index),
      eatenKcal: 2000,
      workoutKcal: 0,
      baseTargetKcal: 2000,
      ...getDay(index),
    })),
    weightEntries: range(dayCount + 1)
      .map(index => ({ date: addDays(START_DATE, index), kg: getKg(index) }))
      .filter(entry => entry.kg !== null),
    today: addDays(START_DATE, dayCount),
  });
}

function expectWithin(actualKcal, expectedKcal, toleranceKcal) {
  expect(Math.abs(actualKcal - expectedKcal)).toBeLessThan(toleranceKcal);
}

describe('estimate', () => {
  it('equals the formula when nothing is logged', () => {
    expect(
      estimateAfter(30, { getDay: () => ({ eatenKcal: 0 }) }).totalKcal,
    ).toBe(2500);
  });

  it('equals the formula without weigh-ins', () => {
    expect(estimateAfter(30, { getKg: () => null }).totalKcal).toBe(2500);
  });

  it('moves further from the formula as evidence grows', () => {
    expect(estimateAfter(28).totalKcal).toBeLessThan(
      estimateAfter(14).totalKcal,
    );
  });

  it('converges on intake at a constant weight', () => {
    expectWithin(estimateAfter(56).totalKcal, 2000, 25);
  });

  it('adds 770 kcal for a loss of 0.1 kg a day', () => {
    const { totalKcal } = estimateAfter(56, {
      getKg: index => 80 - index * 0.1,
    });

    expectWithin(totalKcal, 2770, 25);
  });

  it('excludes unlogged days', () => {
    const getDay = index => (index % 4 === 3 ? { eatenKcal: 0 } : {});

    expectWithin(estimateAfter(56, { getDay }).totalKcal, 2000, 25);
  });

  it('excludes half-logged days', () => {
    const getDay = index => (index % 4 === 3 ? { eatenKcal: 1100 } : {});

    expectWithin(estimateAfter(56, { getDay }).totalKcal, 2000, 25);
  });

  it('attributes under a quarter of a first-week drop of 1 kg, or 275 kcal a day, to expenditure', () => {
    const getKg = index => 80 - (index * 500) / 7700 - Math.min(1, index / 7);

    expectWithin(estimateAfter(28, { getKg }).totalKcal, 2500, 275 / 4);
  });

  it('ignores a mistyped weight', () => {
    const getKg = index => (index === 56 ? 90 : 80);

    expectWithin(estimateAfter(56, { getKg }).totalKcal, 2000, 25);
  });

  it('excludes workouts from baseKcal', () => {
    const { baseKcal, totalKcal } = estimateAfter(56, {
      getDay: index => ({ workoutKcal: index % 2 === 0 ? 400 : 0 }),
    });

    expectWithin(baseKcal, 1800, 25);
    expect(totalKcal - baseKcal).toBeCloseTo(200);
  });
});

describe('margin', () => {
  it('narrows as evidence grows', () => {
    expect(estimateAfter(56).marginKcal).toBeLessThan(
      estimateAfter(14).marginKcal / 3,
    );
  });

  it('widens with a gap in the diary', () => {
    const getDay = index => (index >= 20 && index < 40 ? { eatenKcal: 0 } : {});

    expect(estimateAfter(56, { getDay }).marginKcal).toBeGreaterThan(
      estimateAfter(56).marginKcal,
    );
  });
});

describe('required data', () => {
  it('is lacking after 13 logged days', () => {
    expect(estimateAfter(13).hasEnoughData).toBe(false);
  });

  it('is complete after 14 logged days', () => {
    expect(estimateAfter(14).hasEnoughData).toBe(true);
  });

  it('is lacking with 3 weigh-ins', () => {
    const getKg = index => (index % 14 === 0 ? 80 : null);

    expect(estimateAfter(28, { getKg })).toMatchObject({
      weighInCount: 3,
      hasEnoughData: false,
    });
  });

  it('counts a half-logged day separately', () => {
    const getDay = index => (index === 5 ? { eatenKcal: 600 } : {});

    expect(estimateAfter(14, { getDay })).toMatchObject({
      loggedDayCount: 13,
      halfLoggedDayCount: 1,
    });
  });
});
