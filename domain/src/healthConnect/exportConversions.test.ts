import { describe, expect, it } from 'vitest';
import {
  buildDiaryEntry,
  buildFood,
  buildWeightEntry,
  buildWorkout,
  TEST_INSTANT,
} from '../../test/builders.ts';
import {
  buildNutritionInputs,
  buildWeightInputs,
  buildWorkoutInputs,
} from './exportConversions.ts';

const metadata = {
  clientRecordId: 'c1',
  clientRecordVersion: Date.parse(TEST_INSTANT),
  timeZone: 'Europe/Berlin',
};

describe('buildWeightInputs', () => {
  it.each([
    ['2027-01-08', TEST_INSTANT],
    ['2027-01-05', '2027-01-05T07:00:00Z'],
  ])(
    'times a weight for %s, saved on 8 January, at %s',
    (date, expectedInstant) => {
      const [input] = buildWeightInputs(buildWeightEntry({ date }), metadata);

      expect(input.startMs).toBe(Date.parse(expectedInstant));
    },
  );
});

describe('buildNutritionInputs', () => {
  const buildInput = overrides =>
    buildNutritionInputs(buildDiaryEntry(overrides), metadata)[0];

  it.each([
    ['the current meal', { meal: 'snacks' }, TEST_INSTANT],
    ['an earlier meal', { meal: 'breakfast' }, '2027-01-08T07:00:00Z'],
    ['a later meal', { meal: 'dinner' }, TEST_INSTANT],
    [
      'another day',
      { meal: 'dinner', date: '2027-01-07' },
      '2027-01-07T18:00:00Z',
    ],
  ])(
    'times an entry logged for %s',
    (_description, overrides, expectedInstant) => {
      expect(buildInput(overrides).startMs).toBe(Date.parse(expectedInstant));
    },
  );

  it('adds fiber to total carbohydrate', () => {
    const per100 = buildFood({ fiberPer100: 6 });

    expect(buildInput({ grams: 200, carbs: 18, per100 })).toMatchObject({
      totalCarbsG: 30,
      fiberG: 12,
    });
  });

  it('converts salt to sodium', () => {
    expect(buildInput({ per100: buildFood({ saltPer100: 2.5 }) }).sodiumG).toBe(
      1,
    );
  });

  it('scales a drink by its volume', () => {
    expect(
      buildInput({
        grams: null,
        ml: 250,
        per100: buildFood({ sugarsPer100: 9 }),
      }).sugarsG,
    ).toBe(22.5);
  });

  it('leaves unknown nutrients unknown', () => {
    expect(buildInput({ grams: null, per100: null })).toMatchObject({
      fiberG: null,
      sugarsG: null,
      saturatedFatG: null,
      sodiumG: null,
    });
  });
});

describe('buildWorkoutInputs', () => {
  const buildExercise = (exerciseId, seconds) => ({
    exerciseId,
    name: exerciseId,
    sets: [{ seconds }],
  });
  const buildSession = overrides =>
    buildWorkoutInputs(
      buildWorkout({ state: 'done', startedAt: TEST_INSTANT, ...overrides }),
      metadata,
    )[0];

  it.each([
    [
      'running',
      [buildExercise('leg-swings', 60), buildExercise('running', 1800)],
      56,
    ],
    [
      'strength training',
      [buildExercise('running', 300), buildExercise('push-up', 900)],
      70,
    ],
    ['other', [], 0],
  ])(
    'selects the type %s by the time that it takes',
    (_name, exercises, expectedType) => {
      expect(buildSession({ exercises }).exerciseType).toBe(expectedType);
    },
  );

  it('gives a workout of zero minutes an end after its start', () => {
    const { startMs, endMs } = buildSession({ durationMin: 0 });

    expect(endMs).toBeGreaterThan(startMs);
  });
});
