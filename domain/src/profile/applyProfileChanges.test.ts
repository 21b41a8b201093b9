import { expect, it } from 'vitest';
import { buildProfile } from '../../test/builders.ts';
import { applyProfileChanges } from './applyProfileChanges.ts';

const profile = buildProfile({
  heightCm: 170,
  goal: 'lose',
  weeklyRateKg: 0.5,
  goalWeightKg: 58,
});

it('keeps the goal weight while the goal is unchanged', () => {
  expect(
    applyProfileChanges(profile, { weeklyRateKg: 0.25 }, 62).goalWeightKg,
  ).toBe(58);
});

it('drops the goal weight when the goal changes', () => {
  expect(
    applyProfileChanges(profile, { goal: 'gain' }, 62).goalWeightKg,
  ).toBeNull();
});

it('replaces lose with keep when a new height puts the BMI below 18.5', () => {
  expect(applyProfileChanges(profile, { heightCm: 190 }, 62).goal).toBe('keep');
});
