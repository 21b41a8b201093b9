import { randomUUID } from 'node:crypto';
import {
  addDays,
  buildProgramWorkout,
  calculateAverageMet,
  createPlannedWorkout,
  createSets,
  createWorkoutExercise,
  DAYS_PER_WEEK,
  estimateKcalBurned,
  findCatalogExercise,
  finishWorkout,
  getCatalogExercise,
  getInstantMs,
  getProgramWorkoutId,
  type RecordWrite,
  STARTER_PROGRAMS,
  type Workout,
  type WorkoutExercise,
} from '@sorrel/domain';
import { range } from 'es-toolkit';
import {
  getPseudorandom,
  HISTORY_DAY_COUNT,
  type SeedContext,
} from './seedContext.ts';
import { START_WEIGHT_KG } from './seedProfile.ts';
import { storeRecords } from './storeRecords.ts';

const PROGRAM_ID = 'starter-gym';
/** Makes today day 5 of week 6, an upper-body session. */
const PROGRAM_ELAPSED_DAY_COUNT = 39;

const LOAD_PROGRESSIONS: Record<string, { startKg: number; stepKg: number }> = {
  deadlift: { startKg: 90, stepKg: 5 },
  'incline-dumbbell-press': { startKg: 18, stepKg: 2 },
  'seated-cable-row': { startKg: 45, stepKg: 2.5 },
  'leg-press': { startKg: 110, stepKg: 10 },
  'face-pull': { startKg: 15, stepKg: 1.25 },
  'back-squat': { startKg: 70, stepKg: 5 },
  'romanian-deadlift': { startKg: 60, stepKg: 2.5 },
  'dumbbell-lunge': { startKg: 10, stepKg: 2 },
  'lying-leg-curl': { startKg: 30, stepKg: 2.5 },
  'bench-press': { startKg: 52.5, stepKg: 2.5 },
  'one-arm-row': { startKg: 18, stepKg: 2 },
  'overhead-press': { startKg: 30, stepKg: 2.5 },
  'lat-pulldown': { startKg: 47.5, stepKg: 2.5 },
  'dumbbell-curl': { startKg: 9, stepKg: 1 },
};
const LOAD_STEPS_PER_WEEK = 0.7;

function addLoads(exercise: WorkoutExercise, week: number): WorkoutExercise {
  const progression = LOAD_PROGRESSIONS[exercise.exerciseId ?? ''];
  if (!progression) {
    return exercise;
  }
  const loadKg =
    progression.startKg +
    Math.floor(week * LOAD_STEPS_PER_WEEK) * progression.stepKg;
  return { ...exercise, sets: exercise.sets.map(set => ({ ...set, loadKg })) };
}

function buildDoneWorkout(workout: Workout, timeZone: string): Workout {
  const startedAtMs = getInstantMs(workout.date, '17:45', timeZone);
  const durationMin =
    workout.durationMin + Math.round(getPseudorandom(startedAtMs) * 7);
  const met = calculateAverageMet(workout.exercises, findCatalogExercise);
  return finishWorkout(
    {
      ...workout,
      durationMin,
      kcalBurned: estimateKcalBurned(met, START_WEIGHT_KG, durationMin),
    },
    startedAtMs,
  );
}

function buildProgramWrites({ today, timeZone }: SeedContext): RecordWrite[] {
  const starter = STARTER_PROGRAMS.find(({ id }) => id === PROGRAM_ID);
  if (!starter) {
    throw new Error(`expected a starter program with id ${PROGRAM_ID}`);
  }
  const startDate = addDays(today, -PROGRAM_ELAPSED_DAY_COUNT);
  const program = { ...starter, startDate, runCount: 1 };

  const workoutWrites = program.days.map((programDay): RecordWrite => {
    const workout = buildProgramWorkout(program, programDay, startDate);
    const exercises = workout.exercises.map(exercise =>
      addLoads(exercise, programDay.week),
    );
    return {
      type: 'workout',
      id: getProgramWorkoutId(program, programDay),
      data:
        workout.date < today
          ? buildDoneWorkout({ ...workout, exercises }, timeZone)
          : workout,
    };
  });
  return [{ type: 'program', id: program.id, data: program }, ...workoutWrites];
}

/** One run a week, the next in two days. */
function buildRunWrites({ today, timeZone }: SeedContext): RecordWrite[] {
  const exercises = [
    createWorkoutExercise(
      getCatalogExercise('running'),
      createSets(1, { seconds: 1800 }),
    ),
  ];
  return range(2, -HISTORY_DAY_COUNT, -DAYS_PER_WEEK).map(dayOffset => {
    const workout = createPlannedWorkout(
      { title: 'Easy run', exercises },
      addDays(today, dayOffset),
    );
    return {
      type: 'workout',
      id: randomUUID(),
      data: dayOffset < 0 ? buildDoneWorkout(workout, timeZone) : workout,
    };
  });
}

export async function seedWorkouts(context: SeedContext): Promise<void> {
  await storeRecords(context.app, context.userId, [
    ...buildProgramWrites(context),
    ...buildRunWrites(context),
  ]);
}
