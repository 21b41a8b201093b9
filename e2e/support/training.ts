import { buildWorkout, buildWorkoutExercise } from '@sorrel/domain/test';
import { createAccount, fillField, getToday, pressControl } from './test.ts';

/** An account with three sets of bench press planned for today. */
export function createTraineeAccount() {
  const exercises = [
    buildWorkoutExercise('bench-press', Array(3).fill({ loadKg: 60, reps: 8 })),
  ];
  return createAccount({
    records: [
      { type: 'workout', data: buildWorkout({ date: getToday(), exercises }) },
    ],
  });
}

export function completeSet(page, exerciseName, setNumber) {
  return pressControl(page, `${exerciseName}, set ${setNumber}`, 'checkbox');
}

export async function addExercise(page, name) {
  await pressControl(page, 'Add exercises');
  await fillField(page, 'Search exercises', name);
  await pressControl(page, new RegExp(`^${name} `));
  await pressControl(page, 'Add 1 exercise');
}

export async function openWorkoutsSection(page, section) {
  await pressControl(page, 'Workouts', 'tab');
  await pressControl(page, section, 'tab');
}

export async function openCoach(page) {
  await openWorkoutsSection(page, 'Planned');
  await pressControl(page, /^Ask the coach/);
}
