import {
  buildWeightEntry,
  buildWorkout,
  buildWorkoutExercise,
  TEST_DATE,
} from '@sorrel/domain/test';
import { act } from '@testing-library/react-native';
import { advanceClock, pressControl, renderApp } from './renderApp';

const previousWorkout = buildWorkout({
  state: 'done',
  date: '2027-01-04',
  exercises: [buildWorkoutExercise('bench-press', [{ loadKg: 60, reps: 8 }])],
});

/** Starts today's workout of bench press and push-ups, after an earlier bench press of 60 kg × 8. */
export async function startWorkout({ sets = [{}, {}, {}], profile } = {}) {
  const exercises = [
    buildWorkoutExercise('bench-press', sets),
    buildWorkoutExercise('push-up', [{}]),
  ];
  const app = await renderApp({
    profile,
    records: [
      {
        type: 'weight_entry',
        id: TEST_DATE,
        data: buildWeightEntry({ kg: 80 }),
      },
      { type: 'workout', id: 'previous', data: previousWorkout },
      { type: 'workout', id: 'today', data: buildWorkout({ exercises }) },
    ],
  });
  await pressControl('Start');
  return {
    ...app,
    getWorkout: () => app.storage.records.getRecord('workout', 'today'),
    /** Moves the clock without running timers, as in the background. */
    async skipSeconds(seconds) {
      act(() => app.clock.advanceBy(seconds * 1000 - 250));
      await advanceClock({ seconds: 0.25 });
    },
  };
}

export function completeSet(setNumber) {
  return pressControl(`Bench press, set ${setNumber}`, 'checkbox');
}

export function listLoads(app) {
  return app.getWorkout().exercises[0].sets.map(set => set.loadKg);
}
