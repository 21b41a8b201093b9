import { sortBy } from 'es-toolkit';
import type { WorkoutExercise } from '../training/workout.ts';
import { estimateDurationMin } from '../training/workoutEstimates.ts';
import {
  isSameSlot,
  type ProgramDay,
  type ProgramSlot,
  type WorkoutTemplate,
} from './program.ts';

export function createWorkoutTemplate(
  title: string,
  exercises: WorkoutExercise[],
): WorkoutTemplate {
  return { title, exercises, durationMin: estimateDurationMin(exercises) };
}

/** A `null` template makes `slot` a rest day. */
export function setProgramDay(
  days: readonly ProgramDay[],
  { week, day }: ProgramSlot,
  template: WorkoutTemplate | null,
): ProgramDay[] {
  const otherDays = days.filter(
    programDay => !isSameSlot(programDay, { week, day }),
  );
  return template
    ? sortBy([...otherDays, { week, day, template }], ['week', 'day'])
    : otherDays;
}

/** Replaces each of `targetWeeks` with the days of `sourceWeek`. */
export function copyProgramWeek(
  days: readonly ProgramDay[],
  sourceWeek: number,
  targetWeeks: readonly number[],
): ProgramDay[] {
  const sourceDays = days.filter(({ week }) => week === sourceWeek);
  const otherDays = days.filter(({ week }) => !targetWeeks.includes(week));
  const copiedDays = targetWeeks.flatMap(week =>
    sourceDays.map(programDay => ({ ...programDay, week })),
  );
  return sortBy([...otherDays, ...copiedDays], ['week', 'day']);
}
