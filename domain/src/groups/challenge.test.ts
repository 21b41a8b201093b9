import { expect, it } from 'vitest';
import { createChallengeRange, suggestChallengeTarget } from './challenge.ts';

it.each([
  ['workouts', '2027-01-28', 12],
  ['water_days', '2027-01-07', 5],
  ['workouts', '2027-01-01', 1],
])(
  'for %s from 1 January to %s, suggests a target of %i',
  (type, end, expectedTarget) => {
    expect(suggestChallengeTarget(type, { start: '2027-01-01', end })).toBe(
      expectedTarget,
    );
  },
);

it('counts the start date as the first day of a range', () => {
  expect(createChallengeRange('2027-01-08', 7, '2027-01-08').end).toBe(
    '2027-01-14',
  );
});

it('extends a range that would end before today', () => {
  expect(createChallengeRange('2026-12-20', 7, '2027-01-08').end).toBe(
    '2027-01-08',
  );
});
