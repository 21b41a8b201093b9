import { expect, it } from 'vitest';
import { buildWorkout } from '../../test/builders.ts';
import {
  listCountedWorkouts,
  listCountedWorkoutsOn,
} from './listCountedWorkouts.ts';

function buildSession(origin, time, kcalBurned) {
  return buildWorkout({
    state: 'done',
    origin,
    kcalBurned,
    durationMin: 45,
    startedAt: `2027-01-08T${time}Z`,
  });
}

function listCountedKcal(...workouts) {
  return listCountedWorkouts(workouts).map(workout => workout.kcalBurned);
}

it('counts a workout recorded by us and by a watch once, as ours', () => {
  expect(
    listCountedKcal(
      buildSession('health_connect', '06:58:00', 380),
      buildSession('manual', '07:00:00', 410),
    ),
  ).toEqual([410]);
});

it('counts a workout that two other apps recorded once', () => {
  expect(
    listCountedKcal(
      buildSession('health_connect', '07:00:00', 0),
      buildSession('health_connect', '07:01:00', 380),
    ),
  ).toEqual([380]);
});

it('counts an import that starts within the rounding of the previous workout’s end', () => {
  expect(
    listCountedKcal(
      buildSession('manual', '07:00:00', 410),
      buildSession('health_connect', '07:44:40', 380),
    ),
  ).toEqual([410, 380]);
});

it('counts both of two overlapping workouts that the user logged', () => {
  expect(
    listCountedKcal(
      buildSession('manual', '07:00:00', 410),
      buildSession('manual', '07:01:00', 200),
    ),
  ).toEqual([410, 200]);
});

it('counts an import that overlaps only an unfinished workout', () => {
  const runningWorkout = {
    ...buildSession('manual', '07:00:00', 0),
    state: 'in_progress',
  };

  expect(
    listCountedKcal(
      runningWorkout,
      buildSession('health_connect', '07:00:00', 380),
    ),
  ).toEqual([380]);
});

it('does not count an import that overlaps our workout of the previous date', () => {
  const workoutsByDate = {
    '2027-01-08': [buildSession('manual', '22:58:00', 410)],
    '2027-01-09': [
      {
        ...buildSession('health_connect', '23:01:00', 380),
        date: '2027-01-09',
      },
    ],
  };

  expect(listCountedWorkoutsOn('2027-01-09', workoutsByDate)).toEqual([]);
});
