import { clamp, sortBy } from 'es-toolkit';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import type { Workout } from '../training/workout.ts';
import type { ProgramDay, ProgramRecord } from './program.ts';
import {
  getProgramWorkoutId,
  getSlotDate,
  type GetWorkout,
} from './programSchedule.ts';

export type ProgramSessionStatus = 'upcoming' | 'done' | 'skipped' | 'missed';

export type ProgramSession = ProgramDay & {
  status: ProgramSessionStatus;
  /** `null` when the program is not followed, or the workout was deleted or never scheduled. */
  workout: (Workout & { id: string }) | null;
};

export type ProgramProgress = {
  phase: 'notStarted' | 'running' | 'ended';
  currentWeek: number;
  doneCount: number;
  sessionCount: number;
  startDate: LocalDate;
  endDate: LocalDate;
};

function getSessionStatus(
  workout: Workout | null,
  today: LocalDate,
): ProgramSessionStatus {
  if (workout === null || workout.state === 'skipped') {
    return 'skipped';
  }
  if (workout.state === 'done') {
    return 'done';
  }
  return workout.state === 'planned' && workout.date < today
    ? 'missed'
    : 'upcoming';
}

export function listProgramSessions(
  program: ProgramRecord,
  getWorkout: GetWorkout,
  today: LocalDate,
): ProgramSession[] {
  return sortBy(program.days, ['week', 'day']).map(programDay => {
    if (program.startDate === null) {
      return { ...programDay, status: 'upcoming', workout: null };
    }
    const id = getProgramWorkoutId(program, programDay);
    const workout = getWorkout(id);
    return {
      ...programDay,
      status: getSessionStatus(workout, today),
      workout: workout && { ...workout, id },
    };
  });
}

/** Returns `null` for a program that is not followed. */
export function calculateProgramProgress(
  { startDate, weeks }: ProgramRecord,
  sessions: readonly ProgramSession[],
  today: LocalDate,
): ProgramProgress | null {
  if (startDate === null) {
    return null;
  }
  const sessionDates = sessions.map(
    session => session.workout?.date ?? getSlotDate(startDate, session),
  );
  const activePhase = today < startDate ? 'notStarted' : 'running';
  return {
    phase: sessions.some(({ status }) => status === 'upcoming')
      ? activePhase
      : 'ended',
    currentWeek: clamp(
      Math.floor(countDaysBetween(startDate, today) / DAYS_PER_WEEK) + 1,
      1,
      weeks,
    ),
    doneCount: sessions.filter(({ status }) => status === 'done').length,
    sessionCount: sessions.length,
    startDate,
    endDate: sessionDates.sort().at(-1) ?? startDate,
  };
}
