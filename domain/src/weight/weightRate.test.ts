import { describe, expect, it } from 'vitest';
import { addDays } from '../dates/localDate.ts';
import { calculateWeightRate, getRateDirection } from './weightRate.ts';

const today = '2027-01-08';

/** Each point is `[days from today, kg]`. */
function calculateRate(...points) {
  return calculateWeightRate(
    points.map(([dayOffset, kg]) => ({ date: addDays(today, dayOffset), kg })),
    today,
  );
}

describe('calculateWeightRate', () => {
  it('uses the dates of sparse entries', () => {
    expect(calculateRate([-28, 82], [0, 80]).kgPerWeek).toBeCloseTo(-0.5);
  });

  it('ends the fitted line on the date of the last entry', () => {
    expect(calculateRate([-16, 81], [-9, 81], [-2, 78]).endPoint).toEqual({
      date: '2027-01-06',
      kg: expect.closeTo(78.5),
    });
  });

  it('ignores older entries when the last four weeks suffice', () => {
    expect(calculateRate([-60, 83], [-14, 80], [0, 80]).kgPerWeek).toBe(0);
  });

  it('includes older entries when the last four weeks have one', () => {
    expect(calculateRate([-70, 82], [0, 80]).kgPerWeek).toBeCloseTo(-0.2);
  });

  it('ignores a mistyped entry', () => {
    expect(
      calculateRate([-21, 78], [-14, 78], [-7, 78], [0, 87]).kgPerWeek,
    ).toBe(0);
  });

  it('returns null for no entries', () => {
    expect(calculateRate()).toBeNull();
  });

  it('returns null when the entries span less than a week', () => {
    expect(calculateRate([-6, 81], [0, 80])).toBeNull();
  });

  it('returns null when the last entry is over four weeks old', () => {
    expect(calculateRate([-50, 81], [-29, 80])).toBeNull();
  });
});

describe('getRateDirection', () => {
  it.each([
    [-0.05, 'lose'],
    [-0.04, 'keep'],
    [0.04, 'keep'],
    [0.05, 'gain'],
  ])('%d kg a week → %s', (kgPerWeek, expectedDirection) => {
    expect(getRateDirection(kgPerWeek)).toBe(expectedDirection);
  });
});
