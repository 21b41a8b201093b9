import { countBy, isEqual, maxBy } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../dates/localDate.ts';
import type { RecordWrite } from '../sync/recordTypes.ts';
import type { Workout } from '../training/workout.ts';
import { createPlannedWorkout } from '../training/workoutTransitions.ts';
import {
  isSameSlot,
  type ProgramDay,
  type ProgramRecord,
  type ProgramSlot,
} from './program.ts';

export type GetWorkout = (id: string) => Workout | null;
type ScheduleContext = { today: LocalDate; getWorkout: GetWorkout };

/** Derived, so that two phones that follow the same program write the same records. */
export function getProgramWorkoutId(
  { id, runCount }: ProgramRecord,
  { week, day }: ProgramSlot,
): string {
  return `${id}:${runCount}:${week}:${day}`;
}

function getSlotDayOffset({ week, day }: ProgramSlot): number {
  return (week - 1) * DAYS_PER_WEEK + day - 1;
}

export function getSlotDate(
  startDate: LocalDate,
  slot: ProgramSlot,
): LocalDate {
  return addDays(startDate, getSlotDayOffset(slot));
}

/**
 * Gives `program` the start date from which most of its planned sessions are scheduled. That differs from the
 * stored one after two offline phones follow it: sync keeps the later program and the first phone's sessions.
 */
export function reconcileStartDate(
  program: ProgramRecord,
  getWorkout: GetWorkout,
): ProgramRecord {
  if (program.startDate === null) {
    return program;
  }
  const sessionStartDates = program.days.flatMap(slot => {
    const workout = getWorkout(getProgramWorkoutId(program, slot));
    return workout?.state === 'planned'
      ? addDays(workout.date, -getSlotDayOffset(slot))
      : [];
  });
  const startDates = [program.startDate, ...sessionStartDates] as const;
  const countsByDate = countBy(startDates, date => date);
  return {
    ...program,
    startDate: maxBy(startDates, date => countsByDate[date] ?? 0),
  };
}

export function buildProgramWorkout(
  program: ProgramRecord,
  programDay: ProgramDay,
  startDate: LocalDate,
): Workout {
  return {
    ...createPlannedWorkout(
      programDay.template,
      getSlotDate(startDate, programDay),
    ),
    durationMin: programDay.template.durationMin,
    programId: program.id,
    origin: 'program',
  };
}

function buildSessionWrite(
  program: ProgramRecord,
  programDay: ProgramDay,
  startDate: LocalDate,
): RecordWrite {
  return {
    type: 'workout',
    id: getProgramWorkoutId(program, programDay),
    data: buildProgramWorkout(program, programDay, startDate),
  };
}

/** Starts a new run of `program`: its own record, and a planned workout for each of its days. */
export function buildFollowWrites(
  program: ProgramRecord,
  startDate: LocalDate,
  getWorkout: GetWorkout,
): RecordWrite[] {
  const nextRun = { ...program, startDate, runCount: program.runCount + 1 };
  // A concurrent edit on another phone can reset `runCount` to that of a run with logged workouts.
  const sessionWrites = program.days
    .map(programDay => buildSessionWrite(nextRun, programDay, startDate))
    .filter(({ id }) => (getWorkout(id)?.state ?? 'planned') === 'planned');
  return [{ type: 'program', id: program.id, data: nextRun }, ...sessionWrites];
}

/**
 * The workout writes for changing a followed program's days to `nextDays`; an empty list stops it.
 * Only planned workouts from `today` on change, and a rescheduled one keeps its date.
 */
export function buildRescheduleWrites(
  program: ProgramRecord,
  nextDays: readonly ProgramDay[],
  { today, getWorkout }: ScheduleContext,
): RecordWrite[] {
  const { startDate, days } = program;
  if (startDate === null) {
    return [];
  }

  const changes = days.flatMap((previousDay): RecordWrite[] => {
    const id = getProgramWorkoutId(program, previousDay);
    const workout = getWorkout(id);
    const template = nextDays.find(nextDay =>
      isSameSlot(nextDay, previousDay),
    )?.template;
    if (
      workout?.state !== 'planned' ||
      workout.date < today ||
      isEqual(template, previousDay.template)
    ) {
      return [];
    }
    return [
      {
        type: 'workout',
        id,
        data: template ? { ...workout, ...template } : null,
      },
    ];
  });

  const additions = nextDays
    .filter(
      nextDay =>
        !days.some(previousDay => isSameSlot(previousDay, nextDay)) &&
        getSlotDate(startDate, nextDay) >= today,
    )
    .map(nextDay => buildSessionWrite(program, nextDay, startDate))
    .filter(({ id }) => getWorkout(id) === null);

  return [...changes, ...additions];
}
