import { expect, it } from 'vitest';
import { buildProfile, TEST_DATE } from '../../test/builders.ts';
import {
  calculateEnergyBreakdown,
  calculateTargets,
  isWeightLossAllowed,
} from './calculateTargets.ts';

function buildInputs(overrides = {}) {
  return { ...buildProfile(), weightKg: 80, ...overrides };
}

it('calculates the targets of a sedentary 30-year-old man of 80 kg and 180 cm', () => {
  expect(calculateTargets(buildInputs(), TEST_DATE)).toEqual({
    kcal: 2136,
    proteinG: 144,
    carbsG: 257,
    fatG: 59,
    waterMl: 2000,
    adjustForActivity: true,
  });
});

it.each([
  ['light', 2448],
  ['active', 2759],
  ['very_active', 3071],
])('applies the activity factor of %s', (activityLevel, expectedKcal) => {
  expect(calculateTargets(buildInputs({ activityLevel }), TEST_DATE).kcal).toBe(
    expectedKcal,
  );
});

it.each([
  ['lose', 1586],
  ['keep', 2136],
  ['gain', 2686],
])('applies 0.5 kg a week to the goal %s', (goal, expectedKcal) => {
  expect(
    calculateTargets(buildInputs({ goal, weeklyRateKg: 0.5 }), TEST_DATE).kcal,
  ).toBe(expectedKcal);
});

it('reduces protein so that carbs are not negative', () => {
  const inputs = buildInputs({
    sex: 'female',
    weightKg: 140,
    heightCm: 160,
    birthDate: '1966-06-15',
    goal: 'lose',
    weeklyRateKg: 1,
  });

  expect(calculateTargets(inputs, TEST_DATE)).toMatchObject({
    kcal: 1227,
    proteinG: 230,
    carbsG: 0,
    fatG: 34,
  });
});

it('reports the rate that the 1200 kcal floor gives', () => {
  const inputs = buildInputs({
    sex: 'female',
    weightKg: 60,
    heightCm: 160,
    goal: 'lose',
    weeklyRateKg: 1,
  });

  expect(calculateEnergyBreakdown(inputs, TEST_DATE)).toMatchObject({
    targetKcal: 1200,
    effectiveWeeklyRateKg: expect.closeTo(-0.315, 2),
  });
});

it('separates what the floor adds from the deficit of the goal', () => {
  const inputs = buildInputs({ goal: 'lose', weeklyRateKg: 1 });

  expect(calculateEnergyBreakdown(inputs, TEST_DATE)).toMatchObject({
    goalKcal: -1100,
    floorKcal: 164,
  });
});

it.each([
  [73.9, false],
  [74, true],
])(
  'allows weight loss from BMI 18.5: %d kg at 200 cm is %s',
  (weightKg, expected) => {
    expect(isWeightLossAllowed(weightKg, 200)).toBe(expected);
  },
);
