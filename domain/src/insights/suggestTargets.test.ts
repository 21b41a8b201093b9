import { describe, expect, it } from 'vitest';
import { buildProfile, buildTargets } from '../../test/builders.ts';
import { suggestTargets } from './suggestTargets.ts';

const LOSE_GOAL = { goal: 'lose', weeklyRateKg: 0.5 };

function getSuggestion(
  baseKcal,
  { estimate, profile, targets, weightKg = 80 } = {},
) {
  return suggestTargets({
    estimate: {
      baseKcal,
      totalKcal: baseKcal + 100,
      hasEnoughData: true,
      ...estimate,
    },
    profile: buildProfile(profile),
    targets: buildTargets(targets),
    weightKg,
    today: '2027-01-08',
  });
}

describe('energy', () => {
  it('excludes workouts when adjustForActivity adds them', () => {
    expect(getSuggestion(2304).targets.kcal).toBe(2300);
  });

  it('includes average workouts when adjustForActivity is off', () => {
    expect(
      getSuggestion(2304, { targets: { adjustForActivity: false } }).targets
        .kcal,
    ).toBe(2400);
  });

  it('subtracts the deficit of the weekly rate', () => {
    expect(getSuggestion(2500, { profile: LOSE_GOAL }).targets.kcal).toBe(1950);
  });

  it('keeps the 1200 kcal floor', () => {
    expect(
      getSuggestion(1600, { profile: LOSE_GOAL, targets: { kcal: 1350 } }),
    ).toMatchObject({
      targets: { kcal: 1200 },
      limit: 'floor',
    });
  });

  it('changes the target by at most 300 kcal', () => {
    expect(getSuggestion(3000)).toMatchObject({
      targets: { kcal: 2436 },
      limit: 'step',
    });
  });

  it('drops the deficit once the goal weight is reached', () => {
    expect(
      getSuggestion(2300, { profile: { ...LOSE_GOAL, goalWeightKg: 80 } }),
    ).toMatchObject({
      targets: { kcal: 2300 },
      goal: 'keep',
    });
  });

  it('drops the deficit below BMI 18.5', () => {
    expect(
      getSuggestion(2300, { profile: LOSE_GOAL, weightKg: 59 }).targets.kcal,
    ).toBe(2300);
  });
});

describe('macros', () => {
  it('keeps protein, scales fat and gives the rest to carbs', () => {
    expect(getSuggestion(2300).targets).toMatchObject({
      proteinG: 144,
      carbsG: 288,
      fatG: 64,
    });
  });

  it('reduces protein when there are no carbs to reduce', () => {
    const targets = { kcal: 1500, proteinG: 281, carbsG: 0, fatG: 42 };

    expect(getSuggestion(1200, { targets }).targets).toMatchObject({
      proteinG: 225,
      carbsG: 0,
      fatG: 34,
    });
  });
});

describe('timing', () => {
  it('suggests nothing without enough data', () => {
    expect(
      getSuggestion(2300, { estimate: { hasEnoughData: false } }),
    ).toBeNull();
  });

  it('suggests nothing for a change below 50 kcal', () => {
    expect(getSuggestion(2180)).toBeNull();
  });

  it('suggests nothing six days after an answer', () => {
    expect(
      getSuggestion(2300, { profile: { suggestionAnsweredOn: '2027-01-02' } }),
    ).toBeNull();
  });

  it('suggests again seven days after an answer', () => {
    expect(
      getSuggestion(2300, { profile: { suggestionAnsweredOn: '2027-01-01' } }),
    ).not.toBeNull();
  });
});
