import { expect, it } from 'vitest';
import { buildProfile, buildTargets, TEST_DATE } from '../../test/builders.ts';
import { recalculateTargets } from './recalculateTargets.ts';

const inputs = { ...buildProfile(), weightKg: 80 };
const lossInputs = { ...inputs, goal: 'lose', weeklyRateKg: 0.5 };

it('subtracts 550 kcal for losing 0.5 kg a week', () => {
  expect(recalculateTargets(buildTargets(), lossInputs, TEST_DATE).kcal).toBe(
    1586,
  );
});

it('keeps the water target and adjustForActivity', () => {
  const settings = { waterMl: 3000, adjustForActivity: false };

  expect(
    recalculateTargets(buildTargets(settings), lossInputs, TEST_DATE),
  ).toMatchObject(settings);
});

it('returns null when the targets already match', () => {
  expect(recalculateTargets(buildTargets(), inputs, TEST_DATE)).toBeNull();
});
