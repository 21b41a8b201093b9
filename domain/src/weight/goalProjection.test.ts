import { describe, expect, it } from 'vitest';
import { findGoalWeightIssue, projectGoalWeight } from './goalProjection.ts';

const today = '2027-01-08';

function projectAtRate(kgPerWeek, { endPoint, ...overrides } = {}) {
  return projectGoalWeight({
    goal: 'lose',
    goalWeightKg: 78,
    latestKg: 80,
    rate: { kgPerWeek, endPoint: endPoint ?? { date: today, kg: 80 } },
    today,
    ...overrides,
  });
}

describe('projectGoalWeight', () => {
  it('projects four weeks for 2 kg at 0.5 kg a week', () => {
    expect(projectAtRate(-0.5)).toEqual({
      state: 'projected',
      date: '2027-02-05',
    });
  });

  it('projects a gain', () => {
    expect(projectAtRate(0.25, { goal: 'gain', goalWeightKg: 81 }).date).toBe(
      '2027-02-05',
    );
  });

  it('counts from the date of the last entry', () => {
    const endPoint = { date: '2027-01-01', kg: 80 };

    expect(projectAtRate(-0.5, { endPoint }).date).toBe('2027-01-29');
  });

  it('projects tomorrow when only the fitted line has crossed the goal', () => {
    const endPoint = { date: today, kg: 77.9 };

    expect(projectAtRate(-0.5, { latestKg: 78.3, endPoint }).date).toBe(
      '2027-01-09',
    );
  });

  it('gives no date when the weight moves away from a close goal', () => {
    expect(projectAtRate(0.5, { goalWeightKg: 79.8 }).state).toBe(
      'notApproaching',
    );
  });

  it('gives no date for a constant weight', () => {
    expect(projectAtRate(0).state).toBe('notApproaching');
  });

  it('gives no date beyond three years', () => {
    expect(projectAtRate(-0.01).state).toBe('notApproaching');
  });

  it('gives no date without a rate', () => {
    expect(projectAtRate(0, { rate: null }).state).toBe('rateUnknown');
  });

  it.each([
    ['lose', 77],
    ['gain', 79],
    ['keep', 78.4],
  ])('reports a %s goal of 78 kg as reached at %d kg', (goal, latestKg) => {
    expect(projectAtRate(0, { goal, latestKg }).state).toBe('reached');
  });
});

describe('findGoalWeightIssue', () => {
  it.each([
    ['lose', 75, 80, null],
    ['lose', 85, 80, 'notLower'],
    ['gain', 75, 80, 'notHigher'],
    ['keep', 80, 80, null],
    ['lose', 59, 80, 'underweight'],
    ['gain', 59, 55, null],
  ])(
    'goal %s, %d kg from %d kg at 180 cm → %s',
    (goal, goalWeightKg, weightKg, expectedIssue) => {
      expect(
        findGoalWeightIssue({ goal, heightCm: 180 }, goalWeightKg, weightKg),
      ).toBe(expectedIssue);
    },
  );
});
