import { millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import type { LocalDate } from '../dates/localDate.ts';
import { type Workout, WORKOUT_DURATION_MIN_RANGE } from './workout.ts';
import { estimateDurationMin } from './workoutEstimates.ts';
import { patchAllSets } from './workoutSets.ts';

/** A workout that runs this much longer than its estimate was left running by mistake. */
const MAX_OVERRUN_MIN = 240;

export function createPlannedWorkout(
  { title, exercises }: Pick<Workout, 'title' | 'exercises'>,
  date: LocalDate,
): Workout {
  return {
    state: 'planned',
    date,
    title,
    exercises: patchAllSets(exercises, { isDone: false }),
    durationMin: estimateDurationMin(exercises),
    kcalBurned: 0,
    programId: null,
    origin: 'manual',
    startedAt: null,
    sourceApp: null,
    plan: null,
    notes: null,
  };
}

/** A workout belongs to the date on which it starts, whatever date it was planned for. */
export function startWorkout(
  workout: Workout,
  nowMs: number,
  today: LocalDate,
): Workout {
  return {
    ...workout,
    state: 'in_progress',
    date: today,
    plan: { date: workout.date, exercises: workout.exercises },
    startedAt: new Date(nowMs).toISOString(),
  };
}

/** Returns the workout as it was planned, or `null` when it was started without a plan. */
export function discardWorkout(workout: Workout): Workout | null {
  return (
    workout.plan && {
      ...workout,
      ...workout.plan,
      state: 'planned',
      plan: null,
      startedAt: null,
    }
  );
}

export function finishWorkout(workout: Workout, startedAtMs: number): Workout {
  return {
    ...workout,
    state: 'done',
    exercises: patchAllSets(workout.exercises, { isDone: true }),
    plan: null,
    startedAt: new Date(startedAtMs).toISOString(),
  };
}

export function calculateElapsedMs(
  { startedAt }: Pick<Workout, 'startedAt'>,
  nowMs: number,
): number {
  return startedAt === null ? 0 : Math.max(0, nowMs - Date.parse(startedAt));
}

/** The elapsed time, or the estimate for a workout that was left running. */
export function suggestDurationMin(workout: Workout, nowMs: number): number {
  const elapsedMin = Math.round(
    calculateElapsedMs(workout, nowMs) / millisecondsInMinute,
  );
  const estimatedMin =
    estimateDurationMin(workout.exercises) || workout.durationMin;
  return clamp(
    elapsedMin > estimatedMin + MAX_OVERRUN_MIN ? estimatedMin : elapsedMin,
    WORKOUT_DURATION_MIN_RANGE.min,
    WORKOUT_DURATION_MIN_RANGE.max,
  );
}
