import { describe, expect, it } from 'vitest';
import { convertToDiaryEntry, convertToWorkout } from './importConversions.ts';

const context = { timeZone: 'Europe/Berlin', sourceApp: null };
const interval = {
  startMs: Date.parse('2027-01-08T18:00:00Z'),
  endMs: Date.parse('2027-01-08T19:00:00Z'),
  zoneOffsetSeconds: null,
};

describe('convertToDiaryEntry', () => {
  const food = {
    ...interval,
    name: 'Lentils',
    mealType: 2,
    kcal: 230,
    proteinG: 18,
    totalCarbsG: 30,
    fatG: 1,
    fiberG: 12,
  };
  const convertFood = overrides =>
    convertToDiaryEntry([{ ...food, ...overrides }], context);

  it('subtracts fiber from total carbohydrate', () => {
    expect(convertFood().carbs).toBe(18);
  });

  it('never makes carbs negative', () => {
    expect(convertFood({ totalCarbsG: 8 }).carbs).toBe(0);
  });

  it('keeps declared energy', () => {
    expect(convertFood().kcal).toBe(230);
  });

  it('derives missing energy from the macros', () => {
    expect(convertFood({ kcal: null }).kcal).toBe(153);
  });

  it('selects the meal by time when its type is unknown', () => {
    expect(convertFood({ mealType: 0 }).meal).toBe('dinner');
  });

  it('skips a record with neither energy nor macros', () => {
    expect(
      convertFood({
        kcal: null,
        proteinG: null,
        totalCarbsG: null,
        fatG: null,
      }),
    ).toBeNull();
  });

  it('skips a record above the limits of a diary entry', () => {
    expect(convertFood({ kcal: 90_000 })).toBeNull();
  });

  it('shortens a long name without splitting a character', () => {
    expect(convertFood({ name: `a${'🍎'.repeat(150)}` }).name).toBe(
      `a${'🍎'.repeat(99)}`,
    );
  });

  it('keeps the values of a record whose name cannot be stored', () => {
    expect(convertFood({ name: 'a\0b' })).toMatchObject({
      name: 'Imported food',
      kcal: 230,
    });
  });
});

describe('convertToWorkout', () => {
  const convertSession = (
    overrides,
    energy = { activeKcal: null, totalKcal: null },
  ) =>
    convertToWorkout(
      { ...interval, exerciseType: 8, title: null, ...overrides },
      { ...context, energy, restingKcalPerDay: 1800 },
    );

  it.each([
    [{ title: 'Evening ride' }, 'Evening ride'],
    [{ title: ' ' }, 'Cycling'],
    [{ exerciseType: 999 }, 'Workout'],
  ])('titles %o as %s', (overrides, expectedTitle) => {
    expect(convertSession(overrides).title).toBe(expectedTitle);
  });

  it('uses the total net of rest when active energy is reported as zero', () => {
    expect(
      convertSession({}, { activeKcal: 0, totalKcal: 500 }).kcalBurned,
    ).toBe(425);
  });

  it('never makes energy negative', () => {
    expect(
      convertSession({}, { activeKcal: null, totalKcal: 60 }).kcalBurned,
    ).toBe(0);
  });
});
